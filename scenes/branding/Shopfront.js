import {
  BLACK,
  Box,
  Brand,
  Label,
  Mark,
  Place,
  Rule,
  Shape,
  WHITE,
  arch,
  chalk,
  circle,
  down,
  fade,
  foliage,
  getLightNeutral,
  graphite,
  lighting,
  mix,
  paving,
  range,
  rect,
  shift,
  timber,
  times,
  wave
} from '../kit/index.js';
import Bricks from '../props/Bricks.js';
import Pill from '../props/Pill.js';
import Room from '../props/Room.js';
import Seal from '../props/Seal.js';
import Sprig from '../props/Sprig.js';
import Vase from '../props/Vase.js';

const STRIPES = 13;
const UNDER_AWNING = down(fade(BLACK, 0.4, 0.12, 0));
const CANVAS = down(lighting({ 0: -0.2, 100: 0.12 }));

function Awning({ colors }) {
  const [top, hem] = [560 / STRIPES, 624 / STRIPES];
  const slope = (n) => `M${80 + n * top} 262h${top}L${48 + (n + 1) * hem} 340h${-hem}Z`;
  const flap = (n) => rect(48 + n * hem, 339.5, hem, 36, [0, 0, hem / 2, hem / 2]);
  return (
    <>
      <Shape d={rect(70, 340, 580, 110)} fill={UNDER_AWNING} />
      {colors.map((fill, side) => (
        <Shape
          key={side}
          d={times(STRIPES, (n) => (n % 2 === side ? slope(n) + flap(n) : ''))}
          fill={fill}
        />
      ))}
      <Shape d="M80 262H640L672 340H48Z" fill={CANVAS} />
      <Shape d={times(STRIPES, flap)} fill={BLACK} opacity={0.07} />
    </>
  );
}

function ShopWindow({ paint, copy, glass }) {
  const color = paint.shapesOn(glass);
  return (
    <Box at={[106, 350, 330, 262]} fill={glass} clip>
      <Rule d="M52 0V62M278 0V62" opacity={0.7} width={2} />
      <Shape d={circle(52, 82, 8) + circle(278, 82, 8)} fill={chalk(paint)} />
      <Shape d={arch(28, 58, 48, 24) + arch(254, 58, 48, 24)} fill={color(2)} />
      <Mark at={[165, 74]} size={38} />
      <Label at={[165, 128]} size={25} face="italic" align="middle" text={copy.window} />
      <Box at={[0, 240, 330, 22]} fill={timber(paint)} />
      {range(4).map((n) => (
        <Vase
          key={n}
          at={[48 + n * 78, 241]}
          scale={0.54}
          form={n}
          fill={color(n + 1)}
          glaze={paint.foilsFor(color(n + 1))(0)}
        />
      ))}
      <Shape d="M150 0H240L60 262H-30ZM262 0H284L104 262H82Z" fill={WHITE} opacity={0.12} />
      <Shape d="M0 0H8V262H0Z" fill={BLACK} opacity={0.14} />
    </Box>
  );
}

function Door({ paint, copy, glass }) {
  const fill = paint.shapesOn(paint.primary)(1);
  return (
    <Box at={[470, 350, 144, 338]} fill={fill}>
      <Shape d={arch(22, 44, 100, 168)} fill={glass} stroke={shift(fill, -0.1)} width={3} />
      <Rule d="M48 122L72 98L96 122" on={glass} opacity={0.7} />
      <Pill
        at={[36, 120, 72, 28]}
        fill={paint.getTextColor(glass)}
        size={12}
        caps
        text={copy.open}
      />
      <Shape d={rect(22, 256, 100, 60)} stroke={shift(fill, -0.1)} width={3} />
      <Shape
        d={rect(48, 228, 48, 12, 2) + rect(128, 178, 6, 52, 3)}
        fill={paint.getTextColor(fill)}
      />
      <Shape d={rect(0, 0, 7, 338)} fill={BLACK} opacity={0.16} />
    </Box>
  );
}

function Easel({ paint, copy }) {
  const wood = timber(paint);
  return (
    <Place at={[640, 566]}>
      <Shape d="M-2 199L30 180H150L120 199Z" fill={BLACK} opacity={0.14} />
      <Shape d="M24 8L30 182M104 8L130 182" stroke={shift(wood, -0.18)} width={7} />
      <Shape d="M12 4L0 196M108 4L114 196" stroke={wood} width={8} />
      <Shape d="M12 4H108L113 160H2Z" fill={graphite(paint)} stroke={wood} width={8} />
      <Place on={graphite(paint)}>
        <Label at={[59, 48]} size={26} face="italic" align="middle" leading={1} text={copy.board} />
        <Shape
          d={wave(29, 96, 10, 6, 6)}
          stroke={paint.tintOn(graphite(paint), paint.accent, true)}
          width={2.5}
        />
        <Label at={[58, 122]} size={10} align="middle" caps text={copy.hours} />
      </Place>
    </Place>
  );
}

export default function Shopfront({ paint, copy }) {
  const { background, surface, primary, secondary, accent } = paint;
  const glass = mix(getLightNeutral(paint), secondary, 0.16);
  const trim = shift(primary, -0.08);
  const street = paving(paint);
  return (
    <>
      <Room horizon={696} floor={street}>
        <Bricks fill={background} height={696} />
      </Room>
      <Rule
        d={`M0 732H800M0 782H800${times(9, (n) => `M${n * 100} 697L${n * 124 - 96} 782`)}`}
        on={street}
        opacity={0.14}
      />
      {range(3).map((n) => (
        <Place key={n} at={[116 + n * 184, -10]}>
          <Shape
            d={rect(0, 0, 60, 76) + rect(60, 0, 60, 76)}
            fill={mix(glass, graphite(paint), 0.55)}
            stroke={surface}
            width={7}
          />
          <Box at={[-12, 78, 144, 11]} fill={surface} lift={5} />
        </Place>
      ))}
      <Shape d="M650 140L676 166V696H650Z" fill={BLACK} opacity={0.12} />
      <Box at={[70, 140, 580, 558]} fill={primary}>
        <Rule d={rect(20, 20, 540, 88)} opacity={0.5} width={1.5} />
        <Brand at={[44, 28, 492, 72]} size={58} face="serif" align="middle" />
        <Shape d={rect(0, 0, 580, 10)} fill={BLACK} opacity={0.2} />
        <Shape
          d={times(3, (n) => rect(36 + n * 114, 494, 102, 42)) + rect(33, 207, 336, 268)}
          stroke={trim}
          width={5}
        />
      </Box>
      <Shape d={rect(52, 120, 616, 11) + rect(61, 130, 598, 13)} fill={trim} />
      <ShopWindow paint={paint} copy={copy} glass={glass} />
      <Door paint={paint} copy={copy} glass={glass} />
      <Box at={[458, 686, 168, 18]} r={2} fill={shift(street, 0.08)} lift={4} />
      <Awning colors={[secondary, getLightNeutral(paint)]} />
      <Shape
        d="M652 166H776M700 166V196M750 166V196"
        stroke={paint.getTextColor(background)}
        width={4}
      />
      <Seal at={[725, 238]} radius={54} fill={accent} text={copy.sign} lift={10} />
      {[-26, 22, -4].map((turn, index) => (
        <Sprig
          key={turn}
          at={[66, 686]}
          turn={turn}
          scale={0.46 + index * 0.07}
          fill={shift(foliage(paint), index * 0.05 - 0.04)}
        />
      ))}
      <Vase at={[66, 738]} scale={0.7} form={2} fill={secondary} glaze={surface} />
      <Easel paint={paint} copy={copy} />
    </>
  );
}
