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
  apart,
  graphite,
  rect,
  sector,
  shift
} from '../kit/index.js';
import Lockup from '../props/Lockup.js';
import Pencil from '../props/Pencil.js';
import Seal from '../props/Seal.js';
import Tiles from '../props/Tiles.js';

function Letterhead({ paint, copy }) {
  return (
    <Box at={[50, 70, 370, 524]} fill={paint.surface} lift={10} finish={PAPER}>
      <Lockup at={[34, 30, 196, 56]} size={23} face="serif" tint={paint.primary} />
      <Label at={[336, 48]} size={9} align="end" soft text={copy.contact} />
      <Rule d="M34 104H336" />
      <Label at={[34, 140]} size={9} caps tint={paint.primary} text={copy.date} />
      <Label at={[33, 182]} size={31} face="serif" leading={1.08} text={copy.heading} />
      <Label at={[34, 250]} size={11} leading={1.62} soft text={copy.letter} />
      <Shape
        d="M36 428C54 392 66 394 52 424S70 402 76 416S88 404 94 415S112 416 124 406M44 432Q92 420 146 422"
        stroke={paint.tintOn(paint.surface, paint.primary, true)}
        width={1.7}
      />
      <Label at={[34, 452]} size={10} face="bold" text={copy.signature} />
      <Tiles paint={paint} at={[0, 477.75]} columns={8} rows={1} side={46.25} />
    </Box>
  );
}

function Envelope({ paint, copy }) {
  const { primary } = paint;
  return (
    <Box at={[448, 70, 330, 224]} r={4} fill={primary} lift={10} finish={PAPER} clip>
      <Shape d="M0 224L134 104H196L330 224" stroke={BLACK} opacity={0.14} width={1.5} />
      <Solid d="M0 0H330V8L182 136Q165 149 148 136L0 8Z" fill={shift(primary, 0.025)} lift={6} />
      <Seal
        at={[165, 132]}
        radius={52}
        fill={paint.shapesOn(primary)(1)}
        text={copy.seal}
        lift={4}
      />
    </Box>
  );
}

export default function Stationery({ paint, copy }) {
  const { background, surface, primary, secondary, accent } = paint;
  return (
    <Place at={[24, 20]} scale={0.94} turn={-8} pivot={[400, 400]}>
      <Box at={[-120, 430, 1040, 500]} fill={apart(background, 0.06)} />
      <Box at={[50, -130, 370, 170]} r={4} fill={accent} lift={8}>
        <Label at={[90, 142]} size={24} face="italic" text={copy.slip} />
        <Mark at={[326, 134]} size={24} />
      </Box>
      <Letterhead paint={paint} copy={copy} />
      <Envelope paint={paint} copy={copy} />
      <Box at={[448, 324, 270, 156]} r={5} fill={secondary} lift={13} finish={PAPER}>
        <Mark at={[135, 48]} size={38} />
        <Brand at={[22, 78, 226, 60]} size={31} face="serif" align="middle" />
      </Box>
      <Box
        at={[448, 512, 272, 340]}
        r={[3, 16, 16, 3]}
        fill={primary}
        lift={16}
        finish={PAPER}
        clip
      >
        <Tiles paint={paint} at={[0, 0]} columns={4} rows={5} side={68} seed={3} />
        <Box at={[44, 68, 170, 102]} r={4} fill={surface}>
          <Brand at={[14, 12, 142, 50]} size={22} face="serif" align="middle" />
          <Rule d="M14 68H156" />
          <Label at={[85, 88]} size={9} align="middle" caps soft text={copy.notebook} />
        </Box>
        <Shape d={rect(0, 0, 14, 340)} fill={BLACK} opacity={0.14} />
        <Box at={[236, 0, 13, 340]} fill={graphite(paint)} />
      </Box>
      <Box at={[150, 624, 270, 156]} r={5} fill={primary} lift={13} finish={PAPER} clip>
        <Shape d={sector(270, 0, 42, 84, 180, 270)} fill={paint.shapesOn(primary)(1)} />
        <Label at={[24, 46]} size={25} face="italic" text={copy.greeting} />
        <Label at={[24, 84]} size={11} leading={1.5} text={copy.contact} />
        <Mark at={[232, 108]} size={28} />
      </Box>
      <Pencil paint={paint} at={[116, 622]} turn={92} fill={secondary} />
      <Pencil paint={paint} at={[78, 644]} turn={97} fill={accent} />
      <Shape
        d="M756 372V420a11 11 0 0 0 22 0V362a8 8 0 0 0 -16 0V414"
        stroke={apart(background, 0.35)}
        width={2.4}
      />
    </Place>
  );
}
