import { MATTE_ROUND, POOL, Shape, Solid, drum, oval, shift } from '../kit/index.js';

/** A round stand whose top is centered on `at`. */
export default function Plinth({ at: [x, y], radius, height, fill }) {
  const depth = radius * 0.17;
  return (
    <>
      <Shape
        d={oval(x + radius * 0.2, y + height + depth * 0.3, radius * 1.4, depth * 1.7)}
        fill={POOL}
      />
      <Solid d={drum(x, y, radius, height, depth)} fill={fill} finish={MATTE_ROUND} />
      <Shape d={oval(x, y, radius, depth)} fill={shift(fill, 0.04)} />
    </>
  );
}
