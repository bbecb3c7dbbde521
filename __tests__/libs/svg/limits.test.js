import { checkArtworkSize, readArtwork, readArtworkInSteps } from '../../../libs/svg/index.js';
import strings from '../../../locales/en/recolor.json';
import {
  THREE_FILLS_SVG,
  createRect,
  createSvg,
  createSvgWithColors,
  encodeUtf8
} from '../../support/svgFiles.js';

const MAX_BYTE_COUNT = 2 * 1024 * 1024;

const readText = (text) => readArtwork(encodeUtf8(text));
const joinRange = (length, createItem) =>
  Array.from({ length }, (_, index) => createItem(index)).join('');
const createNestedSvg = (depth) =>
  createSvg('<g>'.repeat(depth) + createRect() + '</g>'.repeat(depth));

test.each([
  ['an empty file', ''],
  ['plain text', 'not artwork'],
  ['binary data', '\x89PNG\r\n\x1a\n\0\0'],
  ['HTML', `<html>${THREE_FILLS_SVG}</html>`],
  ['mismatched tags', createSvg('<g></a>')],
  ['an unquoted attribute', createSvg('<rect fill=red/>')],
  ['a duplicate attribute', createSvg(createRect('fill="red" fill="blue"'))],
  ['an undeclared entity', createSvg('<text>&nbsp;</text>')],
  ['two root elements', THREE_FILLS_SVG + THREE_FILLS_SVG]
])('%s is unreadable', (_, text) => {
  expect(() => readText(text)).toThrow('This file could not be read.');
});

test('a file truncated at any offset is unreadable', () => {
  for (let length = 1; length < THREE_FILLS_SVG.length; length++) {
    expect(() => readText(THREE_FILLS_SVG.slice(0, length))).toThrow(
      'This file could not be read.'
    );
  }
});

describe.each([
  ['tooLarge', THREE_FILLS_SVG.padEnd(MAX_BYTE_COUNT + 1)],
  ['tooManyColors', createSvgWithColors(65)],
  ['tooDeep', createNestedSvg(300)],
  [
    'entityGrowth',
    `<!DOCTYPE svg [<!ENTITY e0 "text">${joinRange(9, (index) => `<!ENTITY e${index + 1} "${`&e${index};`.repeat(10)}">`)}]>${createSvg('<desc>&e9;</desc>')}`
  ],
  [
    'tooManyElements',
    createSvg(
      createRect('id="g0"') +
        joinRange(
          9,
          (index) => `<g id="g${index + 1}">${`<use href="#g${index}"/>`.repeat(10)}</g>`
        )
    )
  ],
  [
    'tooManyRules',
    createSvg(
      `<style>${joinRange(1500, (index) => `[a${index}]{opacity:1}`)}</style>${createRect().repeat(1500)}`
    )
  ]
])('the %s limit', (code, text) => {
  test('rejects the file with its own code', () => {
    expect(() => readText(text)).toThrow(expect.objectContaining({ code }));
  });

  test('has its own message', () => {
    expect(strings.errors).toHaveProperty([code, 'title']);
  });
});

test('masks that multiply through nesting are rejected', () => {
  const createMask = (index) =>
    `<mask id="m${index}">${createRect(`mask="url(#m${index + 1})"`).repeat(5)}</mask>`;
  const text = createSvg(joinRange(30, createMask) + createRect('mask="url(#m0)"'));
  expect(() => readText(text)).toThrow(expect.objectContaining({ code: 'tooManyElements' }));
});

test('sibling scans count toward the style rule limit', () => {
  const text = createSvg(`<style>g~rect{fill:red}</style>${createRect().repeat(8000)}`);
  expect(() => readText(text)).toThrow(expect.objectContaining({ code: 'tooManyRules' }));
});

test('exactly 2 MB is accepted', () => {
  expect(() => checkArtworkSize(MAX_BYTE_COUNT)).not.toThrow();
});

test('exactly 64 colors are accepted', () => {
  expect(readText(createSvgWithColors(64)).sourceColors).toHaveLength(64);
});

test("nesting beyond fast-xml-parser's default limit of 100 is accepted", () => {
  expect(readText(createNestedSvg(250)).sourceColors).toEqual(['#000000']);
});

test('a large file reports non-decreasing progress between 0 and 1', () => {
  const progress = [...readArtworkInSteps(encodeUtf8(createSvg(createRect().repeat(3000))))];
  expect(progress.length).toBeGreaterThan(20);
  expect([0, ...progress, 1]).toEqual([0, ...progress, 1].sort((first, second) => first - second));
});
