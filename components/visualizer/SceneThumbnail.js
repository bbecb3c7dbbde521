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

export default function SceneThumbnail({ scene, look, width, isChosen, locked, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = t(`scenes.${scene.id}.name`);
  // The large preview is drawn first; the thumbnails catch up.
  const drawnLook = useDeferredValue(look, null);
  const size = width - RING * 4;

  return (
    <Tappable
      role="radio"
      label={useProLabel(name, locked)}
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.thumbnail, { width }]}
    >
      <View style={[styles.ring, isChosen && styles.chosen]}>
        <View style={[styles.picture, { height: size }]}>
          {drawnLook && <Artwork scene={scene} look={drawnLook} size={size} quality="thumbnail" />}
        </View>
        {locked && (
          <View style={styles.lock}>
            <Icon name="lock-closed" size={12} tone="onInverse" />
          </View>
        )}
      </View>
      <AppText variant="tiny" tone={isChosen ? 'accent' : 'muted'} centered numberOfLines={1}>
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
  chosen: { borderColor: colors.accent },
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
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.inverse,
    borderWidth: RING,
    borderColor: colors.ground,
    borderRadius: radius.round
  }
}));
