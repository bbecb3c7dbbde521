// Renders the first palettes of each query to an HTML file, for visual review:
// node scripts/library/contactSheet.js sheet.html autumn "art deco" moods:calm industries:tech
import { readFileSync, writeFileSync } from 'node:fs';
import { createElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { TAG_KINDS, openLibrary } from '../../libs/search/index.js';

const PALETTE_COUNT = 20;
const ASSET_URL = new URL('../../assets/library/library.smaltdb', import.meta.url);
const STYLESHEET = `
  body { margin: 12px; font: 11px sans-serif; background: #eee; color: #222 }
  section { display: grid; grid-template-columns: repeat(10, minmax(0, 1fr)); gap: 3px 10px }
  h2 { grid-column: 1 / -1; margin: 8px 0 0; font-size: 14px }
  figure { margin: 0; overflow: hidden; white-space: nowrap }
  figure div { display: flex; height: 44px; border-radius: 6px; overflow: hidden }
  figure i { flex: 1 }`;

const [outputPath, ...queries] = process.argv.slice(2);
if (queries.length === 0) {
  throw new Error('Usage: node scripts/library/contactSheet.js <output.html> <text|kind:tag>...');
}

const library = await openLibrary(JSON.parse(readFileSync(ASSET_URL, 'utf8')));

function parseQuery(query) {
  const [kind, tag] = query.split(':');
  return tag && TAG_KINDS.includes(kind) ? { [kind]: [tag] } : { text: query };
}

function renderPalette({ name, hexes }) {
  const bands = hexes.map((hex) => createElement('i', { style: { background: hex } }));
  return createElement('figure', null, createElement('div', null, ...bands), name);
}

function renderSection(query) {
  const { matches, total } = library.search({
    ...parseQuery(query),
    kind: 'palette',
    limit: PALETTE_COUNT
  });
  const heading = createElement('h2', null, `${query} (${total})`);
  return renderToStaticMarkup(
    createElement('section', null, heading, ...matches.map(renderPalette))
  );
}

writeFileSync(
  outputPath,
  `<meta charset="utf-8"><style>${STYLESHEET}</style>${queries.map(renderSection).join('')}`
);
