// Decides from its context whether a candidate is a color.
import { parseCssColor } from '../../color/css.js';
import { KIND } from './candidates.js';

const ID_PREFIX =
  /(?:^|[^\w$@-])(?:account|bug|case|commit|id|invoice|issue|job|no\.|number|order|po|pr|quote|ref|sku|ticket)(?: is| of)?[ .:=|]*$/i;
const NUMBER_PREFIX =
  /\b(?:apt|budget|call|fax|no|pantone|phone|pin|pms|ral|room|suite|tel|zip)(?: is| of)?[ .:=|]*$/i;
const PRECEDING_WORD = /([a-z]+)(?: is| are|[ :=|,({}"'-])*$/i;
const COLOR_TERM =
  /^(?:hex|html|colou?rs?|palette|primary|secondary|accent|background|fill|stroke)$/i;
const VALUE_POSITION = /[:=>] ?["']?$|solid $/;
const DOUBLED_DIGITS = /^#(?:(.)\1){3}$/;
const NON_HEX_HASHTAG = /#\w*[g-z]|#[a-f]{2}\b/i;
const WORD_HASHTAG =
  /^#(?:ace|add|bad|bed|beef?|cab|dad|fab|fad|fee|b2[bc]|decade|efface|facade|beaded)$/i;
const NON_RGB_MODEL = /\b(?:hs[lvb]|lab|lch|hue|h\W+s\W+[lvb]|l\W+a\W+b)\b/i;

const isUnambiguous = ({ kind }) => kind === KIND.color;
const isShortHex = ({ kind }) => kind === KIND.shortHex;
const isLetteredShortHex = (candidate) => isShortHex(candidate) && /\D/.test(candidate.text);

/** True for "fff" and for "000 333 666", but not for the 555 of a phone number. */
const containsColor = (candidates) =>
  candidates.some((candidate) => isUnambiguous(candidate) || isLetteredShortHex(candidate)) ||
  (candidates.length > 1 && candidates.every(isShortHex));

const isColorList = (line) =>
  !!line?.isList && line.candidates.some(({ kind }) => kind !== KIND.word);

/** True for "order #482910", "suite #400" and "PMS 333". */
function isReferenceNumber({ text, before, isBare }) {
  if (!isBare && !/^#\d+$/.test(text)) return false;
  if (!before || DOUBLED_DIGITS.test(text)) return false;
  return ID_PREFIX.test(before) || (/^(?:\d+|#\d{3,4})$/.test(text) && NUMBER_PREFIX.test(before));
}

/** True for the #facade of "#facade #design". */
const isHashtag = ({ text, before, after }) =>
  WORD_HASHTAG.test(text) &&
  !VALUE_POSITION.test(before) &&
  (NON_HEX_HASHTAG.test(before) || NON_HEX_HASHTAG.test(after));

function followsColorTerm({ before, isBare }) {
  const word = PRECEDING_WORD.exec(before)?.[1];
  return COLOR_TERM.test(word) || !!parseCssColor(word) || (!isBare && VALUE_POSITION.test(before));
}

function describeLine(lines, index) {
  const { candidates, isList, isRow } = lines[index];
  return {
    isList,
    isRow,
    adjoinsList: isColorList(lines[index - 1]) || isColorList(lines[index + 1]),
    hasColor: containsColor(candidates),
    isAllBare: candidates.every(({ isBare }) => isBare),
    isAllThreeDigits: candidates.every(({ text }) => text.length === 3)
  };
}

function describeDocument(lines) {
  const candidates = lines.flatMap((line) => line.candidates);
  return {
    isList: lines.every(({ isList }) => isList),
    hasColor: containsColor(candidates),
    hasShortHex: candidates.some(isShortHex),
    hasBareColor: candidates.some((candidate) => candidate.isBare && isUnambiguous(candidate))
  };
}

/** For a candidate of any kind but `color`. */
function isColorInContext(candidate, line, document) {
  const isInList = line.isList && (line.hasColor || line.adjoinsList || document.isList);
  switch (candidate.kind) {
    case KIND.identifier:
      return (
        isInList ||
        followsColorTerm(candidate) ||
        (candidate.isBare ? document.hasBareColor : line.hasColor && candidate.alpha === 1)
      );
    case KIND.shortHex:
      return isInList || followsColorTerm(candidate) || (line.isRow && document.hasBareColor);
    case KIND.word:
      // Next to a color of another syntax a word is that color's name, as in "500 #0EA5E9".
      return /\d/.test(candidate.text)
        ? isInList && line.isAllThreeDigits && document.hasShortHex
        : line.isList && line.isAllBare && (document.isList ? document.hasColor : line.hasColor);
    case KIND.triple:
      return /rgb[ao]?\W*$/i.test(candidate.before);
    default:
      return !candidate.isBare || (isInList && document.hasBareColor);
  }
}

/** A triple that is alone on a short row, or that fills a pair of brackets. */
function isRgbTuple({ kind, line, before, after }) {
  if (kind !== KIND.triple) return false;
  if (/(?:^|\W)[[(] ?$/.test(before) && /^ ?[\])]/.test(after)) return true;
  const hasPrefix = ID_PREFIX.test(before) || NUMBER_PREFIX.test(before);
  const hasFourthValue = /^\W*\d+\W*$/.test(after);
  return line.isRow && line.candidates.length === 1 && !hasPrefix && !hasFourthValue;
}

/** Returns the candidates of `lines` that are colors or mistyped colors. */
export function selectColors(lines) {
  const document = describeDocument(lines);
  return lines.flatMap(({ candidates }, index) => {
    const line = candidates.every(isUnambiguous) ? null : describeLine(lines, index);
    return candidates.filter(
      (candidate) =>
        (isUnambiguous(candidate) || isColorInContext(candidate, line, document)) &&
        !isReferenceNumber(candidate) &&
        !isHashtag(candidate)
    );
  });
}

/** Returns unlabeled triples as RGB colors, unless `text` names another color model. */
export const selectRgbTuples = (lines, text) =>
  NON_RGB_MODEL.test(text) ? [] : lines.flatMap((line) => line.candidates.filter(isRgbTuple));
