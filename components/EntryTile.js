import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ROUTES } from '../constants/routes.js';
import useStartFromColor from '../hooks/useStartFromColor.js';
import { themed } from '../hooks/useTheme.js';
import { inkFor } from '../libs/color/index.js';
import AppText from './AppText.js';
import SaveToggle from './explore/SaveToggle.js';
import PaletteTile from './PaletteTile.js';
import Tappable from './Tappable.js';

const STRIP_HEIGHT = 104;

function StartButton({ entry: { id, name, hexes } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const startFromColor = useStartFromColor();
  const textColor = inkFor(hexes[0]);
  return (
    <Tappable
      label={t('explore.startFromColor')}
      onPress={() => startFromColor({ hex: hexes[0], name, entryId: id })}
      style={styles.start}
    >
      <View style={[styles.startPill, { borderColor: `${textColor}40` }]}>
        <AppText variant="tiny" color={textColor}>
          {t('explore.startFromColorShort')}
        </AppText>
      </View>
    </Tappable>
  );
}

/** A library color or palette, which opens Detail. `tileProps` override PaletteTile's. */
export default function EntryTile({ entry, children, ...tileProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, kind, name, hexes } = entry;
  const detail =
    tileProps.detail ??
    (kind === 'color' ? hexes[0] : t('common.colorCount', { count: hexes.length }));

  return (
    <PaletteTile
      compact
      testID="entry-tile"
      hexes={hexes}
      title={name}
      detail={detail}
      label={`${name}, ${detail}`}
      stripHeight={STRIP_HEIGHT}
      onPress={() => navigation.navigate(ROUTES.detail, { entryId: id })}
      {...tileProps}
    >
      {children}
      {kind === 'color' && <StartButton entry={entry} />}
      <SaveToggle entry={entry} />
    </PaletteTile>
  );
}

const useStyles = themed(({ radius, size, space }) => ({
  start: { position: 'absolute', top: 0, right: 0, minHeight: size.touch, padding: space.sm },
  startPill: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.round
  }
}));
