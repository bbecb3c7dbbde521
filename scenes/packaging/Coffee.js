import { colorDistance } from '../../libs/color/index.js';
import {
  BLACK,
  Box,
  Brand,
  GLOSS_ROUND,
  Label,
  MATTE_ROUND,
  Mark,
  POOL,
  Place,
  ROAST,
  Rule,
  Shape,
  Solid,
  WHITE,
  across,
  apart,
  blendKeepingHue,
  chalk,
  circle,
  curve,
  down,
  drum,
  graphite,
  lighting,
  oval,
  shift,
  spokes,
  spread,
  times
} from '../kit/index.js';
import Room from '../props/Room.js';
import Sprig from '../props/Sprig.js';

const POUCH =
  'M8 0H332Q340 0 340 8V34L334 38L340 42V70C338 200 334 380 322 486Q320 504 298 507Q170 520 42 507' +
  'Q20 504 18 486C6 380 2 200 0 70V42L6 38L0 34V8Q0 0 8 0Z';
const CREASES =
  'M2 72Q40 110 50 220Q30 130 4 104ZM338 72Q296 120 288 250Q312 140 337 110ZM20 496Q44 470 48 410Q58 480 40 507ZM320 496Q292 466 288 396Q278 480 300 507Z';
const FOIL = across(
  lighting({ 0: -0.16, 5: -0.06, 17: 0.16, 40: 0.02, 75: -0.06, 94: -0.24, 100: -0.14 })
);
const BELLY = down(lighting({ 0: 0.04, 13: -0.1, 24: 0.08, 60: 0.01, 90: -0.03, 100: -0.22 }));
const HILLS = [
  [372, 330, 352, 384, 356, 340],
  [388, 410, 392, 372, 396, 420],
  [452, 428, 440, 456, 430, 424],
  [470, 484, 490, 470, 474, 488]
];
// In ΔE2000.
const MIN_BACKDROP_DISTANCE = 12;
const ROAST_LEVELS = [2, 5];
const BEANS = [
  [92, 742, 20],
  [138, 764, -40],
  [60, 772, 80],
  [452, 756, -20],
  [494, 738, 50],
  [588, 764, 10]
];

function Pouch({ paint, at, scale, fill, roastIndex, copy }) {
  const color = paint.shapesOn(fill);
  const hillColors = [color(1), color(2), apart(color(2), 0.1), color(0)];
  const [name, notes] = copy.roasts[roastIndex];
  return (
    <Place at={at} scale={scale}>
      <Shape d={oval(176, 508, 210, 22)} fill={POOL} />
      <Solid d={POUCH} fill={fill} finish={FOIL}>
        <Shape d={circle(226, 346, 46)} fill={color(0)} />
        <Shape d={spokes(226, 346, 56, 72, 22)} stroke={color(0)} width={3} />
        {HILLS.map((heights, index) => (
          <Shape
            key={index}
            d={`${curve(spread(0, 340, heights))}V520H0Z`}
            fill={hillColors[index]}
          />
        ))}
        <Mark at={[170, 112]} size={38} />
        <Brand at={[40, 142, 260, 96]} size={54} face="serif" align="middle" />
        <Label at={[170, 256]} size={11} align="middle" caps text={copy.kind} />
        <Box at={[62, 396, 216, 88]} r={5} fill={paint.surface} lift={2}>
          <Label at={[16, 31]} size={23} face="italic" text={name} />
          <Label at={[16, 49]} size={10.5} soft text={notes} />
          <Rule d={`M16 59H200${times(5, (n) => circle(20 + n * 13, 73, 4))}`} opacity={0.4} />
          <Shape
            d={times(ROAST_LEVELS[roastIndex], (n) => circle(20 + n * 13, 73, 4.5))}
            fill={paint.getTextColor(paint.surface)}
          />
          <Label at={[200, 77]} size={10} face="bold" align="end" text={copy.weight} />
        </Box>
        <Shape
          d={times(6, (n) => `M0 ${6 + n * 4}H340`) + 'M0 60H340M0 66H340'}
          stroke={BLACK}
          opacity={0.12}
          width={1.4}
        />
        <Shape d="M0 63H340" stroke={WHITE} opacity={0.25} width={2} />
        <Shape d={CREASES} fill={BLACK} opacity={0.08} />
      </Solid>
      <Shape d={POUCH} fill={BELLY} />
    </Place>
  );
}

function Cup({ paint }) {
  const lid = graphite(paint);
  return (
    <Place at={[708, 584]} scale={0.9}>
      <Shape d={oval(16, 186, 92, 14)} fill={POOL} />
      <Solid d="M-68 10H68L50 182Q0 196-50 182Z" fill={chalk(paint)} finish={MATTE_ROUND} />
      <Solid d="M-66 54Q0 68 66 54L57 142Q0 157-57 142Z" fill={paint.accent} finish={MATTE_ROUND}>
        <Mark at={[0, 105]} size={46} />
      </Solid>
      <Solid d={drum(0, 2, 74, 12, 9)} fill={lid} finish={GLOSS_ROUND} />
      <Shape d={oval(0, 2, 74, 9)} fill={shift(lid, 0.1)} />
      <Solid d="M-58-16H58L63 1Q0 14-63 1Z" fill={lid} finish={GLOSS_ROUND} />
      <Shape d={oval(0, -16, 58, 6)} fill={shift(lid, 0.14)} />
    </Place>
  );
}

/** A tone of the accent, or the surface if the rear pouch would blend into that tone. */
function getBackdropColor({ background, surface, secondary, accent }) {
  const tone = blendKeepingHue(background, accent, 0.3);
  return colorDistance(tone, secondary) >= MIN_BACKDROP_DISTANCE ? tone : surface;
}

export default function Coffee({ paint, copy }) {
  const { background, primary, secondary } = paint;
  return (
    <>
      <Room horizon={590} floor={apart(background, 0.07)}>
        <Shape d={circle(470, 360, 300)} fill={getBackdropColor(paint)} />
        <Sprig at={[850, 300]} turn={-48} scale={1.9} fill={BLACK} opacity={0.06} />
      </Room>
      <Pouch
        paint={paint}
        at={[400, 226]}
        scale={0.86}
        fill={secondary}
        roastIndex={1}
        copy={copy}
      />
      <Pouch paint={paint} at={[42, 140]} scale={1.12} fill={primary} roastIndex={0} copy={copy} />
      <Cup paint={paint} />
      <Shape
        d={BEANS.map(([x, y]) => oval(x + 5, y + 9, 18, 7)).join('')}
        fill={BLACK}
        opacity={0.16}
      />
      {BEANS.map(([x, y, turn]) => (
        <Place key={x} at={[x, y]} turn={turn}>
          <Shape d={oval(0, 0, 17, 12)} fill={ROAST} />
          <Shape d="M-15 1Q-6-5 0 0T15-1" stroke={shift(ROAST, -0.16)} width={2.4} />
          <Shape d="M-10-6Q-2-10 6-8" stroke={WHITE} opacity={0.22} width={2} />
        </Place>
      ))}
    </>
  );
}
