import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themed } from '../../hooks/useTheme.js';
import { inkFor } from '../../libs/color/index.js';
import AppText from '../AppText.js';
import EntryTile from '../EntryTile.js';

const STRIP_HEIGHT = 168;

/** The palette of the day, at full width, with each color's HEX on it. */
export default function FeaturedTile({ entry }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <EntryTile
      entry={entry}
      compact={false}
      detail={t('explore.featured')}
      stripHeight={STRIP_HEIGHT}
      style={styles.tile}
    >
      <View aria-hidden style={styles.labels}>
        {entry.hexes.map((hex) => (
          <AppText
            key={hex}
            variant="tiny"
            color={inkFor(hex)}
            numberOfLines={1}
            adjustsFontSizeToFit
            centered
            style={styles.label}
          >
            {hex.slice(1)}
          </AppText>
        ))}
      </View>
    </EntryTile>
  );
}

const useStyles = themed(({ space }) => ({
  tile: { marginHorizontal: space.lg, marginBottom: space.md },
  labels: {
    position: 'absolute',
    width: '100%',
    height: STRIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingBottom: space.md,
    pointerEvents: 'none'
  },
  label: { flex: 1, letterSpacing: 0.3 }
}));
