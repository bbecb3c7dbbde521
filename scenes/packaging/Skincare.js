import {
  BLACK,
  Box,
  Brand,
  GLOSS_ROUND,
  Label,
  MATTE_ROUND,
  Mark,
  PAPER,
  POOL,
  Place,
  Rule,
  Shape,
  Solid,
  WHITE,
  apart,
  arch,
  blendKeepingHue,
  chalk,
  circle,
  drum,
  getStoneColor,
  graphite,
  oval,
  rect,
  shift,
  steel,
  times
} from '../kit/index.js';
import Plinth from '../props/Plinth.js';
import Room from '../props/Room.js';
import Sprig from '../props/Sprig.js';

const BOTTLE =
  'M-26 0H26V12Q74 20 74 66V252Q74 272 52 274Q0 280-52 274Q-74 272-74 252V66Q-74 20-26 12Z';
const TUBE = 'M-78 0H78V22C74 120 58 220 48 282Q0 292-48 282C-58 220-74 120-78 22Z';

function Carton({ paint, copy }) {
  const { primary } = paint;
  const window = paint.shapesOn(primary)(1);
  return (
    <Place at={[196, 160]}>
      <Shape d={oval(130, 372, 170, 18)} fill={POOL} />
      <Shape d="M0 0L52-20H232L180 0Z" fill={shift(primary, 0.07)} />
      <Place matrix={[1, -20 / 52, 0, 1, 180, 0]}>
        <Box at={[-0.4, 0, 52, 376]} fill={shift(primary, -0.11)}>
          <Place at={[22, 28]} turn={90}>
            <Label at={[0, 0]} size={11} caps text={copy.side} />
          </Place>
        </Box>
      </Place>
      <Box at={[0, 0, 180, 376]} fill={primary} finish={PAPER}>
        <Brand at={[18, 24, 144, 78]} size={32} face="serif" align="middle" />
        <Solid d={arch(28, 116, 124, 176)} fill={window}>
          <Shape d={circle(116, 168, 24)} fill={paint.shapesOn(primary)(0)} />
          <Sprig at={[82, 298]} scale={0.7} turn={-4} fill={paint.getTextColor(window)} />
        </Solid>
        <Label at={[90, 326]} size={20} face="italic" align="middle" text={copy.serum} />
        <Label at={[90, 350]} size={9} align="middle" caps text={copy.serumSize} />
      </Box>
    </Place>
  );
}

function Dropper({ paint, copy }) {
  return (
    <Place at={[510, 356]}>
      <Shape d={oval(14, 274, 108, 15)} fill={POOL} />
      <Solid d={arch(-19, -126, 38, 80)} fill={graphite(paint)} finish={GLOSS_ROUND} />
      <Solid d={BOTTLE} fill={paint.secondary} finish={GLOSS_ROUND}>
        <Shape d={drum(0, 82, 75, 152, 7)} fill={paint.surface} />
        <Place on={paint.surface}>
          <Mark at={[0, 114]} size={22} tint={paint.primary} />
          <Brand at={[-58, 132, 116, 54]} size={23} face="serif" align="middle" />
          <Rule d="M-16 193H16" opacity={0.6} />
          <Label at={[0, 211]} size={9} align="middle" caps text={copy.serum} />
          <Label at={[0, 226]} size={9} align="middle" soft text={copy.serumNote} />
        </Place>
        <Shape d="M-56 62Q-54 36-26 28" stroke={WHITE} opacity={0.45} width={5} />
      </Solid>
      <Solid d={rect(-31, -52, 62, 58, 5)} fill={steel(paint)} finish={GLOSS_ROUND} />
      <Shape d={times(9, (n) => `M${-24 + n * 6}-46V0`)} stroke={BLACK} opacity={0.12} />
    </Place>
  );
}

function Tube({ paint, copy }) {
  const { accent } = paint;
  return (
    <Place at={[690, 396]}>
      <Shape d={oval(16, 342, 88, 14)} fill={POOL} />
      <Solid d={drum(0, 276, 47, 60, 8)} fill={chalk(paint)} finish={MATTE_ROUND} />
      <Solid d={TUBE} fill={accent} finish={MATTE_ROUND}>
        <Shape
          d={`${times(26, (n) => `M${-75 + n * 6} 0V18`)}M-78 21H78`}
          stroke={BLACK}
          opacity={0.14}
          width={1.5}
        />
        <Brand at={[-56, 48, 112, 66]} size={26} face="serif" align="middle" />
        <Label at={[0, 138]} size={9} align="middle" caps text={copy.cream} />
        <Sprig at={[-3, 268]} scale={0.46} fill={paint.getTextColor(accent)} />
      </Solid>
    </Place>
  );
}

function Jar({ paint, copy }) {
  const fill = paint.nth(3);
  const lid = chalk(paint);
  return (
    <Place at={[156, 618]}>
      <Shape d={oval(16, 130, 136, 22)} fill={POOL} />
      <Solid d={drum(0, 30, 92, 92, 15)} fill={fill} finish={GLOSS_ROUND}>
        <Brand at={[-68, 62, 136, 42]} size={24} face="serif" align="middle" />
        <Label at={[0, 120]} size={9} align="middle" caps text={copy.balm} />
      </Solid>
      <Solid d={drum(0, 0, 96, 36, 15)} fill={lid} finish={MATTE_ROUND} />
      <Shape d={oval(0, 0, 96, 15)} fill={lid} />
    </Place>
  );
}

export default function Skincare({ paint, copy }) {
  const { background } = paint;
  const stone = getStoneColor(paint);
  const niche = blendKeepingHue(background, paint.secondary, 0.3);
  return (
    <>
      <Room horizon={640} floor={apart(background, 0.05)}>
        <Solid d={arch(130, 50, 500, 600)} fill={shift(niche, -0.06)}>
          <Shape d={arch(154, 62, 500, 600)} fill={niche} />
        </Solid>
        <Shape d={times(6, (n) => rect(680 + n * 22, 0, 9, 640))} fill={apart(background, 0.035)} />
        <Sprig at={[-40, 440]} turn={24} scale={1.8} fill={BLACK} opacity={0.07} />
      </Room>
      <Plinth at={[306, 522]} radius={178} height={146} fill={stone} />
      <Carton paint={paint} copy={copy} />
      <Plinth at={[500, 628]} radius={124} height={84} fill={stone} />
      <Dropper paint={paint} copy={copy} />
      <Tube paint={paint} copy={copy} />
      <Jar paint={paint} copy={copy} />
    </>
  );
}
