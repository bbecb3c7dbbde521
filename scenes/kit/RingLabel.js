import { useContext } from 'react';
import { EM } from '../../libs/lettering/index.js';
import Shape from './Shape.js';
import { LetteringContext } from './contexts.js';
import useInk from './useInk.js';

/** Capitals that run right round a circle, as on a seal. */
export default function RingLabel(props) {
  const { at, radius, size, text } = props;
  const { faces } = useContext(LetteringContext);
  const ink = useInk(props, size);
  const path = faces.bold.outlineRing(`${text} · `.toUpperCase(), radius / size);
  return <Shape d={path} fill={ink} matrix={[size / EM, 0, 0, size / EM, ...at]} />;
}
