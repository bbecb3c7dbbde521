// npm run server
import { serve } from './serve.js';
import { readSettings } from './settings.js';

try {
  await serve(readSettings(process.env));
} catch (error) {
  console.error(`The Smalt server could not start.\n${error.message}`);
  process.exit(1);
}
