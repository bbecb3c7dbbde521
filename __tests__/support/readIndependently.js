// Some readers load only as real ES modules, so Jest runs them in this script. Its input is a JSON
// list of `[format, base64]`, and its output a JSON list of what was read.
import { json } from 'node:stream/consumers';
import { INDEPENDENT_READERS } from './independentReaders.js';

const files = await json(process.stdin);
const read = ([format, data]) => INDEPENDENT_READERS[format](Buffer.from(data, 'base64'));
process.stdout.write(JSON.stringify(await Promise.all(files.map(read))));
