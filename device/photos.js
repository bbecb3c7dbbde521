import { fromBase64 } from '@exodus/bytes/base64.js';
import { Camera } from 'expo-camera';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { CodedError } from '../libs/errors.js';
import { decodePng, sampleSizeFor } from '../libs/extract/index.js';

/** In pixels: sharp on a tablet, at a twentieth of the memory of a 48-megapixel photo. */
const MAX_DISPLAY_EDGE = 1600;

/** Resizes `source` (a URI or an image reference) to `size` and returns its RGBA pixels. */
async function readPixels(source, size) {
  const context = ImageManipulator.manipulate(source);
  let resized;
  try {
    resized = await context.resize(size).renderAsync();
    // The manipulator exposes no pixels, and PNG is its only lossless format with alpha.
    const { base64 } = await resized.saveAsync({ format: SaveFormat.PNG, base64: true });
    return decodePng(fromBase64(base64));
  } finally {
    resized?.release();
    context.release();
  }
}

export const photos = {
  /** Resolves to whether the permission is granted, after a prompt if the system allows one. */
  requestCameraPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,

  hasCameraPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,

  /** Resolves to the URI of the chosen photo, or null if the user cancels. */
  async choose() {
    // Android's picker grants access to the chosen photo without a storage permission.
    if (Platform.OS !== 'android' && !(await requestMediaLibraryPermissionsAsync()).granted) {
      throw new CodedError('photosDenied', 'The photo library permission was denied.');
    }
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'], quality: 1 });
    return assets?.[0].uri ?? null;
  },

  /**
   * Resolves to an upright `picture` for expo-image, and its pixels as a small RGBA `image`. Both
   * come from one decoding, so they have the same EXIF rotation.
   */
  async read(uri) {
    const picture = await Image.loadAsync(uri, {
      maxWidth: MAX_DISPLAY_EDGE,
      maxHeight: MAX_DISPLAY_EDGE
    });
    // Android's manipulator rejects an animated drawable, but reads the first frame from a URI.
    const source = picture.isAnimated ? uri : picture;
    return { picture, image: await readPixels(source, sampleSizeFor(picture)) };
  }
};
