// Decides, from what stands around it, whether something spelled like a color is one.
import { parseCssColor } from '../../color/css.js';
import { colorDistance } from '../../color/index.js';
import { GRADE } from './candidates.js';

const REFERENCE_BEFORE =
  /\b(?:account|apt|budget|bug|call|case|fax|id|invoice|issue|job|no|number|order|phone|pin|po|pr|quote|ref|room|sku|suite|tel|ticket|zip)\b(?: is| of|[ .:=|])*$/i;
const SUBJECT_BEFORE = /([a-z]+)(?: is| are|[ :=|,("'-])*$/i;
const COLOR_TALK = /^(?:hex|colou?rs?|palette|primary|secondary|accent|background|fill|stroke)$/i;
// The CMYK that a brand guide prints beside a HEX is the same color, but converts only this close.
const SAME_COLOR_IN_PRINT = 20;

const isSure = ({ grade }) => grade === GRADE.sure;
const isShort = ({ grade }) => grade === GRADE.short;
// "fff" gives a list away, and so does "000 333 666", but the 555 of a phone number does not.
const haveTelling = (candidates) =>
  candidates.some((one) => isSure(one) || (isShort(one) && /\D/.test(one.text))) ||
  (candidates.length > 1 && candidates.every(isShort));
const listsColors = (line) =>
  !!line?.isList && line.candidates.some(({ grade }) => grade !== GRADE.word);
const isThreeDigits = ({ text }) => text.length === 3;

function isIntroducedAsColor({ before, isBare }) {
  const subject = SUBJECT_BEFORE.exec(before)?.[1];
  return (
    COLOR_TALK.test(subject) ||
    !!parseCssColor(subject) ||
    (!isBare && /[:=>] ?["']?$|solid $/.test(before))
  );
}

function belongs(candidate, line, whole) {
  if (/^#?\d+$/.test(candidate.text) && REFERENCE_BEFORE.test(candidate.before)) return false;
  const isListed = line.isList && (line.hasTelling || line.isBesideList || whole.isList);
  switch (candidate.grade) {
    case GRADE.number:
      return (
        isListed ||
        isIntroducedAsColor(candidate) ||
        (candidate.isBare ? whole.hasBareColors : line.hasTelling && candidate.alpha === 1)
      );
    case GRADE.short:
      return isListed || isIntroducedAsColor(candidate) || (line.isRow && whole.hasBareColors);
    // Beside a color of another spelling it is that color's name, as in "500 #0EA5E9".
    case GRADE.word:
      return /\d/.test(candidate.text)
        ? isListed && line.isAllThreeDigits
        : line.isList && line.isAllBare && (whole.isList ? whole.hasTelling : line.hasTelling);
    case GRADE.triple:
      return /rgb\W*$/i.test(candidate.before);
    case GRADE.broken:
      return !candidate.isBare || (isListed && whole.hasBareColors);
    default:
      return true;
  }
}

function restates(candidate, neighbor) {
  const isScreenColor = neighbor?.hex && !neighbor.isCmyk;
  return isScreenColor && colorDistance(candidate.hex, neighbor.hex) < SAME_COLOR_IN_PRINT;
}

/** Rows of three numbers are RGB only when the text holds nothing else and names no other model. */
function rowsOfBytes(lines, text) {
  if (/\b(?:hs[lvb]|lab|lch|hue|h\W+s\W+[lvb]|l\W+a\W+b)\b/i.test(text)) return [];
  return lines
    .filter(({ isRow, candidates }) => isRow && candidates.length === 1)
    .map(({ candidates }) => candidates[0])
    .filter(
      ({ grade, before, after }) =>
        grade === GRADE.triple && !REFERENCE_BEFORE.test(before) && !/^\W*\d+\W*$/.test(after)
    );
}

/** The candidates of `lines` that are colors, or are broken ones. */
export function chooseColors(lines, text) {
  const all = lines.flatMap(({ candidates }) => candidates);
  const whole = {
    isList: lines.every(({ isList }) => isList),
    hasTelling: haveTelling(all),
    hasBareColors: all.some((candidate) => candidate.isBare && isSure(candidate))
  };

  const chosen = lines.flatMap(({ candidates, isList, isRow }, index) => {
    if (candidates.length === 0) return [];
    const line = {
      isList,
      isRow,
      isBesideList: listsColors(lines[index - 1]) || listsColors(lines[index + 1]),
      hasTelling: haveTelling(candidates),
      isAllBare: candidates.every(({ isBare }) => isBare),
      isAllThreeDigits: candidates.every(isThreeDigits)
    };
    return candidates.filter((candidate) => belongs(candidate, line, whole));
  });
  if (chosen.length === 0) return rowsOfBytes(lines, text);

  return chosen.filter(
    (candidate, index) =>
      !candidate.isCmyk ||
      !(restates(candidate, chosen[index - 1]) || restates(candidate, chosen[index + 1]))
  );
}
