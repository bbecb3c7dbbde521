import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { capture } from '../../device/capture.js';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const IS_IOS = Platform.OS === 'ios';
const PIXEL_RATIOS = IS_IOS ? [2, 3] : [1.5, 2.625, 3.5];
const PIXELS = { width: 1600, height: 1761 };
const viewRef = { current: {} };

/**
 * Follows view-shot's native code. RNViewShot.mm renders points at the screen scale, and
 * ViewShot.java reads integer pixels. The result encodes the pixel size as JSON.
 */
async function simulateCapture(_, { width, height }) {
  const toPixels = IS_IOS ? (points) => Math.ceil(points * PixelRatio.get()) : Math.trunc;
  const content = JSON.stringify({ width: toPixels(width), height: toPixels(height) });
  return Buffer.from(content).toString('base64');
}

beforeEach(() => {
  jest.clearAllMocks();
  captureRef.mockImplementation(simulateCapture);
});

test.each(PIXEL_RATIOS)('the image has the requested size at pixel ratio %d', async (ratio) => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(ratio);
  const bytes = await capture.toPng(viewRef, PIXELS);
  expect(JSON.parse(Buffer.from(bytes))).toEqual(PIXELS);
});
