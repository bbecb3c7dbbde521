import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';

const MIGRATIONS = join(import.meta.dirname, 'migrations');

function migrate(database) {
  const files = readdirSync(MIGRATIONS)
    .filter((file) => file.endsWith('.sql'))
    .sort();
  const version = database.pragma('user_version', { simple: true });
  if (version > files.length) {
    throw new Error(`The database is at version ${version}; this server knows ${files.length}.`);
  }
  for (const file of files.slice(version)) {
    database.transaction(() => {
      database.exec(readFileSync(join(MIGRATIONS, file), 'utf8'));
      database.pragma(`user_version = ${parseInt(file, 10)}`);
    })();
  }
}

/** Opens a file or ':memory:', and brings it up to the latest migration. */
export function openDatabase(file) {
  const database = new Database(file);
  database.pragma('journal_mode = WAL');
  // A commit is on the disk before its answer leaves.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // Deleted palettes and accounts are zeroed, not left in free pages.
  database.pragma('secure_delete = ON');
  migrate(database);
  return database;
}
