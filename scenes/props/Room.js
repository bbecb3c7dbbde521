import { Shape, Solid, down, lighting, rect } from '../kit/index.js';

const WALL = down(lighting({ 0: 0.03, 70: -0.02, 100: -0.1 }));
const FLOOR = down(lighting({ 0: -0.1, 30: -0.02, 100: 0.08 }));

/** A lit wall and the floor or table that meets it at `horizon`. Children are on the wall. */
export default function Room({ horizon, floor, children }) {
  return (
    <>
      {children}
      <Shape d={rect(0, 0, 800, horizon)} fill={WALL} />
      <Solid d={rect(0, horizon, 800, 800 - horizon)} fill={floor} finish={FLOOR} />
    </>
  );
}
