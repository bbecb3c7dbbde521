// Reads colors out of text of no fixed form: a list, a table, code, a link, or a client's mail.
import { parseCssColor } from '../../color/css.js';
import { startFindings } from '../findings.js';
import { refusal } from '../refusals.js';
import { chooseColors } from './judge.js';
import { nameBeside } from './labels.js';
import { readLines } from './lines.js';
import { prepareText } from './prepare.js';

const ALPHA_FIRST = /<resources\b|<color name=[^<>]{1,200}>\s*#|^\s*; ?paint\.net/i;
const MAX_NAME_LIST_LENGTH = 4000;

function nameOf(chosen, index) {
  const { line, hex, start, end, before, after } = chosen[index];
  const [previous, next] = [chosen[index - 1], chosen[index + 1]].map((other) =>
    other?.line === line ? other : null
  );
  // A brand guide sets a name on its own line, above "HEX …".
  const isUnderHeading =
    /^\W*hex\W*$/i.test(before) && line.above && line.above !== chosen[index - 1]?.line;
  return nameBeside({
    before: previous ? before.slice(Math.max(0, before.length - (start - previous.end))) : before,
    after: next ? after.slice(0, next.start - end) : after,
    heading: isUnderHeading ? line.above.text : null,
    isAlone: !previous && (!next || next.hex === hex)
  });
}

/** "teal, gold, tomato": CSS names count when the text holds nothing else. */
function addNameList(text, findings) {
  if (text.length > MAX_NAME_LIST_LENGTH) return;
  const words = [...new Set(text.match(/[\p{L}\p{N}]+/gu))].filter((word) => word !== 'and');
  if (words.every((word) => parseCssColor(word)?.alpha === 1)) {
    words.forEach((word) => findings.add(parseCssColor(word), word));
  }
}

/** Each color is listed once, where it first appears. */
export function readLooseText(raw) {
  const text = prepareText(raw);
  const chosen = chooseColors(readLines(text, ALPHA_FIRST.test(raw)), text);
  const findings = startFindings();
  const seen = new Set();
  chosen.forEach((candidate, index) => {
    if (!candidate.hex) findings.skip(candidate.text);
    else if (!seen.has(candidate.hex)) findings.add(candidate, nameOf(chosen, index));
    seen.add(candidate.hex);
  });
  if (chosen.length === 0) addNameList(text, findings);

  const found = findings.finish('text', null);
  if (found.colors.length === 0) throw refusal('noColors');
  return found;
}
