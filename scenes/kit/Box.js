import Place from './Place.js';
import Shadow from './Shadow.js';
import Shape from './Shape.js';
import { rect } from './paths.js';

/**
 * A panel at `[x, y, width, height]`. Its children are placed from its corner and take their ink
 * from its fill. `lift` raises it on a shadow, and `finish` is light laid over all of it.
 */
export default function Box({ at, r = 0, fill, stroke, lift, turn, clip, finish, children }) {
  const [x, y, width, height] = at;
  if (!children && !lift && !turn && !finish) {
    return <Shape d={rect(...at, r)} fill={fill} stroke={stroke} width={1.5} />;
  }
  const outline = rect(0, 0, width, height, r);
  const grown = (by) => rect(-by, -by, width + by * 2, height + by * 2, (r[0] ?? r) + by);
  return (
    <Place at={[x, y]} turn={turn} pivot={[width / 2, height / 2]} on={fill}>
      {lift ? <Shadow d={grown} lift={lift} /> : null}
      <Shape d={outline} fill={fill} stroke={stroke} width={1.5} />
      {clip ? <Place clip={outline}>{children}</Place> : children}
      {finish ? <Shape d={outline} fill={finish} /> : null}
    </Place>
  );
}
