import {
  Brand,
  GLOSS_ROUND,
  GLOW,
  Label,
  POOL,
  Place,
  Rule,
  Shape,
  Solid,
  WHITE,
  apart,
  arc,
  blendKeepingHue,
  chalk,
  circle,
  drum,
  getStoneColor,
  leaf,
  lightnessOf,
  oval,
  polar,
  sector,
  shift,
  steel,
  times,
  wave
} from '../kit/index.js';
import Plinth from '../props/Plinth.js';
import Room from '../props/Room.js';

const BODY =
  'M-82 8Q0 26 82 8C86 22 100 30 100 48V372Q100 384 88 392Q0 412-88 392Q-100 384-100 372V48C-100 30-86 22-82 8Z';
const BUBBLES = [
  [92, 150, 15],
  [136, 92, 8],
  [214, 132, 11],
  [598, 84, 13],
  [664, 150, 8],
  [722, 104, 19],
  [748, 216, 7],
  [52, 250, 7]
];

function Slice({ at, radius, turn, rind, pith }) {
  return (
    <Place at={at} scale={radius / 60} turn={turn}>
      <Shape d={circle(0, 0, 57)} fill={pith} stroke={rind} width={7} />
      <Shape
        d={times(8, (n) =>
          sector(...polar(0, 0, 7, n * 45 + 22.5), 1, 39, n * 45 + 1, n * 45 + 44)
        )}
        fill={rind}
        stroke={rind}
        width={2}
      />
    </Place>
  );
}

function Can({ paint, at, scale, index, copy }) {
  const fill = paint.nth(index);
  const metal = steel(paint);
  const color = paint.shapesOn(fill);
  const water = color(paint.colors.length > 4 ? 2 + index : 2);
  const pith = lightnessOf(color(0)) > 0.9 ? fill : chalk(paint);
  return (
    <Place at={at} scale={scale}>
      <Shape d={oval(16, 404, 136, 20)} fill={POOL} />
      <Solid d={drum(0, 384, 84, 14, 13)} fill={metal} finish={GLOSS_ROUND} />
      <Solid d={BODY} fill={fill} finish={GLOSS_ROUND}>
        <Label at={[0, 68]} size={9.5} align="middle" caps text={copy.kind} />
        <Brand at={[-78, 82, 156, 104]} size={58} face="poster" align="middle" upper />
        <Shape
          d={leaf(-30, 262, 74, -52) + leaf(30, 256, 72, 48) + leaf(36, 280, 66, 84)}
          fill={color(1)}
        />
        <Slice at={[0, 262]} radius={60} turn={12} rind={color(0)} pith={pith} />
        <Shape d={`${wave(-125, 302, 50, 18, 5)}V420H-125Z`} fill={water} />
        <Label
          at={[0, 352]}
          size={25}
          face="italic"
          align="middle"
          on={water}
          text={copy.flavors[index]}
        />
        <Label at={[0, 378]} size={9} align="middle" caps on={water} text={copy.volume} />
        <Shape d="M-100 44Q0 62 100 44V0H-100Z" fill={WHITE} opacity={0.13} />
      </Solid>
      <Solid d={drum(0, 2, 85, 8, 11)} fill={metal} finish={GLOSS_ROUND} />
      <Shape
        d={oval(0, 2, 83, 10)}
        fill={shift(metal, -0.14)}
        stroke={shift(metal, 0.1)}
        width={4}
      />
      <Shape d={oval(-4, 2, 24, 4) + oval(-12, 2, 9, 1.5)} stroke={shift(metal, 0.1)} width={2.2} />
    </Place>
  );
}

export default function Cans({ paint, copy }) {
  const { background, primary } = paint;
  const stone = getStoneColor(paint);
  return (
    <>
      <Room horizon={620} floor={blendKeepingHue(background, primary, 0.45)}>
        <Shape
          d={times(18, (n) => sector(400, 480, 1, 700, n * 20 - 5, n * 20 + 5))}
          fill={apart(background, 0.035)}
        />
        <Shape d={circle(400, 400, 420)} fill={GLOW} />
      </Room>
      <Rule
        d={BUBBLES.map(([x, y, r]) => circle(x, y, r) + arc(x, y, r * 0.6, 280, 350)).join('')}
        opacity={0.35}
        width={1.8}
      />
      <Plinth at={[158, 668]} radius={124} height={44} fill={stone} />
      <Plinth at={[642, 668]} radius={124} height={44} fill={stone} />
      <Can paint={paint} copy={copy} index={1} at={[158, 278]} scale={0.96} />
      <Can paint={paint} copy={copy} index={2} at={[642, 278]} scale={0.96} />
      <Plinth at={[400, 622]} radius={150} height={122} fill={stone} />
      <Can paint={paint} copy={copy} index={0} at={[400, 120]} scale={1.24} />
      <Label at={[400, 716]} size={26} face="italic" align="middle" on={stone} text={copy.slogan} />
    </>
  );
}
