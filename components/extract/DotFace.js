import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import useTheme, { themed } from '../../hooks/useTheme.js';
import { inkFor } from '../../libs/color/index.js';
import AppText from '../AppText.js';

/** A light ring on a dark halo, so that it shows on any photo. It fills its parent. */
export default function DotFace({ hex, number, isActive }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const radius = isActive ? 17 : 13;
  return (
    <View aria-hidden style={styles.face}>
      <Svg width="100%" height="100%" viewBox="-22 -22 44 44">
        <Circle cy={0.5} r={radius + 2.75} fill={colors.scrim} opacity={0.6} />
        <Circle r={radius} fill={hex} stroke={colors.thumb} strokeWidth={3} />
      </Svg>
      <AppText variant="label" color={inkFor(hex)} allowFontScaling={false} style={styles.number}>
        {number}
      </AppText>
    </View>
  );
}

const useStyles = themed(() => ({
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  number: { position: 'absolute' }
}));
