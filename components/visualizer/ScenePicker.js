import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useSceneChoice from '../../hooks/useSceneChoice.js';
import useTheme, { themed } from '../../hooks/useTheme.js';
import SceneThumbnail from './SceneThumbnail.js';

/** The selected category's scenes, as a row of thumbnails that spans `width`. */
export default function ScenePicker({ look, width }) {
  const { t } = useTranslation();
  const { space } = useTheme();
  const styles = useStyles();
  const { scenes, scene: selectedScene, isLocked, selectScene } = useSceneChoice();
  const thumbnailWidth = Math.floor((width + space.xs * 2) / scenes.length);

  // Keyed by index, so that on a category change a thumbnail keeps its image until the next renders.
  return (
    <View role="radiogroup" aria-label={t('visualizer.scenesLabel')} style={styles.row}>
      {scenes.map((scene, index) => (
        <SceneThumbnail
          key={index}
          scene={scene}
          look={look}
          width={thumbnailWidth}
          isSelected={scene === selectedScene}
          locked={isLocked(scene)}
          onPress={() => selectScene(scene)}
        />
      ))}
    </View>
  );
}

// The negative margin offsets the selection ring, so that the images align with the preview.
const useStyles = themed(({ space }) => ({
  row: { flexDirection: 'row', justifyContent: 'space-between', marginHorizontal: -space.xs }
}));
