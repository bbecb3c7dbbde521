import { digest, newToken } from './secrets.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const IDLE_LIFETIME_MS = 60 * DAY_MS;

export function sessionRepository(database, now) {
  const insert = database.prepare(
    'INSERT INTO sessions (token_hash, user_id, expires_at) VALUES (?, ?, ?)'
  );
  const selectLive = database.prepare(`
    SELECT user_id AS userId, expires_at AS expiresAt
    FROM sessions WHERE token_hash = ? AND expires_at > ?`);
  const extend = database.prepare('UPDATE sessions SET expires_at = ? WHERE token_hash = ?');
  const deleteOne = database.prepare('DELETE FROM sessions WHERE token_hash = ?');
  const deleteByUser = database.prepare('DELETE FROM sessions WHERE user_id = ?');
  const deleteExpired = database.prepare('DELETE FROM sessions WHERE expires_at <= ?');

  return {
    open(userId) {
      const token = newToken();
      deleteExpired.run(now());
      insert.run(digest(token), userId, now() + IDLE_LIFETIME_MS);
      return token;
    },

    /** Use keeps a token alive, at the cost of one write a day. */
    find(token) {
      const tokenHash = digest(token);
      const session = selectLive.get(tokenHash, now());
      if (!session?.userId) return session;
      const expiresAt = now() + IDLE_LIFETIME_MS;
      if (expiresAt - session.expiresAt > DAY_MS) extend.run(expiresAt, tokenHash);
      return session;
    },

    close: (token) => deleteOne.run(digest(token)),

    closeAll: (userId) => deleteByUser.run(userId)
  };
}
