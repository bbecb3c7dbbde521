import {
  BLACK,
  Box,
  Brand,
  Label,
  PAPER,
  POOL,
  Place,
  Rule,
  Shape,
  Solid,
  apart,
  arch,
  atLightness,
  chalk,
  circle,
  lightnessOf,
  mix,
  oval,
  polygon,
  range,
  rect,
  shift,
  timber,
  times
} from '../kit/index.js';
import Room from '../props/Room.js';
import Sprig from '../props/Sprig.js';
import Vase from '../props/Vase.js';

const SHORE = 330;
const FAR_PEAKS = 'M0 250L52 196L92 232L150 168L214 240L290 206L340 160L420 244V331H0Z';
const PEAK = 'M20 331L112 206L136 224L196 112L244 190L266 176L380 331Z';
const PEAK_SHADE = 'M196 112L244 190L266 176L380 331H230L250 280L204 232L218 190L192 160Z';
const SNOW = 'M196 112L236 177L216 168L204 194L186 166L160 180Z';

const pine = (x, y, height) =>
  rect(x - height * 0.025, y - height * 0.2, height * 0.05, height * 0.3) +
  times(4, (tier) => {
    const [half, base] = [height * (0.22 - tier * 0.04), y - height * (0.12 + tier * 0.18)];
    return polygon([
      [x - half, base],
      [x, base - height * 0.34],
      [x + half, base]
    ]);
  });

function Landscape({ paint }) {
  // Distance reads as lightness, so the three brand colors are dealt out from light to dark.
  const [sky, hills, peak] = [paint.primary, paint.secondary, paint.accent].sort(
    (a, b) => lightnessOf(b) - lightnessOf(a)
  );
  const light = chalk(paint);
  const deepest = lightnessOf(paint.nth(3)) < lightnessOf(peak) ? paint.nth(3) : peak;
  const forest = atLightness(deepest, Math.min(0.36, lightnessOf(peak) - 0.1));
  const lake = mix(hills, light, 0.3);
  return (
    <>
      {range(6).map((ring) => (
        <Shape
          key={ring}
          d={circle(296, 140, 360 - ring * 56)}
          fill={mix(sky, light, ring * 0.11)}
        />
      ))}
      <Shape d={circle(296, 140, 48)} fill={light} />
      <Shape
        d={rect(30, 84, 110, 14, 7) + rect(58, 72, 56, 20, 10) + rect(330, 52, 100, 12, 6)}
        fill={light}
        opacity={0.8}
      />
      <Shape d="M84 140q9-8 16 2q7-10 16-4M126 120q6-6 12 1q5-7 12-3" stroke={forest} width={2} />
      <Shape d={FAR_PEAKS} fill={hills} />
      <Shape d={PEAK} fill={peak} />
      <Shape d={SNOW} fill={light} />
      <Shape d={PEAK_SHADE} fill={BLACK} opacity={0.18} />
      <Box at={[0, SHORE, 420, 130]} fill={lake} />
      <Shape d={PEAK} fill={shift(lake, -0.09)} matrix={[1, 0, 0, -0.5, 0, SHORE * 1.5 + 0.5]} />
      <Shape
        d={times(30, (n) => pine(n * 14.5, SHORE, 20 + ((n * 7) % 5) * 3))}
        fill={mix(forest, hills, 0.2)}
      />
      <Shape
        d="M262 346h70M278 358h44M150 366h40M286 370h24M120 394h36M196 420h96"
        stroke={light}
        opacity={0.7}
        width={2.5}
      />
      <Shape
        d={`M204 400Q244 408 284 400Q276 414 262 414H226Q212 414 204 400Z${circle(244, 381, 4.5)}${arch(238, 386, 12, 20)}`}
        fill={paint.getTextColor(lake)}
      />
      <Shape d="M256 384L232 420" stroke={paint.getTextColor(lake)} width={2} />
      <Shape
        d={`M0 410Q90 414 180 460H0ZM310 460Q370 428 420 424V460Z${pine(34, 420, 190)}${pine(88, 432, 124)}${pine(392, 434, 140)}${pine(352, 448, 80)}`}
        fill={forest}
      />
    </>
  );
}

function LuggageTag({ paint, copy }) {
  return (
    <Place at={[708, 216]} turn={-4}>
      <Rule d={`M0 14Q-12-30 0-66Q10-30 0 14${circle(0, -68, 3)}`} opacity={0.7} width={1.8} />
      <Box at={[-42, 0, 84, 150]} r={[26, 26, 6, 6]} fill={paint.primary} lift={7} finish={PAPER}>
        <Shape d={circle(42, 16, 5)} fill={paint.background} />
        <Label at={[42, 50]} size={9} align="middle" caps text={copy.tag} />
        <Label at={[42, 102]} size={48} face="poster" align="middle" text={copy.platform} />
        <Shape
          d={times(14, (n) => rect(14 + n * 4.1, 116, 1 + ((n * n) % 3), 20))}
          fill={paint.getTextColor(paint.primary)}
        />
      </Box>
    </Place>
  );
}

export default function Travel({ paint, copy }) {
  const { background, surface, secondary, accent } = paint;
  const wood = timber(paint);
  return (
    <>
      <Room horizon={752} floor={wood}>
        <Shape
          d={times(20, (n) => rect(10 + n * 40, 0, 20, 752))}
          fill={apart(background, 0.022)}
        />
      </Room>
      <Rule d={`M250 70L400 18L550 70${circle(400, 17, 4)}`} opacity={0.7} width={2} />
      <Box at={[170, 72, 460, 636]} fill={surface} lift={13} finish={PAPER}>
        <Place at={[20, 28]} clip={rect(0, 0, 420, 456)}>
          <Landscape paint={paint} />
        </Place>
        <Brand
          at={[24, 496, 412, 90]}
          size={72}
          face="poster"
          align="middle"
          upper
          tracking={0.05}
        />
        <Label
          at={[230, 608]}
          size={12}
          align="middle"
          caps
          tint={paint.primary}
          text={copy.slogan}
        />
      </Box>
      <Solid d={rect(160, 62, 480, 20, 3) + rect(160, 698, 480, 20, 3)} fill={wood} lift={4} />
      <LuggageTag paint={paint} copy={copy} />
      <Sprig at={[80, 640]} turn={-14} scale={0.95} fill={shift(secondary, -0.08)} />
      <Sprig at={[84, 640]} turn={12} scale={0.72} fill={secondary} />
      <Vase at={[82, 776]} form={1} fill={accent} glaze={surface} />
      <Shape d={oval(724, 778, 110, 10)} fill={POOL} />
      {copy.books.map((book, index) => (
        <Box
          key={book}
          at={[648 + [0, 14, 6][index], 750 - index * 28, 140 - index * 10, 28]}
          r={3}
          fill={paint.nth(index + 1)}
          finish={PAPER}
        >
          <Label at={[22, 18]} size={9.5} caps text={book} />
          <Rule d="M8 1V27M12 1V27" opacity={0.5} />
        </Box>
      ))}
    </>
  );
}
