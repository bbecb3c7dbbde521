import { readSwatchText, readSwatches } from '../../../libs/swatches/index.js';

const hexesIn = (text) =>
  readSwatchText(text)
    .colors.map(({ hex }) => hex.slice(1))
    .join(' ');
const namesIn = (text) => readSwatchText(text).colors.map(({ name }) => name);
const refusedWith = (code) => expect.objectContaining({ code });

describe('lists', () => {
  const SEPARATORS = [
    ' ',
    ',',
    ', ',
    ';',
    '\n',
    '\r\n',
    '\r',
    '\t',
    '|',
    '/',
    ' // ',
    '-',
    ' – ',
    '_',
    '.',
    ':',
    ' • ',
    '、',
    '\u00A0',
    ' and '
  ];

  test.each(SEPARATORS)('takes %j as a separator', (separator) => {
    const six = ['264653', '2a9d8f', 'FFFFFF', '003366'];
    const expected = '264653 2A9D8F FFFFFF 003366';
    expect(hexesIn(six.join(separator))).toBe(expected);
    expect(hexesIn(six.map((digits) => `#${digits}`).join(separator))).toBe(expected);
    expect(hexesIn(['f00', '0f8', '369', 'abc'].join(separator))).toBe(
      'FF0000 00FF88 336699 AABBCC'
    );
  });

  test.each([
    ['#264653#2a9d8f', '264653 2A9D8F'],
    ['264653', '264653'],
    ['123456 654321', '123456 654321'],
    ['facade, 2a9d8f, decade', 'FACADE 2A9D8F DECADE'],
    ['Brand colors\n264653\n003366', '264653 003366'],
    ['1. #264653\n2. 2a9d8f\n3. 003366', '264653 2A9D8F 003366'],
    ['["264653","2a9d8f"]', '264653 2A9D8F'],
    ["['#264653', '#2a9d8f']", '264653 2A9D8F'],
    ['＃２６４６５３ #2a9d\u200B8f', '264653 2A9D8F'],
    ['# 264653\n# 2a9d8f', '264653 2A9D8F'],
    ['#fff #FFFFFF rgb(255 255 255) #000', 'FFFFFF 000000'],
    ['teal, gold and tomato', '008080 FFD700 FF6347'],
    ['255, 128, 100\n38 70 83', 'FF8064 264653'],
    ['name,r,g,b\nRed,255,0,0\nSea,42,157,143', 'FF0000 2A9D8F'],
    ['hex,r,g,b\nffde6f,255,222,111\n264653,38,70,83', 'FFDE6F 264653'],
    ['100 #E0F2FE\n500 #0EA5E9', 'E0F2FE 0EA5E9'],
    ['Facade,#112233\nBed,#445566', '112233 445566'],
    ['; paint.net Palette File\n; was #123456\nFF264653\nFF2A9D8F', '264653 2A9D8F']
  ])('%j', (text, expected) => expect(hexesIn(text)).toBe(expected));
});

describe('prose', () => {
  test.each([
    ['For a decade the facade was #2A9D8F, and the bed a fab #fc0.', '2A9D8F FFCC00'],
    ['Paint the bed #264653, add a bee.', '264653'],
    ['Our blue is 003366 and the gold is FFCC00.', '003366 FFCC00'],
    ['Use hex 264653 please', '264653'],
    ['Text in #333 on ffffff. See ticket #123, order #482910 and invoice 204060.', '333333 FFFFFF'],
    ['We are #1 in B2B since #2019! #design #coffee Use #e76f51.', 'E76F51'],
    ['Go with #e76f51.\n\nAda\n555 123 456\nBengaluru\n560001\nabc123@face.com', 'E76F51'],
    ['It costs $250000, and the accent is e76f51.', 'E76F51'],
    ['The red (#E63946) and rgb(29, 53, 87), not the green.', 'E63946 1D3557'],
    ['R38 G70 B83, then R: 42 G: 157 B: 143 and RGB 233/196/106', '264653 2A9D8F E9C46A']
  ])('%j', (text, expected) => expect(hexesIn(text)).toBe(expected));

  test.each([
    'bed',
    'decade',
    'bad dad fed a bee',
    'A decade of bad beds, 100 days and 250000 guests.',
    'Make it red or maybe tan.',
    'Call me at 10 30 45 99',
    'h,s,l\n200,50,40',
    'https://example.com/a/3f2a1b?id=550e8400-e29b-41d4-a716-446655440000#abc123'
  ])('finds nothing in %j', (text) => {
    expect(() => readSwatchText(text)).toThrow(refusedWith('noColors'));
  });
});

