import {
  getPngSize,
  previewMarkup,
  readArtwork,
  resolveNodeProps
} from '../../../libs/svg/index.js';
import { createRect, createSvg, encodeUtf8 } from '../../support/svgFiles.js';

const readContent = (content, rootAttributes) =>
  readArtwork(encodeUtf8(createSvg(content, rootAttributes)));
const readFirstNode = (content) => readContent(content).drawing.nodes[0];
const createBox = (attributes) => `<rect x="10" y="20" width="80" height="40" ${attributes}/>`;

describe('viewBox', () => {
  test('is derived from a size in physical units', () => {
    expect(readContent('', 'width="1in" height="36pt"').drawing.viewBox).toBe('0 0 96 48');
  });

  test.each([
    ['a stroked shape', createBox('stroke="red" stroke-width="2"'), '9 19 82 42'],
    ['a transformed group', `<g transform="scale(2)">${createBox('')}</g>`, '20 40 160 80'],
    ['a cubic curve', '<path d="M0 0C0 40 10 40 10 0"/>', '0 0 10 30'],
    ['a quadratic curve', '<path d="M0 0Q5 40 10 0"/>', '0 0 10 20'],
    ['implicit commands', '<path d="m1,1,4,0,0,4h1 2z"/>', '1 1 7 4'],
    ['a hidden shape', createBox('visibility="hidden"'), '10 20 80 40'],
    ['no content', '', '0 0 300 150']
  ])('is measured for an unsized file with %s', (_, content, expectedViewBox) => {
    expect(readContent(content, '').drawing.viewBox).toBe(expectedViewBox);
  });
});

test.each([
  [
    { width: 24, height: 24 },
    { width: 2048, height: 2048 }
  ],
  [
    { width: 100, height: 400 },
    { width: 512, height: 2048 }
  ],
  [
    { width: 90000, height: 1 },
    { width: 2048, height: 1 }
  ]
])('the PNG size for %j is %j', (drawing, expectedSize) => {
  expect(getPngSize(drawing)).toEqual(expectedSize);
});

test('the drawing contains no script or external reference', () => {
  const artwork = readContent(
    '<script>external()</script><image width="9" height="9" href="external.png"/>' +
      `<use href="external.svg#a"/>${createRect('onclick="external()" fill="url(external.svg#a)"')}`
  );
  expect(previewMarkup(artwork, {})).not.toContain('external');
});

test('markup characters in text remain text', () => {
  expect(readFirstNode('<text>&lt;b&gt; &amp;</text>').children).toEqual(['<b> &']);
});

test.each([
  ['M0 0L10 10 20', 'M0 0L10 10'],
  ['M0 0h5#v5', 'M0 0h5'],
  ['M.5.5a1 1 0 011 1z', 'M.5.5a1 1 0 011 1z'],
  ['L1 1', '']
])('path data %j is drawn as %j', (pathData, expectedData) => {
  expect(resolveNodeProps(readFirstNode(`<path d="${pathData}"/>`), {}, '').d).toBe(expectedData);
});

describe('native adaptation', () => {
  test('converts a diagonal bounding box gradient to user space', () => {
    const { links } = readFirstNode(
      `<linearGradient id="a" y2="1"><stop/></linearGradient>${createBox('fill="url(#a)"')}`
    );
    expect(links.fill.props).toMatchObject({
      gradientUnits: 'userSpaceOnUse',
      gradientTransform: [80, 0, 0, 40, 10, 20]
    });
  });

  test('converts a user-space filter region to bounding box units', () => {
    const { links } = readFirstNode(
      `<filter id="a" filterUnits="userSpaceOnUse" x="-10" y="0" width="120" height="80"><feOffset/></filter>${createBox('filter="url(#a)"')}`
    );
    expect(links.filter.props).toMatchObject({
      filterUnits: 'objectBoundingBox',
      x: -0.25,
      y: -0.5,
      width: 1.5,
      height: 2
    });
  });

  test('replaces a one-tile pattern with clipped groups, without a warning', () => {
    const { drawing, warnings } = readContent(
      `<pattern id="a" width="1" height="1">${createRect()}</pattern>${createBox('fill="url(#a)"')}`
    );
    expect(drawing.definitions.map(({ tag }) => tag)).toEqual(['clipPath', 'clipPath']);
    expect(warnings).toEqual([]);
  });

  test("applies a clip path's transform to its path data", () => {
    const { links } = readFirstNode(
      `<clipPath id="a" transform="scale(2)"><path d="M1 1L5 2Z"/></clipPath>${createBox('clip-path="url(#a)"')}`
    );
    expect(links.clipPath.children[0].props).toMatchObject({
      d: 'M2 2L10 4Z',
      transform: undefined
    });
  });

  test('moves the opacity of nested groups to their only shape', () => {
    const group = readFirstNode(`<g opacity=".5"><g opacity=".5">${createRect()}</g></g>`);
    const [innerGroup] = group.children;
    expect([group, innerGroup, ...innerGroup.children].map(({ props }) => props.opacity)).toEqual([
      undefined,
      undefined,
      0.25
    ]);
  });
});
