import { isFiller, nameKey, wordsOf } from '../../../libs/search/words.js';
import { isExcluded } from '../exclusions.js';

const LONGEST_NAME = 40;

function readsWell(name) {
  const words = wordsOf(name).filter((word) => !isFiller(word));
  return name.length <= LONGEST_NAME && new Set(words).size === words.length;
}

/** Hands out each name once, and no excluded name at all. */
export function createNameBook() {
  const taken = new Set();

  function claim(name) {
    const key = nameKey(name);
    if (taken.has(key) || isExcluded(name)) return false;
    taken.add(key);
    return true;
  }

  function claimFirst(names) {
    const name = names.find((candidate) => readsWell(candidate) && claim(candidate));
    if (!name) throw new Error(`All of these names are taken: ${names.join(', ')}.`);
    return name;
  }

  return { claim, claimFirst };
}
