// Other people's readers for the formats that Smalt writes. Each gives `{ title, colors }`.
import { defineConfig, parse as parseTokens } from '@terrazzo/parser';
import anyPalette from 'anypalette';
import ase from 'ase-utils';
import { XMLParser } from 'fast-xml-parser';
import { readSwatchesFile } from 'procreate-swatches';
import { compile } from 'tailwindcss';
import { rgbToHex } from '../../libs/color/index.js';

const fromBytes = ([r, g, b]) => rgbToHex({ r, g, b });
const fromFractions = (parts) => fromBytes(parts.map((part) => part * 255));

export const INDEPENDENT_READERS = {
  ase(buffer) {
    const { groups, colors } = ase.decode(buffer);
    return {
      title: groups[0].name,
      colors: colors.map(({ name, color }) => ({ name, hex: fromFractions(color) }))
    };
  },

  async swatches(buffer) {
    const { name, colors } = await readSwatchesFile(buffer, 'rgb');
    return { title: name, colors: colors.map(([parts]) => ({ hex: fromBytes(parts) })) };
  },

  gpl: (buffer) =>
    new Promise((resolve, reject) => {
      anyPalette.loadPalette(
        { data: buffer.toString(), fileName: 'a.gpl' },
        (error, palette, format) => {
          if (error || format !== anyPalette.formats.GIMP_PALETTE)
            return reject(error ?? new Error(`Read as ${format.name}.`));
          const colors = Array.from(palette, ({ name, red, green, blue }) => ({
            name,
            hex: fromFractions([red, green, blue])
          }));
          resolve({ title: palette.name, colors });
        }
      );
    }),

  async tokens(buffer) {
    const filename = new URL('file:///palette.tokens.json');
    const config = defineConfig({}, { cwd: filename });
    const { tokens } = await parseTokens([{ filename, src: buffer.toString() }], { config });
    return {
      colors: Object.values(tokens).map(({ id, $value }) => ({
        name: id,
        hex: fromFractions($value.components)
      }))
    };
  },

  /** The colors for which Tailwind really builds a class. */
  async tailwind(buffer) {
    const { build } = await compile(`${buffer}\n@tailwind utilities;`);
    const names = Array.from(buffer.toString().matchAll(/--color-(\S+):/g), ([, name]) => name);
    const css = build(names.map((name) => `bg-${name}`));
    return {
      colors: names
        .filter((name) => css.includes(`.bg-${name} {`))
        .map((name) => ({ name, hex: css.match(`--color-${name}: (#\\w+);`)[1] }))
    };
  },

  android(buffer) {
    const parser = new XMLParser({ ignoreAttributes: false, isArray: (tag) => tag === 'color' });
    const { color } = parser.parse(buffer, true).resources;
    return { colors: color.map((entry) => ({ name: entry['@_name'], hex: entry['#text'] })) };
  }
};
