import { openLibrary } from '../../../libs/search/index.js';
import { packSampleLibrary } from '../../support/sampleLibrary.js';

const library = openLibrary(JSON.parse(packSampleLibrary()));
const getNames = (entries) => entries.map(({ name }) => name);
const findNames = (query) => getNames(library.search(query).matches);
const findRelatedNames = (query) => getNames(library.search(query).related);

describe('text', () => {
  test.each([
    ['case', 'WISTERIA', 'Wisteria'],
    ['missing accents', 'cafe creme', 'Café Crème'],
    ['decomposed accents', 'cre\u0300me', 'Café Crème'],
    ['a straight apostrophe', "dragon's blood", 'Dragon’s Blood'],
    ['a missing apostrophe', 'dragons blood', 'Dragon’s Blood'],
    ['extra spaces', '  wild \t berry ', 'Wild Berry'],
    ['word order', 'berry wild', 'Wild Berry'],
    ['gray for grey', 'storm gray', 'Storm Grey'],
    ['grey for gray', 'grey wolf', 'Gray Wolf'],
    ['an unfinished last word', 'wild be', 'Wild Berry'],
    ['an unfinished "grey"', 'storm gre', 'Storm Grey'],
    ['a plural', 'berries', 'Wild Berry'],
    ['a split compound', 'sea foam', 'Seafoam'],
    ['stop words', 'colors for a cozy brand', 'Café Crème']
  ])('matches despite %s', (_, text, expected) => {
    expect(findNames({ text })).toEqual([expected]);
  });

  test.each([
    ['mood', 'cozy', 'Café Crème'],
    ['style', 'muted', 'Gray Wolf'],
    ['industry', 'food', 'Café Crème'],
    ['synonym', 'floral', 'Daffodil']
  ])('matches a %s', (_, text, expected) => {
    expect(findNames({ text })).toContain(expected);
  });

  test('completes only the last word', () => {
    expect(findNames({ text: 'wil berry' })).toEqual([]);
  });

  test('ranks the exact name, whole words by fit, completions, then synonyms', () => {
    const expected = ['Ocean', 'Ocean Voyage', 'Ocean Spray', 'Oceanic', 'Harbor Lights'];
    expect(findNames({ text: 'ocean' })).toEqual(expected);
  });

  test.each(['🌊', '.*', '(((', '\\', 'constructor', '__proto__', '\0', 'x'.repeat(100_000)])(
    'finds nothing for unusual input %#',
    (text) => {
      expect(library.search({ text })).toMatchObject({ matches: [], total: 0 });
    }
  );
});

describe('filters', () => {
  test('tags of one kind combine as OR', () => {
    expect(findNames({ moods: ['cozy', 'bold'] }).sort()).toEqual(['Café Crème', 'Dragon’s Blood']);
  });

  test('tags of different kinds combine as AND', () => {
    expect(findNames({ moods: ['calm'], styles: ['dark'] })).toEqual(['Storm Grey']);
  });

  test('the color count matches exactly', () => {
    expect(findNames({ colorCount: 3 })).toEqual(['Harbor Lights']);
  });

  test('the kind narrows a text query', () => {
    expect(findNames({ text: 'lavender', kind: 'palette' })).toEqual(['Lavender Rows']);
  });

  test.each([{ moods: ['unknown'] }, { colorCount: 9 }, { kind: 'color', colorCount: 2 }])(
    '%j matches nothing',
    (query) => {
      expect(library.search(query)).toMatchObject({ matches: [], total: 0 });
    }
  );
});

describe('HEX', () => {
  test.each(['0f8', '#0F8', '00ff88', ' # 00 ff 88', '"#0f8";', '0x00FF88'])(
    '%j normalizes to #00FF88 in either field',
    (input) => {
      expect(library.search({ text: input }).hex).toBe('#00FF88');
      expect(library.search({ hex: input }).hex).toBe('#00FF88');
    }
  );

  test('a palette ranks by its nearest color', () => {
    expect(findNames({ hex: '0f8', limit: 2 })).toEqual(['Arcade', 'Spring Green']);
  });

  test('a word that is also a HEX lists its names, then the nearest colors', () => {
    expect(findNames({ text: 'facade', limit: 2 })).toEqual(['Façade', 'Ballet Slipper']);
  });

  test('"#" forces a color', () => {
    expect(findNames({ text: '#facade', limit: 1 })).toEqual(['Ballet Slipper']);
  });

  test('digits are a color before they are part of a name', () => {
    expect(findNames({ text: '000', limit: 1 })).toEqual(['Ink']);
  });

  test.each([{ text: 'ocean', hex: 'fd8' }, { text: 'ocean #fd8' }])(
    '%j ranks the matches of the words by distance',
    (query) => {
      const { matches, total } = library.search(query);
      expect([matches[0].name, total]).toEqual(['Harbor Lights', 5]);
    }
  );

  test.each([{ hex: 'red' }, { hex: '12345' }, { text: '#12' }, { text: '#00FF8880' }])(
    '%j is reported as invalid',
    (query) => {
      expect(library.search(query)).toMatchObject({ hex: null, isBadHex: true });
    }
  );
});

describe('related entries', () => {
  test('are absent with 5 matches', () => {
    expect(library.search({ text: 'ocean' })).toMatchObject({ total: 5, related: [] });
  });

  test('are the entries with a shared synonym, then the 10 nearest hues', () => {
    const [sharedSynonym, ...nearestHues] = findRelatedNames({ text: 'lavender' });
    expect(sharedSynonym).toBe('Daffodil');
    expect(nearestHues[0]).toBe('Wisteria');
    expect(nearestHues).toHaveLength(10);
  });

  test('follow the words when the filters exclude every match', () => {
    expect(findRelatedNames({ text: 'lavender', moods: ['calm'] })[0]).toBe('Wisteria');
  });

  test('match some of the words when no entry has them all', () => {
    expect(findRelatedNames({ text: 'wolf arcade' }).sort()).toEqual(['Arcade', 'Gray Wolf']);
  });

  test.each([
    ['a substitution', 'lavendar', 'lavender'],
    ['a swap', 'lavedner', 'lavender'],
    ['a deletion', 'lavnder', 'lavender'],
    ['an insertion', 'lavvender', 'lavender'],
    ['two edits', 'lavandar', 'lavender'],
    ['a missing space', 'lavenderrows', 'lavender rows']
  ])('correct %s', (_, text, correction) => {
    expect(library.search({ text })).toMatchObject({ matches: [], correction });
    expect(findRelatedNames({ text })).toEqual(findNames({ text: correction }));
  });
});
