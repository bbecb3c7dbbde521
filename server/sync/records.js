export function recordRepository(database, now) {
  const selectOne = database.prepare(
    'SELECT record, history FROM records WHERE user_id = ? AND kind = ? AND id = ?'
  );
  // Tombstones are never removed, so the largest stamp never falls, even if the clock does.
  const upsert = database.prepare(`
    INSERT INTO records (user_id, kind, id, stamp, record, history)
    VALUES (
      @ownerId, @kind, @id,
      max(@now, 1 + (SELECT coalesce(max(stamp), 0) FROM records WHERE user_id = @ownerId)),
      @record, @history
    )
    ON CONFLICT (user_id, kind, id) DO UPDATE
    SET stamp = excluded.stamp, record = excluded.record, history = excluded.history`);
  const selectAfter = database.prepare(`
    SELECT kind, stamp, record FROM records
    WHERE user_id = ? AND stamp > ? ORDER BY stamp LIMIT CAST(? AS INTEGER)`);

  return {
    find(ownerId, kind, id) {
      const row = selectOne.get(ownerId, kind, id);
      return row && { record: JSON.parse(row.record), history: JSON.parse(row.history) };
    },

    store: (kind, { record, history }) =>
      upsert.run({
        ownerId: record.ownerId,
        kind,
        id: record.id,
        now: now(),
        record: JSON.stringify(record),
        history: JSON.stringify(history)
      }),

    storedAfter: (ownerId, stamp, limit) =>
      selectAfter
        .all(ownerId, stamp, limit)
        .map((row) => ({ ...row, record: JSON.parse(row.record) }))
  };
}
