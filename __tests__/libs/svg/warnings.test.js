import { MAX_PREVIEW_SHAPES, readArtwork } from '../../../libs/svg/index.js';
import { WARNINGS } from '../../../libs/svg/warnings.js';
import strings from '../../../locales/en/recolor.json';
import {
  PNG_DATA_URL,
  THREE_FILLS_SVG,
  createRect,
  createSvg,
  encodeUtf8
} from '../../support/svgFiles.js';

const withFilter = (primitive, value = 'url(#a)') =>
  `<filter id="a">${primitive}</filter>${createRect(`filter="${value}"`)}`;

test.each([
  ['an embedded bitmap', 'images', `<image width="9" height="9" href="${PNG_DATA_URL}"/>`],
  ['an unsized bitmap', 'unshownImages', `<image href="${PNG_DATA_URL}"/>`],
  ['a linked image', 'linkedFiles', '<image width="9" height="9" href="photo.png"/>'],
  ['an imported style sheet', 'linkedFiles', '<style>@import "brand.css";</style>'],
  ['a foreignObject', 'webContent', '<foreignObject/>'],
  ['a flowRoot', 'flowedText', '<flowRoot><flowPara>a</flowPara></flowRoot>'],
  ['a mesh gradient', 'meshGradients', '<meshgradient/>'],
  ['an unsupported primitive', 'filters', withFilter('<feTurbulence/>')],
  ['a CSS filter function', 'filters', createRect('style="filter:blur(2px)"')],
  ['a filter list', 'filters', withFilter('<feOffset/>', 'url(#a) url(#a)')],
  ['a color matrix', 'filterColors', withFilter('<feColorMatrix type="hueRotate" values="9"/>')],
  ['a SourceAlpha shadow', 'filterColors', withFilter('<feOffset in="SourceAlpha"/>')],
  ['a blur', 'blurs', withFilter('<feGaussianBlur stdDeviation="2"/>')],
  ['color-mix()', 'colorFormulas', createRect('fill="color-mix(in srgb, red, blue)"')],
  ['a hover rule', 'conditionalStyles', '<style>a:hover{fill:red}</style>'],
  ['an animate element', 'animation', '<animate/>'],
  ['a script element', 'scripts', '<script/>'],
  ['mix-blend-mode', 'blendModes', createRect('style="mix-blend-mode:multiply"')],
  [
    'spreadMethod',
    'repeatingGradients',
    `<linearGradient id="a" spreadMethod="repeat"><stop/></linearGradient>${createRect('fill="url(#a)"')}`
  ],
  [
    'a tiled pattern',
    'patterns',
    `<pattern id="a" width=".5" height=".5">${createRect()}</pattern>${createRect('fill="url(#a)"')}`
  ],
  ['a CSS basic shape', 'relativeLayout', createRect('style="clip-path:circle()"')],
  ['a viewport unit', 'relativeLayout', '<rect width="50vw" height="4"/>'],
  ['text', 'text', '<text>a</text>'],
  ['vertical text', 'text,textEffects', '<text writing-mode="tb">a</text>'],
  ['too many shapes', 'previewSize', createRect().repeat(MAX_PREVIEW_SHAPES + 1)],
  ['a replacement character', 'characters', '<title>\ufffd</title>']
])('%s produces the warning %s', (_, expectedCodes, content) => {
  expect(readArtwork(encodeUtf8(createSvg(content))).warnings.join()).toBe(expectedCodes);
});

test('fully supported artwork has no warnings', () => {
  expect(readArtwork(encodeUtf8(THREE_FILLS_SVG)).warnings).toEqual([]);
});

test('every warning code has a translation', () => {
  expect(Object.keys(strings.warnings)).toEqual(WARNINGS);
});

test.each(['50vw', '2lh'])('a shape with a width of %s lists its color', (width) => {
  const svg = createSvg(`<rect width="${width}" height="4" fill="red"/>`);
  expect(readArtwork(encodeUtf8(svg)).sourceColors).toEqual(['#FF0000']);
});
