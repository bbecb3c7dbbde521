import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import useTheme from '../../hooks/useTheme.js';

const PAINT = {
  wall: '#F0D9C0',
  sunlight: '#FAEBD8',
  wallShade: '#E2C3A5',
  table: '#C8643F',
  tableLight: '#D67A52',
  tableShade: '#A44B31',
  glass: '#23409A',
  glassShade: '#182C73',
  glassLight: '#7F9BEA',
  leaf: '#4F7358',
  leafShade: '#38573F',
  lemon: '#F2B92F',
  lemonShade: '#DD9A1B',
  bowl: '#FFF8EE',
  bowlShade: '#E9D8C3'
};

const DOTS = [
  [PAINT.wall, 306, 62],
  [PAINT.table, 52, 228],
  [PAINT.glass, 134, 176],
  [PAINT.lemon, 243, 153],
  [PAINT.leaf, 186, 48]
];

export const STILL_LIFE_HEXES = DOTS.map(([hex]) => hex);

// Where each leaf meets its stem, its turn, its size and its paint.
const LEAVES = [
  [131, 84, -8, 0.9, PAINT.leafShade],
  [139, 68, -98, 0.85, PAINT.leaf],
  [158, 52, -8, 1.25, PAINT.leaf],
  [158, 52, -62, 0.9, PAINT.leafShade],
  [119, 82, -176, 0.9, PAINT.leaf],
  [106, 64, -104, 0.8, PAINT.leafShade],
  [102, 61, -156, 0.95, PAINT.leaf]
];

const LEAF = 'M0 0C10-12 32-12 46 0C32 12 10 12 0 0Z';
const LEMON =
  'M-25 0Q-25-3-21-5C-16-21 16-21 21-5Q25-3 25 0Q25 3 21 5C16 21-16 21-21 5Q-25 3-25 0Z';
const BOTTLE =
  'M116 100H136V122C136 136 170 142 170 180C170 202 158 218 146 218H106C94 218 82 202 82 180C82 142 116 136 116 122Z';

/** A cobalt bottle and lemons, with the dots that Smalt would put on them. It fills its parent. */
export default function StillLife() {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 360 260" preserveAspectRatio="xMidYMax meet">
      <Rect x={-600} y={-600} width={1560} height={800} fill={PAINT.wall} />
      <Path
        d="M70 196V96A92 92 0 0 1 254 96V196Z"
        fill={PAINT.sunlight}
        transform="translate(0 8)"
      />
      <Path d={BOTTLE} fill={PAINT.wallShade} opacity={0.7} transform="translate(24 6)" />
      <Rect x={-600} y={194} width={1560} height={70} fill={PAINT.table} />
      <Path d="M70 194H254L300 262H92Z" fill={PAINT.tableLight} />

      {/* The lamp is above the viewBox, so it is visible only in a tall container. */}
      <Rect x={275} y={-600} width={2} height={520} fill={PAINT.leafShade} />
      <Circle cx={276} cy={-40} r={11} fill={PAINT.bowl} />
      <Rect x={270} y={-88} width={12} height={14} rx={3} fill={PAINT.leafShade} />
      <Path d="M234 -40C234 -62 252 -78 276 -78C300 -78 318 -62 318 -40Z" fill={PAINT.leaf} />
      <Path
        d="M276 -78C300 -78 318 -62 318 -40H303C303 -60 293 -75 276 -78Z"
        fill={PAINT.leafShade}
      />

      <G fill={PAINT.tableShade}>
        <Ellipse cx={142} cy={217} rx={48} ry={6} />
        <Ellipse cx={256} cy={223} rx={44} ry={5.5} />
        <Ellipse cx={194} cy={246} rx={23} ry={4} />
      </G>

      <Path
        d="M126 104C128 80 138 62 160 51M125 104C123 84 116 70 100 60"
        fill="none"
        stroke={PAINT.leafShade}
        strokeWidth={2}
        strokeLinecap="round"
      />
      {LEAVES.map(([x, y, turn, size, fill], index) => (
        <Path
          key={index}
          d={LEAF}
          fill={fill}
          transform={`translate(${x} ${y}) rotate(${turn}) scale(${size})`}
        />
      ))}

      <Path d={BOTTLE} fill={PAINT.glass} />
      <Path
        d="M130 100H136V122C136 136 170 142 170 180C170 202 158 218 146 218H130C150 212 159 196 159 178C159 146 130 140 130 122Z"
        fill={PAINT.glassShade}
      />
      <Rect x={112} y={96} width={28} height={8} rx={4} fill={PAINT.glass} />
      <Path
        d="M94 184C93 168 98 157 108 149"
        fill="none"
        stroke={PAINT.glassLight}
        strokeWidth={4.5}
        strokeLinecap="round"
      />

      <Path d={LEMON} fill={PAINT.lemonShade} transform="translate(220 175) rotate(24)" />
      <Path d={LEMON} fill={PAINT.lemonShade} transform="translate(268 175) rotate(-28)" />
      <Path d={LEMON} fill={PAINT.lemon} transform="translate(243 160) rotate(-10) scale(1.25)" />
      <Path
        d="M192 180H296C296 200 282 213 262 217V224H226V217C206 213 192 200 192 180Z"
        fill={PAINT.bowl}
      />
      <Path
        d="M280 180H296C296 200 282 213 262 217V224H250V217C268 211 280 198 280 180Z"
        fill={PAINT.bowlShade}
      />
      <Path d={LEMON} fill={PAINT.lemon} transform="translate(186 232) rotate(8) scale(0.88)" />

      {DOTS.map(([hex, x, y]) => (
        <G key={hex}>
          <Circle cx={x} cy={y + 1} r={12.5} fill={colors.scrim} opacity={0.4} />
          <Circle cx={x} cy={y} r={10} fill={hex} stroke={colors.thumb} strokeWidth={3} />
        </G>
      ))}
    </Svg>
  );
}
