import { useId } from 'react';
import { ClipPath, Defs, G, Path } from 'react-native-svg';
import { DEGREE } from './paths.js';
import { GroundContext } from './contexts.js';

function Clipped({ d, children }) {
  const id = useId();
  return (
    <>
      <Defs>
        <ClipPath id={id}>
          <Path d={d} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${id})`}>{children}</G>
    </>
  );
}

function matrixFor([x, y], turn, scale, [pivotX, pivotY]) {
  const [cos, sin] = [Math.cos(turn * DEGREE) * scale, Math.sin(turn * DEGREE) * scale];
  const left = x + pivotX * (scale - cos) + pivotY * sin;
  const top = y + pivotY * (scale - cos) - pivotX * sin;
  return [cos, sin, -sin, cos, left, top];
}

/**
 * Moves its children to `at`, scaled and turned about `pivot` (or by a whole `matrix`), cut to the
 * outline `clip`. `on` names the color that they lie on.
 */
export default function Place(props) {
  const { at, turn = 0, scale = 1, pivot = [0, 0], matrix, clip, on, children } = props;
  let content = children;
  if (on) content = <GroundContext value={on}>{content}</GroundContext>;
  if (clip) content = <Clipped d={clip}>{content}</Clipped>;
  if (!at && !matrix) return content;
  return <G transform={matrix ?? matrixFor(at, turn, scale, pivot)}>{content}</G>;
}
