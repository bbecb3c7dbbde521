import creditsBySection from '../../assets/licenses.json';
import strings from '../../locales/en/licenses.json';
import packageJson from '../../package.json';
import { collectLicenses, splitParagraphs } from '../../scripts/licenses/collect.js';
import { FONT_CREDITS } from '../../scripts/licenses/credits.js';

test('assets/licenses.json is current (if not, run `npm run build:licenses`)', () => {
  expect(creditsBySection).toEqual(collectLicenses());
});

test('every font package has a font credit', () => {
  const expectedPaths = Object.keys(packageJson.dependencies)
    .filter((packageName) => packageName.startsWith('@expo-google-fonts/'))
    .map((packageName) => `${packageName}/LICENSE_FONT`);
  expect(FONT_CREDITS.map(({ licensePath }) => licensePath)).toEqual(
    expect.arrayContaining(expectedPaths)
  );
});

test('every data and font credit has an attribution string', () => {
  const ids = [...creditsBySection.data, ...creditsBySection.fonts].map(({ id }) => id);
  expect(Object.keys(strings.attributions)).toEqual(ids);
});

test('splitParagraphs joins hard-wrapped lines and drops horizontal rules', () => {
  const text = '-----\r\nTITLE\r\n-----\r\n\r\n  First line,\r\n  second line.\r\n';
  expect(splitParagraphs(text)).toEqual(['TITLE', 'First line, second line.']);
});
