import { readFileSync } from 'node:fs';
import { render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform, processColor } from 'react-native';
import ArtworkDrawing from '../../components/recolor/ArtworkDrawing.js';
import { readArtwork } from '../../libs/svg/index.js';
import { THREE_FILLS_SVG, createRect, createSvg, encodeUtf8 } from '../support/svgFiles.js';

const FEATURES_SVG = readFileSync('__tests__/fixtures/artwork/features.svg', 'utf8');

const getNativeProps = (viewType) =>
  screen.root.findAll(({ type }) => type === viewType).map(({ props }) => props);

function renderDrawing(text, colors = {}) {
  const { drawing } = readArtwork(encodeUtf8(text));
  render(<ArtworkDrawing drawing={drawing} colors={colors} width={300} />);
  return drawing;
}

test('mapped stop colors reach the native gradient', () => {
  renderDrawing(FEATURES_SVG, { '#FFD700': '#008080' });
  const [{ gradient }] = getNativeProps('RNSVGLinearGradient');
  expect(gradient).toEqual([0, processColor('#008080') | 0, 1, processColor('#000080') | 0]);
});

test('merge inputs reach the native filter', () => {
  renderDrawing(FEATURES_SVG);
  expect(getNativeProps('RNSVGFeMerge')[0].nodes).toEqual(['shadow', 'SourceGraphic']);
});

test('luminance and alpha mask types reach the native masks', () => {
  renderDrawing(FEATURES_SVG);
  expect(getNativeProps('RNSVGMask').map(({ maskType }) => maskType)).toEqual([0, 1]);
});

test('text reaches the native spans in order', () => {
  renderDrawing(FEATURES_SVG);
  expect(
    getNativeProps('RNSVGTSpan')
      .map(({ content }) => content)
      .join('')
  ).toBe('Abcd');
});

test('a blur is scaled from user units to screen units', () => {
  const filter = '<filter id="a"><feGaussianBlur stdDeviation="4"/></filter>';
  renderDrawing(createSvg(filter + createRect('transform="scale(2)" filter="url(#a)"')));
  const expectedPoints = 4 * 2 * (300 / 100);
  const unitsPerPoint = Platform.OS === 'android' ? 1.25 * PixelRatio.get() : 1;
  const [{ stdDeviationX }] = getNativeProps('RNSVGFeGaussianBlur');
  expect(stdDeviationX).toBeCloseTo(expectedPoints * unitsPerPoint);
});

test('a mapping change updates only the shapes of that color', () => {
  const drawing = renderDrawing(THREE_FILLS_SVG);
  const previousProps = getNativeProps('RNSVGRect');
  screen.rerender(
    <ArtworkDrawing drawing={drawing} colors={{ '#CC3333': '#008080' }} width={300} />
  );
  const isUpdated = getNativeProps('RNSVGRect').map(
    (props, index) => props !== previousProps[index]
  );
  expect(isUpdated).toEqual([false, true, false]);
});
