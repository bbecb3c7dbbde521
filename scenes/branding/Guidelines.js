import {
  Box,
  Brand,
  Label,
  Mark,
  PAPER,
  Pictogram,
  Place,
  Rule,
  apart,
  circle,
  mix
} from '../kit/index.js';
import Tiles from '../props/Tiles.js';

function Logo({ paint, copy }) {
  const guides = 'M24 84H456M24 180H456M192 56V200M288 56V200M172 64L308 200M308 64L172 200';
  return (
    <Box at={[32, 32, 480, 340]} r={20} fill={paint.primary} lift={6}>
      <Label at={[24, 36]} size={11} caps text={copy.logo} />
      <Label at={[456, 36]} size={11} align="end" text={copy.edition} />
      <Rule d={guides + circle(240, 132, 68)} opacity={0.3} width={1} />
      <Mark at={[240, 132]} size={96} />
      <Brand at={[32, 216, 416, 100]} size={62} align="middle" />
    </Box>
  );
}

function Swatches({ paint, copy }) {
  const width = 440 / paint.hexes.length;
  return (
    <Box at={[288, 388, 480, 212]} r={20} fill={paint.surface} lift={6}>
      <Label at={[24, 36]} size={11} caps text={copy.color} />
      {paint.hexes.map((hex, index) => (
        <Place key={index} at={[22 + index * width, 52]} on={hex}>
          <Box
            at={[0, 0, width - 4, 140]}
            r={8}
            fill={mix(hex, paint.surface, 0.7)}
            stroke={apart(paint.surface, 0.08)}
          />
          <Box at={[0, 96, width - 4, 24]} fill={mix(hex, paint.surface, 0.35)} />
          <Box at={[0, 0, width - 4, 100]} r={[8, 8, 0, 0]} fill={hex} />
          <Label
            at={[Math.min(12, width / 11), 89]}
            size={Math.min(14, width / 5.6)}
            face="bold"
            text={hex.slice(1)}
          />
        </Place>
      ))}
    </Box>
  );
}

export default function Guidelines({ paint, copy }) {
  const { surface, secondary, accent } = paint;
  const icon = paint.foilsFor(accent)(0);
  return (
    <>
      <Logo paint={paint} copy={copy} />
      <Box at={[528, 32, 240, 340]} r={20} fill={surface} lift={6} clip>
        <Tiles paint={paint} at={[-7.5, 0]} columns={3} rows={4} side={85} seed={2} />
      </Box>
      <Box at={[32, 388, 240, 380]} r={20} fill={secondary} lift={6}>
        <Label at={[24, 36]} size={11} caps text={copy.type} />
        <Label at={[20, 168]} size={136} face="round" text={copy.specimen} />
        <Label at={[24, 210]} size={15} tracking={0.08} text={copy.alphabet} />
        <Rule d="M24 276H216M24 320H216" opacity={0.35} />
        <Label at={[24, 306]} size={22} face="round" text={copy.headline} />
        <Label at={[216, 304]} size={11} align="end" text={copy.headlineSize} />
        <Label at={[24, 349]} size={15} text={copy.body} />
        <Label at={[216, 348]} size={11} align="end" text={copy.bodySize} />
      </Box>
      <Swatches paint={paint} copy={copy} />
      <Box at={[288, 616, 152, 152]} r={20} fill={accent} lift={6}>
        <Box at={[32, 32, 88, 88]} r={23} fill={icon} lift={8} finish={PAPER}>
          <Mark at={[44, 44]} size={46} tint={accent} />
        </Box>
      </Box>
      <Box at={[456, 616, 312, 152]} r={20} fill={paint.text} lift={6}>
        <Label at={[24, 36]} size={11} caps text={copy.voice} />
        <Label at={[23, 86]} size={36} face="italic" leading={1.08} text={copy.motto} />
        <Pictogram at={[278, 32]} name="next" size={22} />
      </Box>
    </>
  );
}
