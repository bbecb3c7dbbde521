import { strToU8, zipSync } from 'fflate';
import {
  attempt,
  isPlaceholderName,
  readLinkQuery,
  readSwatches,
  writeSwatches
} from '../../../libs/swatches/index.js';

const PALETTE = {
  title: 'Crème 青',
  slots: [
    { hex: '#264653', name: '100 Mph' },
    { hex: '#EE0000', name: '青 🎨' }
  ]
};

const read = (data) => readSwatches(Buffer.from(data));
const fileOf = (format, palette = PALETTE) => Buffer.from(writeSwatches(palette, format));
const hexesIn = (data) => read(data).colors.map(({ hex }) => hex);
const refusalOf = (data) => attempt(read, data).error;
const zipOf = (name, text) => zipSync({ [name]: strToU8(text) });

const utf16 = (name) =>
  Buffer.concat([Buffer.from([0, name.length + 1]), Buffer.from(`${name}\0`, 'utf16le').swap16()]);
const block = (type, ...parts) => {
  const body = Buffer.concat(parts);
  return Buffer.concat([Buffer.from([type >> 8, type & 255, 0, 0, 0, body.length]), body]);
};
const swatch = (name, model, values) =>
  block(
    1,
    utf16(name),
    Buffer.from(model),
    Buffer.from(Float32Array.from(values).buffer).swap32(),
    Buffer.from([0, 1])
  );
const aseOf = (blocks, count = blocks.length) =>
  Buffer.concat([Buffer.from('ASEF'), Buffer.from([0, 1, 0, 0, 0, 0, 0, count]), ...blocks]);

describe('ASE', () => {
  const blocks = [
    block(0xc001, utf16('Screen')),
    swatch('Lab', 'LAB ', [0.55, -10, -45]),
    swatch('Light', 'Gray', [0.8]),
    block(0xc002),
    block(0xc001, utf16('Print')),
    swatch('Red', 'CMYK', [0, 1, 1, 0]),
    block(0xc002)
  ];

  test('reads every color model, through several groups, and counts CMYK', () => {
    expect(read(aseOf(blocks))).toEqual({
      title: null,
      format: 'ase',
      colors: [
        { hex: '#268BD2', name: 'Lab' },
        { hex: '#CCCCCC', name: 'Light' },
        { hex: '#ED1C24', name: 'Red' }
      ],
      notes: [{ code: 'cmyk', count: 1, example: 'Red' }]
    });
  });

  test('loses nothing when the count leaves groups out, or padding follows', () => {
    expect(read(Buffer.concat([aseOf(blocks, 3), Buffer.alloc(8)]))).toEqual(read(aseOf(blocks)));
  });

  test('a sound file may hold no colors', () => {
    expect(read(aseOf([blocks[0], blocks[3]]))).toMatchObject({ title: 'Screen', colors: [] });
  });
});

test('Procreate: a single palette with empty cells', () => {
  const swatches = [null, { hue: 1, saturation: 1, brightness: 0.5 }, null];
  expect(read(zipOf('Swatches.json', JSON.stringify({ name: 'Łąka ', swatches })))).toMatchObject({
    title: 'Łąka',
    colors: [{ hex: '#800000', name: null }]
  });
});

test('GIMP: optional headers, comments, padding, and the alpha column of Aseprite', () => {
  expect(read('\n# 1 2 3\nGIMP Palette\n\n# 4 5 6\n  0\t 73  73\n255 0 0   #1 red').colors).toEqual(
    [
      { hex: '#004949', name: null },
      { hex: '#FF0000', name: '#1 red' }
    ]
  );
  expect(read('GIMP Palette\nChannels: RGBA\n255 0 0 128 Red')).toMatchObject({
    colors: [{ hex: '#FF0000', name: 'Red' }],
    notes: [{ code: 'translucent' }]
  });
});

describe('tokens', () => {
  test('inherited types, other color spaces, older strings and aliases', () => {
    const tokens = {
      color: {
        $type: 'color',
        red: {
          $root: { $value: { colorSpace: 'hsl', components: ['none', 100, 50] } },
          soft: { $value: '#fcc' }
        },
        sea: {
          $value: { colorSpace: 'oklch', components: [0.6304, 0.1013, 183.03] },
          $description: 'Was #123456'
        },
        link: { $value: '{color.sea}' },
        alert: { $value: { $ref: '#/color/red/soft/$value' } },
        lost: { $value: '{elsewhere.blue}' }
      },
      font: {
        weight: { $type: 'fontWeight', $value: '700' },
        family: { $type: 'fontFamily', $value: 'Tan' }
      }
    };
    expect(read(JSON.stringify(tokens))).toMatchObject({
      colors: [
        { hex: '#FF0000', name: 'color red' },
        { hex: '#FFCCCC', name: 'color red soft' },
        { hex: '#2A9D8F', name: 'color sea' }
      ],
      notes: [{ code: 'unread', count: 1, example: 'color.lost' }]
    });
  });

  test('a generic group name is not a title', () => {
    expect(read('{"color":{"sea":{"$type":"color","$value":"#2a9d8f"}}}').title).toBeNull();
  });

  test('the type matches in any case', () => {
    expect(hexesIn('{"sea":{"$type":"COLOR","$value":"#2a9d8f"}}')).toEqual(['#2A9D8F']);
  });

  test('a Markdown code fence makes no difference', () => {
    const fence = '```';
    expect(read(`${fence}json\n${fileOf('tokens')}${fence}\n`)).toEqual(read(fileOf('tokens')));
  });

  test('Tokens Studio, with comments and a trailing comma', () => {
    const text = `// was "a": "#111111"
      { "global": { "sea": { "value": "#2a9d8f", "type": "color" }, /* #222222 */
        "gap": { "value": "100", "type": "spacing" }, } }`;
    expect(read(text)).toMatchObject({
      format: 'tokens',
      colors: [{ hex: '#2A9D8F', name: 'sea' }]
    });
  });
});

