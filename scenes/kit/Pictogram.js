import Shape from './Shape.js';
import { circle, rect, spokes } from './paths.js';
import useInk from './useInk.js';

// Drawn in a box of 24 around the origin.
const OUTLINED = {
  up: 'M0 8V-8M-6-2L0-8L6-2',
  down: 'M0-8V8M-6 2L0 8L6 2',
  next: 'M-8 0H8M2-6L8 0L2 6',
  back: 'M3-7L-4 0L3 7',
  plus: 'M0-8V8M-8 0H8',
  swap: 'M-8-4H8L4-8M8 4H-8L-4 8',
  bell: 'M-8 6H8L6 2V-3A6 6 0 0 0 -6-3V2ZM-2 10H2',
  bag: 'M-7-4H7L8 9H-8ZM-3-1V-6A3 3 0 0 1 3-6V-1',
  cup: 'M-8-5H5V2A6 6 0 0 1 -1 8H-2A6 6 0 0 1 -8 2ZM5-3H7A3 3 0 0 1 7 3H5',
  home: 'M-8-1L0-9L8-1V8H-8ZM0 8V3',
  bars: 'M-7 8V1M0 8V-8M7 8V-3',
  list: 'M-8-6H8M-8 0H8M-8 6H2',
  search: `${circle(-1.5, -1.5, 6.5)}M4 4L8 8`,
  person: `${circle(0, -4, 4)}M-8 9Q-7 3 0 3Q7 3 8 9`,
  sun: circle(0, 0, 4) + spokes(0, 0, 8, 10, 8)
};
const FILLED = {
  heart: 'M0 9C-15-1-8-13 0-5C8-13 15-1 0 9Z',
  pause: rect(-7, -8, 5, 16, 1.5) + rect(2, -8, 5, 16, 1.5),
  skip: `M-8-8L5 0L-8 8Z${rect(5, -8, 3, 16, 1)}`,
  rewind: `M8 8L-5 0L8-8Z${rect(-8, -8, 3, 16, 1)}`
};

export default function Pictogram(props) {
  const { at, name, size = 24 } = props;
  // Size 0 selects the color of small text, so that an icon matches the label beside it.
  const ink = useInk(props, props.tint ? Infinity : 0);
  const matrix = [size / 24, 0, 0, size / 24, ...at];
  if (FILLED[name]) return <Shape d={FILLED[name]} fill={ink} matrix={matrix} />;
  return <Shape d={OUTLINED[name]} stroke={ink} width={2.1} matrix={matrix} />;
}
