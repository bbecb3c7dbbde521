import {
  Box,
  Brand,
  Label,
  Mark,
  PAPER,
  Pictogram,
  Place,
  RingLabel,
  Rule,
  Shadow,
  Shape,
  WHITE,
  apart,
  blendKeepingHue,
  circle,
  graphite,
  line,
  range,
  sector,
  shift,
  times,
  wave
} from '../kit/index.js';
import Phone from '../props/Phone.js';

const BARS = 36;
const PLAYED = 15;

/** A sun going down over water, in a square of 400. */
function Cover({ paint }) {
  const sky = paint.secondary;
  const color = paint.shapesOn(sky);
  return (
    <Place on={sky}>
      <Rule d={times(4, (n) => circle(200, 250, 128 + n * 22))} opacity={0.16} width={1.6} />
      <Shape d={circle(200, 250, 108)} fill={color(0)} />
      {range(4).map((row) => (
        <Shape
          key={row}
          d={`${wave(-30 - row * 44, 270 + row * 34, 80, 26, 8)}V400H-200Z`}
          fill={row === 2 ? sky : color(row + 1)}
        />
      ))}
      <Brand at={[30, 26, 340, 88]} size={56} face="italic" align="middle" />
    </Place>
  );
}

function Record({ paint, copy }) {
  const vinyl = graphite(paint);
  return (
    <Place at={[250, 530]} on={paint.accent}>
      <Shadow d={(by) => circle(0, 0, 196 + by)} lift={12} />
      <Shape d={circle(0, 0, 196)} fill={vinyl} stroke={shift(vinyl, 0.16)} width={2} />
      <Shape d={times(15, (n) => circle(0, 0, 88 + n * 7))} stroke={shift(vinyl, 0.1)} />
      {[22, 14, 8, 3].map((half) => (
        <Shape
          key={half}
          d={times(2, (n) => sector(0, 0, 82, 192, 130 + n * 110 - half, 130 + n * 110 + half))}
          fill={WHITE}
          opacity={0.045}
        />
      ))}
      <Shape d={circle(0, 0, 74)} fill={paint.accent} />
      <RingLabel at={[0, 0]} radius={54} size={11} text={copy.label} />
      <Rule d={circle(0, 0, 42)} opacity={0.5} />
      <Shape d={circle(0, 0, 7)} fill={vinyl} />
    </Place>
  );
}

function NowPlaying({ paint, copy }) {
  const { surface, primary } = paint;
  const bar = (n) => {
    const half = 4 + 16 * Math.abs(Math.sin(n * 0.9) * Math.cos(n * 0.23 + 4));
    return line([
      [24 + n * 6.95, 442 - half],
      [24 + n * 6.95, 442 + half]
    ]);
  };
  return (
    <>
      <Pictogram at={[28, 68]} name="back" size={20} />
      <Label at={[146, 72]} size={10.5} align="middle" caps soft text={copy.nowPlaying} />
      <Pictogram at={[260, 68]} name="list" size={20} />
      <Box at={[22, 94, 248, 248]} r={18} fill={paint.secondary} lift={8} clip>
        <Place at={[0, 0]} scale={0.62}>
          <Cover paint={paint} />
        </Place>
      </Box>
      <Label at={[22, 384]} size={24} face="round" text={copy.track} />
      <Label at={[22, 404]} size={13} soft text={copy.album} />
      <Pictogram at={[257, 384]} name="heart" size={26} tint={primary} />
      <Shape
        d={times(BARS - PLAYED, (n) => bar(n + PLAYED))}
        stroke={apart(surface, 0.17)}
        width={3.6}
      />
      <Shape d={times(PLAYED, bar)} stroke={paint.tintOn(surface, primary, true)} width={3.6} />
      <Label at={[22, 480]} size={11} soft text={copy.elapsed} />
      <Label at={[270, 480]} size={11} align="end" soft text={copy.length} />
      <Shape d={circle(146, 516, 32)} fill={primary} />
      <Pictogram at={[146, 516]} name="pause" size={28} on={primary} />
      <Pictogram at={[82, 516]} name="rewind" />
      <Pictogram at={[210, 516]} name="skip" />
      <Pictogram at={[32, 516]} name="swap" size={18} soft />
      <Pictogram at={[260, 516]} name="plus" size={18} soft />
      <Box at={[18, 564, 256, 50]} r={25} fill={blendKeepingHue(surface, primary, 0.14)}>
        <Shape d={circle(26, 25, 17)} fill={paint.accent} />
        <Mark at={[26, 25]} size={17} on={paint.accent} />
        <Label at={[54, 21]} size={10} soft text={copy.upNext} />
        <Label at={[54, 37]} size={13} face="bold" text={copy.nextTrack} />
        <Pictogram at={[230, 25]} name="bars" size={16} />
      </Box>
    </>
  );
}

export default function MusicPlayer({ paint, copy }) {
  return (
    <>
      <Shape d={circle(760, 700, 460)} fill={paint.primary} />
      <Rule d={times(7, (n) => circle(760, 700, 510 + n * 70))} opacity={0.12} />
      <Record paint={paint} copy={copy} />
      <Box
        at={[44, 70, 380, 380]}
        r={3}
        fill={paint.secondary}
        turn={-7}
        lift={16}
        finish={PAPER}
        clip
      >
        <Place at={[0, 0]} scale={0.95}>
          <Cover paint={paint} />
        </Place>
      </Box>
      <Phone paint={paint} at={[440, 76]} turn={5} fill={paint.surface} time={copy.time}>
        <NowPlaying paint={paint} copy={copy} />
      </Phone>
    </>
  );
}
