import { join } from 'node:path';

const folder = process.env.SMALT_DATA_DIR || join(import.meta.dirname, '.data');

export const DEV_DATABASE = join(folder, 'smalt.sqlite');
/** Each caught mail as a line of JSON. */
export const DEV_MAILBOX = join(folder, 'mail.jsonl');
