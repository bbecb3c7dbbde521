import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useTheme, { themed } from '../../hooks/useTheme.js';
import useWindowMetrics from '../../hooks/useWindowMetrics.js';
import AppText from '../AppText.js';
import SourceColorTile from './SourceColorTile.js';

const MIN_TILE_WIDTH = 88;

export default function SourceColorGrid({ sourceColors, mapping, slotColors, selected, onSelect }) {
  const { t } = useTranslation();
  const { size, space } = useTheme();
  const styles = useStyles();
  const { width, fontScale } = useWindowMetrics();
  const widthWithGap = Math.min(width, size.content) - 2 * space.lg + space.sm;
  const minColumnWidth = MIN_TILE_WIDTH * fontScale + space.sm;
  const columnCount = Math.max(1, Math.floor(widthWithGap / minColumnWidth));
  const title = t('recolor.mapping.title', { count: sourceColors.length });

  return (
    <View style={styles.section}>
      <AppText role="heading" variant="strong">
        {title}
      </AppText>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {sourceColors.map((source) => (
          <SourceColorTile
            key={source}
            source={source}
            target={slotColors[mapping[source]]}
            width={Math.floor(widthWithGap / columnCount) - space.sm}
            isSelected={source === selected}
            onSelect={onSelect}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themed(({ space }) => ({
  section: { gap: space.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm }
}));
