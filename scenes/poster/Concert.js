import {
  BLACK,
  Box,
  Brand,
  Label,
  Place,
  Rule,
  Shape,
  Solid,
  across,
  chalk,
  circle,
  graphite,
  grid,
  leaf,
  lighting,
  oval,
  paving,
  range,
  rect,
  steel,
  times
} from '../kit/index.js';
import Bricks from '../props/Bricks.js';
import Room from '../props/Room.js';
import Seal from '../props/Seal.js';
import Tiles from '../props/Tiles.js';

const [WIDTH, HEIGHT] = [480, 690];
const PASTED = across(lighting({ 0: 0.06, 49: -0.03, 50: 0.05, 100: -0.06 }));
const GUITAR =
  'M0-128C56-128 84-96 78-54C74-26 62-16 70 6C80 30 112 52 110 102C108 160 58 184 0 184S-108 160-110 102C-112 52-80 30-70 6C-62-16-74-26-78-54C-84-96-56-128 0-128Z';

function Guitar({ paint }) {
  const [body, neck] = [chalk(paint), graphite(paint)];
  return (
    <Place at={[196, 404]} turn={54} scale={0.7}>
      <Solid d={GUITAR} fill={body} lift={16}>
        <Shape d={rect(0, -130, 120, 320)} fill={BLACK} opacity={0.08} />
        <Shape d={leaf(14, -44, 104, 158, 44)} fill={paint.accent} />
      </Solid>
      <Shape d={circle(0, -26, 42)} fill={body} stroke={paint.primary} width={5} />
      <Shape d={grid(2, 3, (side, n) => oval(-29 + side * 58, -378 + n * 20, 8, 6))} fill={body} />
      <Shape
        d={
          circle(0, -26, 33) +
          rect(-15, -330, 30, 290) +
          rect(-22, -394, 44, 74, 8) +
          rect(-42, 84, 84, 20, 6)
        }
        fill={neck}
      />
      <Shape
        d={times(4, (n) => `M${-9 + n * 6}-340V94`) + times(11, (n) => `M-15 ${-316 + n * 23}h30`)}
        stroke={steel(paint)}
        width={1.2}
      />
    </Place>
  );
}

function Bill({ paint, copy }) {
  const { primary } = paint;
  const color = paint.shapesOn(primary);
  return (
    <Box at={[160, 44, WIDTH, HEIGHT]} fill={primary} lift={7} finish={PASTED}>
      <Label at={[28, 40]} size={12} caps text={copy.eyebrow} />
      <Label at={[452, 40]} size={12} align="end" caps text={copy.tour} />
      <Brand at={[28, 56, 424, 150]} size={132} face="poster" upper />
      <Place clip={rect(28, 216, 424, 330)}>
        {range(9).map((ring) => (
          <Shape key={ring} d={circle(211, 392, 330 - ring * 30)} fill={color(8 - ring)} />
        ))}
      </Place>
      <Guitar paint={paint} />
      <Seal at={[394, 490]} radius={46} fill={graphite(paint)} text={copy.seal} />
      <Label at={[27, 626]} size={68} face="poster" text={copy.date} />
      <Label at={[452, 584]} size={20} face="round" align="end" text={copy.venue} />
      <Label at={[452, 607]} size={13} align="end" text={copy.times} />
      <Rule d="M28 644H452" opacity={0.9} width={2} />
      <Label at={[240, 669]} size={10.5} align="middle" caps text={copy.tickets} />
    </Box>
  );
}

export default function Concert({ paint, copy }) {
  const { background, secondary, accent } = paint;
  return (
    <>
      <Room horizon={772} floor={paving(paint)}>
        <Bricks fill={background} height={772} />
      </Room>
      <Box at={[-150, 120, 280, 420]} fill={secondary} turn={-2} lift={5} finish={PASTED}>
        <Label
          at={[266, 70]}
          size={56}
          face="poster"
          align="end"
          leading={1.04}
          text={copy.chant}
        />
        {range(4).map((ring) => (
          <Shape
            key={ring}
            d={circle(160, 306, 100 - ring * 24)}
            fill={ring % 2 ? secondary : paint.getTextColor(secondary)}
          />
        ))}
      </Box>
      <Box at={[672, 250, 280, 440]} fill={accent} turn={2} lift={5} finish={PASTED}>
        <Tiles paint={paint} at={[16, 16]} columns={2} rows={4} side={70} seed={2} />
        <Label at={[16, 356]} size={50} face="poster" leading={1.1} text={copy.neighbor} />
      </Box>
      <Box at={[22, 580, 108, 124]} fill={paint.surface} turn={4} lift={4}>
        <Label
          at={[54, 32]}
          size={21}
          face="poster"
          align="middle"
          leading={1.15}
          text={copy.flyer}
        />
        <Rule d={`M0 76H108${times(5, (n) => `M${18 + n * 18} 76V124`)}`} opacity={0.35} />
        <Rule d={times(6, (n) => `M${9 + n * 18} 86v10m0 5v14`)} opacity={0.5} width={3} />
      </Box>
      <Bill paint={paint} copy={copy} />
    </>
  );
}
