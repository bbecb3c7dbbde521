import {
  BLACK,
  Box,
  Place,
  Shape,
  Solid,
  WHITE,
  graphite,
  mix,
  rect,
  timber
} from '../kit/index.js';

/** A pencil 300 long, with its point at `at`. */
export default function Pencil({ paint, at, turn, fill }) {
  return (
    <Place at={at} turn={turn}>
      <Solid d="M0 8L34 0H300V16H34Z" fill={mix(timber(paint), WHITE, 0.5)} lift={7} />
      <Shape d="M0 8L12 5.2V10.8Z" fill={graphite(paint)} />
      <Shape d="M34 0H300V16H34Q29 13 34 11Q29 8 34 5Q29 3 34 0Z" fill={fill} />
      <Box at={[268, 0, 32, 16]} fill={paint.surface} />
      <Shape d={rect(34, 0, 266, 5)} fill={WHITE} opacity={0.22} />
      <Shape d={rect(34, 11, 266, 5)} fill={BLACK} opacity={0.2} />
    </Place>
  );
}
