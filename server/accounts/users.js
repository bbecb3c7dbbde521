import { randomUUID } from 'node:crypto';

export function userRepository(database, now) {
  const insert = database.prepare(`
    INSERT INTO users (id, email, password_hash, created_at)
    VALUES (@id, @email, @passwordHash, @createdAt)
    ON CONFLICT (email) DO NOTHING`);
  const selectByEmail = database.prepare(`
    SELECT id, email, password_hash AS passwordHash, created_at AS createdAt
    FROM users WHERE email = ?`);
  const updatePassword = database.prepare('UPDATE users SET password_hash = ? WHERE id = ?');
  const deleteById = database.prepare('DELETE FROM users WHERE id = ?');

  return {
    /** The new user, or null when the address is taken. */
    add(email, passwordHash) {
      const user = { id: randomUUID(), email, createdAt: new Date(now()).toISOString() };
      return insert.run({ ...user, passwordHash }).changes ? user : null;
    },

    byEmail: (email) => selectByEmail.get(email),

    setPassword: (id, passwordHash) => updatePassword.run(passwordHash, id),

    /** Foreign keys end the account's sessions, and take its records and exports with it. */
    remove: (id) => deleteById.run(id)
  };
}
