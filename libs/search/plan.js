import { countBits, createRangeBitset, getDifference, listBits } from './bitset.js';
import { FRONT_PAGE_COUNT, FRONT_PAGE_SIZE, TAG_KINDS } from './format.js';
import { matchClauses } from './postings.js';
import { parseText, readHex } from './query.js';
import { rankByFit } from './rankByFit.js';
import { concatRankings, rankByColumn } from './rankings.js';
import { findRelated } from './related.js';
import { matchHexWord, matchText } from './text.js';

/** With fewer matches than this, related entries are suggested. */
const RELATED_THRESHOLD = 5;

/** The entries that pass the query's kind, color count and tags. */
function filterEntries({ entries, vocabulary }, query) {
  const range = entries.getRange(query);
  const tagClauses = TAG_KINDS.filter((kind) => query[kind]?.length > 0).map((kind) =>
    vocabulary.getTagClause(kind, query[kind])
  );
  const allowed = matchClauses(createRangeBitset(entries.size, range), tagClauses);
  return { range, tagClauses, allowed };
}

function planHexWord(index, text, allowed) {
  const { matched, count, ranking } = matchHexWord(index, text, allowed);
  const nearest = index.rankByDistance(text.hex, getDifference(allowed, matched));
  return {
    total: countBits(allowed),
    namedCount: count,
    ranking: concatRankings(ranking, nearest)
  };
}

function planWords(index, text, hex, allowed) {
  const { matched, count: total, ranking } = matchText(index, text, allowed);
  return {
    total,
    ranking: hex ? index.rankByDistance(hex, matched) : ranking,
    ...(total < RELATED_THRESHOLD && findRelated(index, text, allowed, listBits(matched)))
  };
}

function planRanking(index, query, text, fieldHex) {
  const { range, tagClauses, allowed } = filterEntries(index, query);
  const hex = fieldHex ?? text.hex;
  if (text.isAmbiguous && !fieldHex) return planHexWord(index, text, allowed);
  if (text.terms.length > 0) return planWords(index, text, hex, allowed);

  const total = countBits(allowed);
  if (hex) return { total, ranking: index.rankByDistance(hex, allowed) };
  if (!text.isBlank) return { total: 0, ranking: [].values() };
  if (tagClauses.length > 0) return { total, ranking: rankByFit(tagClauses, allowed, total) };

  const startRow = (Math.abs(query.day ?? 0) % FRONT_PAGE_COUNT) * FRONT_PAGE_SIZE;
  const ranking = rankByColumn(index.browseOrder, range, startRow);
  return { total, ranking, isBrowsing: !query.colorCount };
}

/** Resolves a query to a lazy `ranking` of entry indexes, its `total`, and metadata for the UI. */
export function planQuery(index, query) {
  const text = parseText(query.text ?? '');
  const fieldHex = readHex(query.hex ?? '');
  return {
    hex: fieldHex ?? text.hex,
    isBadHex: text.isBadHex || (!fieldHex && !!query.hex?.trim()),
    isBrowsing: false,
    namedCount: 0,
    related: [],
    correction: null,
    ...planRanking(index, query, text, fieldHex)
  };
}
