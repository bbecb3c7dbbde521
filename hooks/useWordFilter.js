import { useDeferredValue, useMemo, useState } from 'react';
import { filterByWords } from '../libs/palette/index.js';

/** A search over the user's own items. `field` holds the props for its SearchField. */
export default function useWordFilter(items, wordsOf) {
  const [text, setText] = useState('');
  const query = useDeferredValue(text).trim();
  const matches = useMemo(() => filterByWords(items, query, wordsOf), [items, query, wordsOf]);
  return { matches, isSearching: query !== '', field: { value: text, onChangeText: setText } };
}
