import { useContext } from 'react';
import Shape from './Shape.js';
import { circle, leaf, rect, sector, times } from './paths.js';
import { LetteringContext } from './contexts.js';
import useInk from './useInk.js';

// Each fills a box of 100 around the origin.
const MARKS = [
  () =>
    rect(-50, -50, 47, 47, [0, 30, 0, 30]) +
    rect(3, -50, 47, 47, [30, 0, 30, 0]) +
    rect(-50, 3, 47, 47, [30, 0, 30, 0]) +
    circle(26.5, 26.5, 22),
  () => times(8, (n) => leaf(0, 0, 54, n * 45, 30)),
  () => sector(0, 2, 32, 50, -90, 90) + circle(0, 0, 17) + rect(-50, 26, 100, 20, [0, 0, 20, 20]),
  () =>
    rect(-48, -48, 46, 46, [46, 0, 0, 0]) +
    rect(2, -48, 46, 46, [0, 0, 46, 0]) +
    rect(2, 2, 46, 46, [0, 0, 46, 0]) +
    rect(-48, 2, 46, 46, [46, 0, 0, 0]),
  () =>
    rect(-50, 0, 47, 50, [0, 40, 0, 40]) + rect(3, 0, 47, 50, [40, 0, 40, 0]) + circle(0, -27, 23)
];

/** The brand's symbol, centered on `at`. The title decides which, so it is the same in every scene. */
export default function Mark(props) {
  const { at, size } = props;
  const { seed } = useContext(LetteringContext);
  const ink = useInk(props, Infinity);
  const matrix = [size / 100, 0, 0, size / 100, ...at];
  return <Shape d={MARKS[seed % MARKS.length]()} fill={ink} matrix={matrix} />;
}
