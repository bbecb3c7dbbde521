// Builds the dev entry point for the web in production mode, and serves it on loopback for the
// browser tests and benchmarks: node dev/preview.js <port>
import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';
import sirv from 'sirv';
import { spawnExpo } from '../scripts/expo.js';

const port = Number(process.argv[2]);
// Expo resolves `web.favicon` against the working directory.
process.chdir(import.meta.dirname);
const build = spawnExpo(['export', '-p', 'web', '--output-dir', 'dist', import.meta.dirname]);
const [code] = await once(build, 'exit');
if (code !== 0) process.exit(1);

createServer(sirv(join(import.meta.dirname, 'dist'), { single: true, etag: true })).listen(
  port,
  '127.0.0.1',
  () => console.log(`Smalt is at http://127.0.0.1:${port}`)
);
