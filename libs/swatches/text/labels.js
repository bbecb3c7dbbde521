// Finds the name that a text gives to each color.

const MAX_NAME_WORDS = 4;
const MAX_NOTATION_LINES = 8;

const CSS_VARIABLE = /(?:--|[$@])([\w-]+) ?[:,] ?$/;
const XML_NAME_ATTRIBUTE = /\b(?:name|key)=["']([^"']+)["'][^<]*$/i;
const QUOTED_KEY = /["']([^"']+)["'] ?[:=] ?["'`]$/;
const ASSIGNED_VARIABLE = /([\w-]+) ?= ?(?:const )?\w*Color[(.][\w: "(]*$/;
const UNQUOTED_KEY = /([\w-]+) ?[:=] ?["'`]$/;
const CSS_PROPERTY = /(?:^|[{;]) ?[a-z-]+ ?:[^;]*$/;
const NOTATION = /\b(?:hex|html|rgb|hsl|cmyk)\b(?: code| colou?r| value)?[\d ./%-]*/gi;
const NOTATION_LINE = /^\W*(?:hex|html|rgb|hs[lvb]|cmyk|pantone|pms|ral)\b/i;
const CELL_DELIMITER = /[,;:|=()[\]{}<>"“”`*•→]|(?:^| )[-–—](?: |$)|^\d\d?\. /;
const EDGE_PUNCTUATION = /^[ '#_./\\-]+|[ '#_./\\-]+$/g;
const WORD_OR_SCALE_STEP = /\p{L}|^\d[05]0?$/u;
const SENTENCE_WORD =
  /\b(?:is|are|be|use|try|our|the|we|please|like|love|want|about|maybe|with|in|for|to|at|it)\b|^ ?(?:and|or)\b|#\w*[g-z]/i;

export const startsWithNotation = (line) => NOTATION_LINE.test(line.text);

/** Returns the first cell that contains a word, unless it is part of a sentence. */
function findNameInCells(cells) {
  const name = cells
    .map((cell) => cell.replace(NOTATION, '').replace(EDGE_PUNCTUATION, ''))
    .find((cell) => WORD_OR_SCALE_STEP.test(cell));
  const isName = name && name.split(' ').length <= MAX_NAME_WORDS && !SENTENCE_WORD.test(name);
  return isName ? name : null;
}

const findNameBefore = (before) => findNameInCells(before.split(CELL_DELIMITER).reverse());

const findNameAfter = (after) =>
  findNameInCells(after.split(CELL_DELIMITER).filter((cell) => !/^[\d ]+$/.test(cell)));

/** Returns the text around `colors[index]`, cut at the neighboring colors on its line. */
function getInlineContext(colors, index) {
  const { line, hex, start, end, before, after } = colors[index];
  const previous = colors[index - 1]?.line === line ? colors[index - 1] : null;
  const next = colors[index + 1]?.line === line ? colors[index + 1] : null;
  return {
    before: previous ? before.slice(Math.max(0, before.length - (start - previous.end))) : before,
    after: next ? after.slice(0, next.start - end) : after,
    isOnlyColor: !previous && (!next || next.hex === hex)
  };
}

function findInlineName(colors, index) {
  const { before, after, isOnlyColor } = getInlineContext(colors, index);
  if (!before && !after) return null;

  const declaration = CSS_VARIABLE.exec(before) ?? XML_NAME_ATTRIBUTE.exec(before);
  if (declaration) return declaration[1].replace(/^colou?r-/, '');
  if (before.includes('<')) return null;
  const key =
    QUOTED_KEY.exec(before) ?? ASSIGNED_VARIABLE.exec(before) ?? UNQUOTED_KEY.exec(before);
  if (key) return findNameInCells([key[1]]);
  if (CSS_PROPERTY.test(before) && /[;}]|^[,)]/.test(after)) return null;

  // "Navy: #264653" and "Navy #264653" name a color even when others share its line.
  const hasLabel = /[:=(] ?$|^[,;| ]*\p{Lu}[^,;]* $/u.test(before);
  const label = isOnlyColor || hasLabel ? findNameBefore(before) : null;
  if (label || SENTENCE_WORD.test(before)) return label;
  return isOnlyColor || /^ ?\(/.test(after) ? findNameAfter(after) : null;
}

/** Returns the name on the nearest line in `direction`, skipping other notations of the color. */
function findNameOnAdjacentLine(colorLine, direction) {
  let line = colorLine[direction];
  for (let count = 0; line && count < MAX_NOTATION_LINES; count++) {
    if (!startsWithNotation(line)) {
      return line.candidates.length === 0 ? findNameAfter(line.text) : null;
    }
    line = line[direction];
  }
  return null;
}

/** Returns one name a color from the lines in `direction`, or null if any is missing or repeated. */
function findStackedNames(colors, direction) {
  const names = new Set();
  for (const { line } of colors) {
    const name = findNameOnAdjacentLine(line, direction);
    if (!name || names.has(name)) return null;
    names.add(name);
  }
  return [...names];
}

/** Brand guides and palette sites put each name on its own line, above or below the value. */
function chooseStackedNames(colors) {
  const namesAbove = findStackedNames(colors, 'above');
  if (colors.every(({ line }) => startsWithNotation(line))) return namesAbove;
  if (colors.length < 2 || !colors.every(({ line }) => line.isList)) return null;
  const namesBelow = findStackedNames(colors, 'below');
  return namesAbove && namesBelow ? null : (namesAbove ?? namesBelow);
}

/** Returns `{ color, name }` for the first occurrence of each HEX value among `colors`. */
export function nameDistinctColors(colors) {
  const entriesByHex = new Map();
  colors.forEach((color, index) => {
    if (entriesByHex.has(color.hex)) return;
    entriesByHex.set(color.hex, { color, name: findInlineName(colors, index) });
  });
  const entries = [...entriesByHex.values()];
  const unnamed = entries.filter(({ name }) => !name);
  chooseStackedNames(unnamed.map(({ color }) => color))?.forEach((name, index) => {
    unnamed[index].name = name;
  });
  return entries;
}
