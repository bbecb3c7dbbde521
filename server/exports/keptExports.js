import { randomUUID } from 'node:crypto';

const FACTS = 'id, file_name AS fileName, mime_type AS mimeType, size, created_at AS createdAt';

export function keptExportRepository(database, now) {
  const insert = database.prepare(`
    INSERT INTO exports (id, user_id, file_name, mime_type, size, created_at, bytes)
    VALUES (@id, @userId, @fileName, @mimeType, @size, @createdAt, @bytes)`);
  const selectAll = database.prepare(
    `SELECT ${FACTS} FROM exports WHERE user_id = ? ORDER BY rowid DESC`
  );
  const selectOne = database.prepare(
    `SELECT ${FACTS}, bytes FROM exports WHERE user_id = ? AND id = ?`
  );
  const selectUsage = database.prepare(
    'SELECT count(*) AS files, total(size) AS usedBytes FROM exports WHERE user_id = ?'
  );
  const deleteOne = database.prepare('DELETE FROM exports WHERE user_id = ? AND id = ?');

  return {
    add(userId, { fileName, mimeType, bytes }) {
      const createdAt = new Date(now()).toISOString();
      const facts = { id: randomUUID(), fileName, mimeType, size: bytes.length, createdAt };
      insert.run({ ...facts, userId, bytes });
      return facts;
    },
    list: (userId) => selectAll.all(userId),
    find: (userId, id) => selectOne.get(userId, id),
    usage: (userId) => selectUsage.get(userId),
    remove: (userId, id) => deleteOne.run(userId, id).changes > 0
  };
}
