import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ROUTES } from '../constants/routes.js';
import { flash } from '../hooks/useFlash.js';
import { toggleSaved, useIsSaved } from '../hooks/useSavedItems.js';
import useStartFromColor from '../hooks/useStartFromColor.js';
import { themed } from '../hooks/useTheme.js';
import { inkFor } from '../libs/color/index.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import PaletteTile from './PaletteTile.js';
import Tappable from './Tappable.js';

const STRIP_HEIGHT = 104;
const FEATURED_STRIP_HEIGHT = 152;

function SaveToggle({ entry }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSaved = useIsSaved(entry.id);
  const toggle = () =>
    toggleSaved(entry.id).then(
      () => flash(t(isSaved ? 'explore.unsaved' : 'explore.saved')),
      () => flash(t('common.writeFailed'), { tone: 'error' })
    );

  return (
    <Tappable
      role="checkbox"
      aria-checked={isSaved}
      label={t('explore.save', { name: entry.name })}
      onPress={toggle}
      style={styles.save}
    >
      <Icon
        name={isSaved ? 'bookmark' : 'bookmark-outline'}
        size={20}
        tone={isSaved ? 'accent' : 'muted'}
      />
    </Tappable>
  );
}

function StartButton({ entry: { id, name, hexes } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const start = useStartFromColor();
  const ink = inkFor(hexes[0]);
  return (
    <Tappable
      label={t('explore.startFromColor')}
      onPress={() => start({ hex: hexes[0], name, entryId: id })}
      style={styles.start}
    >
      <View style={[styles.startPill, { borderColor: `${ink}40` }]}>
        <AppText variant="tiny" color={ink}>
          {t('explore.startFromColorShort')}
        </AppText>
      </View>
    </Tappable>
  );
}

/** A library color or palette. It opens Detail, and can be saved from here. */
export default function EntryTile({ entry, featured, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, kind, name, hexes } = entry;
  const detail = kind === 'color' ? hexes[0] : t('common.colorCount', { count: hexes.length });

  return (
    <PaletteTile
      compact={!featured}
      testID="entry-tile"
      hexes={hexes}
      title={name}
      detail={detail}
      label={`${name}, ${detail}`}
      stripHeight={featured ? FEATURED_STRIP_HEIGHT : STRIP_HEIGHT}
      onPress={() => navigation.navigate(ROUTES.detail, { entryId: id })}
      style={style}
    >
      {kind === 'color' && <StartButton entry={entry} />}
      <SaveToggle entry={entry} />
    </PaletteTile>
  );
}

const useStyles = themed(({ radius, size, space }) => ({
  // The bookmark sits low in its target, which leaves the whole first line to the name.
  save: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: size.touch,
    height: size.touch,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: space.sm
  },
  start: { position: 'absolute', top: 0, right: 0, minHeight: size.touch, padding: space.sm },
  startPill: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.round
  }
}));
