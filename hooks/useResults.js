import { useCallback, useMemo, useState } from 'react';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Days since 1970 by the local calendar. */
function getLocalDay() {
  const now = new Date();
  return Date.UTC(now.getFullYear(), now.getMonth(), now.getDate()) / DAY_MS;
}

/** The `result` of `query`, the `entries` loaded from it so far, and `loadMore` for the next page. */
export default function useResults(library, query) {
  const initial = useMemo(() => {
    const result = library.find({ ...query, day: getLocalDay() });
    return { result, entries: result.nextPage() };
  }, [library, query]);
  const [paged, setPaged] = useState(initial);

  const loadMore = useCallback(() => {
    const { result } = initial;
    const page = result.nextPage();
    setPaged((previous) => ({
      result,
      entries: (previous.result === result ? previous : initial).entries.concat(page)
    }));
  }, [initial]);

  return { ...(paged.result === initial.result ? paged : initial), loadMore };
}
