import { useTranslation } from 'react-i18next';
import useSavedEntry from '../../hooks/useSavedEntry.js';
import { themed } from '../../hooks/useTheme.js';
import Icon from '../Icon.js';
import Tappable from '../Tappable.js';

/** The bookmark in the bottom right corner of a library entry's tile. */
export default function SaveToggle({ entry }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isSaved, toggleEntry } = useSavedEntry(entry.id);
  return (
    <Tappable
      role="checkbox"
      aria-checked={isSaved}
      label={t('explore.save', { name: entry.name })}
      onPress={toggleEntry}
      style={styles.target}
    >
      <Icon
        name={isSaved ? 'bookmark' : 'bookmark-outline'}
        size={20}
        tone={isSaved ? 'accent' : 'muted'}
      />
    </Tappable>
  );
}

const useStyles = themed(({ size, space }) => ({
  // The icon is bottom-aligned in its target, so that it does not cover the tile's title.
  target: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: size.touch,
    height: size.touch,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: space.xs + space.xxs
  }
}));
