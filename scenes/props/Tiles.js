import { seededRandom } from '../../libs/random/index.js';
import { Shape, arch, circle, isDark, range, rect, sector, times } from '../kit/index.js';

const corners = (radius, turn) => range(4).map((corner) => (corner === turn ? radius : 0));
const quarter = (x, y, side, turn) => rect(x, y, side, side, corners(side, turn));
const MOTIFS = [
  quarter,
  (x, y, side) => circle(x + side / 2, y + side / 2, side * 0.34),
  (x, y, side, turn) => rect(x, y, side, side, turn % 2 ? [side, 0, side, 0] : [0, side, 0, side]),
  quarter,
  (x, y, side) => times(2, (n) => arch(x, y + (n * side) / 2, side, side / 2)),
  (x, y, side) => sector(x, y + side, side / 2, side, 0, 90),
  (x, y, side) => `M${x} ${y}h${side}l${-side} ${side}Z`
];

/** The brand's pattern: a grid of simple motifs that runs through the whole palette. */
export default function Tiles({ paint, at: [left, top], columns, rows, side, seed = 1 }) {
  const random = seededRandom(seed);
  const colors = [...new Set([...paint.colors, paint.background])];
  // An all-dark pattern has too little contrast to read, so some motifs take the text role.
  const isAllDark = colors.every(isDark);
  const [grounds, motifs] = [{}, {}];
  const add = (paths, color, d) => (paths[color] = (paths[color] ?? '') + d);
  const pick = (count) => Math.floor(random() * count);
  for (const cell of range(columns * rows)) {
    const [column, row] = [cell % columns, Math.floor(cell / columns)];
    const [x, y] = [left + column * side, top + row * side];
    const ground = colors[(column + row * 3 + seed) % colors.length];
    const motif = MOTIFS[(column * 3 + row * 5 + seed) % MOTIFS.length];
    add(grounds, ground, rect(x, y, side, side));
    const motifColor = paint.foilsFor(ground)(pick(colors.length > 4 ? 3 : 2));
    const isHighlight = isAllDark && (column + row * 2 + seed) % 5 === 0;
    add(motifs, isHighlight ? paint.text : motifColor, motif(x, y, side, pick(4)));
  }
  // A hairline of each shape's own color hides the seams between tiles.
  return [...Object.entries(grounds), ...Object.entries(motifs)].map(([color, d], index) => (
    <Shape key={index} d={d} fill={color} stroke={color} width={0.9} />
  ));
}
