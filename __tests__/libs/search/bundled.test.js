// Compares search on the bundled library with linear scans that use none of its indexes.
import { converter, differenceCiede2000 } from 'culori';
import fc from 'fast-check';
import { rgbToHex } from '../../../libs/color/index.js';
import { FRONT_PAGE_COUNT, FRONT_PAGE_SIZE } from '../../../libs/search/format.js';
import { TAGS, TAG_KINDS } from '../../../libs/search/index.js';
import { parseText } from '../../../libs/search/query.js';
import { getInflections, getPrefixVariants, nameKey, wordsOf } from '../../../libs/search/words.js';
import { listEntries, openBundledLibrary } from '../../support/bundledLibrary.js';

const library = openBundledLibrary();
const convertToLab = converter('lab65');
const getDifference = differenceCiede2000();
const entries = listEntries(library).map((entry) => ({
  ...entry,
  directWords: [...wordsOf(entry.name), ...TAG_KINDS.flatMap((kind) => entry[kind])],
  synonymWords: wordsOf(entry.synonyms.join(' ')),
  labs: entry.hexes.map(convertToLab)
}));
const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
const getIds = (list) => list.map(({ id }) => id);

const passesFilters = (entry, query) =>
  (!query.kind || entry.kind === query.kind) &&
  (!query.colorCount || entry.colorCount === query.colorCount) &&
  TAG_KINDS.every((kind) => !query[kind] || query[kind].some((tag) => entry[kind].includes(tag)));

/** For each term of `text`, a predicate on an entry's word. */
const createTermPredicates = (text) =>
  parseText(text).terms.map(({ word, compounds, isPrefix }) => {
    const forms = [word, ...getInflections(word), ...compounds];
    const prefixes = isPrefix ? getPrefixVariants(word) : [];
    return (other) => forms.includes(other) || prefixes.some((prefix) => other.startsWith(prefix));
  });

function scanMatches(query) {
  const predicates = createTermPredicates(query.text ?? '');
  const hasEveryTerm = ({ directWords, synonymWords }) =>
    predicates.every((isMatch) => directWords.some(isMatch) || synonymWords.some(isMatch));
  return entries.filter((entry) => passesFilters(entry, query) && hasEveryTerm(entry));
}

const findMatches = (query) => library.search(query).matches.map(({ id }) => entriesById.get(id));

const createTagsArbitrary = (kind) => fc.subarray(TAGS[kind], { minLength: 1, maxLength: 3 });
const anyFilters = fc.oneof(
  fc.constant({}),
  fc.record({ kind: fc.constantFrom('color', 'palette') }),
  fc.record({
    colorCount: fc.integer({ min: 2, max: 8 }),
    industries: createTagsArbitrary('industries')
  }),
  fc.record({ moods: createTagsArbitrary('moods'), styles: createTagsArbitrary('styles') })
);
const anyEntry = fc.noBias(fc.nat(entries.length - 1)).map((index) => entries[index]);
const anyText = anyEntry
  .chain(({ directWords, synonymWords }) =>
    fc.shuffledSubarray([...directWords, ...synonymWords], { minLength: 1, maxLength: 3 })
  )
  .chain((words) => fc.constantFrom(words.join(' '), words.join(' ').slice(0, -1)))
  .filter((text) => text.length > 1 && !parseText(text).hex);
const anyChannel = fc.nat(255);
const anyHex = fc.record({ r: anyChannel, g: anyChannel, b: anyChannel }).map(rgbToHex);

const assertProperty = (numRuns, ...args) => fc.assert(fc.property(...args), { numRuns, seed: 3 });

test('filters match the same entries as a scan', () => {
  assertProperty(10, anyFilters, (filters) => {
    const matches = findMatches({ ...filters, limit: Infinity });
    expect(getIds(matches).sort()).toEqual(getIds(scanMatches(filters)).sort());
  });
});

