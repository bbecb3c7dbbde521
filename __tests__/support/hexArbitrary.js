import fc from 'fast-check';
import { rgbToHex } from '../../libs/color/index.js';

export const hexArbitrary = fc
  .record({ r: fc.nat(255), g: fc.nat(255), b: fc.nat(255) })
  .map(rgbToHex);
