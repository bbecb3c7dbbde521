import { useContext, useId } from 'react';
import { Defs, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';
import { StageContext } from './stage.js';

const GRADIENTS = {
  across: [LinearGradient, { x1: '0%', y1: '0%', x2: '100%', y2: '0%' }],
  down: [LinearGradient, { x1: '0%', y1: '0%', x2: '0%', y2: '100%' }],
  outward: [RadialGradient, { cx: '50%', cy: '50%', r: '50%' }]
};

function GradientShape({ d, gradient, see }) {
  const id = useId();
  const [Gradient, geometry] = GRADIENTS[gradient.kind];
  return (
    <>
      <Defs>
        <Gradient id={id} {...geometry}>
          {gradient.stops.map(({ offset, color, opacity }) => (
            <Stop key={offset} offset={offset} stopColor={see(color)} stopOpacity={opacity} />
          ))}
        </Gradient>
      </Defs>
      <Path d={d} fill={`url(#${id})`} />
    </>
  );
}

/** Every mark in a scene is one of these, so the color-vision view is applied here alone. */
export default function Shape({ d, fill, stroke, width = 1, cap = 'round', opacity, matrix }) {
  const { see } = useContext(StageContext);
  if (!d) return null;
  if (fill?.stops) return <GradientShape d={d} gradient={fill} see={see} />;

  const paint = { fill: fill ? see(fill) : 'none' };
  if (stroke) {
    Object.assign(paint, { stroke: see(stroke), strokeWidth: width });
    Object.assign(paint, { strokeLinecap: cap, strokeLinejoin: 'round' });
  }
  if (opacity) paint[fill ? 'fillOpacity' : 'strokeOpacity'] = opacity;
  if (matrix) paint.transform = matrix;
  return <Path d={d} {...paint} />;
}
