import { useCallback, useMemo, useState } from 'react';

const DAY_MS = 24 * 60 * 60 * 1000;

/** The library's answer to a query, the `entries` read of it so far, and `showMore` for the next. */
export default function useResults(library, query) {
  // The browse page changes from day to day, and never while it is being looked at.
  const [shuffle] = useState(() => Math.floor(Date.now() / DAY_MS));
  const first = useMemo(() => {
    const result = library.find({ ...query, shuffle });
    return { result, entries: result.nextPage() };
  }, [library, query, shuffle]);

  const { result } = first;
  const [longer, setLonger] = useState(first);
  const showMore = useCallback(() => {
    const page = result.nextPage();
    setLonger((shown) => ({
      result,
      entries: (shown.result === result ? shown : first).entries.concat(page)
    }));
  }, [first, result]);

  return { ...(longer.result === result ? longer : first), showMore };
}
