import { Mark, Place, RingLabel, Rule, Solid, circle, rosette } from '../kit/index.js';

/** A scalloped sticker with the symbol inside a ring of words. */
export default function Seal({ at, radius, fill, text, turn = -50, lift }) {
  return (
    <Place at={at} scale={radius / 70} on={fill}>
      <Solid d={rosette(0, 0, 70, 22)} fill={fill} lift={lift} />
      <Place at={[0, 0]} turn={turn}>
        <RingLabel at={[0, 0]} radius={46} size={12} text={text} />
      </Place>
      <Rule d={circle(0, 0, 37)} opacity={0.6} />
      <Mark at={[0, 0]} size={38} />
    </Place>
  );
}
