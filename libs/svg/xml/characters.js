export const PREDEFINED_ENTITIES = new Map(
  Object.entries({ amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" })
);

/** CDATA (its text is captured), comments and instructions: where "<" and "&" are not markup. */
export const OPAQUE_SECTION =
  /<!\[CDATA\[([\s\S]*?)(?:\]\]>|$)|<!--[\s\S]*?(?:-->|$)|<\?[\s\S]*?(?:\?>|$)/.source;

const ENCODED = new RegExp(`${OPAQUE_SECTION}|&(#?\\w+);`, 'g');
const CDATA_OPENING = '<![CDATA['.length;
const LAST_CODE_POINT = 0x10ffff;

function characterFor(name) {
  if (name[0] !== '#') return PREDEFINED_ENTITIES.get(name) ?? '';
  const codePoint = Number(`0${name.slice(1)}`);
  return codePoint <= LAST_CODE_POINT ? String.fromCodePoint(codePoint) : '';
}

function runAt(runs, index) {
  let [low, high] = [0, runs.length - 1];
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (runs[middle].at <= index) low = middle;
    else high = middle - 1;
  }
  return runs[low];
}

/**
 * The text that raw XML stands for. `startOf` and `endOf` lead from a place in that text back to
 * the raw XML, so that a color can be replaced without touching what is around it.
 */
export function decodeCharacters(raw) {
  const runs = [];
  let text = '';
  let read = 0;
  const add = (part, rawStart, rawLength = part.length) => {
    runs.push({ at: text.length, rawStart, surplus: rawLength - part.length });
    text += part;
  };
  for (const { 0: whole, 1: cdata, 2: name, index } of raw.matchAll(ENCODED)) {
    add(raw.slice(read, index), read);
    if (cdata) add(cdata, index + CDATA_OPENING);
    if (name) add(characterFor(name), index, whole.length);
    read = index + whole.length;
  }
  add(raw.slice(read), read);

  return {
    text,
    startOf(index) {
      const run = runAt(runs, index);
      return run.rawStart + index - run.at;
    },
    endOf(index) {
      const run = runAt(runs, index - 1);
      return run.rawStart + index - run.at + run.surplus;
    }
  };
}

export const escapeXml = (text) => text.replace(/[&<>"]/g, (sign) => `&#${sign.charCodeAt(0)};`);
