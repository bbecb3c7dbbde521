import fc from 'fast-check';
import { rgbToHex } from '../../../libs/color/index.js';
import { attempt, readSwatches, writeSwatches } from '../../../libs/swatches/index.js';

const SEED = 1828;
const FORMATS = ['ase', 'swatches', 'gpl', 'tokens', 'link', 'css', 'android'];
// These are read as free text, which lists a repeated color once.
const DEDUPLICATED_FORMATS = ['css', 'android'];

const byteArbitrary = fc.nat(255);
const hexArbitrary = fc
  .record({ r: byteArbitrary, g: byteArbitrary, b: byteArbitrary })
  .map(rgbToHex);
const nameArbitrary = fc.option(
  fc.oneof(
    fc.string(),
    fc.string({ unit: 'binary', maxLength: 80 }),
    fc.constantFrom('value', '$value', 'name', 'type', 'r', '\uD83C')
  )
);
const paletteArbitrary = fc.record({
  title: nameArbitrary,
  slots: fc.array(fc.record({ hex: hexArbitrary, name: nameArbitrary }), {
    minLength: 2,
    maxLength: 8
  })
});
const splicesArbitrary = fc.array(
  fc.tuple(fc.nat(), fc.nat(4), fc.array(byteArbitrary, { maxLength: 4 })),
  { minLength: 1, maxLength: 4 }
);

const writeBytes = (palette, format) => Buffer.from(writeSwatches(palette, format));
const readHexes = (bytes) => readSwatches(Buffer.from(bytes)).colors.map(({ hex }) => hex);

test.each(FORMATS)('any %s reads back as the colors that were written', (format) => {
  const property = fc.property(paletteArbitrary, (palette) => {
    const hexes = palette.slots.map(({ hex }) => hex);
    const expectedHexes = DEDUPLICATED_FORMATS.includes(format) ? [...new Set(hexes)] : hexes;
    expect(readHexes(writeBytes(palette, format))).toEqual(expectedHexes);
  });
  fc.assert(property, { seed: SEED, numRuns: 300 });
});

test.each(FORMATS)('any corrupted %s gives colors or a CodedError', (format) => {
  const property = fc.property(
    paletteArbitrary,
    splicesArbitrary,
    fc.boolean(),
    (palette, splices, keepsLength) => {
      const bytes = [...writeBytes(palette, format)];
      for (const [offset, deleteCount, insertedBytes] of splices) {
        bytes.splice(
          offset % bytes.length,
          keepsLength ? insertedBytes.length : deleteCount,
          ...insertedBytes
        );
      }
      const { found, error } = attempt(readHexes, bytes);
      if (error) expect(error.name).toBe('CodedError');
      else expect(found.join('')).toMatch(/^(#[0-9A-F]{6})*$/);
    }
  );
  fc.assert(property, { seed: SEED, numRuns: 500 });
});
