const getCursorKey = (ownerId) => `smalt:1:cursor:${ownerId}`;

/**
 * The pull cursor of each account. A cursor is valid only while the number of unreadable rows is
 * unchanged, so a newly damaged row causes one full pull, which restores the server's copy.
 */
export function createCursorStore(storage, records) {
  const countUnreadableRows = () => records.state.getState().unreadableKeys.size;

  return {
    /** Resolves to null when the cursor is missing, invalid or corrupt. */
    async readCursor(ownerId) {
      try {
        const stored = JSON.parse(await storage.getItem(getCursorKey(ownerId)));
        const isValid = stored?.unreadableRowCount === countUnreadableRows();
        return isValid ? new Date(stored.cursor).toJSON() : null;
      } catch {
        return null;
      }
    },

    writeCursor(ownerId, cursor) {
      const stored = { cursor, unreadableRowCount: countUnreadableRows() };
      return storage.setItem(getCursorKey(ownerId), JSON.stringify(stored));
    },

    clearCursor: (ownerId) => storage.removeItem(getCursorKey(ownerId))
  };
}
