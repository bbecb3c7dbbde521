import { View } from 'react-native';
import { themed } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import ColorStrip from './ColorStrip.js';
import Tappable from './Tappable.js';

/**
 * An edge-to-edge strip over a caption. `badge` sits inside the tile's button; `action`, one
 * IconButton, and `children` sit beside it, as a control may not hold another.
 */
export default function PaletteTile({
  hexes,
  title,
  detail,
  label,
  badge,
  action,
  children,
  compact,
  stripHeight = 88,
  onPress,
  style,
  testID
}) {
  const styles = useStyles();
  return (
    <View style={style} testID={testID}>
      <Tappable shrink label={label ?? title} onPress={onPress} style={styles.tile}>
        <ColorStrip hexes={hexes} height={stripHeight} />
        <View
          style={[styles.caption, compact && styles.compact, action && styles.captionBesideAction]}
        >
          <View style={styles.words}>
            <AppText variant="strong" numberOfLines={1} style={compact && styles.compactTitle}>
              {title}
            </AppText>
            {!!detail && (
              <AppText
                variant="caption"
                tone="muted"
                numberOfLines={1}
                style={compact && styles.compactDetail}
              >
                {detail}
              </AppText>
            )}
          </View>
          {badge}
        </View>
        <View style={styles.outline} />
      </Tappable>
      {action && <View style={styles.action}>{action}</View>}
      {children}
    </View>
  );
}

const useStyles = themed(({ colors, radius, shadow, size, space }) => ({
  tile: {
    overflow: 'hidden',
    backgroundColor: colors.panel,
    borderRadius: radius.control,
    ...shadow.panel
  },
  // Drawn over the strip, so that a color that matches the background still has an edge.
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderColor: colors.swatchEdge,
    borderRadius: radius.control
  },
  caption: {
    minHeight: size.touch + space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.sunken
  },
  compact: { minHeight: size.button, paddingHorizontal: space.sm },
  compactTitle: { fontSize: 13, lineHeight: 18 },
  compactDetail: { fontSize: 12, lineHeight: 16 },
  captionBesideAction: { paddingRight: size.touch },
  words: { flex: 1 },
  action: { position: 'absolute', right: 0, bottom: space.xs }
}));
