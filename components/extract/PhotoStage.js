import { Image } from 'expo-image';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import useExtraction, { moveDot } from '../../hooks/useExtraction.js';
import useTheme, { themed } from '../../hooks/useTheme.js';
import { fitInside } from '../../libs/extract/index.js';
import Loupe from './Loupe.js';
import SampleDot from './SampleDot.js';

const MIN_HEIGHT = 160;
/** Of the window's height; the rest is for the colors. */
const MAX_HEIGHT_SHARE = 0.4;

/** The photo itself. A tap on it moves the selected dot there, for those who cannot drag. */
const Photo = memo(function Photo({ picture, width, height, selected, isRounded }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const tap = useMemo(
    () =>
      Gesture.Tap()
        .runOnJS(true)
        .enabled(selected !== null)
        .onStart(({ x, y }) => moveDot(selected, { x: x / width, y: y / height })),
    [selected, width, height]
  );
  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View collapsable={false} style={[styles.photo, isRounded && styles.rounded]}>
        <Image
          accessible
          accessibilityLabel={t('extract.photo')}
          source={picture}
          contentFit="fill"
          // The colors are sampled from the first frame of an animated image.
          autoplay={false}
          draggable={false}
          style={styles.photo}
        />
      </View>
    </GestureDetector>
  );
});

/** The photo with its dots. They share one box, so letterboxing cannot put them out of step. */
export default function PhotoStage({ photo }) {
  const styles = useStyles();
  const window = useWindowDimensions();
  const { space } = useTheme();
  const [width, setWidth] = useState(window.width - 2 * space.lg);
  const colors = useExtraction((state) => state.colors);
  const selected = useExtraction((state) => state.selected);
  const dragged = useExtraction((state) => state.dragged);

  const size = fitInside(photo.image, { width, height: window.height * MAX_HEIGHT_SHARE });
  const height = Math.max(size.height, MIN_HEIGHT);
  const onStage = ({ x, y }) => ({
    x: width / 2 + (x - 0.5) * size.width,
    y: height / 2 + (y - 0.5) * size.height
  });

  return (
    <View
      style={[styles.stage, styles.rounded, { height }]}
      // A screen that is covered can be laid out at no width.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <View style={size}>
        <Photo
          picture={photo.picture}
          {...size}
          selected={selected}
          isRounded={width - size.width < 1 && height === size.height}
        />
        {colors.map((color, index) => (
          <SampleDot
            key={index}
            index={index}
            color={color}
            {...size}
            isActive={index === (dragged ?? selected)}
          />
        ))}
      </View>
      {dragged !== null && (
        <Loupe
          image={photo.image}
          color={colors[dragged]}
          anchor={onStage(colors[dragged].samplePoint)}
          stage={{ width, height }}
        />
      )}
    </View>
  );
}

const useStyles = themed(({ colors, radius }) => ({
  // Raised, because a dot at the photo's edge hangs over the colors below.
  stage: {
    zIndex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.sunken
  },
  rounded: { borderTopLeftRadius: radius.control, borderTopRightRadius: radius.control },
  photo: { flex: 1, overflow: 'hidden' }
}));
