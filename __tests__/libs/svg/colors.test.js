import { readArtwork, recolorArtwork } from '../../../libs/svg/index.js';
import { createRect, createSvg, encodeUtf8 } from '../../support/svgFiles.js';

const [BLACK, BLUE, RED] = ['#000000', '#0000FF', '#FF0000'];
const TARGET = '#C8329B';

const readContent = (content) => readArtwork(encodeUtf8(createSvg(content)));
const withStyleSheet = (css, attributes) => `<style>${css}</style>${createRect(attributes)}`;

describe.each([
  ['fill and stroke attributes', createRect('fill="red" stroke="blue"'), [BLUE, RED]],
  [
    'several spellings of one color',
    ['red', '#f00', 'RGB(255,0,0)', 'hsl(0deg 100% 50%)', '#FF000080']
      .map((fill) => createRect(`fill="${fill}"`))
      .join(''),
    [RED]
  ],
  ['a shape without a fill', createRect(), [BLACK]],
  ['an inherited fill', `<g fill="red">${createRect()}</g>`, [RED]],
  ['an invalid fill', `<g fill="red">${createRect('fill="#12"')}</g>`, [RED]],
  ['a line, which has no fill', '<line x2="9" stroke="red"/>', [RED]],
  ['an inline style over an attribute', createRect('fill="blue" style="fill:red"'), [RED]],
  ['comments in an inline style', createRect('style="/*fill:blue;*/fill:/**/red"'), [RED]],
  ['character references', createRect('style="font-family:&quot;A&quot;;fill:&#35;f00"'), [RED]],
  [
    'a class rule over an attribute',
    withStyleSheet('.a{fill:red}', 'class="a" fill="blue"'),
    [RED]
  ],
  [
    'selector specificity',
    withStyleSheet('#b{fill:red}svg .a{fill:blue}', 'id="b" class="a"'),
    [RED]
  ],
  ['rule order', withStyleSheet('.b{fill:blue}.a{fill:red}', 'class="a b"'), [RED]],
  ['!important', withStyleSheet('rect{fill:red!important}', 'style="fill:blue"'), [RED]],
  ['a style sheet in CDATA', withStyleSheet('<![CDATA[svg>rect{fill:red}]]>'), [RED]],
  [
    'a dark mode rule',
    withStyleSheet('*{fill:red}@media(prefers-color-scheme:dark){*{fill:blue}}'),
    [RED]
  ],
  [
    'a CSS variable',
    withStyleSheet(':root{--a:red;--b:var(--a)}', 'style="fill:var(--b,blue)"'),
    [RED]
  ],
  ['a CSS variable fallback', createRect('style="fill:var(--unset, red)"'), [RED]],
  ['a CSS variable of channels', createRect('style="--a:255,0,0;fill:rgb(var(--a))"'), [RED]],
  ['currentColor', `<g color="red">${createRect('fill="currentColor"')}</g>`, [RED]],
  ['currentColor without a color', createRect('fill="none" stroke="currentColor"'), [BLACK]],
  [
    'an href-linked gradient',
    `<linearGradient id="a"><stop stop-color="red"/><stop offset="1"/></linearGradient><radialGradient id="b" xlink:href="#a"/>${createRect('fill="url(#b)"')}`,
    [BLACK, RED]
  ],
  ['the fallback of a missing gradient', createRect('fill="url(#missing) red"'), [RED]],
  [
    'a pattern',
    `<pattern id="a" width="1" height="1">${createRect('fill="red"')}</pattern>${createRect('fill="url(#a)"')}`,
    [RED]
  ],
  [
    'a marker',
    `<marker id="a">${createRect('fill="blue" stroke="context-stroke"')}</marker><line x2="9" stroke="red" marker-end="url(#a)"/>`,
    [BLUE, RED]
  ],
  [
    'a symbol used with two fills',
    `<symbol id="a">${createRect()}</symbol><use href="#a" fill="red"/><use href="#a" fill="blue"/>`,
    [BLUE, RED]
  ],
  ['a self-referencing use', `<g id="a">${createRect('fill="red"')}<use href="#a"/></g>`, [RED]],
  [
    "Illustrator's switch",
    `<switch><foreignObject requiredExtensions="ai"/>${createRect('fill="red"')}${createRect('fill="blue"')}</switch>`,
    [RED]
  ],
  ['a link', `<a href="#b">${createRect('fill="red"')}</a>`, [RED]],
  ['text spans', '<text fill="red">a<tspan fill="blue">b</tspan></text>', [BLUE, RED]],
  [
    'a text decoration',
    '<text fill="red" text-decoration="underline"><tspan fill="blue">b</tspan></text>',
    [BLUE, RED]
  ],
  [
    'hidden and unused shapes',
    `<defs>${createRect()}</defs>${createRect('display="none"')}${createRect('fill="red"')}`,
    [RED]
  ],
  [
    'a clip path',
    `<clipPath id="a">${createRect()}</clipPath>${createRect('fill="red" clip-path="url(#a)"')}`,
    [RED]
  ],
  [
    'a mask',
    `<mask id="a">${createRect('fill="#fff"')}</mask>${createRect('fill="red" mask="url(#a)"')}`,
    [RED]
  ]
])('%s', (_, content, expectedColors) => {
  test('lists the painted colors from dark to light', () => {
    expect(readContent(content).sourceColors).toEqual(expectedColors);
  });

  test('replaces every painted color', () => {
    const colors = Object.fromEntries(expectedColors.map((source) => [source, TARGET]));
    const exported = recolorArtwork(readContent(content), colors);
    expect(readArtwork(encodeUtf8(exported)).sourceColors).toEqual([TARGET]);
  });
});
