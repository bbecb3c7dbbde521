import { Brand, Mark } from '../kit/index.js';

/** The symbol with the brand name beside it, in `[x, y, width, height]`. */
export default function Lockup({ at: [x, y, width, height], size, face, tint }) {
  const indent = size * 1.6;
  return (
    <>
      <Mark at={[x + size * 0.58, y + height / 2]} size={size * 1.16} tint={tint} />
      <Brand at={[x + indent, y, width - indent, height]} size={size} face={face} />
    </>
  );
}
