import { fromBase64 } from '@exodus/bytes/base64.js';
import { Camera } from 'expo-camera';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { CodedError } from '../libs/errors.js';
import { decodePng, sampleSizeFor } from '../libs/extract/index.js';

/** Sharp on a tablet, and a twentieth of the memory that a 48-megapixel photo would take. */
const SHOWN_EDGE = 1600;

export const photos = {
  /** Resolves to whether the camera may be used, asking if the system still allows a prompt. */
  askForCamera: async () => (await Camera.requestCameraPermissionsAsync()).granted,

  mayUseCamera: async () => (await Camera.getCameraPermissionsAsync()).granted,

  /** The address of the photo that the user chose, or null if they chose none. */
  async choose() {
    // Android's picker hands one photo over without any storage permission.
    if (Platform.OS !== 'android' && !(await requestMediaLibraryPermissionsAsync()).granted) {
      throw new CodedError('photosDenied', 'Access to the photo library was denied.');
    }
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'], quality: 1 });
    return assets?.[0].uri ?? null;
  },

  /**
   * An upright `picture` for expo-image, and its pixels as a small RGBA `image`. Both come from
   * one decoding, so they cannot disagree about the photo's EXIF rotation.
   */
  async read(uri) {
    const picture = await Image.loadAsync(uri, { maxWidth: SHOWN_EDGE, maxHeight: SHOWN_EDGE });
    const context = ImageManipulator.manipulate(picture);
    const small = await context.resize(sampleSizeFor(picture)).renderAsync();
    // The manipulator gives no pixels, and of its formats only PNG keeps them all.
    const { base64 } = await small.saveAsync({ format: SaveFormat.PNG, base64: true });
    context.release();
    small.release();
    return { picture, image: decodePng(fromBase64(base64)) };
  }
};
