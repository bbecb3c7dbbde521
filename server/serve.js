import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { buildApp } from './app.js';
import { openDatabase } from './database/open.js';
import { createMailer } from './mailer.js';

const SHUTDOWN_GRACE_MS = 8000;

/** Listens until SIGINT or SIGTERM, then finishes the requests under way and closes the database. */
export async function serve({ port, host, databaseFile, smtpUrl, mailFrom, ...options }) {
  // The database holds password hashes, so it is for this user alone.
  process.umask(0o077);
  mkdirSync(dirname(databaseFile), { recursive: true });
  const database = openDatabase(databaseFile);
  const app = buildApp({ ...options, database, mailer: createMailer(smtpUrl, mailFrom) });
  app.addHook('onClose', async () => database.close());

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      // A stalled upload or mail server may not hold the exit up. Nothing confirmed is at stake.
      setTimeout(() => process.exit(), SHUTDOWN_GRACE_MS).unref();
      app.close();
    });
  }
  await app.listen({ port, host });
  return app;
}
