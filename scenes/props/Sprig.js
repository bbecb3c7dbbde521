import { Place, Shape, leaf, times } from '../kit/index.js';

const PAIRS = 5;
const stemAt = (step) => [step * step * 0.7, -30 - step * 30];

/** A leafy stem about 220 high, growing from `at`. */
export default function Sprig({ at, turn, scale, fill, opacity }) {
  const leaves = times(PAIRS, (step) => {
    const [length, lean] = [62 - step * 3, step * 3];
    return (
      leaf(...stemAt(step + 0.5), length, lean - 52) +
      leaf(...stemAt(step + 0.9), length, lean + 50)
    );
  });
  const stem = 'M-1.6 0Q-4 -90 16.5 -180L18.5 -180Q-1 -90 1.6 0Z';
  return (
    <Place at={at} turn={turn} scale={scale}>
      <Shape
        d={stem + leaves + leaf(...stemAt(PAIRS - 0.1), 52, 8)}
        fill={fill}
        opacity={opacity}
      />
    </Place>
  );
}
