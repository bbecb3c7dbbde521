import { readSwatchText } from '../../../libs/swatches/index.js';

const readHexes = (text) => readSwatchText(text).colors.map(({ hex }) => hex);
const readNames = (text) => readSwatchText(text).colors.map(({ name }) => name);

const NAVY_AND_SEA = [
  { hex: '#264653', name: 'Navy' },
  { hex: '#2A9D8F', name: 'Sea' }
];
const HEXES = NAVY_AND_SEA.map(({ hex }) => hex);

describe('reads colors with their names from', () => {
  test.each([
    [
      'a brand guide with a block for each color',
      'PRIMARY\nNavy\nPANTONE 7477 C\nCMYK 86 62 48 35\nRGB 38 70 83\nHEX 264653\n\n' +
        'Sea\nPMS 7473 C\nCMYK 77 17 50 2\nRGB 42 157 143\nHEX 2A9D8F'
    ],
    [
      'a brand guide with a line for each color',
      'Navy CMYK 86 62 48 35 HEX #264653\nSea CMYK 77 17 50 2 HEX #2A9D8F'
    ],
    ['names above the values', 'Navy\n#264653\nSea\n#2A9D8F'],
    ['names below the values', '264653\nNavy\n2A9D8F\nSea'],
    ['names before the values on one line', 'Navy #264653, Sea #2A9D8F'],
    ['names in parentheses', '#264653 (Navy), #2A9D8F (Sea)'],
    [
      'a Markdown list',
      '1. **Navy** (#264653) – A base for headers.\n2. **Sea** (#2A9D8F) – Fresh.'
    ],
    ['a Markdown table', '| Name | Hex |\n|--|--|\n| Navy | `#264653` |\n| Sea | `#2A9D8F` |'],
    ['a CSV file with an ID column', 'sku,name,hex\n100234,Navy,264653\n100235,Sea,2A9D8F'],
    ['a CSV file with short rows', 'name;hex;note\nNavy;264653\nSea;2A9D8F;main'],
    ["Figma's CSS", 'background: var(--Navy, #264653);\ncolor: var(--Sea, #2A9D8F);'],
    ['variables of RGB channels', '--color-Navy: 38 70 83;\n--color-Sea: 42 157 143;'],
    [
      'Swift',
      'let Navy = UIColor(red: 38/255, green: 70/255, blue: 83/255, alpha: 1)\n' +
        'let Sea = Color(red: 0.165, green: 0.616, blue: 0.561)'
    ],
    [
      'Flutter',
      'const Navy = Color.fromARGB(255, 38, 70, 83);\nconst Sea = Color.fromRGBO(42, 157, 143, 1);'
    ],
    ['XAML', '<Color x:Key="Navy">#FF264653</Color>\n<Brush x:Key="Sea" Color="#FF2A9D8F"/>'],
    ['a JSON map', '{"Navy":"#264653","Sea":"2a9d8f"}'],
    ['a JSON list', '[{"name":"Navy","value":"264653"},{"name":"Sea","value":"2A9D8F"}]'],
    [
      'a Sketch palette',
      '{"version":"2","colors":[{"name":"Navy","red":0.149,"green":0.275,"blue":0.325},' +
        '{"name":"Sea","red":0.165,"green":0.616,"blue":0.561}]}'
    ]
  ])('%s', (_, text) => expect(readSwatchText(text).colors).toEqual(NAVY_AND_SEA));
});

