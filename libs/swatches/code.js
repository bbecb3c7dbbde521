// The formats that developers take. Only identifiers and HEX values are ever written as code.
import { hexToFractions } from '../notation/index.js';
import { scaleOf } from '../scale/index.js';
import { tidyText } from '../text/index.js';
import { identifiersOf, prefixOf } from './names.js';

/** Without anything that could end a CSS or XML comment, or that XML forbids. */
const asComment = (text) => tidyText(text.replace(/[*<>\uFFFE\uFFFF]|-{2,}/g, ' '));

const asFile = (lines) => `${lines.join('\n')}\n`;

function withFullNames({ title, slots }) {
  const prefix = prefixOf(title);
  return identifiersOf(slots).map((identifier, index) => ({
    hex: slots[index].hex,
    fullName: `${prefix}-${identifier}`
  }));
}

export const writeHexList = ({ slots }) => asFile(slots.map(({ hex }) => hex));

export const writeCss = (palette) =>
  asFile([
    `/* ${asComment(palette.title)} */`,
    ':root {',
    ...withFullNames(palette).map(({ hex, fullName }) => `  --${fullName}: ${hex};`),
    '}'
  ]);

export function writeTailwind(palette) {
  const colors = withFullNames(palette);
  return asFile([
    `/* ${asComment(palette.title)} */`,
    '@theme {',
    ...colors.map(({ hex, fullName }) => `  --color-${fullName}: ${hex};`),
    ...colors.flatMap(({ hex, fullName }) => [
      '',
      ...scaleOf(hex).map((tone) => `  --color-${fullName}-${tone.step}: ${tone.hex};`)
    ]),
    '}'
  ]);
}

export const writeAndroid = (palette) =>
  asFile([
    '<?xml version="1.0" encoding="utf-8"?>',
    `<!-- ${asComment(palette.title)} -->`,
    '<resources>',
    ...withFullNames(palette).map(
      ({ hex, fullName }) => `    <color name="${fullName.replace(/-/g, '_')}">${hex}</color>`
    ),
    '</resources>'
  ]);

/** The Design Tokens Community Group's format, 2025.10. A description keeps the name as typed. */
export function writeTokens({ title, slots }) {
  const tokens = identifiersOf(slots).map((identifier, index) => {
    const { hex, name } = slots[index];
    const components = Object.values(hexToFractions(hex)).map((part) => Number(part.toFixed(4)));
    const $value = { colorSpace: 'srgb', components, hex: hex.toLowerCase() };
    return [identifier, { $type: 'color', $description: name ?? undefined, $value }];
  });
  const group = { $description: title, ...Object.fromEntries(tokens) };
  return asFile([JSON.stringify({ [prefixOf(title)]: group }, null, 2)]);
}
