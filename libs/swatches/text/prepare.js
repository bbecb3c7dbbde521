// Clears away whatever in a text may look like a color and is not one.

const SIX = '[0-9a-f]{6}';
const LINK =
  /\b(?:(?:https?|smalt):\/\/|www\.|[a-z0-9-]{1,40}\.(?:com?|io|app|net|org|dev)\/)[^\s<>"')]*/gi;
const RUN_IN_LINK = new RegExp(`[/=#](${SIX}(?:[-_,+]#?${SIX})+)(?![0-9a-z])`, 'gi');
const GLUED_IN_LINK = new RegExp(`/palette/((?:${SIX}){2,8})(?![0-9a-z])`, 'i');
const ONE_IN_LINK = new RegExp(`[/=#](${SIX})[/.]?$`, 'i');
const COLOR_SITE = /^(?:\w+:\/\/)?[^/]*(?:co+lou?r|hex)/i;

/** Palette sites put colors in the address. Ids and anchors in any other link are not colors. */
function colorsInLink(link) {
  const plain = link.replace(/%23/g, '#').replace(/%2c/gi, ',');
  const digits =
    Array.from(plain.matchAll(RUN_IN_LINK), (run) => run[1]).join() ||
    GLUED_IN_LINK.exec(plain)?.[1] ||
    (COLOR_SITE.test(plain) && ONE_IN_LINK.exec(plain)?.[1]) ||
    '';
  return ` ${(digits.match(/[0-9a-f]{6}/gi) ?? []).map((six) => `#${six}`).join(' ')} `;
}

/** A mark that is never closed is ordinary text. */
function withoutBlocks(text, open, close) {
  const kept = [];
  let at = 0;
  for (;;) {
    const start = text.indexOf(open, at);
    const end = start < 0 ? -1 : text.indexOf(close, start + open.length);
    if (end < 0) return [...kept, text.slice(at)].join(' ');
    kept.push(text.slice(at, start));
    at = end + close.length;
  }
}

const INVISIBLE = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
const TAB_BETWEEN_CELLS = /([^\s,:;({#])\t+(?![\t\n]|\/\/)/g;
const SPACE_AFTER_HASH = /# (?=[0-9a-f]{6}\b(?! [a-z]))/gi;
const SLASHES_BETWEEN_COLORS =
  /\b((?:[0-9a-f]{3}){1,2}) ?\/\/ ?(?=#?(?:[0-9a-f]{3}){1,2}\b(?! [a-z]))/gi;
const LINE_COMMENT =
  /^ ?(?:#(?: |$)|;(?! ?#?[0-9a-f]{3,8}\b)[^;\n]*$).*|(?:^|[ ;,])\/\/.*| # .*/gim;
const REFERENCE = /url\([^()\n]{0,200}\)|href=["']#\w*|&#x?\w{1,8};/gi;
const CSS_BLOCK = /\{[^{}]{0,200}?[\w-] ?:/;
const SELECTOR = /(^|[{};\n])[^{};\n]*(?:,\n[^{};\n]*){0,8}\n?(?=\{)/g;

/** Selectors such as `#fade` go; a line that assigns or quotes something is not a selector. */
const withoutSelectors = (text) =>
  text.replace(SELECTOR, (found, edge) => (/["'=]|: /.test(found) ? found : edge));

export function prepareText(raw) {
  const plain = raw
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .replace(/\r\n?|[\u0085\u2028\u2029]/g, '\n')
    .replace(TAB_BETWEEN_CELLS, '$1 | ')
    .replace(/[ \t]+/g, ' ');
  const text = withoutBlocks(withoutBlocks(plain, '/*', '*/'), '<!--', '-->')
    .replace(REFERENCE, ' ')
    .replace(LINK, colorsInLink)
    .replace(SPACE_AFTER_HASH, '#')
    .replace(SLASHES_BETWEEN_COLORS, '$1 ')
    .replace(LINE_COMMENT, (comment) => (comment.startsWith(';/') ? ';' : ''));
  return CSS_BLOCK.test(text) ? withoutSelectors(text) : text;
}
