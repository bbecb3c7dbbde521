import { useEffect, useState } from 'react';

// Route params must be serializable and small, so a parsed artwork reaches its screen through here.
const pendingArtworks = new Map();

export const registerLoadedArtwork = (loaded) => pendingArtworks.set(loaded.record.id, loaded);

/** Takes ownership of the `{ record, artwork }` registered for `importId`; undefined if none is. */
export default function useLoadedArtwork(importId) {
  const [loaded] = useState(() => pendingArtworks.get(importId));
  useEffect(() => {
    pendingArtworks.delete(importId);
  }, [importId]);
  return loaded;
}
