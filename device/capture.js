import { fromBase64 } from '@exodus/bytes/base64.js';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export const capture = {
  /** A view as PNG bytes of exactly `width` × `height` pixels, with its transparency. */
  async toPng(ref, { width, height }) {
    // view-shot takes `width` and `height` in points on iOS, and in pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const base64 = await captureRef(ref, {
      format: 'png',
      // Expo Go on Android cannot read view-shot's temporary directory.
      result: 'base64',
      width: width / pixelsPerUnit,
      height: height / pixelsPerUnit
    });
    return fromBase64(base64);
  }
};
