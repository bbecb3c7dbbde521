import {
  BLACK,
  Box,
  Brand,
  Label,
  PAPER,
  Place,
  Shape,
  WHITE,
  apart,
  blendKeepingHue,
  chalk,
  circle,
  down,
  fade,
  graphite,
  grid,
  isDark,
  leaf,
  mix,
  paving,
  polar,
  rect,
  rosette,
  shift,
  star,
  times
} from '../kit/index.js';
import Pill from '../props/Pill.js';
import Room from '../props/Room.js';

const TULIP = 'M-38-44L-18-22L0-50L18-22L38-44C48 10 30 38 0 38S-48 10-38-44Z';
const SKYLINE = [
  [0, 250, 110],
  [96, 150, 130],
  [560, 210, 120],
  [668, 300, 140]
];
const GLASS = down(fade(WHITE, 0.22, 0.08));

function Bouquet({ paint, ground }) {
  const color = paint.shapesOn(ground);
  const green = mix(ground, paint.getTextColor(ground), 0.85);
  const heart = (index) => paint.foilsFor(color(index))(0);
  const petals = chalk(paint);
  return (
    <>
      <Shape
        d="M200 540Q196 420 204 300M190 540Q160 400 84 300M210 540Q250 400 322 290M180 540Q150 470 88 432M220 540Q260 470 312 424"
        stroke={green}
        width={6}
      />
      <Shape
        d={
          leaf(198, 470, 92, -24) +
          leaf(202, 460, 92, 26) +
          leaf(170, 530, 130, -76, 24) +
          leaf(230, 530, 130, 74, 24) +
          leaf(128, 366, 84, -84) +
          leaf(278, 362, 90, 84)
        }
        fill={green}
      />
      <Place at={[78, 280]} turn={-24}>
        <Shape d={TULIP} fill={color(1)} />
        <Shape d={leaf(0, 38, 88, 0, 36)} fill={shift(color(1), -0.08)} />
      </Place>
      <Shape d={star(324, 266, 38, 56, 14)} fill={color(2)} />
      <Shape d={circle(324, 266, 22)} fill={heart(2)} />
      <Shape d={rosette(202, 296, 88, 9)} fill={color(0)} />
      <Shape d={rosette(202, 296, 58, 9)} fill={apart(color(0), 0.08)} />
      <Shape
        d={circle(202, 296, 20) + times(12, (n) => circle(...polar(202, 296, 33, n * 30), 4))}
        fill={heart(0)}
      />
      <Shape d={times(12, (n) => leaf(88, 428, 60, n * 30, 26))} fill={petals} />
      <Shape d={circle(88, 428, 16)} fill={color(1)} />
      <Shape d={times(5, (n) => circle(...polar(312, 426, 27, n * 72), 23))} fill={color(4)} />
      <Shape d={star(312, 426, 8, 20, 5)} fill={heart(4)} />
    </>
  );
}

function Street({ paint }) {
  const { background } = paint;
  const windows = ([x, y, width]) =>
    grid(Math.floor(width / 34), 8, (column, row) =>
      rect(x + 16 + column * 32, y + 24 + row * 52, 16, 28)
    );
  return (
    <Room horizon={690} floor={paving(paint)}>
      <Shape d={circle(712, 152, 54)} fill={isDark(background) ? chalk(paint) : paint.accent} />
      <Shape
        d={SKYLINE.map(([x, y, width]) => rect(x, y, width, 690 - y)).join('')}
        fill={blendKeepingHue(background, paint.secondary, 0.3)}
      />
      <Shape d={SKYLINE.map(windows).join('')} fill={background} opacity={0.7} />
    </Room>
  );
}

export default function FlowerMarket({ paint, copy }) {
  const { surface, primary, secondary, accent } = paint;
  const frame = shift(graphite(paint), 0.08);
  return (
    <>
      <Street paint={paint} />
      <Box at={[0, 776, 800, 24]} fill={shift(paving(paint), -0.14)} />
      <Shape d="M120 746L164 728H800V746Z" fill={BLACK} opacity={0.14} />
      <Shape d={rect(540, 68, 260, 612)} fill={GLASS} />
      <Shape d={times(12, (n) => circle(570 + n * 21, 470, 5))} fill={WHITE} opacity={0.7} />
      <Shape
        d={
          rect(120, 50, 16, 696) +
          rect(524, 50, 16, 696) +
          rect(540, 676, 260, 9) +
          rect(606, 620, 10, 122) +
          rect(760, 620, 10, 122)
        }
        fill={frame}
      />
      <Box at={[576, 604, 240, 20]} r={8} fill={accent} finish={PAPER} />
      <Box at={[600, 240, 140, 178]} r={6} fill={surface} lift={5}>
        <Label at={[14, 28]} size={14} face="bold" text={copy.departures} />
        {copy.routes.map(([route, wait], index) => (
          <Place key={route} at={[14, 44 + index * 32]}>
            <Pill at={[0, 0, 40, 23]} fill={paint.nth(index)} size={12} text={route} />
            <Label at={[112, 16]} size={12} align="end" text={wait} />
          </Place>
        ))}
      </Box>
      <Box at={[112, 84, 436, 632]} r={16} fill={frame} stroke={shift(frame, 0.14)} lift={10}>
        <Box at={[18, 18, 400, 596]} r={4} fill={primary} finish={PAPER}>
          <Brand at={[28, 20, 344, 42]} size={28} align="middle" />
          <Label at={[200, 134]} size={76} face="serif" align="middle" text={copy.headline} />
          <Label at={[200, 194]} size={68} face="italic" align="middle" text={copy.headlineEnd} />
          <Bouquet paint={paint} ground={primary} />
          <Box at={[0, 526, 400, 70]} r={[0, 0, 4, 4]} fill={surface}>
            <Shape d={times(16, (n) => circle(12.5 + n * 25, 1, 12.5))} fill={surface} />
            <Label at={[200, 29]} size={22} face="serif" align="middle" text={copy.when} />
            <Label at={[200, 52]} size={10.5} align="middle" caps soft text={copy.where} />
          </Box>
          <Shape d="M250 0H400V40L0 560V330Z" fill={WHITE} opacity={0.05} />
        </Box>
      </Box>
      <Box at={[70, 26, 750, 42]} r={[21, 0, 0, 6]} fill={secondary} lift={7} finish={PAPER}>
        <Label at={[700, 27]} size={14} align="end" caps text={copy.stop} />
      </Box>
    </>
  );
}
