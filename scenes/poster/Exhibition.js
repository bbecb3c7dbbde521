import {
  BLACK,
  Box,
  Brand,
  Label,
  Mark,
  PAPER,
  POOL,
  Pictogram,
  Place,
  Rule,
  Shape,
  WHITE,
  across,
  arch,
  down,
  fade,
  getStoneColor,
  graphite,
  isDark,
  mix,
  oval,
  rect,
  shift,
  timber,
  times
} from '../kit/index.js';
import Room from '../props/Room.js';
import Tiles from '../props/Tiles.js';
import Vase from '../props/Vase.js';

const BEAM = down(fade(WHITE, 0.26, 0.07, 0));

function Print({ paint, copy }) {
  return (
    <Box at={[12, 12, 396, 556]} fill={paint.surface}>
      <Tiles paint={paint} at={[28, 28]} columns={4} rows={4} side={85} seed={6} />
      <Brand at={[28, 386, 340, 88]} size={58} tracking={-0.02} />
      <Rule d="M28 488H368" opacity={0.9} width={2} />
      <Label at={[28, 511]} size={12} face="bold" text={copy.subject} />
      <Label at={[196, 511]} size={12} soft text={copy.dates} />
      <Mark at={[353, 516]} size={28} tint={paint.primary} />
      <Shape d="M0 0H396V6H5V556H0Z" fill={BLACK} opacity={0.14} />
      <Shape d="M150 0H300L0 420V210Z" fill={WHITE} opacity={0.06} />
    </Box>
  );
}

function Bench({ paint }) {
  const { primary } = paint;
  return (
    <Place at={[196, 700]}>
      <Shape d="M48 58H340L384 82H12Z" fill={BLACK} opacity={0.13} />
      <Shape d="M36 36V76M344 36V76M60 36V62M320 36V62" stroke={graphite(paint)} width={7} />
      <Shape
        d="M30-10H350L378 12H2Z"
        fill={shift(primary, 0.06)}
        stroke={shift(primary, 0.06)}
        width={4}
      />
      <Box at={[0, 10, 380, 30]} r={[3, 3, 9, 9]} fill={primary} finish={PAPER} />
      <Shape
        d={times(4, (n) => `M${94 + n * 64}-11L${76 + n * 76} 11V39`)}
        stroke={BLACK}
        opacity={0.15}
        width={1.5}
      />
    </Place>
  );
}

export default function Exhibition({ paint, copy }) {
  const { background, surface, secondary, accent } = paint;
  const floor = mix(timber(paint), background, 0.4);
  const frame = isDark(background) ? timber(paint) : graphite(paint);
  const stone = getStoneColor(paint);
  return (
    <>
      <Room horizon={690} floor={floor}>
        <Box at={[0, 0, 112, 690]} fill={secondary}>
          <Place at={[70, 560]} turn={-90}>
            <Label at={[0, 0]} size={40} face="round" text={copy.room} />
          </Place>
          <Pictogram at={[56, 610]} name="next" size={40} />
        </Box>
        <Shape d={rect(112, 0, 30, 690)} fill={across(fade(BLACK, 0.14, 0))} />
        <Box at={[112, 674, 688, 16]} fill={surface} />
      </Room>
      <Rule
        d={times(15, (n) => `M${n * 60 - 20} 691L${n * 96 - 272} 800`)}
        on={floor}
        opacity={0.12}
      />
      <Shape d="M274 40H298L440 520H120Z" fill={BEAM} />
      <Shape d="M474 40H498L652 520H332Z" fill={BEAM} />
      <Box at={[176, 68, 420, 580]} r={2} fill={frame} stroke={shift(frame, 0.16)} lift={15}>
        <Print paint={paint} copy={copy} />
      </Box>
      <Shape
        d={
          rect(200, 0, 372, 7) +
          times(2, (n) => rect(283 + n * 200, 0, 6, 18) + arch(271 + n * 200, 12, 30, 30))
        }
        fill={frame}
      />
      <Box at={[636, 232, 124, 92]} fill={surface} lift={4}>
        <Label at={[12, 26]} size={16} face="italic" text={copy.work} />
        <Label at={[12, 46]} size={9.5} leading={1.55} soft text={copy.caption} />
      </Box>
      <Shape d={oval(716, 730, 100, 13)} fill={POOL} />
      <Shape d="M646 566L634 552H742L762 566Z" fill={shift(stone, 0.03)} />
      <Shape d="M646 566L634 552V708L646 730Z" fill={shift(stone, -0.1)} />
      <Box at={[646, 566, 116, 164]} fill={stone} finish={PAPER} />
      <Vase at={[698, 561]} scale={0.94} form={0} fill={accent} glaze={paint.shapesOn(accent)(0)} />
      <Bench paint={paint} />
    </>
  );
}