test.each(['ase', 'gpl', 'tokens'])('%s keeps the title and the names', (format) => {
  expect(read(fileOf(format))).toMatchObject({ title: PALETTE.title, colors: PALETTE.slots });
});

describe.each(['gpl', 'tokens', 'css', 'android', 'hex', 'link'])(
  '%s as editors save it',
  (format) => {
    test.each([
      ['a BOM', (text) => `\uFEFF${text}`],
      ['Windows line ends', (text) => text.replace(/\n/g, '\r\n')],
      ['old Mac line ends', (text) => text.replace(/\n/g, '\r')],
      ['empty rows and padding', (text) => `\n \n${text.replace(/\n/g, ' \t\n\n')}\n`],
      ['UTF-16', (text) => Buffer.from(`\uFEFF${text}`, 'utf16le')],
      ['big-endian UTF-16', (text) => Buffer.from(`\uFEFF${text}`, 'utf16le').swap16()]
    ])('%s', (_, resave) => {
      expect(read(resave(fileOf(format).toString()))).toEqual(read(fileOf(format)));
    });
  }
);

test.each([
  ['nothing', 'empty', ''],
  ['only blanks', 'empty', '\uFEFF \r\n'],
  ['over 2 MB', 'tooLarge', Buffer.alloc(2 * 1024 * 1024 + 1, '#fff ')],
  ['over 2 MB once unzipped', 'tooLargeUnzipped', zipOf('Swatches.json', ' '.repeat(2_100_000))],
  ['10,001 colors', 'tooManyColors', `GIMP Palette\n${'1 2 3\n'.repeat(10_001)}`],
  ['endless groups', 'tooDeep', `${'{"a":'.repeat(100)}1${'}'.repeat(100)}`],
  ['a GIMP row cut short', 'truncated', 'GIMP Palette\n1 2 3\n4 5'],
  ['a GIMP row out of range', 'badRow', 'GIMP Palette\n1 2 300 Blue\n'],
  ['an ASE value that is no number', 'damaged', aseOf([swatch('A', 'RGB ', [NaN, 0, 0])])],
  ['an unknown ASE model', 'damaged', aseOf([swatch('A', 'HSV ', [0, 0, 0])])],
  ['a Procreate cell without a hue', 'damaged', zipOf('Swatches.json', '{"swatches":[{}]}')],
  ['tokens without a comma', 'damaged', '{"a":{"$type":"color" "$value":"#fff"}}']
])('%s is refused as %s', (_, code, data) => expect(refusalOf(data)).toMatchObject({ code }));

test.each([
  ['image', '\x89PNG\r\n#ffffff'],
  ['document', '%PDF-1.7 #ffffff'],
  ['sprite', '\x80\0\0\0\xE0\xA5'],
  ['photoshop', '\0\x01\0\x05'],
  ['binary', 'MZ\0\0#ffffff'],
  ['archive', zipOf('word/document.xml', '#ffffff')]
])('a foreign file is named: %s', (kind, data) => {
  expect(refusalOf(Buffer.from(data, 'latin1'))).toMatchObject({
    code: 'foreign',
    details: { kind }
  });
});

test.each(['ase', 'swatches', 'tokens'])('%s cut anywhere is truncated', (format) => {
  const file = fileOf(format);
  const whole = format === 'tokens' ? file.length - 1 : file.length;
  for (let length = 4; length < whole; length++) {
    expect([length, refusalOf(file.subarray(0, length))?.code]).toEqual([length, 'truncated']);
  }
});

describe('links', () => {
  test('survive the punctuation of a sentence', () => {
    expect(readLinkQuery({ colors: '264653-2a9d8f).' })).toMatchObject({
      title: null,
      colors: [{ hex: '#264653' }, { hex: '#2A9D8F' }]
    });
  });

  test.each([
    [undefined, 'linkWithoutColors'],
    [{ colors: ['264653', '2A9D8F'] }, 'linkWithoutColors'],
    [{ colors: '264653-2A9' }, 'linkBadColor'],
    [{ colors: '264653-' }, 'linkBadColor'],
    [{ colors: '264653' }, 'linkTooShort'],
    [{ colors: Array(9).fill('264653').join('-') }, 'linkTooLong']
  ])('%j is refused', (query, code) =>
    expect(attempt(readLinkQuery, query).error).toMatchObject({ code })
  );
});

test('names that tools make up are told from real ones', () => {
  const names = ['Untitled', 'R=255 G=0 B=0', 'C=0 M=90 Y=85 K=0', 'ff0000', 'Facade', 'Red', null];
  expect(names.filter((name) => !isPlaceholderName({ hex: '#FF0000', name }))).toEqual([
    'Facade',
    'Red',
    null
  ]);
});
