// Finds the name that a text gives to a color.

const MAX_NAME_WORDS = 4;

const VARIABLE = /(?:--|[$@])([\w-]+) ?: ?$/;
const RESOURCE = /\bname=["']([^"']+)["'][^<]*$/;
const QUOTED_VALUE = /([\w-]+)["']? ?[:=] ?(?:["'`]|(?:const )?Color\()$/;
const NOTATION = /\b(?:hex|html|rgb|cmyk)\b(?: code)?/gi;
const CELL_EDGE = /[,;:|=()[\]{}<>"“”`*•→]|(?:^| )[-–—](?: |$)|^\d\d?\. /;
const SENTENCE =
  /\b(?:is|are|be|use|try|our|the|we|please|like|with|in|for|to|at|it)\b|^(?:and|or)\b/i;

/** The nearest cell to the color that has a name in it, unless that reads as a sentence. */
function firstName(cells) {
  const name = cells
    .map((cell) => cell.replace(NOTATION, '').replace(/^[ '#_./\\-]+|[ '#_./\\-]+$/g, ''))
    .find((cell) => /\p{L}|^\d[05]0?$/u.test(cell));
  const isName = name && name.split(' ').length <= MAX_NAME_WORDS && !SENTENCE.test(name);
  return isName ? name : null;
}

/**
 * `before` and `after` are the text beside a color, as far as the next color on its line. What
 * follows a color, or heads its line, names it only when the line is about that color alone.
 */
export function nameBeside({ before, after, heading, isAlone }) {
  if (!before && !after && !heading) return null;
  const declared = VARIABLE.exec(before) ?? RESOURCE.exec(before);
  if (declared) return declared[1].replace(/^colou?r-/, '');
  if (before.includes('<')) return null;
  const key = QUOTED_VALUE.exec(before);
  if (key) return firstName([key[1]]);

  const isCssProperty = /(?:^|[{;]) ?[a-z-]+ ?:[^;]*$/.test(before) && /[;}]|^[,)]/.test(after);
  if (isCssProperty) return null;
  const label =
    isAlone || /[:=(] ?$/.test(before) ? firstName(before.split(CELL_EDGE).reverse()) : null;
  if (label || !isAlone || SENTENCE.test(before)) return label;
  return (
    firstName(after.split(CELL_EDGE).filter((cell) => !/^[\d ]+$/.test(cell))) ??
    (heading ? firstName(heading.split(CELL_EDGE)) : null)
  );
}
