/**
 * Returns `commit(work)`, which resolves with the work's result once it is on the disk. Work that
 * arrives in one turn of the event loop shares a transaction, and so the wait for one disk flush.
 */
export function groupCommits(database) {
  let waiting = [];

  // Nested in the group's transaction this is a savepoint, so a failure undoes only its own work.
  const runAlone = database.transaction((work) => work());
  const runGroup = database.transaction((group) =>
    group.map(({ work, resolve, reject }) => {
      try {
        const result = runAlone(work);
        return () => resolve(result);
      } catch (error) {
        // A full disk makes SQLite roll the whole group back.
        if (!database.inTransaction) throw error;
        return () => reject(error);
      }
    })
  );

  function flush() {
    const group = waiting;
    waiting = [];
    try {
      runGroup.immediate(group).forEach((answer) => answer());
    } catch (error) {
      group.forEach(({ reject }) => reject(error));
    }
  }

  return (work) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ work, resolve, reject }) === 1) setImmediate(flush);
    });
}
