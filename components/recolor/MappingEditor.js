import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { PRO_FEATURES } from '../../constants/proFeatures.js';
import useArtworkMapping from '../../hooks/useArtworkMapping.js';
import useProGate from '../../hooks/useProGate.js';
import { themed } from '../../hooks/useTheme.js';
import Button from '../Button.js';
import EmptyState from '../EmptyState.js';
import Screen from '../Screen.js';
import ArtworkPreview from './ArtworkPreview.js';
import ArtworkWarnings from './ArtworkWarnings.js';
import RecolorExportSheet from './RecolorExportSheet.js';
import SlotPicker from './SlotPicker.js';
import SourceColorGrid from './SourceColorGrid.js';

/** The preview, color mapping and export of one loaded import. */
export default function MappingEditor({ record, artwork, palette }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { locked, guard } = useProGate(PRO_FEATURES.recolor);
  const { sourceColors, warnings, drawing } = artwork;
  const { mapping, colors, assignSlot, applyAutoMap, undoAutoMap } = useArtworkMapping(
    record,
    palette
  );
  const [selectedSource, setSelectedSource] = useState(sourceColors[0]);
  const [isExportOpen, setExportOpen] = useState(false);
  const hasColors = sourceColors.length > 0;

  useLayoutEffect(() => {
    navigation.setOptions({ title: record.fileName });
  }, [navigation, record.fileName]);

  const autoMapProps = undoAutoMap
    ? { icon: 'arrow-undo-outline', label: t('recolor.mapping.undoAutoMap'), onPress: undoAutoMap }
    : {
        icon: 'color-wand-outline',
        label: t('recolor.mapping.autoMap'),
        onPress: () => guard(applyAutoMap)
      };

  const footer = hasColors && (
    <>
      <SlotPicker
        source={selectedSource}
        slotColors={palette.slotColors}
        slotIndex={mapping[selectedSource]}
        onChange={(slotIndex) => guard(() => assignSlot(selectedSource, slotIndex))}
      />
      <View style={styles.actions}>
        <Button compact variant="secondary" style={styles.action} {...autoMapProps} />
        <Button
          compact
          icon="share-outline"
          label={t('recolor.export.open')}
          locked={locked}
          onPress={() => guard(() => setExportOpen(true))}
          style={styles.action}
        />
      </View>
    </>
  );

  return (
    <Screen scroll={false} footer={footer}>
      <ArtworkPreview drawing={drawing} colors={colors} />
      <ScrollView contentContainerStyle={styles.content}>
        {warnings.length > 0 && <ArtworkWarnings warnings={warnings} />}
        {hasColors ? (
          <SourceColorGrid
            sourceColors={sourceColors}
            mapping={mapping}
            slotColors={palette.slotColors}
            selected={selectedSource}
            onSelect={setSelectedSource}
          />
        ) : (
          <EmptyState
            title={t('recolor.mapping.emptyTitle')}
            message={t('recolor.mapping.emptyMessage')}
            action={{ label: t('recolor.mapping.emptyAction'), onPress: () => navigation.goBack() }}
          />
        )}
      </ScrollView>
      <RecolorExportSheet
        visible={isExportOpen}
        onClose={() => setExportOpen(false)}
        artwork={artwork}
        colors={colors}
        fileName={record.fileName}
        paletteTitle={palette.title}
      />
    </Screen>
  );
}

const useStyles = themed(({ size, space }) => ({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.content,
    alignSelf: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md
  },
  actions: { flexDirection: 'row', gap: space.sm },
  action: { flex: 1 }
}));
