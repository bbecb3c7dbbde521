import { memoize } from '../memoize.js';
import { tidyText } from '../text/index.js';
import { textFitter } from './fit.js';
import { SYSTEM_FACE } from './script.js';

const TIGHT_LEADING = 1.06;
const ACCENTED_LEADING = 1.24;

/** What scenes letter with: `faces` by name (`bold` has the widest alphabet) and a brand name. */
export function letteringFor(faces, title) {
  const name = tidyText(title).normalize('NFC');
  const leading = /\p{M}/u.test(name.normalize('NFD')) ? ACCENTED_LEADING : TIGHT_LEADING;

  const faceFor = memoize(
    (wanted, text) => [faces[wanted], faces.bold].find((face) => face.covers(text)) ?? SYSTEM_FACE
  );
  const fitter = memoize((wanted, upper, tracking) => {
    const text = upper ? name.toUpperCase() : name;
    return textFitter(text, faceFor(wanted, text), tracking);
  });

  return {
    faces,
    faceFor,
    seed: Array.from(name).reduce((sum, letter) => sum + letter.codePointAt(0), 0),
    fitTitle: memoize((wanted, upper, tracking, width, height, maxSize) =>
      fitter(wanted, upper, tracking)({ width, height, maxSize, leading })
    )
  };
}
