import { View } from 'react-native';
import { usePalette } from '../../hooks/usePalettes.js';
import { themed } from '../../hooks/useTheme.js';
import { hexesOf } from '../../libs/palette/index.js';
import ColorStrip from '../ColorStrip.js';
import Icon from '../Icon.js';

const SHOWN_PALETTES = 3;

function Layer({ paletteId }) {
  const styles = useStyles();
  return (
    <ColorStrip
      hexes={hexesOf(usePalette(paletteId)?.slots ?? [])}
      height="auto"
      style={styles.layer}
    />
  );
}

/** A collection's newest palettes, stacked in a thumbnail. */
export default function CollectionPreview({ paletteIds }) {
  const styles = useStyles();
  return (
    <View style={styles.thumbnail}>
      {paletteIds.length === 0 && <Icon name="folder-open-outline" tone="muted" />}
      {paletteIds.slice(-SHOWN_PALETTES).map((id) => (
        <Layer key={id} paletteId={id} />
      ))}
    </View>
  );
}

const useStyles = themed(({ colors, radius, size }) => ({
  thumbnail: {
    width: 64,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.sunken,
    borderRadius: radius.control
  },
  layer: { flex: 1, alignSelf: 'stretch' }
}));