test('text matches the same entries as a scan', () => {
  assertProperty(60, anyText, anyFilters, (text, filters) => {
    const { matches, total } = library.search({ text, ...filters, limit: Infinity });
    expect(getIds(matches).sort()).toEqual(getIds(scanMatches({ text, ...filters })).sort());
    expect(total).toBe(matches.length);
  });
});

test('matches by synonym alone rank last', () => {
  assertProperty(40, anyText, (text) => {
    const predicates = createTermPredicates(text);
    const isDirect = ({ directWords }) => predicates.some((isMatch) => directWords.some(isMatch));
    const matches = findMatches({ text, limit: Infinity });
    expect(matches.findLastIndex(isDirect) + 1).toBe(matches.filter(isDirect).length);
  });
});

test('an exact name ranks first', () => {
  assertProperty(300, anyEntry, ({ name }) => {
    expect(nameKey(findMatches({ text: name, limit: 1 })[0].name)).toBe(nameKey(name));
  });
});

test('a HEX gives the ten distances of a culori scan', () => {
  assertProperty(16, anyHex, anyFilters, (hex, filters) => {
    const target = convertToLab(hex);
    const getDistance = ({ labs }) => Math.min(...labs.map((lab) => getDifference(target, lab)));
    const expected = Float64Array.from(scanMatches(filters), getDistance).sort().slice(0, 10);
    // ΔE2000 is not a metric, so the tree's bounds may reorder near ties.
    expect(findMatches({ hex, ...filters, limit: 10 }).map(getDistance)).toEqual(
      Array.from(expected, (distance) => expect.closeTo(distance, 0))
    );
  });
});

test('few matches are followed by related entries', () => {
  assertProperty(100, anyEntry, ({ name }) => {
    const { total, related } = library.search({ text: name });
    expect(related.length > 0).toBe(total < 5);
  });
});

test('related entries pass the filters', () => {
  assertProperty(100, anyEntry, anyFilters, ({ name }, filters) => {
    const { related } = library.search({ text: name, ...filters });
    expect(related.filter((entry) => !passesFilters(entry, filters))).toEqual([]);
  });
});

test('related entries repeat no match and no suggestion', () => {
  assertProperty(100, anyEntry, anyFilters, ({ name }, filters) => {
    const { matches, related } = library.search({ text: name, ...filters });
    const ids = getIds([...matches, ...related]);
    expect(new Set(ids).size).toBe(ids.length);
  });
});

test.each([
  ['fuschia', 'fuchsia'],
  ['biege', 'beige'],
  ['forrest green', 'forest green']
])('%j is corrected to %j', (text, expected) => {
  expect(library.search({ text }).correction).toBe(expected);
});

test.each([{}, { text: 'sea' }, { text: 'bed' }, { hex: '0f8' }, { moods: ['calm', 'bold'] }])(
  'the pages of %j concatenate to one ranking',
  (query) => {
    const { nextPage } = library.find(query);
    const pages = [1, 24, 0, 75].flatMap((count) => nextPage(count));
    expect(pages).toEqual(library.search({ ...query, limit: 100 }).matches);
  }
);

describe('the front pages', () => {
  const pages = Array.from({ length: FRONT_PAGE_COUNT }, (_, day) =>
    findMatches({ day, limit: FRONT_PAGE_SIZE })
  );

  test('share no entry', () => {
    expect(new Set(pages.flat()).size).toBe(FRONT_PAGE_COUNT * FRONT_PAGE_SIZE);
  });

  test('each feature a palette that is not neon', () => {
    const isFeaturable = ({ kind, styles }) => kind === 'palette' && !styles.includes('neon');
    expect(pages.map(([first]) => first).filter((first) => !isFeaturable(first))).toEqual([]);
  });

  test('each include a single color', () => {
    expect(pages.filter((page) => !page.some(({ kind }) => kind === 'color'))).toEqual([]);
  });
});
