import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { THEMES } from '../../constants/theme.js';
import { themed } from '../../hooks/useTheme.js';
import { autoMap, mappedColors } from '../../libs/svg/index.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';

const { sunken, outline, muted, text } = THEMES.light.colors;
const MID_GRAY = THEMES.dark.colors.muted;

// A landscape as [gray, path data] layers, from back to front. Outlines keep the layers distinct
// when a small palette maps several of them to one color.
const LAYERS = [
  [sunken, 'M-2-2h104v129H-2z'],
  [MID_GRAY, 'M45 43a21 21 0 1 0 42 0a21 21 0 1 0-42 0z'],
  [outline, 'M-2 74l29-32 25 30 14-14 36 34v35H-2z'],
  [sunken, 'M27 42l12.5 15-8.5-3-4 6-4-6-9.6 3z'],
  [muted, 'M-2 93c20-15 38-12 54-5s32 5 50-7v46H-2z'],
  [text, 'M0 108c22 6 40 3 58-2s30-5 42-2v21H0zM78 66l8 15h-4l7 12H80v12h-4V93H67l7-12h-4z'],
  [
    text,
    'M13 20q5-2 8 2q3-4 8-2q-5 0-8 5q-3-5-8-5zM30 13q3.5-1.5 6 1.5q2.5-3 6-1.5q-4 0-6 4q-2-4-6-4z'
  ]
];
const GRAYS = [...new Set(LAYERS.map(([gray]) => gray))];

function Landscape({ colors = {} }) {
  const styles = useStyles();
  return (
    <View style={styles.landscape}>
      <Svg width="100%" height="100%" viewBox="0 0 100 125" preserveAspectRatio="xMidYMid slice">
        {LAYERS.map(([gray, pathData]) => (
          <Path
            key={pathData}
            d={pathData}
            fill={colors[gray] ?? gray}
            stroke={colors[text] ?? text}
            strokeWidth={0.8}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}

/** The empty state: one illustration before and after an auto-map to `slotColors`. */
export default function RecolorIntro({ slotColors }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.intro}>
      <View aria-hidden style={styles.comparison}>
        <Landscape />
        <Icon name="arrow-forward" tone="muted" />
        <Landscape colors={mappedColors(autoMap(GRAYS, slotColors), slotColors)} />
      </View>
      <AppText role="heading" variant="title" centered>
        {t('recolor.intro.title')}
      </AppText>
      <AppText tone="muted" centered>
        {t('recolor.intro.message')}
      </AppText>
    </View>
  );
}

const useStyles = themed(({ colors, radius, space }) => ({
  intro: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.sm
  },
  comparison: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginBottom: space.lg,
    paddingHorizontal: space.sm
  },
  landscape: {
    flex: 1,
    aspectRatio: 0.8,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.swatchEdge,
    borderRadius: radius.control
  }
}));