describe('code', () => {
  test.each([
    [':root{--a:#264653;--b:hsl(0 100% 50%)}', '264653 FF0000'],
    [
      '#fade, #add,\n#bad a:hover\n{ color: tomato; fill: url(#abc); border: 1px solid #123 }',
      'FF6347 112233'
    ],
    ['a{color:#111}#fee{color:transparent;z-index:999;font-weight:700;width:100px}', '111111'],
    [
      'a { background: linear-gradient(#123, #456 50%, oklch(62.8% 0.2577 29.23)); }',
      '112233 445566 FF0000'
    ],
    ['a { color: rgb(\r\n  38,\r\n  70,\r\n  83\r\n); margin: 0 0 0; }', '264653'],
    ['a {\n\tcolor:\trgb(38,\t70,\t83);\n}', '264653'],
    ['--primary: 0 100% 50%;\n--sea-rgb: 42, 157, 143;', 'FF0000 2A9D8F'],
    ['/* was #ff0000 */\n$a: #111111; // #222222\n// $b: #333333;\n$c: #444444;', '111111 444444'],
    ['# old: #ff0000\n\n#264653 # not #00ff00\n<!-- #0000ff -->\n#2a9d8f', '264653 2A9D8F'],
    ['<resources><color name="a">#FF264653</color></resources>', '264653'],
    ['val Sea = Color(0xFF2A9D8F)', '2A9D8F'],
    ['<use href="#abc" fill="#2a9d8f"/>&#160;', '2A9D8F'],
    ["{ colors: { sea: '#2a9d8f', sand: { 100: '#e9c46a' } } }", '2A9D8F E9C46A'],
    ['[{"name":"Sea","hex":"2a9d8f","rgb":[42,157,143],"cmyk":[73,0,9,38]}]', '2A9D8F'],
    ['{"Charcoal":"264653","Sea":"2a9d8f"}', '264653 2A9D8F'],
    ['{"fills":[{"r":1,"g":0.5,"b":0},{"r":38,"g":70,"b":83}]}', 'FF8000 264653']
  ])('%j', (text, expected) => expect(hexesIn(text)).toBe(expected));
});

test.each([
  'https://coolors.co/palette/cb997e-123456-facade',
  'coolors.co/cb997e-123456-facade',
  'Like this (https://coolors.co/cb997e-123456-facade?ref=abc123).',
  'https://colorhunt.co/palette/cb997e123456facade',
  'https://www.realtimecolors.com/?colors=cb997e-123456-facade&fonts=Inter-Inter',
  'https://example.com/?c=%23cb997e%2C%23123456%2C%23facade',
  'Here: smalt://palette?title=Bed&colors=CB997E-123456-FACADE'
])('reads the link in %s', (text) => expect(hexesIn(text)).toBe('CB997E 123456 FACADE'));

test.each([
  [
    'Navy: #264653\nSea green - #2a9d8f\n#e9c46a Sand\n| Clay | `#e76f51` |',
    ['Navy', 'Sea green', 'Sand', 'Clay']
  ],
  ['name;hex\n"Crème brûlée";264653\n青;2a9d8f', ['Crème brûlée', '青']],
  ['Navy\t#264653\t38\t70\t83', ['Navy']],
  ['Primary: #264653, Accent: #2a9d8f', ['Primary', 'Accent']],
  [':root { --color-brand-sea: #2a9d8f; color: #111; }\n$ink: #222;', ['brand-sea', null, 'ink']],
  ['<color name="brand_sea">#2a9d8f</color>', ['brand_sea']],
  ['Navy\nHEX #264653\nRGB 38, 70, 83\n\nSea\nHEX #2A9D8F', ['Navy', 'Sea']],
  ['Could we use #264653 for the header?', [null]]
])('takes names from %j', (text, expected) => expect(namesIn(text)).toEqual(expected));

describe('notes', () => {
  test('says when colors came from CMYK, but not when CMYK restates a HEX', () => {
    expect(readSwatchText('cmyk(0%, 100%, 100%, 0%)\nC100 M0 Y0 K0')).toMatchObject({
      colors: [{ hex: '#FF0000' }, { hex: '#00AEEF' }],
      notes: [{ code: 'cmyk', count: 2 }]
    });
    expect(readSwatchText('HEX #264653\nCMYK 86, 62, 48, 35')).toMatchObject({
      colors: [{ hex: '#264653' }],
      notes: []
    });
  });

  test.each(['#2a9d8', '#2a9d8ff', '#2A9D8O', 'rgb(1, 2)', '2a9d8'])(
    'quotes the slip %s',
    (slip) => {
      expect(readSwatchText(`e9c46a, ${slip}`).notes).toEqual([
        { code: 'unread', count: 1, example: slip }
      ]);
    }
  );

  test('quotes the slip when there is nothing else', () => {
    expect(() => readSwatchText('#12345')).toThrow('"#12345" is not a valid one');
  });

  test('says when transparency was dropped', () => {
    expect(readSwatchText('#26465380 #2a9d8fff').notes).toMatchObject([
      { code: 'translucent', count: 1 }
    ]);
  });

  test('says when names were not UTF-8', () => {
    const { colors, notes } = readSwatches(Buffer.from('Crème #264653', 'latin1'));
    expect(colors[0].hex).toBe('#264653');
    expect(notes).toMatchObject([{ code: 'garbled' }]);
  });
});

test('slashes between a name and its HEX do not start a comment', () => {
  expect(readSwatchText('Navy // #264653\nSea green // 2A9D8F').colors).toMatchObject([
    { hex: '#264653', name: 'Navy' },
    { hex: '#2A9D8F', name: 'Sea green' }
  ]);
});
