import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themed } from '../../hooks/useTheme.js';
import AppText from '../AppText.js';
import ColorStrip from '../ColorStrip.js';
import Icon from '../Icon.js';
import Tappable from '../Tappable.js';

const BADGE_SIZE = 20;

/** A source color beside its replacement. `target` is undefined when the source color is kept. */
export default memo(function SourceColorTile({ source, target, width, isSelected, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Tappable
      shrink
      role="radio"
      aria-checked={isSelected}
      label={t(target ? 'recolor.mapping.mappedLabel' : 'recolor.mapping.keptLabel', {
        source,
        target
      })}
      onPress={() => onSelect(source)}
      style={[styles.tile, isSelected && styles.selected, { width }]}
    >
      <View style={styles.swatches}>
        <ColorStrip rounded hexes={target ? [source, target] : [source]} height={40} />
        {target && (
          <View style={styles.badge}>
            <Icon name="arrow-forward" size={13} />
          </View>
        )}
      </View>
      <View style={styles.caption}>
        <AppText variant="label" tabular>
          {source}
        </AppText>
        <AppText variant="tiny" tone="muted" tabular>
          {target ? t('recolor.mapping.target', { hex: target }) : t('recolor.mapping.kept')}
        </AppText>
      </View>
    </Tappable>
  );
});

const useStyles = themed(({ colors, radius, shadow, space }) => ({
  tile: {
    padding: space.xxs,
    backgroundColor: colors.panel,
    borderWidth: 2,
    borderColor: colors.panel,
    borderRadius: radius.control + space.xs,
    ...shadow.panel
  },
  selected: { borderColor: colors.accent },
  swatches: { justifyContent: 'center' },
  badge: {
    position: 'absolute',
    alignSelf: 'center',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.panel,
    borderRadius: radius.round
  },
  caption: { padding: space.xs }
}));
