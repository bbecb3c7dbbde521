import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themed } from '../../hooks/useTheme.js';
import useWindowMetrics from '../../hooks/useWindowMetrics.js';
import IconButton from '../IconButton.js';
import ColorField from './ColorField.js';

// Narrower than this, or with larger text, two HEX values no longer fit side by side.
const SIDE_BY_SIDE_WIDTH = 360;

export default function PairFields({ pair, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowMetrics();
  const isWide = width / fontScale >= SIDE_BY_SIDE_WIDTH;

  const field = (side) => (
    <ColorField
      side={side}
      hex={pair[side]}
      onChange={(hex) => onChange({ ...pair, [side]: hex })}
      style={isWide && styles.grow}
    />
  );
  const swap = (
    <IconButton
      icon={isWide ? 'swap-horizontal' : 'swap-vertical'}
      tone="accent"
      label={t('contrast.swap')}
      onPress={() => onChange({ text: pair.background, background: pair.text })}
      style={[styles.underLabels, !isWide && styles.centered]}
    />
  );

  return isWide ? (
    <View style={styles.row}>
      {field('text')}
      {swap}
      {field('background')}
    </View>
  ) : (
    <View style={[styles.row, styles.narrowRow]}>
      <View style={[styles.grow, styles.stack]}>
        {field('text')}
        {field('background')}
      </View>
      {swap}
    </View>
  );
}

const useStyles = themed(({ space, type }) => ({
  row: { flexDirection: 'row', padding: space.md },
  narrowRow: { gap: space.xs, paddingRight: space.xs },
  grow: { flex: 1 },
  stack: { gap: space.sm },
  underLabels: { marginTop: type.label.lineHeight + space.xs },
  centered: { alignSelf: 'center' }
}));
