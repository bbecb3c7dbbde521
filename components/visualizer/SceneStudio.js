import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PRO_FEATURES } from '../../constants/proFeatures.js';
import useProGate from '../../hooks/useProGate.js';
import useRoles from '../../hooks/useRoles.js';
import useSceneChoice from '../../hooks/useSceneChoice.js';
import useTheme, { themed } from '../../hooks/useTheme.js';
import { letteringFor } from '../../libs/lettering/index.js';
import { TYPICAL_VISION } from '../../libs/vision/index.js';
import Artwork from '../../scenes/Artwork.js';
import { CATEGORIES } from '../../scenes/index.js';
import Button from '../Button.js';
import Screen from '../Screen.js';
import UnderlineTabs from '../UnderlineTabs.js';
import VisionPicker from '../VisionPicker.js';
import RolePanel from './RolePanel.js';
import SceneExportSheet from './SceneExportSheet.js';
import SceneThumbnail from './SceneThumbnail.js';

// The preview takes at most this share of the window's height, so that the roles stay in view.
const PREVIEW_SHARE = 0.53;
const NARROWEST = 288;

/** The Visualizer once its palette and typefaces are ready. */
export default function SceneStudio({ title, slots, faces }) {
  const { t } = useTranslation();
  const { size, space } = useTheme();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { category, scenes, scene, isLocked, showCategory, showScene } = useSceneChoice();
  const roles = useRoles(slots);
  const exportGate = useProGate(PRO_FEATURES.artworkExport);
  const [view, setView] = useState(TYPICAL_VISION);
  const [isExporting, setIsExporting] = useState(false);

  const { paint } = roles;
  const lettering = useMemo(() => letteringFor(faces, title), [faces, title]);
  const look = useMemo(() => ({ paint, lettering, view }), [paint, lettering, view]);

  const column = Math.min(width - insets.left - insets.right, size.content) - space.lg * 2;
  const side = Math.floor(Math.min(column, Math.max(NARROWEST, height * PREVIEW_SHARE)));

  return (
    <View style={styles.studio}>
      <UnderlineTabs
        label={t('visualizer.categoriesLabel')}
        options={CATEGORIES.map((value) => ({ value, label: t(`visualizer.categories.${value}`) }))}
        value={category}
        onChange={showCategory}
        style={styles.tabs}
      />
      <Screen
        contentStyle={[styles.content, { maxWidth: side + space.lg * 2 }]}
        footer={
          <Button
            icon="share-outline"
            label={t('visualizer.export')}
            locked={exportGate.locked}
            onPress={() => exportGate.guard(() => setIsExporting(true))}
          />
        }
      >
        <View role="radiogroup" aria-label={t('visualizer.scenesLabel')} style={styles.thumbnails}>
          {scenes.map((option) => (
            <SceneThumbnail
              key={option.id}
              scene={option}
              look={look}
              width={Math.floor((side + space.xs * 2) / scenes.length)}
              isChosen={option === scene}
              locked={isLocked(option)}
              onPress={() => showScene(option)}
            />
          ))}
        </View>
        <View
          accessible
          role="img"
          aria-label={t('visualizer.preview', {
            scene: t(`scenes.${scene.id}.description`),
            title
          })}
          style={[styles.preview, { height: side }]}
        >
          <Artwork scene={scene} look={look} size={side} quality="preview" />
        </View>
        <RolePanel roles={roles} view={view} />
        <VisionPicker value={view} onChange={setView} hexes={paint.hexes} />
      </Screen>
      <SceneExportSheet
        visible={isExporting && !exportGate.locked}
        onClose={() => setIsExporting(false)}
        title={title}
        scene={scene}
        look={look}
      />
    </View>
  );
}

const useStyles = themed(({ colors, radius, space }) => ({
  studio: { flex: 1 },
  tabs: { backgroundColor: colors.panel },
  content: { gap: space.md, paddingTop: space.sm },
  thumbnails: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: -space.xs
  },
  preview: {
    overflow: 'hidden',
    borderRadius: radius.control,
    boxShadow: `0 0 0 1px ${colors.swatchEdge}`
  }
}));
