// Draws the first palettes that search finds for each word, to judge the library by eye:
// node scripts/library/contactSheet.js sheet.html autumn ocean "art deco"
import { readFileSync, writeFileSync } from 'node:fs';
import { openLibrary } from '../../libs/search/index.js';

const PALETTES = 20;
const STYLE = `
  body { margin: 12px; font: 11px sans-serif; background: #eee; color: #222 }
  h2 { margin: 8px 0 3px; font-size: 14px }
  section { display: grid; grid-template-columns: repeat(10, minmax(0, 1fr)); gap: 3px 10px }
  figure { margin: 0; overflow: hidden; white-space: nowrap }
  figure div { display: flex; height: 52px; border-radius: 6px; overflow: hidden }
  figure i { flex: 1 }`;

const [file, ...words] = process.argv.slice(2);
if (words.length === 0)
  throw new Error('Give an HTML file to write, then the words to search for.');

const asset = new URL('../../assets/library/library.smaltdb', import.meta.url);
const library = await openLibrary(JSON.parse(readFileSync(asset, 'utf8')));

function figure({ name, hexes }) {
  const bands = hexes.map((hex) => `<i style="background:${hex}"></i>`).join('');
  return `<figure><div>${bands}</div>${name}</figure>`;
}

function section(text) {
  const { matches, total } = library.search({ text, kind: 'palette', limit: PALETTES });
  return `<h2>${text} (${total})</h2><section>${matches.map(figure).join('')}</section>`;
}

writeFileSync(file, `<meta charset="utf-8"><style>${STYLE}</style>${words.map(section).join('')}`);
