import { findNextColor, keepPicks } from '../../libs/extract/index.js';
import { paint } from '../support/images.js';

describe('findNextColor', () => {
  const RIGHT = { x: 1, y: 0 };
  const createRow = (hexes) => paint(hexes.length, 1, (x) => hexes[x]);
  const stepRightFrom = (image, column) =>
    findNextColor(image, { x: (column + 0.5) / image.width, y: 0.5 }, RIGHT);

  test('steps 4% of the long edge', () => {
    const image = createRow(Array(200).fill('#FF0000'));
    expect(stepRightFrom(image, 0).samplePoint.x).toBe(8.5 / 200);
  });

  test('steps at least one pixel', () => {
    expect(stepRightFrom(createRow(['#FF0000', '#00FF00', '#0000FF']), 0).hex).toBe('#00FF00');
  });

  test('skips transparent pixels', () => {
    expect(stepRightFrom(createRow(['#FF0000', null, null, '#0000FF']), 0).hex).toBe('#0000FF');
  });

  test('stops at the border', () => {
    expect(stepRightFrom(createRow(['#FF0000', '#0000FF']), 1).hex).toBe('#0000FF');
  });

  test('returns null if only transparent pixels remain', () => {
    expect(stepRightFrom(createRow(['#FF0000', null, null]), 0)).toBeNull();
  });
});

describe('keepPicks', () => {
  const [red, green, blue] = [{ hex: '#FF0000' }, { hex: '#00FF00' }, { hex: '#0000FF' }];
  const createPick = (hex) => ({ hex, isPicked: true });

  test('a pick keeps its index and replaces the most similar extracted color', () => {
    const navy = createPick('#000080');
    expect(keepPicks([navy, red], [red, green, blue])).toEqual([navy, red, green]);
  });

  test('a pick beyond the new count moves to the last index', () => {
    const maroon = createPick('#800000');
    expect(keepPicks([red, green, maroon], [red, green])).toEqual([green, maroon]);
  });

  test('with more picks than colors, the first picks are kept', () => {
    const picks = ['#111111', '#222222', '#333333'].map(createPick);
    expect(keepPicks(picks, [red, green])).toEqual(picks.slice(0, 2));
  });
});
