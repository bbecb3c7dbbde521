import { formatHex, lrgb, wcagLuminance } from 'culori';
import { VISION_VIEWS, confusablePairs, simulateVision } from '../../libs/vision/index.js';

// Machado, Oliveira and Fernandes (2009), severity 1. The matrices apply to linear RGB.
const MATRICES = {
  protanopia: [
    [0.152286, 1.052583, -0.204868],
    [0.114503, 0.786281, 0.099216],
    [-0.003882, -0.048116, 1.051998]
  ],
  deuteranopia: [
    [0.367322, 0.860646, -0.227968],
    [0.280085, 0.672501, 0.047413],
    [-0.01182, 0.04294, 0.968881]
  ],
  tritanopia: [
    [1.255528, -0.076749, -0.178779],
    [-0.078411, 0.930809, 0.147602],
    [0.004733, 0.691367, 0.3039]
  ]
};
const HEXES = ['#FF0000', '#00FF00', '#0000FF', '#2A9D8F', '#E76F51'];

describe('simulateVision', () => {
  test.each(Object.keys(MATRICES))('%s applies its matrix in linear RGB', (view) => {
    const expected = HEXES.map((hex) => {
      const input = lrgb(hex);
      const [r, g, b] = MATRICES[view].map(
        (row) => row[0] * input.r + row[1] * input.g + row[2] * input.b
      );
      return formatHex({ mode: 'lrgb', r, g, b }).toUpperCase();
    });
    expect(HEXES.map((hex) => simulateVision(hex, view))).toEqual(expected);
  });

  test.each(HEXES)('achromatopsia maps %s to the gray of equal luminance', (hex) => {
    const gray = simulateVision(hex, 'achromatopsia');
    expect(gray).toMatch(/^#(..)\1\1$/);
    expect(wcagLuminance(gray)).toBeCloseTo(wcagLuminance(hex), 2);
  });

  test.each(VISION_VIEWS)('%s leaves grays unchanged', (view) => {
    const grays = ['#000000', '#777777', '#FFFFFF'];
    expect(grays.map((hex) => simulateVision(hex, view))).toEqual(grays);
  });
});

describe('confusablePairs', () => {
  const [RED, GREEN, BLUE] = ['#D62728', '#2CA02C', '#1F77B4'];

  test('reports red and green under deuteranopia', () => {
    expect(confusablePairs([RED, BLUE, GREEN], 'deuteranopia')).toEqual([[RED, GREEN]]);
  });

  test('does not report red and green under tritanopia', () => {
    expect(confusablePairs([RED, GREEN], 'tritanopia')).toEqual([]);
  });

  test('ignores colors that are already similar with typical vision', () => {
    expect(confusablePairs([RED, '#D82A2A'], 'deuteranopia')).toEqual([]);
  });

  test('reports a repeated color once', () => {
    expect(confusablePairs([RED, GREEN, RED], 'deuteranopia')).toHaveLength(1);
  });
});
