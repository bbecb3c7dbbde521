import { useMemo } from 'react';
import useLibrary from './useLibrary.js';

/** Each slot's name: the one typed, else its nearest library color's, or '' until that is known. */
export default function useSlotNames(slots) {
  const { library } = useLibrary();
  return useMemo(
    () => slots.map(({ name, hex }) => name || (library?.nearestName(hex) ?? '')),
    [library, slots]
  );
}
