import { Camera } from 'expo-camera';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { photos } from '../../device/photos.js';
import { paint, pngOf } from '../support/images.js';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn(), getCameraPermissionsAsync: jest.fn() }
}));
jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: jest.requireActual('expo-image-manipulator').SaveFormat,
  ImageManipulator: { manipulate: jest.fn() }
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn()
}));

const PHOTO_URI = 'file:///cache/ImagePicker/photo.heic';
const RESIZED_IMAGE = paint(2, 1, (x) => (x === 0 ? '#23409A' : [230, 57, 70, 128]));

beforeEach(() => jest.clearAllMocks());

describe('choose', () => {
  beforeEach(() => {
    requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
    launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: PHOTO_URI }] });
  });

  test('returns the URI of the photo, without recompressing it', async () => {
    expect(await photos.choose()).toBe(PHOTO_URI);
    expect(launchImageLibraryAsync).toHaveBeenCalledWith({ mediaTypes: ['images'], quality: 1 });
  });

  test('returns null if the user cancels', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await photos.choose()).toBeNull();
  });

  if (Platform.OS === 'ios') {
    test('rejects with photosDenied if the permission is denied', async () => {
      requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
      await expect(photos.choose()).rejects.toMatchObject({ code: 'photosDenied' });
      expect(launchImageLibraryAsync).not.toHaveBeenCalled();
    });
  } else {
    test('does not request the storage permission, which the manifest blocks', async () => {
      await photos.choose();
      expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
    });
  }
});

describe('read', () => {
  const picture = { width: 1200, height: 1600, isAnimated: false };
  const resized = { saveAsync: jest.fn(), release: jest.fn() };
  const context = { resize: jest.fn(() => context), renderAsync: jest.fn(), release: jest.fn() };

  beforeEach(() => {
    Image.loadAsync.mockResolvedValue(picture);
    ImageManipulator.manipulate.mockReturnValue(context);
    context.renderAsync.mockResolvedValue(resized);
    resized.saveAsync.mockResolvedValue({ base64: pngOf(RESIZED_IMAGE).toString('base64') });
  });

  test('resizes the displayed picture to a 200 px long edge', async () => {
    expect((await photos.read(PHOTO_URI)).picture).toBe(picture);
    expect(ImageManipulator.manipulate).toHaveBeenCalledWith(picture);
    expect(context.resize).toHaveBeenCalledWith({ width: 150, height: 200 });
  });

  test('returns RGBA pixels through a PNG', async () => {
    const { image } = await photos.read(PHOTO_URI);
    expect(resized.saveAsync).toHaveBeenCalledWith({ format: 'png', base64: true });
    expect([...image.data]).toEqual([35, 64, 154, 255, 230, 57, 70, 128]);
  });

  test('reads an animated image from its URI', async () => {
    Image.loadAsync.mockResolvedValue({ ...picture, isAnimated: true });
    await photos.read(PHOTO_URI);
    expect(ImageManipulator.manipulate).toHaveBeenCalledWith(PHOTO_URI);
  });

  test('releases the native objects if saving fails', async () => {
    resized.saveAsync.mockRejectedValue(new Error('No space left on device'));
    await expect(photos.read(PHOTO_URI)).rejects.toThrow('No space left');
    expect(resized.release).toHaveBeenCalledTimes(1);
    expect(context.release).toHaveBeenCalledTimes(1);
  });
});

test.each([true, false])('requestCameraPermission resolves to granted: %s', async (granted) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  expect(await photos.requestCameraPermission()).toBe(granted);
});

test('hasCameraPermission does not prompt', async () => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await photos.hasCameraPermission()).toBe(true);
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});
