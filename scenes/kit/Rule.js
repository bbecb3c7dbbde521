import Shape from './Shape.js';
import useInk from './useInk.js';

/** Hairlines in the ground's ink. */
export default function Rule({ d, on, opacity = 0.18, width = 1.2 }) {
  const ink = useInk({ on });
  return <Shape d={d} stroke={ink} width={width} opacity={opacity} />;
}
