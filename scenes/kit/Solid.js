import Place from './Place.js';
import Shadow from './Shadow.js';
import Shape from './Shape.js';

/** An object of any outline: its color, the artwork printed on it, and the light that it catches. */
export default function Solid({ d, fill, finish, lift, children }) {
  return (
    <>
      {lift ? <Shadow d={d} lift={lift} /> : null}
      <Shape d={d} fill={fill} />
      {children ? (
        <Place clip={d} on={fill}>
          {children}
        </Place>
      ) : null}
      {finish ? <Shape d={d} fill={finish} /> : null}
    </>
  );
}
