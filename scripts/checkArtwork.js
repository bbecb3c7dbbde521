// Checks Recolor against Chromium's rendering of every SVG file under a folder:
//   node scripts/checkArtwork.js <folder>
// An expected.json in the folder may give each file's `required` and `allowed` colors, whether it is
// `flat` (all of it can be recolored) or `overLimit`, and its `alphaTolerance`.
import { existsSync, readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { hexToRgb, rgbToHex } from '../libs/color/index.js';
import {
  autoMap,
  mappedColors,
  previewMarkup,
  readArtwork,
  recolorArtwork
} from '../libs/svg/index.js';
import { chromiumOptions } from './chromium.js';
import { countPixels, differsBy, renderImage } from './pixels.js';

const LONG_EDGE = 256;
const ONE_COLOR = '#C8329B';
const PALETTE = ['#12263A', '#D1495B', '#00798C', '#EDAE49', '#F4EDEA'];
// Edges are smoothed a little differently once transforms and shapes are normalized.
const PREVIEW_SLACK = 0.002;
const LEAVES_COLORS = /images|Images|filter|colorFormulas|webContent|animation/;
const CHANGES_PREVIEW = /unshown|webContent|filters|blend|repeating|Layout|Effects|Size|animation/;

const mapEach = ({ sourceColors }, change) =>
  Object.fromEntries(sourceColors.map((hex) => [hex, change(hex)]));

function nudge(hex) {
  const rgb = hexToRgb(hex);
  return rgbToHex({ ...rgb, b: rgb.b ^ 1 });
}

function listFaults({ sourceColors }, { required, allowed }) {
  const missing = required.filter((hex) => !sourceColors.includes(hex));
  const extra = sourceColors.filter((hex) => ![...required, ...allowed].includes(hex));
  return [missing.length && `misses ${missing}`, extra.length && `also lists ${extra}`];
}

async function checkFile(page, bytes, expected) {
  let artwork;
  try {
    artwork = readArtwork(bytes);
  } catch (error) {
    const isBroken = error.code === 'unreadable' && !(await renderImage(page, bytes));
    const isRight = expected ? expected.overLimit : isBroken || error.details?.limit;
    return { note: `refused: ${error.code}`, faults: isRight ? [] : [error.stack] };
  }

  const { width, height } = artwork.drawing;
  const fit = (length) => Math.ceil((length * LONG_EDGE) / Math.max(width, height));
  const render = (svg) => renderImage(page, svg, { width: fit(width), height: fit(height) });
  const recolored = (change) => render(recolorArtwork(artwork, mapEach(artwork, change)));
  const original = await render(bytes);
  if (!original) return { note: 'read, though Chromium cannot', faults: [] };

  const colors = mappedColors(autoMap(artwork.sourceColors, PALETTE), PALETTE);
  const same = await recolored((hex) => hex);
  const nudged = await recolored(nudge);
  const flat = await recolored(() => ONE_COLOR);
  const exported = await recolored((hex) => colors[hex]);
  const preview = await render(previewMarkup(artwork, colors));
  if (![same, nudged, flat, exported, preview].every(Boolean)) return { faults: ['does not open'] };

  const { r, g, b } = hexToRgb(ONE_COLOR);
  // Fainter pixels hold their color less exactly.
  const isStray = (pixel) => pixel[3] > 32 && differsBy(12)(pixel, [r, g, b, pixel[3]]);
  const warnings = artwork.warnings.join();
  const tolerance = expected?.alphaTolerance ?? (/text/.test(warnings) ? 64 : 2);
  const counts = {
    'change under the same colors': countPixels(differsBy(0), original, same),
    // A Display P3 color is listed by its fallback, so a nudge moves it further.
    'jump when each color moves by one': bytes.includes('display-p3')
      ? 0
      : countPixels(differsBy(16), original, nudged),
    'keep another color':
      (expected?.flat ?? !LEAVES_COLORS.test(warnings)) && countPixels(isStray, flat),
    'change transparency': countPixels((p, q) => Math.abs(p[3] - q[3]) > tolerance, original, flat)
  };
  const previewGap = countPixels(differsBy(24), exported, preview) / (exported.length / 4);
  const isPreviewOff = previewGap > PREVIEW_SLACK;
  const isExplained = CHANGES_PREVIEW.test(warnings);
  return {
    note: isPreviewOff && isExplained ? 'preview differs, with a warning' : undefined,
    faults: [
      ...(expected ? listFaults(artwork, expected) : []),
      ...Object.entries(counts).map(([what, count]) => count && `${count} pixels ${what}`),
      isPreviewOff && !isExplained && `${(previewGap * 100).toFixed(1)}% of the preview differs`
    ].filter(Boolean)
  };
}

const [folder] = process.argv.slice(2);
if (!folder || !existsSync(folder)) {
  console.error('Usage: node scripts/checkArtwork.js <folder of SVG files>');
  process.exit(2);
}
const expectedPath = join(folder, 'expected.json');
const expectations = existsSync(expectedPath) ? JSON.parse(readFileSync(expectedPath)) : {};
const names = readdirSync(folder, { recursive: true }).filter((name) => name.endsWith('.svg'));

const browser = await chromium.launch(chromiumOptions());
const page = await browser.newPage({ offline: true });
const tally = {};
for (const name of names.sort()) {
  const bytes = readFileSync(join(folder, name));
  const { note = 'right', faults } = await checkFile(page, bytes, expectations[name]);
  if (faults.length > 0) console.log(`${name}: ${faults.join('; ')}`);
  const outcome = faults.length > 0 ? 'wrong' : note;
  tally[outcome] = (tally[outcome] ?? 0) + 1;
}
await browser.close();
console.table(tally);
process.exitCode = tally.wrong ? 1 : 0;
