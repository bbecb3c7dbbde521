import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PRO_FEATURES } from '../../constants/proFeatures.js';
import useProGate from '../../hooks/useProGate.js';
import useRoles from '../../hooks/useRoles.js';
import useTheme, { themed } from '../../hooks/useTheme.js';
import { createLettering } from '../../libs/lettering/index.js';
import { TYPICAL_VISION } from '../../libs/vision/index.js';
import Button from '../Button.js';
import Screen from '../Screen.js';
import VisionPicker from '../VisionPicker.js';
import CategoryTabs from './CategoryTabs.js';
import RolePanel from './RolePanel.js';
import SceneExportSheet from './SceneExportSheet.js';
import ScenePicker from './ScenePicker.js';
import ScenePreview from './ScenePreview.js';

// The preview takes at most this fraction of the window's height, so that the roles stay in view.
const MAX_HEIGHT_FRACTION = 0.5;
const MIN_PREVIEW_SIZE = 288;

function usePreviewSize() {
  const { size, space } = useTheme();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const maxWidth = Math.min(width - insets.left - insets.right, size.content) - space.lg * 2;
  const maxHeight = Math.max(MIN_PREVIEW_SIZE, height * MAX_HEIGHT_FRACTION);
  return Math.floor(Math.min(maxWidth, maxHeight));
}

/** The Visualizer once its palette and typefaces are ready. */
export default function SceneStudio({ title, slots, faces }) {
  const { t } = useTranslation();
  const { space } = useTheme();
  const styles = useStyles();
  const previewSize = usePreviewSize();
  const roles = useRoles(slots);
  const exportGate = useProGate(PRO_FEATURES.artworkExport);
  const [view, setView] = useState(TYPICAL_VISION);
  const [isExporting, setIsExporting] = useState(false);

  const { paint } = roles;
  const lettering = useMemo(() => createLettering(faces, title), [faces, title]);
  const look = useMemo(() => ({ paint, lettering, view }), [paint, lettering, view]);

  return (
    <View style={styles.container}>
      <CategoryTabs />
      <Screen
        contentStyle={[styles.content, { maxWidth: previewSize + space.lg * 2 }]}
        footer={
          <Button
            icon="share-outline"
            label={t('visualizer.export')}
            locked={exportGate.locked}
            onPress={() => exportGate.guard(() => setIsExporting(true))}
          />
        }
      >
        <ScenePicker look={look} width={previewSize} />
        <ScenePreview title={title} look={look} size={previewSize} />
        <RolePanel roles={roles} view={view} width={previewSize} />
        <VisionPicker value={view} onChange={setView} hexes={paint.hexes} />
      </Screen>
      <SceneExportSheet
        visible={isExporting}
        onClose={() => setIsExporting(false)}
        title={title}
        look={look}
      />
    </View>
  );
}

const useStyles = themed(({ space }) => ({
  container: { flex: 1 },
  content: { gap: space.md, paddingTop: space.sm }
}));
