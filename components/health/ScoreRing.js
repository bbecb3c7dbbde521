import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import useTheme, { themed } from '../../hooks/useTheme.js';
import { HEALTHY_SCORE } from '../../libs/health/index.js';
import AppText from '../AppText.js';

const SIZE = 52;
const STROKE = 5;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - STROKE) / 2, strokeWidth: STROKE };
const LENGTH = 2 * Math.PI * RING.r;

export default function ScoreRing({ score, label }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={label} style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={styles.drawing}>
        <Circle {...RING} fill="none" stroke={colors.sunken} />
        {score > 0 && (
          <Circle
            {...RING}
            fill="none"
            stroke={score >= HEALTHY_SCORE ? colors.accent : colors.outline}
            strokeLinecap="round"
            strokeDasharray={[(LENGTH * score) / 100, LENGTH]}
            transform={`rotate(-90 ${RING.cx} ${RING.cy})`}
          />
        )}
      </Svg>
      <AppText variant="strong" tabular maxFontSizeMultiplier={1.25}>
        {score}
      </AppText>
    </View>
  );
}

const useStyles = themed(() => ({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute' }
}));
