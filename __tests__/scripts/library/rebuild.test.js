import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { readLibraryAsset } from '../../support/bundledLibrary.js';

const BUILD_TIMEOUT_MS = 300_000;

test(
  'a rebuild is byte-identical to the committed asset (if not, run `npm run build:library`)',
  async () => {
    const { stdout } = await promisify(execFile)(process.execPath, [
      '__tests__/support/printLibraryHash.js'
    ]);
    expect(stdout).toBe(createHash('sha256').update(readLibraryAsset()).digest('hex'));
  },
  BUILD_TIMEOUT_MS
);
