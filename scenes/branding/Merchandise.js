import {
  BLACK,
  Box,
  Brand,
  Label,
  Mark,
  PAPER,
  Place,
  Rule,
  Shape,
  Solid,
  across,
  apart,
  arch,
  circle,
  getLightNeutral,
  lighting,
  range,
  rect,
  sector,
  shift,
  steel,
  timber,
  times
} from '../kit/index.js';
import Tiles from '../props/Tiles.js';

const SHIRT =
  'M-52 0Q0 34 52 0L132 28Q152 36 164 60L216 164L146 198L126 160Q120 320 130 470Q0 484-130 470' +
  'Q-120 320-126 160L-146 198L-216 164L-164 60Q-152 36-132 28Z';
const SHIRT_FOLDS =
  'M-126 160Q-112 110-124 60Q-98 130-118 230ZM126 160Q112 110 124 60Q96 140 118 260Z' +
  'M-84 474Q-92 400-76 340Q-80 410-62 476ZM70 476Q92 410 88 330Q104 410 92 474Z';
const SHIRT_SEAMS =
  'M-132 30Q-116 100-126 160M132 30Q116 100 126 160M-210 153L-141 187M210 153L141 187M-129 456Q0 470 129 456';
const TOTE =
  'M-150 0Q0 8 150 0Q148 170 160 330Q160 346 142 347Q0 356-142 347Q-160 346-160 330Q-148 170-150 0Z';
const TOTE_FOLDS =
  'M-70 4Q-84 70-122 130Q-92 60-84 4ZM70 4Q92 90 130 150Q98 70 84 4ZM-158 340Q-130 300-122 240Q-122 310-142 347Z';
const CLOTH = across(lighting({ 0: -0.1, 24: 0.08, 60: -0.01, 100: -0.16 }));

function Shirt({ paint, copy }) {
  const { primary } = paint;
  const color = paint.shapesOn(primary);
  return (
    <Place at={[250, 172]}>
      <Shape
        d="M0-18V-50C24-56 22-92 0-92Q-18-92-20-74"
        stroke={apart(paint.background, 0.45)}
        width={4}
      />
      <Shape d="M-104 34L0-14L104 34" stroke={timber(paint)} width={15} />
      <Shape d="M-52 0Q0 10 52 0V50H-52Z" fill={shift(primary, -0.14)} />
      <Solid d={SHIRT} fill={primary} finish={CLOTH} lift={20}>
        {range(3).map((n) => (
          <Shape key={n} d={sector(0, 196, 70 - n * 22, 90 - n * 22, -90, 90)} fill={color(n)} />
        ))}
        <Shape d={arch(-23, 173, 46, 23)} fill={color(3)} />
        <Brand
          at={[-96, 208, 192, 76]}
          size={52}
          face="poster"
          align="middle"
          upper
          tracking={0.02}
        />
        <Label at={[0, 304]} size={10} align="middle" caps text={copy.shirt} />
        <Shape d={SHIRT_FOLDS} fill={BLACK} opacity={0.08} />
        <Shape d={SHIRT_SEAMS} stroke={BLACK} opacity={0.16} width={1.5} />
        <Shape d="M-58 2Q0 46 58 2" stroke={shift(primary, -0.06)} width={20} />
      </Solid>
    </Place>
  );
}

function Tote({ paint, copy }) {
  const { secondary } = paint;
  const handle = 'M-76 20C-70-90-34-226 0-226S70-90 76 20';
  return (
    <Place at={[596, 312]}>
      <Shape d={handle} stroke={BLACK} opacity={0.08} width={20} matrix={[1, 0, 0, 1, 8, 12]} />
      <Shape
        d="M-56 10C-54-90-26-222 0-222S54-90 56 10"
        stroke={shift(secondary, -0.1)}
        width={16}
      />
      <Solid d={TOTE} fill={getLightNeutral(paint)} finish={CLOTH} lift={22}>
        <Tiles paint={paint} at={[-162, 196]} columns={4} rows={2} side={81} seed={4} />
        <Brand at={[-122, 62, 244, 88]} size={50} face="serif" align="middle" />
        <Label at={[0, 172]} size={11} align="middle" caps soft text={copy.tote} />
        <Rule d={times(30, (n) => `M${-148 + n * 10} 30h5`)} opacity={0.3} />
        <Shape d={TOTE_FOLDS} fill={BLACK} opacity={0.05} />
      </Solid>
      <Shape d={`M-76 42V20${handle.slice(7)}V42`} stroke={secondary} width={19} cap="butt" />
      <Rule
        d={times(2, (n) => `M${-82 + n * 152} 20h12v17h-12Zl12 17m0 -17l-12 17`)}
        on={secondary}
        opacity={0.5}
        width={1}
      />
    </Place>
  );
}

function SwingTag({ paint, copy }) {
  return (
    <Place at={[68, 414]} scale={0.86} turn={4} on={paint.accent}>
      <Solid d="M-22 0H22L44 24V150H-44V24Z" fill={paint.accent} finish={PAPER} lift={9} />
      <Shape d={circle(0, 17, 6)} fill={paint.background} stroke={steel(paint)} width={3} />
      <Rule d="M0 16Q-14-30-4-72Q8-30 0 16" on={paint.background} opacity={0.8} width={1.6} />
      <Mark at={[0, 60]} size={34} />
      <Label at={[0, 100]} size={8.5} align="middle" caps text={copy.size} />
      <Label at={[0, 132]} size={26} face="serif" align="middle" text={copy.price} />
    </Place>
  );
}

export default function Merchandise({ paint, copy }) {
  const { background } = paint;
  const wood = timber(paint);
  return (
    <>
      <Shape d={times(10, (n) => rect(38 + n * 80, 100, 3, 700))} fill={apart(background, 0.05)} />
      <Box at={[0, 0, 800, 80]} fill={paint.secondary} />
      <Shape d={rect(0, 0, 800, 800)} fill={PAPER} />
      <Box at={[-20, 72, 840, 52]} fill={paint.surface} lift={8} finish={PAPER} />
      <Solid d={times(5, (n) => circle(77 + n * 173, 101, 14))} fill={wood} lift={9} />
      <Shirt paint={paint} copy={copy} />
      <Tote paint={paint} copy={copy} />
      <Shape d={times(5, (n) => circle(76 + n * 173, 100, 11))} fill={shift(wood, 0.07)} />
      <Box at={[0, 716, 800, 84]} fill={paint.secondary} finish={PAPER}>
        <Shape
          d={times(4, (n) => rect(24 + n * 194, 34, 170, 70))}
          stroke={apart(paint.secondary, 0.07)}
          width={4}
        />
        <Box at={[-20, 0, 840, 14]} fill={paint.surface} lift={4} />
      </Box>
      <SwingTag paint={paint} copy={copy} />
    </>
  );
}
