import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themed } from '../../hooks/useTheme.js';
import AppText from '../AppText.js';

/** `progress` is in the range 0–1. */
export default function ImportProgress({ fileName, progress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('recolor.reading', { name: fileName });
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <View style={styles.caption}>
        <AppText variant="label" numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        <AppText variant="label" tone="muted" tabular>
          {t('recolor.percent', { percent })}
        </AppText>
      </View>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = themed(({ colors, radius, space }) => ({
  progress: { gap: space.xs },
  caption: { flexDirection: 'row', gap: space.sm },
  label: { flex: 1 },
  track: { overflow: 'hidden', backgroundColor: colors.sunken, borderRadius: radius.round },
  bar: { height: 6, backgroundColor: colors.accent }
}));
