import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useProLabel from '../../hooks/useProLabel.js';
import { themed } from '../../hooks/useTheme.js';
import Artwork from '../../scenes/Artwork.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import Tappable from '../Tappable.js';

const RING = 2;

export default function SceneThumbnail({ scene, look, width, isSelected, locked, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = t(`scenes.${scene.id}.name`);
  // Deferred, so that the preview renders first and a further tap interrupts the thumbnails.
  const deferredScene = useDeferredValue(scene, null);
  const deferredLook = useDeferredValue(look);
  const size = width - RING * 4;

  return (
    <Tappable
      role="radio"
      label={useProLabel(name, locked)}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.thumbnail, { width }]}
    >
      <View style={[styles.ring, isSelected && styles.selected]}>
        <View accessibilityIgnoresInvertColors style={[styles.picture, { height: size }]}>
          {deferredScene && (
            <Artwork scene={deferredScene} look={deferredLook} size={size} quality="thumbnail" />
          )}
        </View>
        {locked && (
          <View style={styles.lock}>
            <Icon name="lock-closed" size={11} tone="onInverse" />
          </View>
        )}
      </View>
      <AppText variant="tiny" tone={isSelected ? 'accent' : 'muted'} centered numberOfLines={1}>
        {name}
      </AppText>
    </Tappable>
  );
}

const useStyles = themed(({ colors, radius, space }) => ({
  thumbnail: { gap: space.xxs },
  ring: {
    padding: RING,
    borderWidth: RING,
    borderColor: 'transparent',
    borderRadius: radius.control + RING * 2
  },
  selected: { borderColor: colors.accent },
  picture: {
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: colors.sunken,
    borderRadius: radius.control
  },
  lock: {
    position: 'absolute',
    right: -RING,
    bottom: -RING,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.inverse,
    borderWidth: RING,
    borderColor: colors.ground,
    borderRadius: radius.round
  }
}));
