import { isFiller, nameKey, wordsOf } from '../../../libs/search/words.js';
import { isExcluded } from '../exclusions.js';

const MAX_NAME_LENGTH = 40;

/** False for a long name, or one that repeats a word, as "Rose Rosewood" and "Night Night" do. */
function isReadable(name) {
  const words = wordsOf(name).filter((word) => !isFiller(word) && word.length > 2);
  const isRepeated = (word) => words.filter((other) => other.includes(word)).length > 1;
  return name.length <= MAX_NAME_LENGTH && !words.some(isRepeated);
}

/** Allocates each name at most once, and never an excluded name. */
export function createNameRegistry() {
  const claimedKeys = new Set();

  function claim(name) {
    const key = nameKey(name);
    if (claimedKeys.has(key) || isExcluded(name)) return false;
    claimedKeys.add(key);
    return true;
  }

  function claimFirst(candidates) {
    const name = candidates.find((candidate) => isReadable(candidate) && claim(candidate));
    if (!name) throw new Error(`No available name among candidates: ${candidates.join(', ')}.`);
    return name;
  }

  return { claim, claimFirst };
}
