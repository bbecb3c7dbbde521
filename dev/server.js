// The real server with no set-up: a database of its own, a mail catcher and a test login.
import { appendFileSync } from 'node:fs';
import { serve } from '../server/serve.js';
import { DEV_DATABASE, DEV_MAILBOX } from './dataFolder.js';
import { startMailCatcher } from './mailCatcher.js';
import { TEST_LOGIN } from './testLogin.js';

const catcher = await startMailCatcher((mail) => {
  console.log(`\nMail to ${mail.to}: ${mail.subject}\n\n${mail.text}`);
  appendFileSync(DEV_MAILBOX, `${JSON.stringify(mail)}\n`);
});

const app = await serve({
  port: Number(process.env.SMALT_API_PORT || 3030),
  // Like Expo's own server, it listens on the network so that a phone can reach it.
  host: process.env.HOST || '0.0.0.0',
  databaseFile: DEV_DATABASE,
  smtpUrl: catcher.url,
  mailFrom: 'Smalt <hello@smalt.test>',
  logger: { level: 'warn' },
  // Every browser test comes from one address.
  rateMaximums: { requests: 10_000 }
}).catch((error) => {
  console.error(`The dev API could not start.\n${error.message}`);
  process.exit(1);
});

// After the first run this is refused as taken, which is as good.
await app.inject({ method: 'POST', url: '/auth/register', body: TEST_LOGIN });

console.log(`Smalt API on port ${app.server.address().port}. Mail is printed here.`);
console.log(`Test login: ${TEST_LOGIN.email} / ${TEST_LOGIN.password}`);
