import { View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';
import useTheme from '../../hooks/useTheme.js';
import { oklchToHex } from '../../libs/color/index.js';

const [WIDTH, HEIGHT] = [132, 96];
const PIVOT = { x: 58, y: 86 };
const HUES = [300, 255, 205, 155, 100, 65, 35, 5];
const SHADES = [0.66, 0.77, 0.87];

const BLADES = HUES.map((h, index) => ({
  angle: -34 + (index * 86) / (HUES.length - 1),
  // Yellows need more lightness than the rest to stay clean.
  chips: SHADES.map((l) => oklchToHex({ l: h >= 65 && h <= 100 ? l / 2 + 0.49 : l, c: 0.19, h }))
}));

/** A paint fan with a blade for each of Pro's eight slots. */
export default function FanDeck({ scale }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={WIDTH * scale} height={HEIGHT * scale} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {BLADES.map(({ angle, chips }) => (
          <G key={angle} transform={`translate(${PIVOT.x} ${PIVOT.y}) rotate(${angle})`}>
            <Rect
              x={-10}
              y={-84}
              width={20}
              height={90}
              rx={4}
              fill={colors.onHeader}
              stroke={colors.header}
            />
            {chips.map((fill, step) => (
              <Rect
                key={fill}
                x={-8}
                y={-82 + step * 20}
                width={16}
                height={18.5}
                rx={2}
                fill={fill}
              />
            ))}
          </G>
        ))}
        <Circle cx={PIVOT.x + 3} cy={PIVOT.y - 2.5} r={2.5} fill={colors.header} />
      </Svg>
    </View>
  );
}
