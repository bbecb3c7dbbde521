import { useMemo } from 'react';
import useLibrary from './useLibrary.js';
import useSavedItems from './useSavedItems.js';

/** The library entries that the user saved. Empty until the library has loaded. */
export default function useSavedEntries() {
  const { library } = useLibrary();
  const items = useSavedItems();
  return useMemo(
    () => items.map(({ libraryEntryId }) => library?.entryById(libraryEntryId)).filter(Boolean),
    [items, library]
  );
}
