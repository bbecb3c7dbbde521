// Checks Recolor against Chromium's rendering of every SVG file in a directory tree:
//   npm run check:artwork -- <directory>
// An optional expected.json there gives, by file name, the `required` and `allowed` colors, `flat`
// (every pixel can be recolored), `overLimit` and `alphaTolerance`.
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
const FLAT_COLOR = '#C8329B';
const PALETTE = ['#12263A', '#D1495B', '#00798C', '#EDAE49', '#F4EDEA'];
// The fraction of pixels that may differ: normalized geometry is antialiased slightly differently.
const PREVIEW_TOLERANCE = 0.002;
// Warnings that announce colors outside the mapping, and warnings that announce a preview mismatch.
const COLOR_WARNINGS = /images|linkedFiles|filter|blendModes|colorFormulas|webContent|animation/i;
const PREVIEW_WARNINGS =
  /unshownImages|linkedFiles|webContent|filters|blendModes|colorFormulas|repeatingGradients|patterns|relativeLayout|text|previewSize|animation/;

function flipLowestBit(hex) {
  const rgb = hexToRgb(hex);
  return rgbToHex({ ...rgb, b: rgb.b ^ 1 });
}

function checkColorList({ sourceColors }, { required, allowed }) {
  const missing = required.filter((hex) => !sourceColors.includes(hex));
  const unexpected = sourceColors.filter((hex) => ![...required, ...allowed].includes(hex));
  return [missing.length && `missing ${missing}`, unexpected.length && `unexpected ${unexpected}`];
}

/** Compares `originalPixels` with the identity, one-bit and single-color exports. */
async function checkExports(renderSvg, originalPixels, artwork, expected) {
  const renderMapped = (mapColor) => {
    const colors = Object.fromEntries(artwork.sourceColors.map((hex) => [hex, mapColor(hex)]));
    return renderSvg(recolorArtwork(artwork, colors));
  };
  const identityPixels = await renderMapped((hex) => hex);
  const oneBitPixels = await renderMapped(flipLowestBit);
  const flatPixels = await renderMapped(() => FLAT_COLOR);
  if (!identityPixels || !oneBitPixels || !flatPixels) return ['an export fails to decode'];

  const { r, g, b } = hexToRgb(FLAT_COLOR);
  // Premultiplication makes the color of a low-alpha pixel imprecise.
  const hasOtherColor = (pixel) => pixel[3] > 32 && differsBy(12)(pixel, [r, g, b, pixel[3]]);
  const isFlat = expected?.flat ?? !COLOR_WARNINGS.test(artwork.warnings.join());
  const alphaTolerance = expected?.alphaTolerance ?? (artwork.warnings.includes('text') ? 64 : 2);
  const differsInAlpha = (first, second) => Math.abs(first[3] - second[3]) > alphaTolerance;
  // A Display P3 color is listed as its sRGB fallback, so a one-bit change moves it further.
  const isWideGamut = recolorArtwork(artwork, {}).includes('display-p3');
  const pixelCounts = {
    'differ under the identity mapping': countPixels(differsBy(0), originalPixels, identityPixels),
    'differ under a one-bit change':
      !isWideGamut && countPixels(differsBy(16), originalPixels, oneBitPixels),
    'are not recolored': isFlat && countPixels(hasOtherColor, flatPixels),
    'differ in alpha': countPixels(differsInAlpha, originalPixels, flatPixels)
  };
  return Object.entries(pixelCounts).map(([label, count]) => count && `${count} pixels ${label}`);
}

/** The fraction of pixels that differ between the normalized drawing and the exported SVG. */
async function measurePreviewMismatch(renderSvg, artwork) {
  const colors = mappedColors(autoMap(artwork.sourceColors, PALETTE), PALETTE);
  const exportPixels = await renderSvg(recolorArtwork(artwork, colors));
  const previewPixels = await renderSvg(previewMarkup(artwork, colors));
  if (!exportPixels || !previewPixels) return 1;
  return countPixels(differsBy(24), exportPixels, previewPixels) / (exportPixels.length / 4);
}

async function checkFile(page, bytes, expected) {
  let artwork;
  try {
    artwork = readArtwork(bytes);
  } catch (error) {
    const isInvalid = !(await renderImage(page, bytes, { width: 1, height: 1 }));
    const isExpected = expected
      ? expected.overLimit
      : error.code && (isInvalid || error.details.limit);
    return { outcome: `rejected: ${error.code}`, failures: isExpected ? [] : [error.stack] };
  }

  const { width, height } = artwork.drawing;
  // Chromium downsamples a bitmap differently inside a pattern, so bitmaps are compared larger.
  const longEdge = artwork.warnings.includes('images') ? 2 * LONG_EDGE : LONG_EDGE;
  const toPixels = (length) => Math.ceil((length * longEdge) / Math.max(width, height));
  const renderSvg = (svg) =>
    renderImage(page, svg, { width: toPixels(width), height: toPixels(height) });
  const originalPixels = await renderSvg(bytes);
  if (!originalPixels) return { outcome: 'accepted, but invalid in Chromium', failures: [] };

  const failures = [
    ...(expected ? checkColorList(artwork, expected) : []),
    ...(await checkExports(renderSvg, originalPixels, artwork, expected))
  ].filter(Boolean);
  const mismatch = await measurePreviewMismatch(renderSvg, artwork);
  if (mismatch <= PREVIEW_TOLERANCE) return { outcome: 'passed', failures };
  if (!PREVIEW_WARNINGS.test(artwork.warnings.join())) {
    failures.push(`${(mismatch * 100).toFixed(1)}% of the preview differs`);
  }
  return { outcome: 'preview differs, with a warning', failures };
}

const [inputDirectory] = process.argv.slice(2);
if (!inputDirectory || !existsSync(inputDirectory)) {
  console.error('Usage: npm run check:artwork -- <directory of SVG files>');
  process.exit(2);
}
const expectedPath = join(inputDirectory, 'expected.json');
const expectations = existsSync(expectedPath) ? JSON.parse(readFileSync(expectedPath)) : {};
const fileNames = readdirSync(inputDirectory, { recursive: true }).filter((name) =>
  name.endsWith('.svg')
);

const browser = await chromium.launch(chromiumOptions());
const page = await browser.newPage({ offline: true });
const outcomeCounts = {};
for (const fileName of fileNames.sort()) {
  const bytes = readFileSync(join(inputDirectory, fileName));
  const result = await checkFile(page, bytes, expectations[fileName]);
  const outcome = result.failures.length > 0 ? 'failed' : result.outcome;
  if (outcome !== 'passed') console.log(`${fileName}: ${[outcome, ...result.failures].join('; ')}`);
  outcomeCounts[outcome] = (outcomeCounts[outcome] ?? 0) + 1;
}
await browser.close();
console.table(outcomeCounts);
process.exitCode = outcomeCounts.failed ? 1 : 0;
