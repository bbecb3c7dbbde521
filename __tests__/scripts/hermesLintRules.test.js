import { Linter } from 'eslint';
import { HERMES_LINT_RULES } from '../../scripts/hermesLintRules.js';

const lintSource = (source) => new Linter().verify(source, { rules: HERMES_LINT_RULES });

test.each([
  'colors.toSorted()',
  'Object.groupBy(colors, getHue)',
  'new Intl.Segmenter()',
  'colorsById.values().map(getHue)',
  'text.matchAll(pattern).toArray()',
  'new DecompressionStream("gzip")',
  'crypto.randomUUID()'
])('rejects %s', (source) => {
  expect(lintSource(source)).toMatchObject([{ message: expect.stringContaining('Hermes') }]);
});

test.each([
  '[...colors].sort()',
  'Object.values(colorsById).map(getHue)',
  '[...colorsById.values()].map(getHue)',
  'new Intl.NumberFormat()'
])('accepts %s', (source) => {
  expect(lintSource(source)).toEqual([]);
});
