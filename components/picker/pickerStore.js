import { createStore } from 'zustand';
import { hexToHsl, hslToHex } from '../../libs/color/index.js';

/**
 * The state of one open picker. It is a store so that a drag re-renders only its subscribers, not
 * the sheet. `hsl` is kept beside `hex` because white and black have no hue or saturation.
 * `inputStatus` describes the HEX field: valid, invalid, or rejected by a confirmation.
 */
export const createPickerStore = (initialHex) =>
  createStore((setState) => ({
    hex: initialHex,
    hsl: hexToHsl(initialHex),
    inputStatus: 'valid',
    setHex: (hex) => setState({ hex, hsl: hexToHsl(hex), inputStatus: 'valid' }),
    setHsl: (hsl) => setState({ hex: hslToHex(hsl), hsl, inputStatus: 'valid' }),
    setInputStatus: (inputStatus) => setState({ inputStatus })
  }));
