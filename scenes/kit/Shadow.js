import { useContext } from 'react';
import { BLACK } from '../../libs/color/index.js';
import Shape from './Shape.js';
import { range } from './paths.js';
import { RenderContext } from './contexts.js';

const DARKNESS = 0.24;
// Any fainter, and a layer would round to nothing in eight bits.
const MAX_LAYERS = 22;

/**
 * A soft shadow without a filter: faint copies of an outline, each falling a little further.
 * `d` is the outline, or a function that draws it grown by a margin.
 */
export default function Shadow({ d, lift }) {
  const { shadowDensity } = useContext(RenderContext);
  const layers = Math.min(MAX_LAYERS, Math.ceil(lift * shadowDensity));
  return range(layers).map((layer) => {
    const fall = lift * ((layer + 1) / layers) ** 1.5;
    return (
      <Shape
        key={layer}
        d={typeof d === 'function' ? d(Math.round(fall * 7) / 10) : d}
        fill={BLACK}
        opacity={DARKNESS / layers}
        matrix={[1, 0, 0, 1, fall * 0.55, fall]}
      />
    );
  });
}
