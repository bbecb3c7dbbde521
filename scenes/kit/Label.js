import { useContext } from 'react';
import { EM } from '../../libs/lettering/index.js';
import Shape from './Shape.js';
import SystemLine from './SystemLine.js';
import { LetteringContext } from './contexts.js';
import useInk from './useInk.js';

export const ALIGN = { start: 0, middle: 0.5, end: 1 };
const CAPS_TRACKING = 0.14;

/** Type with its first baseline at `at`. A newline starts a line; `caps` sets spaced capitals. */
export default function Label(props) {
  const { at, size, text, caps, align = 'start', leading = 1.4 } = props;
  const { face = caps ? 'bold' : 'text', tracking = caps ? CAPS_TRACKING : 0 } = props;
  const { faceFor } = useContext(LetteringContext);
  const ink = useInk(props, size);
  const lines = (caps ? text.toUpperCase() : text).split('\n');
  const typeface = faceFor(face, lines.join(''));

  return lines.map((words, index) => {
    const [x, y] = [at[0], at[1] + index * size * leading];
    if (!typeface.outline) {
      return (
        <SystemLine key={index} at={[x, y]} size={size} text={words} align={align} ink={ink} />
      );
    }
    const { path, width } = typeface.outline(words, tracking);
    const matrix = [size / EM, 0, 0, size / EM, x - width * size * ALIGN[align], y];
    return <Shape key={index} d={path} fill={ink} matrix={matrix} />;
  });
}
