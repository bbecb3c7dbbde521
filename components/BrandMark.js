import Svg, { Path, Rect } from 'react-native-svg';
import { BRAND_BLUE, MARK_PANES } from '../constants/brand.js';

/** The app's icon as a rounded tile. It is decoration, so put the name beside it. */
export default function BrandMark({ size = 56 }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-50 -50 100 100">
      <Rect x={-50} y={-50} width={100} height={100} rx={22} fill={BRAND_BLUE} />
      {MARK_PANES.map((pane) => (
        <Path key={pane.fill} {...pane} />
      ))}
    </Svg>
  );
}
