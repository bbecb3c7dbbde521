import {
  MATTE_ROUND,
  POOL,
  Place,
  Shape,
  Solid,
  circle,
  leaf,
  oval,
  rect,
  times,
  wave
} from '../kit/index.js';

// Each stands on the origin.
const FORMS = [
  'M-26 0C-66-30-62-84-18-104Q-12-120-20-138H20Q12-120 18-104C62-84 66-30 26 0Z',
  'M-30 0Q-38 0-38-10V-76Q-38-98-13-106V-150H13V-106Q38-98 38-76V-10Q38 0 30 0Z',
  'M-24 0V-9C-58-18-70-46-70-78H70C70-46 58-18 24-9V0Z',
  'M-30 0L-50-58L-22-108L-32-130H32L22-108L50-58L30 0Z'
];
const GLAZES = [
  () => `${wave(-72, -52, 24, 12, 6)}V0H-72Z`,
  () => times(4, (n) => rect(-40, -76 + n * 17, 80, 8)),
  () => times(7, (n) => circle(-66 + n * 22, -70, 11)) + rect(-72, -80, 144, 10),
  () => times(5, (n) => leaf(-40 + n * 20, -30, 56, 0, 22))
];

export default function Vase({ at, scale, form, fill, glaze }) {
  return (
    <Place at={at} scale={scale}>
      <Shape d={oval(10, 0, 62, 8)} fill={POOL} />
      <Solid d={FORMS[form]} fill={fill} finish={MATTE_ROUND}>
        <Shape d={GLAZES[form]()} fill={glaze} />
      </Solid>
    </Place>
  );
}
