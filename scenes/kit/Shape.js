import { memo, useContext, useId } from 'react';
import { Defs, Path } from 'react-native-svg';
import Gradient from './Gradient.js';
import { RenderContext } from './contexts.js';
import { SHARED_GRADIENTS } from './light.js';

function GradientPath({ d, gradient }) {
  const { idPrefix } = useContext(RenderContext);
  const localId = useId();
  const sharedIndex = SHARED_GRADIENTS.indexOf(gradient);
  if (sharedIndex >= 0) return <Path d={d} fill={`url(#${idPrefix}${sharedIndex})`} />;
  return (
    <>
      <Defs>
        <Gradient id={localId} gradient={gradient} />
      </Defs>
      <Path d={d} fill={`url(#${localId})`} />
    </>
  );
}

/** One path in the current color-vision view. `fill` is a color or a gradient from light.js. */
function Shape({ d, fill, stroke, width = 1, cap = 'round', dash, opacity, matrix }) {
  const { simulateColor } = useContext(RenderContext);
  if (!d) return null;
  if (fill?.stops) return <GradientPath d={d} gradient={fill} />;

  const attributes = { fill: fill ? simulateColor(fill) : 'none' };
  if (stroke) {
    attributes.stroke = simulateColor(stroke);
    attributes.strokeWidth = width;
    attributes.strokeLinecap = cap;
    attributes.strokeLinejoin = 'round';
  }
  if (dash) attributes.strokeDasharray = dash;
  if (opacity) attributes[fill ? 'fillOpacity' : 'strokeOpacity'] = opacity;
  if (matrix) attributes.transform = matrix;
  return <Path d={d} {...attributes} />;
}

// `matrix` is a new array on every render, so arrays are compared by value.
const areValuesEqual = (previous, next) =>
  Array.isArray(previous) && Array.isArray(next)
    ? previous.length === next.length && previous.every((item, index) => item === next[index])
    : previous === next;

const arePropsEqual = (previous, next) =>
  Object.keys({ ...previous, ...next }).every((key) => areValuesEqual(previous[key], next[key]));

export default memo(Shape, arePropsEqual);
