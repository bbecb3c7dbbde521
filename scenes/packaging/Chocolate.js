import { colorDistance } from '../../libs/color/index.js';
import {
  BLACK,
  Box,
  Brand,
  Label,
  PAPER,
  Place,
  ROAST,
  Rule,
  Shape,
  Solid,
  WHITE,
  across,
  apart,
  circle,
  getLightNeutral,
  grid,
  isDark,
  leaf,
  lighting,
  line,
  polar,
  range,
  rect,
  shift,
  star,
  steel,
  times
} from '../kit/index.js';

const SQUARE = 66;
const CRUMPLED = across(
  lighting({ 0: -0.2, 14: 0.5, 30: -0.12, 52: 0.4, 70: -0.2, 86: 0.3, 100: -0.25 })
);

function Squares({ at, columns, rows, turn, lift }) {
  const each = (draw) =>
    grid(columns, rows, (column, row) => draw(column * SQUARE + 3, row * SQUARE + 3));
  return (
    <Box
      at={[...at, columns * SQUARE, rows * SQUARE]}
      r={4}
      fill={shift(ROAST, -0.06)}
      turn={turn}
      lift={lift}
    >
      <Shape d={each((x, y) => `M${x} ${y}h60l-60 60Z`)} fill={shift(ROAST, 0.09)} />
      <Shape d={each((x, y) => `M${x + 60} ${y}v60h-60Z`)} fill={shift(ROAST, -0.12)} />
      <Shape d={each((x, y) => rect(x + 7, y + 7, 46, 46))} fill={ROAST} />
      <Shape d={each((x, y) => leaf(x + 18, y + 42, 34, 45))} fill={shift(ROAST, -0.07)} />
    </Box>
  );
}

const POD = 'M0 0C30 2 46 34 44 68C42 108 18 136 0 152C-18 136-42 108-44 68C-46 34-30 2 0 0Z';
const POD_RIBS = 'M0 6V144M-6 6C-34 36-28 106-3 142M6 6C34 36 28 106 3 142';
const FOLIAGE = [
  [0, 30, 150, 112],
  [216, 10, 150, 236],
  [-6, 170, 120, 50],
  [222, 150, 130, 310],
  [20, 300, 150, 14],
  [200, 300, 150, 344],
  [108, 300, 120, 306],
  [108, 300, 120, 54]
];

// The ΔE2000 at which the ground separates from the table under it and the leaves on it.
const MIN_GROUND_DISTANCE = 19;

function getIllustrationGround(paint, barIndex) {
  const neighbors = [paint.background, paint.primary, paint.secondary, paint.accent];
  const candidates = paint.colors.filter((hex) =>
    neighbors.every((neighbor) => colorDistance(hex, neighbor) >= MIN_GROUND_DISTANCE)
  );
  return candidates.length > 0 ? candidates[barIndex % candidates.length] : getLightNeutral(paint);
}

/** A cacao pod among its leaves, in a box of 216 × 288. */
function Cacao({ paint, index }) {
  const ground = getIllustrationGround(paint, index);
  const [pod, ...greens] = range(3).map((n) => paint.nth((index + n) % 3));
  const veins = ([x, y, length, angle]) =>
    line([[x, y], polar(x, y, length * 0.9, angle)]) +
    times(4, (n) => {
      const fork = polar(x, y, length * (0.2 + n * 0.15), angle);
      return line([polar(...fork, 20, angle - 40), fork, polar(...fork, 20, angle + 40)]);
    });
  return (
    <Box at={[0, 0, 216, 288]} fill={ground}>
      {greens.map((fill, side) => (
        <Shape
          key={side}
          d={times(4, (n) => leaf(...FOLIAGE[n * 2 + ((n + side) % 2)]))}
          fill={fill}
          stroke={ground}
          width={2}
        />
      ))}
      <Shape d={FOLIAGE.map(veins).join('')} stroke={ground} width={1.4} />
      <Place at={[100, 92]} turn={-8}>
        <Shape d="M0 4Q-2-40 20-96" stroke={greens[0]} width={5} />
        <Shape d={POD} fill={pod} stroke={ground} width={5} />
        <Shape d={POD_RIBS} stroke={ground} width={2} />
      </Place>
    </Box>
  );
}

function Wrapper({ paint, at, index, torn = 0, copy }) {
  const [flavor, strength] = copy.bars[index];
  const top = 288 - torn;
  return (
    <Box at={[...at, 216, top + 216]} r={3} fill={paint.nth(index)} lift={15} finish={PAPER}>
      <Place at={[0, -torn]} clip={rect(0, torn, 216, top + 1)}>
        <Cacao paint={paint} index={index} />
      </Place>
      <Place at={[0, top]}>
        <Box at={[0, 0, 216, 26]} fill={isDark(paint.text) ? paint.text : paint.surface}>
          <Label at={[108, 16.5]} size={9} align="middle" caps text={copy.kind} />
        </Box>
        <Brand at={[18, 42, 180, 84]} size={46} face="serif" />
        <Rule d="M18 142H198" opacity={0.5} />
        <Label at={[18, 170]} size={14} face="bold" leading={1.3} text={flavor} />
        <Label at={[198, 190]} size={40} face="poster" align="end" text={strength} />
      </Place>
      <Shape d={`M1.5 ${top + 214}V1.5H214`} stroke={WHITE} opacity={0.25} width={3} />
      <Shape d={`M2 ${top + 214}H214V2`} stroke={BLACK} opacity={0.14} width={4} />
    </Box>
  );
}

export default function Chocolate({ paint, copy }) {
  const { background } = paint;
  const crumbs = [
    [290, 30, 6],
    [270, 130, 4],
    [104, 122, 5],
    [560, 690, 6],
    [700, 640, 4],
    [540, 650, 3]
  ];
  return (
    <Place at={[28, 28]} scale={0.93} turn={9} pivot={[400, 400]}>
      <Shape d={circle(400, 400, 372)} fill={apart(background, 0.05)} />
      <Rule d={circle(400, 400, 396) + circle(400, 400, 470)} opacity={0.14} />
      <Wrapper paint={paint} at={[48, 190]} index={1} copy={copy} />
      <Wrapper paint={paint} at={[536, 96]} index={2} copy={copy} />
      <Squares at={[301, 84]} columns={3} rows={4} lift={13} />
      <Solid
        d="M290 250L312 226L338 244L366 212L398 238L430 220L452 246L484 216L510 240L507 320H293Z"
        fill={steel(paint)}
        finish={CRUMPLED}
        lift={5}
      />
      <Shape
        d="M312 226L330 300L338 244ZM366 212L372 300L398 238ZM430 220L424 300L452 246ZM484 216L474 300L510 240Z"
        fill={BLACK}
        opacity={0.1}
      />
      <Wrapper paint={paint} at={[292, 286]} index={0} torn={64} copy={copy} />
      <Squares at={[586, 648]} columns={1} rows={1} turn={24} lift={9} />
      <Squares at={[120, 84]} columns={2} rows={1} turn={-28} lift={9} />
      <Solid
        d={crumbs.map(([x, y, r]) => star(x - 30, y + 20, r * 0.8, r * 1.2, 3)).join('')}
        fill={ROAST}
        lift={3}
      />
    </Place>
  );
}
