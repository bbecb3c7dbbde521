import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useSceneChoice from '../../hooks/useSceneChoice.js';
import { themed } from '../../hooks/useTheme.js';
import Artwork from '../../scenes/Artwork.js';

/** The selected scene, as a square of `size`. */
export default function ScenePreview({ title, look, size }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scene } = useSceneChoice();
  return (
    <View
      accessible
      role="img"
      aria-label={t('visualizer.preview', { scene: t(`scenes.${scene.id}.description`), title })}
      accessibilityIgnoresInvertColors
      style={[styles.preview, { height: size }]}
    >
      <Artwork scene={scene} look={look} size={size} quality="preview" />
    </View>
  );
}

const useStyles = themed(({ colors, radius }) => ({
  preview: {
    overflow: 'hidden',
    // Otherwise react-native-svg hit-tests every path whenever a scroll starts on the preview.
    pointerEvents: 'box-only',
    borderRadius: radius.control,
    boxShadow: `0 0 0 1px ${colors.swatchEdge}`
  }
}));