describe('finds every color in', () => {
  test.each([
    ['a list of tuples', '[(38, 70, 83), (42, 157, 143)]'],
    ['a sentence under a table', 'Name,Hex\nNavy,#264653\n\nAlso #2A9D8F, for highlights.'],
    ['a table with a column for each color', 'Name\tNavy\tSea\nHex\t264653\t2A9D8F'],
    ['a sentence that resembles a table header', 'In hex, please\nUse #264653, and #2A9D8F'],
    ['variables named like references', '--brand-ref: #264653; --quote: #2A9D8F;'],
    ['a list of rooms', 'Living room #264653, bedroom #2A9D8F'],
    ['URL parameters', 'https://example.org/contrast/?fcolor=264653&bcolor=2A9D8F'],
    ['URL path segments', 'https://colors.example.com/palette/264653/2a9d8f'],
    ['a wrapped URL', 'https://example.com/?url=https%3A%2F%2Fcoolors.co%2F264653-2a9d8f&data=05']
  ])('%s', (_, text) => expect(readHexes(text)).toEqual(HEXES));
});

describe('ignores', () => {
  test.each([
    ['hashtags', '#2A9D8F\n#cafe #decade #fab #b2b #design'],
    ['a channel name', 'Posted in #cafe: go with #2A9D8F'],
    ['a commit hash', 'Commit 3f2a1b changes the accent to #2A9D8F'],
    ['a Pantone number', 'Teal PMS 333 2A9D8F'],
    ["an opacity from Figma's panel", '2A9D8F\n100\n%'],
    ['SVG path data', '<path d="M10 20 110 100c12 13 14 15" fill="#2A9D8F"/>'],
    ['a data URI', `a{background:#2A9D8F url(data:;base64,${'iVBOR/abc123/'.repeat(20)})}`],
    ['a Unicode range', '@font-face{unicode-range:U+10FFFF}a{color:#2A9D8F}'],
    ['a status code in JSON', '{"code":"404","color":"#2A9D8F"}'],
    ['a count of votes', 'Red 3, green 5, blue 2, so #2A9D8F'],
    ['an ID in a URL', '#2A9D8F https://example.com/shots/123456-facade-design'],
    ["a palette's ID on a color site", '#2A9D8F https://colors.example.com/palette/694737/Name']
  ])('%s', (_, text) => expect(readHexes(text)).toEqual(['#2A9D8F']));
});

describe('a color in several notations', () => {
  test.each([
    'HEX #264653\nRGB 38, 70, 82\nHSL 197°, 37%, 24%',
    '--navy: #264653;\n--navy: hsla(197, 37%, 24%, 1);',
    '#264653, RGB 14.9%, 27.5%, 32.5%'
  ])('is listed once in %j', (text) => expect(readHexes(text)).toEqual(['#264653']));

  test('is listed once when its CMYK was computed from an unprintable HEX value', () => {
    expect(readHexes('Hex: #1ED760\nCMYK: (86, 0, 55, 16)')).toEqual(['#1ED760']);
  });

  test('does not absorb a similar color that has its own name', () => {
    expect(readNames('Navy #003366\nBlue C100 M60 Y0 K30')).toEqual(['Navy', 'Blue']);
  });

  test('does not absorb a nearly equal CSS color', () => {
    expect(readHexes('--a: #ffffff; --b: rgb(254 254 254);')).toEqual(['#FFFFFF', '#FEFEFE']);
  });
});

test.each([
  'HSL: 0, 100%, 50%',
  'hsl(0, 100, 50)',
  'Red: 255, Green: 0, Blue: 0',
  'border: 1px solid red;'
])('reads %j as red', (text) => expect(readHexes(text)).toEqual(['#FF0000']));

test('a HEX column holds colors even when all its values are decimal digits', () => {
  expect(readHexes('Name,Hex\nHarbor,003366\nMeadow,339966')).toEqual(['#003366', '#339966']);
});

test('reports a HEX value whose leading zeros a spreadsheet dropped', () => {
  expect(readSwatchText('Name,Hex\nNavy,3366\nSea,2A9D8F').notes).toEqual([
    { code: 'unread', count: 1, example: '3366' }
  ]);
});

test('words spelled with A to F do not count toward the limit on colors', () => {
  const prose = 'For a decade the facade had a bed of roses.\n'.repeat(11000);
  expect(readHexes(`${prose}#2A9D8F`)).toEqual(['#2A9D8F']);
});
