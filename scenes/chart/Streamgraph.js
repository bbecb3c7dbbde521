import {
  Box,
  Label,
  Rule,
  Shape,
  band,
  circle,
  range,
  spread,
  sumOf,
  times
} from '../kit/index.js';
import DataShape from '../props/DataShape.js';
import Lockup from '../props/Lockup.js';

const STEPS = 21;
const MIDLINE = 474;
// Where along the day each stream swells (0–1), by how much, and for how long.
const SWELLS = [
  [0.5, 104, 0.17],
  [0.2, 96, 0.12],
  [0.78, 136, 0.13],
  [0.38, 92, 0.12],
  [0.64, 84, 0.11],
  [0.86, 70, 0.1],
  [0.26, 58, 0.1]
];

const thickness = ([peak, height, length], step) =>
  9 +
  4 * Math.sin(step * 1.1 + peak * 20) +
  height * Math.exp(-(((step / (STEPS - 1) - peak) / length) ** 2));

/** The edges between the streams, from the top one down. */
function edgesOf(swells) {
  const depth = (count, step) =>
    sumOf(swells.slice(0, count).map((swell) => thickness(swell, step)));
  const scale = 370 / Math.max(...range(STEPS).map((step) => depth(swells.length, step)));
  return range(swells.length + 1).map((edge) =>
    spread(
      0,
      800,
      range(STEPS).map(
        (step) =>
          MIDLINE +
          16 * Math.sin(step * 0.5) +
          (depth(edge, step) - depth(swells.length, step) / 2) * scale
      )
    )
  );
}

export default function Streamgraph({ paint, copy }) {
  const swells = SWELLS.slice(0, paint.series.length);
  const edges = edgesOf(swells);
  const [noteX, noteY] = edges[0][15];
  return (
    <>
      <Lockup at={[48, 30, 440, 44]} size={21} face="serif" tint={paint.primary} />
      <Label at={[752, 57]} size={11} align="end" caps soft text={copy.section} />
      <Rule d="M48 86H752" opacity={0.9} width={2} />
      <Label at={[46, 160]} size={64} face="serif" text={copy.headline} />
      <Label at={[48, 198]} size={16} leading={1.5} soft text={copy.lead} />
      <Rule d={times(6, (n) => `M${80 + n * 128} 270V684`)} opacity={0.14} />
      {swells.map((swell, index) => (
        <Shape
          key={index}
          d={band(edges[index], edges[index + 1])}
          fill={paint.nth(index)}
          stroke={paint.background}
          width={1.5}
        />
      ))}
      {swells.map(([peak], index) => {
        const step = Math.round(peak * (STEPS - 1));
        const [[x, top], [, bottom]] = [edges[index][step], edges[index + 1][step]];
        return (
          <Label
            key={peak}
            at={[x, (top + bottom) / 2 + 7]}
            size={22}
            face="italic"
            align="middle"
            on={paint.nth(index)}
            text={copy.genres[index]}
          />
        );
      })}
      <Rule
        d={`M${noteX} 250V${noteY + 4}${circle(noteX, noteY + 9, 5)}`}
        opacity={0.9}
        width={1.6}
      />
      <Box at={[560, 186, 192, 68]} r={10} fill={paint.surface} lift={6}>
        <Label at={[16, 29]} size={17} face="bold" text={copy.peak} />
        <Label at={[16, 50]} size={12} soft text={copy.peakNote} />
      </Box>
      {copy.hours.map((hour, index) => (
        <Label
          key={hour}
          at={[80 + index * 128, 706]}
          size={13}
          face="bold"
          align="middle"
          text={hour}
        />
      ))}
      <Box at={[0, 734, 800, 66]} fill={paint.surface}>
        <Label at={[48, 38]} size={12} soft text={copy.howToRead} />
        {swells.map((swell, index) => (
          <DataShape
            key={index}
            d={circle(743 - (swells.length - 1 - index) * 24, 33, 9)}
            fill={paint.nth(index)}
          />
        ))}
      </Box>
    </>
  );
}
