import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { themed } from '../hooks/useTheme.js';
import { TYPICAL_VISION, VISION_VIEWS } from '../libs/vision/index.js';
import Chip from './Chip.js';
import VisionNote from './VisionNote.js';

/** Chooses a color-vision view for the caller to draw. Its chips run through 16 pt side padding. */
export default function VisionPicker({ value = TYPICAL_VISION, onChange, hexes, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={style}>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('vision.label')}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.track}
        contentContainerStyle={styles.chips}
      >
        {VISION_VIEWS.map((view) => (
          <Chip
            key={view}
            role="radio"
            label={t(`vision.views.${view}`)}
            icon={view === TYPICAL_VISION ? 'eye-outline' : undefined}
            selected={view === value}
            onPress={() => onChange(view)}
          />
        ))}
      </ScrollView>
      {value !== TYPICAL_VISION && <VisionNote hexes={hexes} view={value} style={styles.note} />}
    </View>
  );
}

const useStyles = themed(({ space }) => ({
  track: { flexGrow: 0, marginHorizontal: -space.lg },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
  note: { marginVertical: space.xs }
}));
