// npm run build:library
import { writeFileSync } from 'node:fs';
import { buildEntries } from './entries.js';
import { packLibrary, toAssetText } from './pack.js';

const entries = buildEntries();
const text = toAssetText(packLibrary(entries));
writeFileSync(new URL('../../assets/library/library.smaltdb', import.meta.url), text);
const megabytes = (Buffer.byteLength(text) / 1e6).toFixed(1);
console.log(`Packed ${entries.length} entries into ${megabytes} MB.`);
