import { memo, useContext } from 'react';
import { LinearGradient, RadialGradient, Stop } from 'react-native-svg';
import { RenderContext } from './contexts.js';

const ELEMENTS = {
  across: [LinearGradient, { x1: '0%', y1: '0%', x2: '100%', y2: '0%' }],
  down: [LinearGradient, { x1: '0%', y1: '0%', x2: '0%', y2: '100%' }],
  outward: [RadialGradient, { cx: '50%', cy: '50%', r: '50%' }]
};

/** Defines `gradient`, a value from light.js, under `id`. It must be a child of Defs. */
function Gradient({ id, gradient }) {
  const { simulateColor } = useContext(RenderContext);
  const [Element, geometry] = ELEMENTS[gradient.kind];
  return (
    <Element id={id} {...geometry}>
      {gradient.stops.map(({ offset, color, opacity }) => (
        <Stop key={offset} offset={offset} stopColor={simulateColor(color)} stopOpacity={opacity} />
      ))}
    </Element>
  );
}

export default memo(Gradient);
