// npm run backup -- <new file>
import { existsSync } from 'node:fs';
import Database from 'better-sqlite3';
import { checkSettings } from './settings.js';

try {
  const [destination] = process.argv.slice(2);
  checkSettings(process.env, ['DATABASE_FILE']);
  if (!destination) throw new Error('Name the file to write: npm run backup -- <new file>');
  if (existsSync(destination)) throw new Error(`${destination} already exists.`);

  process.umask(0o077);
  const database = new Database(process.env.DATABASE_FILE, { readonly: true });
  // One read transaction: a consistent copy, which a running server neither waits for nor restarts.
  database.prepare('VACUUM INTO ?').run(destination);
  database.close();
  console.log(`Backed up to ${destination}`);
} catch (error) {
  console.error(`No backup was made.\n${error.message}`);
  process.exit(1);
}
