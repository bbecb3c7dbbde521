// Builds the library in memory and prints its SHA-256. It runs in a child process, because the
// build is several times slower inside Jest's sandbox.
import { createHash } from 'node:crypto';
import { buildEntries } from '../../scripts/library/entries.js';
import { packLibrary, toAssetText } from '../../scripts/library/pack.js';

const assetText = toAssetText(packLibrary(buildEntries()));
process.stdout.write(createHash('sha256').update(assetText).digest('hex'));
