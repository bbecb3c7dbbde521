import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themed } from '../../hooks/useTheme.js';
import { inkFor } from '../../libs/color/index.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';

const ICONS = { moved: 'arrow-forward', locked: 'lock-closed' };

function Half({ hex, icon }) {
  const styles = useStyles();
  const ink = inkFor(hex);
  return (
    <View style={[styles.half, { backgroundColor: hex }]}>
      <AppText variant="label" color={ink} maxFontSizeMultiplier={1.5}>
        {hex}
      </AppText>
      {icon && <Icon name={icon} size={15} color={ink} />}
    </View>
  );
}

/** A band for each slot, with its color before a remap touching its color after. */
export default function ColorChanges({ before, after }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden style={styles.band}>
        {['before', 'after'].map((side) => (
          <AppText key={side} variant="label" tone="muted" style={styles.side}>
            {t(`health.remap.${side}`)}
          </AppText>
        ))}
      </View>
      <View style={styles.bands}>
        {before.map(({ hex, locked }, index) => {
          const next = after[index].hex;
          const fate = locked ? 'locked' : next === hex ? 'kept' : 'moved';
          const label = t(`health.remap.${fate}`, { before: hex, after: next });
          return (
            <View key={index} accessible role="img" aria-label={label} style={styles.band}>
              <Half hex={hex} icon={ICONS[fate]} />
              <Half hex={next} />
            </View>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themed(({ colors, radius, space }) => ({
  side: { flex: 1, marginBottom: space.xs },
  bands: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.control
  },
  band: { flexDirection: 'row' },
  half: {
    flex: 1,
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.md
  }
}));
