import { Box, Shape, apart, grid, rect } from '../kit/index.js';

const [WIDTH, HEIGHT] = [80, 28];

/** A painted brick wall, from the top of the scene down to `height`. */
export default function Bricks({ fill, height }) {
  const courses = (keep) =>
    grid(11, Math.ceil(height / HEIGHT), (column, row) =>
      keep((column * 7 + row * row * 3 + row) % 9)
        ? rect(column * WIDTH - (row % 2) * 40, row * HEIGHT, WIDTH - 3, HEIGHT - 3)
        : ''
    );
  return (
    <>
      <Box at={[0, 0, 800, height]} fill={apart(fill, 0.05)} />
      <Shape d={courses((kind) => kind > 1)} fill={fill} />
      <Shape d={courses((kind) => kind <= 1)} fill={apart(fill, 0.022)} />
    </>
  );
}
