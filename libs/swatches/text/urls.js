// Palette sites encode colors in the URL. IDs and anchors in other URLs are not colors.

const HEX_DIGITS = '[0-9a-f]{6}';
const URL_PATTERN =
  /\b(?:(?:https?|smalt):\/\/|www\.|[a-z0-9-]{1,40}\.(?:com?|io|app|net|org|dev)\/)[^\s<>"')]*/gi;
const COLOR_HOST = /^(?:\w+:\/\/)?[^/]*(?:co+lou?r|hex)/i;

const ANY_HOST_PATTERNS = [
  // /cb997e-ddbea9, as a whole path segment or parameter value
  `[/=#]${HEX_DIGITS}(?:[-_,+]#?${HEX_DIGITS})+(?![-_]?[0-9a-z])`,
  // /palette/cb997eddbea9
  `/palette/(?:${HEX_DIGITS}){2,8}(?![0-9a-z])`,
  // ?textColor=cb997e
  `(?:colou?r|hex)\\d?=#?${HEX_DIGITS}(?![0-9a-z])`
];
const COLOR_HOST_PATTERNS = [
  // /cb997e/ddbea9
  `(?:/${HEX_DIGITS}){2,}(?![0-9a-z])`,
  // /cb997e, except after /palette, where six digits are an ID
  `(?<!palette)[/#]${HEX_DIGITS}(?![0-9a-z-])`
];
const COLORS_ON_ANY_HOST = new RegExp(ANY_HOST_PATTERNS.join('|'), 'gi');
const COLORS_ON_COLOR_HOST = new RegExp(
  [...ANY_HOST_PATTERNS, ...COLOR_HOST_PATTERNS].join('|'),
  'gi'
);

// Mail gateways wrap a URL in another one, percent-encoded.
const decodeAscii = (url) =>
  url.replace(/%([2-7][0-9a-f])/gi, (_, code) => String.fromCharCode(parseInt(code, 16)));

function listUrlColors(url) {
  const pattern = COLOR_HOST.test(url) ? COLORS_ON_COLOR_HOST : COLORS_ON_ANY_HOST;
  const segments = decodeAscii(url).match(pattern) ?? [];
  return segments.flatMap((segment) => segment.match(/[0-9a-f]{6}/gi).map((hex) => `#${hex}`));
}

/** Replaces each URL in `text` with the HEX values that it encodes, if any. */
export const replaceUrls = (text) =>
  text.replace(URL_PATTERN, (url) => ` <${listUrlColors(url).join(' ')}> `);
