import { File, Paths } from 'expo-file-system';
import { PixelRatio, Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { capture } from '../../device/capture.js';
import { writeFile } from '../../device/files.js';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

const IS_IOS = Platform.OS === 'ios';
const PIXEL_RATIOS = IS_IOS ? [2, 3] : [1.5, 2.625, 3.5];
const PIXELS = { width: 1600, height: 1761 };
const viewRef = { current: {} };

/**
 * Follows view-shot's native code. RNViewShot.mm renders points at the screen scale and returns a
 * path; ViewShot.java reads integer pixels and returns a URI. The file holds its size as JSON.
 */
async function simulateCapture(_, { width, height }) {
  const toPixels = IS_IOS ? (points) => Math.ceil(points * PixelRatio.get()) : Math.trunc;
  const content = JSON.stringify({ width: toPixels(width), height: toPixels(height) });
  const uri = writeFile(Paths.cache, 'ReactNative/snapshot.png', content);
  return IS_IOS ? uri.replace('file://', '') : uri;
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

test('the temporary file is released by the value that view-shot returned', async () => {
  await capture.toPng(viewRef, PIXELS);
  expect(releaseCapture).toHaveBeenCalledWith(await captureRef.mock.results[0].value);
});

test('the temporary file is released when reading it fails', async () => {
  jest.spyOn(File.prototype, 'bytes').mockRejectedValueOnce(new Error('Out of memory'));
  await expect(capture.toPng(viewRef, PIXELS)).rejects.toThrow('Out of memory');
  expect(releaseCapture).toHaveBeenCalledTimes(1);
});
