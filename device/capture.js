import { File } from 'expo-file-system';
import { PixelRatio, Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

export const capture = {
  /** A view as PNG bytes of exactly `width` × `height` pixels, with its transparency. */
  async toPng(ref, { width, height }) {
    // On iOS view-shot takes points and answers with a bare path; on Android, pixels and a URI.
    const isIos = Platform.OS === 'ios';
    const unit = isIos ? PixelRatio.get() : 1;
    const shot = await captureRef(ref, {
      format: 'png',
      result: 'tmpfile',
      width: width / unit,
      height: height / unit
    });
    try {
      return await new File(isIos ? `file://${shot}` : shot).bytes();
    } finally {
      releaseCapture(shot);
    }
  }
};
