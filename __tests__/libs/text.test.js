import { clipText, decodeText, foldText, safeFileName } from '../../libs/text/index.js';

test.each([
  ['  Crème   BRÛLÉE ', 'creme brulee'],
  ['St. Patrick’s', 'st. patricks'],
  ['Smørrebrød', 'smorrebrod']
])('folds %j', (text, folded) => expect(foldText(text)).toBe(folded));

test('clips by characters, on one line', () => {
  expect(clipText('a\r\nb🎨🎨', 4)).toBe('a b🎨');
});

test.each([
  ['R&D <x>', 'R-D-x.svg'],
  ['../../notes', 'notes.svg'],
  ['青 と 白', '青-と-白.svg'],
  ['🎨', 'smalt.svg'],
  ['Con', 'smalt-Con.svg']
])('names a file after %j', (title, name) => expect(safeFileName(title, 'svg')).toBe(name));

test.each(['utf8', 'utf16le'])('decodes %s with a byte order mark', (encoding) => {
  expect(decodeText(Uint8Array.from(Buffer.from('\uFEFFCrème', encoding)))).toBe('Crème');
});
