// npm run check:bundles: exports the iOS and Android bundles, and fails if either one holds a file
// that must not ship.
import { once } from 'node:events';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { spawnExpo } from './expo.js';
import { findUnshippableSources } from './unshippableSources.js';

const PLATFORMS = ['ios', 'android'];
const ROOT = join(import.meta.dirname, '..');
const OUTPUT_DIRECTORY = join(ROOT, 'dist', 'bundles');

// Compiling proves that Hermes accepts the code, but its compiler has no build for Arm Linux.
const canCompile = process.platform !== 'linux' || process.arch === 'x64';

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const expo = spawnExpo([
  'export',
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  '--source-maps',
  ...(canCompile ? [] : ['--no-bytecode']),
  ...process.argv.slice(2),
  ...['--output-dir', OUTPUT_DIRECTORY, ROOT]
]);
const [status] = await once(expo, 'exit');
if (status !== 0) process.exit(1);

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));
const { fileMetadata } = readJson(join(OUTPUT_DIRECTORY, 'metadata.json'));

for (const platform of PLATFORMS) {
  const bundle = join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const { sources } = readJson(`${bundle}.map`);
  const unshippablePaths = findUnshippableSources(sources);
  if (unshippablePaths.length > 0) {
    console.error(
      `The ${platform} bundle holds files that must not ship:\n${unshippablePaths.join('\n')}`
    );
    process.exitCode = 1;
  } else {
    const megabytes = (statSync(bundle).size / 1e6).toFixed(1);
    console.log(`${platform}: ${megabytes} MB from ${sources.length} files, none of them in dev/.`);
  }
}
