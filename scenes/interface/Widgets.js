import {
  Box,
  GLOSS_ROUND,
  Label,
  MATTE_ROUND,
  Mark,
  Pictogram,
  Place,
  Rule,
  Shape,
  Solid,
  WHITE,
  apart,
  blendKeepingHue,
  chalk,
  circle,
  down,
  graphite,
  grid,
  lighting,
  line,
  mix,
  polar,
  range,
  rect,
  shift,
  spokes,
  steel,
  times
} from '../kit/index.js';
import DataShape from '../props/DataShape.js';
import Lockup from '../props/Lockup.js';

const STRAP =
  'M96 0H256V170Q256 220 278 250V550Q256 580 256 630V800H96V630Q96 580 74 550V250Q96 220 96 170Z';
const STRAP_LIGHT = down(
  lighting({ 0: -0.26, 20: 0.1, 32: -0.2, 68: -0.26, 82: 0.06, 100: -0.26 })
);
const DIAL_TICKS = 36;
const SLEEP = [40, 56, 34, 62, 50, 70, 58];

function Watch({ paint, copy }) {
  const glass = graphite(paint);
  const lit = (index) => paint.tintOn(glass, paint.nth(index), false);
  const ticks = (from, count) =>
    times(count, (n) =>
      line([76, 94].map((r) => polar(116, 128, r, -135 + ((from + n) * 270) / (DIAL_TICKS - 1))))
    );
  return (
    <>
      <Solid d={STRAP} fill={paint.primary} finish={STRAP_LIGHT} lift={22}>
        <Box at={[156, 0, 40, 800]} fill={paint.shapesOn(paint.primary)(0)} />
        <Box at={[171, 0, 10, 800]} fill={paint.surface} />
        <Rule
          d={grid(2, 50, (side, n) => `M${108 + side * 136} ${n * 16}v8`)}
          opacity={0.45}
          width={1.8}
        />
      </Solid>
      <Box at={[298, 318, 20, 52]} r={7} fill={steel(paint)} finish={MATTE_ROUND}>
        <Rule d={times(7, (n) => `M6 ${8 + n * 6}h12`)} opacity={0.4} />
      </Box>
      <Box at={[50, 246, 252, 308]} r={66} fill={steel(paint)} lift={16} finish={GLOSS_ROUND} />
      <Box at={[60, 256, 232, 288]} r={57} fill={glass}>
        {range(4).map((part) => (
          <Shape
            key={part}
            d={ticks(part * 9, 9)}
            stroke={part < 3 ? lit(part) : shift(glass, 0.14)}
            width={6}
          />
        ))}
        <Label at={[116, 100]} size={11} align="middle" caps soft text={copy.today} />
        <Label at={[116, 146]} size={46} face="round" align="middle" text={copy.time} />
        <Mark at={[116, 184]} size={24} tint={paint.primary} />
        {copy.readings.map(([value, unit], index) => (
          <Place key={unit} at={[54 + index * 62, 240]}>
            <Label
              at={[0, 0]}
              size={21}
              face="round"
              align="middle"
              tint={lit(index)}
              text={value}
            />
            <Label at={[0, 17]} size={10.5} align="middle" soft text={unit} />
          </Place>
        ))}
        <Shape d="M57 0H170L0 190V57A57 57 0 0 1 57 0Z" fill={WHITE} opacity={0.05} />
      </Box>
    </>
  );
}

function Weather({ paint, copy }) {
  const sky = paint.secondary;
  const color = paint.shapesOn(sky);
  return (
    <Box at={[360, 130, 396, 204]} r={30} fill={sky} lift={12} clip>
      <Shape d={circle(298, 82, 36)} fill={color(0)} />
      <Shape d={spokes(298, 82, 47, 58, 14)} stroke={color(0)} width={4} />
      <Shape d="M130 204C200 190 216 112 272 116S350 150 396 106V204Z" fill={color(1)} />
      <Shape d="M60 204C170 200 240 150 300 160S370 176 396 164V204Z" fill={color(2)} />
      <Shape
        d={rect(196, 66, 82, 22, 11) + circle(226, 66, 16) + circle(250, 68, 12)}
        fill={chalk(paint)}
      />
      <Label at={[28, 44]} size={15} face="bold" text={copy.place} />
      <Label at={[26, 118]} size={76} face="round" text={copy.temperature} />
      <Label at={[28, 150]} size={14} text={copy.forecast} />
    </Box>
  );
}

export default function Widgets({ paint, copy }) {
  const { surface, primary, accent } = paint;
  const night = (n) => rect(22 + n * 21.5, 166 - SLEEP[n], 14, SLEEP[n], 7);
  return (
    <>
      <Shape d={circle(176, 400, 290)} fill={apart(paint.background, 0.04)} />
      <Watch paint={paint} copy={copy} />
      <Lockup at={[364, 40, 390, 68]} size={34} tint={primary} />
      <Weather paint={paint} copy={copy} />
      <Box at={[360, 354, 188, 188]} r={30} fill={primary} lift={12}>
        <Label at={[22, 38]} size={14} text={copy.sleep} />
        <Label at={[21, 72]} size={31} face="round" text={copy.slept} />
        <Shape d={times(6, night)} fill={mix(primary, paint.getTextColor(primary), 0.35)} />
        <Shape d={night(6)} fill={paint.getTextColor(primary)} />
      </Box>
      <Box at={[568, 354, 188, 188]} r={30} fill={accent} lift={12}>
        <Pictogram at={[42, 43]} name="sun" size={40} />
        <Box at={[106, 26, 60, 34]} r={17} fill={paint.getTextColor(accent)} />
        <Shape d={circle(149, 43, 13)} fill={accent} />
        <Label at={[21, 136]} size={42} face="round" text={copy.brightness} />
        <Label at={[22, 162]} size={14} text={copy.lamp} />
      </Box>
      <Box at={[360, 562, 396, 192]} r={30} fill={surface} lift={12}>
        <Label at={[28, 46]} size={12} caps tint={primary} text={copy.weekday} />
        <Label at={[25, 118]} size={76} face="round" text={copy.date} />
        <Label at={[28, 162]} size={14} soft text={copy.eventCount} />
        {copy.events.map(([name, when], index) => (
          <Box
            key={name}
            at={[150, 20 + index * 53, 224, 46]}
            r={12}
            fill={blendKeepingHue(surface, paint.nth(index + 2), 0.16)}
          >
            <DataShape d={circle(21, 23, 8)} fill={paint.nth(index + 2)} />
            <Label at={[40, 28]} size={14} face="bold" text={name} />
            <Label at={[210, 28]} size={12} align="end" soft text={when} />
          </Box>
        ))}
      </Box>
    </>
  );
}
