import { useWindowDimensions } from 'react-native';

/** How many cards of at least `minWidth` fit side by side. */
export default function useColumns(minWidth = 340) {
  return Math.max(1, Math.floor(useWindowDimensions().width / minWidth));
}
