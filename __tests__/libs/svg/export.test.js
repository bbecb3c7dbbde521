import fc from 'fast-check';
import { readArtwork, recolorArtwork } from '../../../libs/svg/index.js';
import { createRect, createSvg, encodeUtf8 } from '../../support/svgFiles.js';

const RED_TO_TEAL = { '#FF0000': '#008080' };

const recolorText = (text, colors) => recolorArtwork(readArtwork(encodeUtf8(text)), colors);

function getMaskFill(text) {
  const mask = readArtwork(encodeUtf8(text)).drawing.definitions.find(({ tag }) => tag === 'mask');
  return mask.children[0].props.fill;
}

test('the identity mapping returns the original text', () => {
  const text = `<?xml version="1.0"?>\r\n<!-- red -->${createSvg(`\r\n\t${createRect("fill = 'red'")}${createRect()}`)}\n`;
  expect(recolorText(text, { '#FF0000': '#FF0000', '#000000': '#000000' })).toBe(text);
});

test('two colors can be swapped', () => {
  const text = createSvg(createRect('fill="red" stroke="blue"'));
  expect(recolorText(text, { '#FF0000': '#0000FF', '#0000FF': '#FF0000' })).toBe(
    createSvg(createRect('fill="#0000FF" stroke="#FF0000"'))
  );
});

test.each([
  ['a fragment identifier', '<linearGradient id="f00"/><path d="M0 0h9" fill="url(#f00)"/>'],
  ['none and opacity', createRect('fill="none" opacity=".5" stroke="transparent"')],
  ['editor metadata', '<s:namedview xmlns:s="urn:editor" pagecolor="#f00" fill="#f00"/>'],
  ['a comment', '<!-- <rect fill="#f00"/> -->'],
  ['text content', '<title>fill="#f00" red</title>'],
  ['an id selector', '<style>#f00{opacity:.5}</style>'],
  ['a mask color', `<mask id="a">${createRect('fill="#f00"')}</mask><g mask="url(#a)"/>`]
])('%s is left unchanged', (_, content) => {
  expect(recolorText(createSvg(content + createRect('fill="red"')), RED_TO_TEAL)).toBe(
    createSvg(content + createRect('fill="#008080"'))
  );
});

test('the alpha of a color is preserved', () => {
  expect(recolorText(createSvg(createRect('fill="#f003"')), RED_TO_TEAL)).toBe(
    createSvg(createRect('fill="rgba(0,128,128,0.2)"'))
  );
});

test("Figma's Display P3 color is replaced together with its fallback", () => {
  const text = createSvg(createRect('style="fill:#FF0000;fill:color(display-p3 0.95 0.1 0.1)"'));
  expect(recolorText(text, RED_TO_TEAL)).toBe(
    createSvg(createRect('style="fill:#008080;fill:#008080"'))
  );
});

test.each([
  [
    'a class',
    `<style>.a{fill:red}</style><mask id="m">${createRect('class="a"')}</mask>${createRect('class="a" mask="url(#m)"')}`
  ],
  [
    'an inherited fill',
    `<g fill="red"><mask id="m">${createRect()}</mask>${createRect('mask="url(#m)"')}</g>`
  ],
  [
    'a reused shape',
    `<mask id="m"><use href="#a"/></mask><g mask="url(#m)">${createRect('id="a" fill="red"')}</g>`
  ]
])('a mask that shares %s with the artwork keeps its color', (_, content) => {
  const exported = recolorText(createSvg(content), RED_TO_TEAL);
  expect(readArtwork(encodeUtf8(exported)).sourceColors).toEqual(['#008080']);
  expect(getMaskFill(exported)).toBe('#FF0000');
});

test('only the entity references that contain a color are expanded', () => {
  const doctype = '<!DOCTYPE svg [<!ENTITY st0 "fill:red;"><!ENTITY label "Logo">]>';
  expect(
    recolorText(doctype + createSvg(createRect('style="&st0;" id="&label;"')), RED_TO_TEAL)
  ).toBe(doctype + createSvg(createRect('style="fill:#008080;" id="&label;"')));
});

test.each([
  ['little-endian', (buffer) => buffer],
  ['big-endian', (buffer) => buffer.swap16()]
])('a %s UTF-16 file is exported as UTF-8', (_, applyByteOrder) => {
  const createText = (encoding, fill) =>
    `<?xml version="1.0" encoding="${encoding}"?>${createSvg(createRect(`id="é色" fill="${fill}"`))}`;
  const bytes = applyByteOrder(Buffer.from(`\ufeff${createText('UTF-16', 'red')}`, 'utf16le'));
  expect(recolorArtwork(readArtwork(Uint8Array.from(bytes)), RED_TO_TEAL)).toBe(
    createText('UTF-8', '#008080')
  );
});

test('a missing SVG namespace is added', () => {
  expect(recolorText('<svg></svg>', {})).toBe('<svg xmlns="http://www.w3.org/2000/svg"></svg>');
});

test('a replacement that is not a HEX color is rejected', () => {
  expect(() => recolorText(createSvg(createRect()), { '#000000': '"/><script/>' })).toThrow(
    'not a valid HEX'
  );
});

test('colors are replaced at the correct offsets across parser slices', () => {
  const fragment = fc.oneof(
    fc.constantFrom(createRect('fill="COLOR"'), `<g style="fill:COLOR">${createRect()}</g>`),
    fc.nat(3000).map((count) => `<!--${'<g> 😀'.repeat(count)}-->`),
    fc.nat(3000).map((count) => `<desc><![CDATA[${'</g>\r\n'.repeat(count)}]]></desc>`)
  );
  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 12 }), (fragments) => {
      const createText = (color) =>
        createSvg(`<g>${fragments.join('\r\n')}</g>`).replaceAll('COLOR', color);
      expect(recolorText(createText('red'), RED_TO_TEAL)).toBe(createText('#008080'));
    }),
    { seed: 6, numRuns: 40 }
  );
});
