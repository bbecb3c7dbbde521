import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import useTheme, { themed } from '../../hooks/useTheme.js';
import useWindowMetrics from '../../hooks/useWindowMetrics.js';
import Chip from '../Chip.js';
import ArtworkDrawing from './ArtworkDrawing.js';
import Checkerboard from './Checkerboard.js';

const ORIGINAL_COLORS = {};
const MIN_HEIGHT = 140;
// The approximate height of the header and footer; the preview takes a fraction of the remainder.
const CHROME_HEIGHT = 240;
const HEIGHT_FRACTION = 0.58;
// A smaller drawing renders so quickly that a spinner would only flicker.
const SPINNER_NODE_COUNT = 500;

/** The live preview, with toggles for the original colors and a dark backdrop. */
export default function ArtworkPreview({ drawing, colors }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const windowSize = useWindowMetrics();
  const [showsOriginal, setShowsOriginal] = useState(false);
  const [hasDarkBackdrop, setHasDarkBackdrop] = useState(false);

  // Deferring makes a large drawing render in interruptible slices, after the controls respond.
  const requestedColors = showsOriginal ? ORIGINAL_COLORS : colors;
  const renderedColors = useDeferredValue(requestedColors, null);
  const isRendering = renderedColors !== requestedColors;

  const availableHeight = windowSize.height - CHROME_HEIGHT * windowSize.fontScale;
  const height = Math.max(MIN_HEIGHT, Math.round(availableHeight * HEIGHT_FRACTION));
  const scale = Math.min(
    (Math.min(windowSize.width, theme.size.content) - 2 * theme.space.lg) / drawing.width,
    (height - theme.space.md - theme.size.touch) / drawing.height
  );
  const drawingSize = {
    width: Math.ceil(drawing.width * scale),
    height: Math.ceil(drawing.height * scale)
  };

  return (
    <View style={[styles.preview, { height }]}>
      <Checkerboard width={windowSize.width} height={height} isDark={hasDarkBackdrop} />
      <View style={styles.canvas}>
        <View
          accessible
          role="img"
          aria-label={t(showsOriginal ? 'recolor.preview.original' : 'recolor.preview.recolored')}
          aria-busy={isRendering}
          style={drawingSize}
        >
          {renderedColors && (
            <ArtworkDrawing drawing={drawing} colors={renderedColors} width={drawingSize.width} />
          )}
        </View>
      </View>
      <View style={styles.toolbar}>
        <Chip
          role="checkbox"
          icon="eye-outline"
          label={t('recolor.preview.showOriginal')}
          selected={showsOriginal}
          onPress={() => setShowsOriginal(!showsOriginal)}
        />
        {isRendering && drawing.nodeCount > SPINNER_NODE_COUNT && (
          <ActivityIndicator
            aria-label={t('recolor.preview.drawing')}
            color={theme.colors.outline}
          />
        )}
        <Chip
          role="checkbox"
          icon="moon-outline"
          label={t('recolor.preview.darkBackdrop')}
          selected={hasDarkBackdrop}
          onPress={() => setHasDarkBackdrop(!hasDarkBackdrop)}
        />
      </View>
    </View>
  );
}

const useStyles = themed(({ colors, space }) => ({
  preview: { overflow: 'hidden', borderBottomWidth: 1, borderBottomColor: colors.line },
  // react-native-svg would otherwise hit-test every shape on each touch.
  canvas: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: space.md,
    pointerEvents: 'none'
  },
  toolbar: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: space.lg }
}));
