import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../constants/theme.js';

/** The window size, with `fontScale` capped as the app's text is. iOS reports up to 3.57. */
export default function useWindowMetrics() {
  const { width, height, fontScale } = useWindowDimensions();
  return { width, height, fontScale: Math.min(fontScale, MAX_FONT_SCALE) };
}
