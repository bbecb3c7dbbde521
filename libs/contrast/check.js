import { contrastRatio } from '../color/index.js';

/** WCAG 2.2, success criteria 1.4.3 and 1.4.6. */
export const MIN_RATIOS = Object.freeze({ aaNormal: 4.5, aaLarge: 3, aaaNormal: 7, aaaLarge: 4.5 });

export const LEVELS = ['aa', 'aaa'];
export const TEXT_SIZES = ['normal', 'large'];

/** The key in MIN_RATIOS, and in a checked pair, for a level at a text size. */
export const targetFor = (level, size) => level + (size === 'large' ? 'Large' : 'Normal');

// 4.4989 fails AA, so it must not read "4.50".
function labelFor(ratio) {
  const rounded = Math.round(ratio * 100) / 100;
  const flatters = ratio < rounded && Object.values(MIN_RATIOS).includes(rounded);
  return (flatters ? rounded - 0.01 : rounded).toFixed(2);
}

export function checkContrast(text, background) {
  const ratio = contrastRatio(text, background);
  const verdicts = Object.entries(MIN_RATIOS).map(([level, least]) => [level, ratio >= least]);
  return { ratio, label: labelFor(ratio), ...Object.fromEntries(verdicts) };
}

/** The highest bar that a checked pair clears: 'aaa', 'aa', 'large' or 'fail'. */
export function gradeOf({ aaaNormal, aaNormal, aaLarge }) {
  if (aaaNormal) return 'aaa';
  if (aaNormal) return 'aa';
  return aaLarge ? 'large' : 'fail';
}
