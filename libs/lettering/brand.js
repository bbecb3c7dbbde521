import { memoize } from '../memoize.js';
import { tidyText } from '../text/index.js';
import { textFitter } from './fit.js';
import { SYSTEM_FACE } from './script.js';

const TIGHT_LEADING = 1.06;
const ACCENTED_LEADING = 1.24;

/** What scenes letter with: `faces` by name (`bold` has the widest alphabet) and a brand name. */
export function createLettering(faces, title) {
  const name = tidyText(title).normalize('NFC');
  const leading = /\p{M}/u.test(name.normalize('NFD')) ? ACCENTED_LEADING : TIGHT_LEADING;

  const faceFor = memoize(
    (faceName, text) =>
      [faces[faceName], faces.bold].find((face) => face.covers(text)) ?? SYSTEM_FACE
  );
  const fitter = memoize((faceName, upper, tracking) => {
    const text = upper ? name.toUpperCase() : name;
    return textFitter(text, faceFor(faceName, text), tracking);
  });

  return {
    faces,
    faceFor,
    seed: Array.from(name).reduce((sum, letter) => sum + letter.codePointAt(0), 0),
    fitTitle: memoize((faceName, upper, tracking, width, height, maxSize) =>
      fitter(faceName, upper, tracking)({ width, height, maxSize, leading })
    )
  };
}
