import {
  Box,
  Label,
  Pictogram,
  Place,
  Rule,
  Shape,
  apart,
  arc,
  arch,
  atLightness,
  circle,
  isDark,
  lightnessOf,
  times
} from '../kit/index.js';
import Lockup from '../props/Lockup.js';
import Pill from '../props/Pill.js';
import Sprig from '../props/Sprig.js';
import Vase from '../props/Vase.js';

function Hero({ paint, copy }) {
  const { primary, surface } = paint;
  const color = paint.shapesOn(primary);
  const stem = paint.getTextColor(color(0));
  return (
    <Box at={[0, 106, 712, 330]} fill={primary}>
      <Label at={[36, 58]} size={11.5} caps text={copy.eyebrow} />
      <Label at={[34, 120]} size={56} face="serif" text={copy.headline} />
      <Label at={[34, 174]} size={56} face="italic" text={copy.headlineEnd} />
      <Label at={[36, 210]} size={14} text={copy.lead} />
      <Pill at={[36, 254, 150, 44]} fill={surface} size={14} text={copy.shop} />
      <Label at={[208, 281]} size={14} face="bold" text={copy.story} />
      <Pictogram at={[290, 276]} name="next" size={17} />
      <Shape d={arch(410, 32, 256, 298)} fill={color(0)} />
      <Rule d={arc(538, 160, 140, -90, 90) + 'M398 160V330M678 160V330'} opacity={0.4} />
      <Sprig at={[520, 150]} scale={0.46} turn={-26} fill={stem} />
      <Sprig at={[524, 150]} scale={0.44} turn={24} fill={stem} />
      <Box at={[380, 304, 316, 26]} fill={apart(surface, 0.08)} />
      <Vase at={[522, 305]} scale={1.2} form={0} fill={surface} glaze={primary} />
      <Vase at={[616, 305]} scale={0.8} form={1} fill={color(2)} glaze={surface} />
      <Vase at={[444, 305]} scale={0.62} form={2} fill={color(1)} glaze={surface} />
    </Box>
  );
}

/** A light, low-chroma tone of `productColor` that the product contrasts with. */
function getBackdropColor(productColor, surface) {
  const isPaleProduct = lightnessOf(productColor) > 0.9;
  return atLightness(productColor, isPaleProduct || isDark(surface) ? 0.8 : 0.94, 0.025);
}

function Product({ paint, index, name, price }) {
  const fill = paint.colors[(index + 3) % paint.colors.length];
  const backdrop = getBackdropColor(fill, paint.surface);
  return (
    <Place at={[36 + index * 164, 500]}>
      <Box at={[0, 0, 148, 140]} r={10} fill={backdrop}>
        <Vase
          at={[74, 124]}
          scale={0.7}
          form={(index + 3) % 4}
          fill={fill}
          glaze={paint.foilsFor(fill)(index % 2)}
        />
        {index === 1 ? (
          <Pictogram at={[128, 20]} name="heart" size={18} tint={paint.primary} />
        ) : null}
      </Box>
      <Label at={[0, 164]} size={13} face="bold" text={name} />
      <Label at={[148, 164]} size={13} align="end" soft text={price} />
    </Place>
  );
}

export default function OnlineShop({ paint, copy }) {
  const { surface, primary, accent } = paint;
  return (
    <>
      <Shape d={circle(40, 780, 300)} fill={paint.secondary} />
      <Shape d={circle(790, 30, 170)} fill={accent} />
      <Box at={[44, 50, 712, 694]} r={16} fill={surface} lift={22}>
        <Box at={[0, 0, 712, 40]} r={[16, 16, 0, 0]} fill={apart(surface, 0.06)}>
          <Shape d={times(3, (n) => circle(24 + n * 18, 20, 5.5))} fill={apart(surface, 0.22)} />
          <Box at={[236, 8, 240, 24]} r={12} fill={surface}>
            <Label at={[120, 16]} size={11} align="middle" soft text={copy.address} />
          </Box>
        </Box>
        <Lockup at={[36, 50, 290, 46]} size={24} face="serif" tint={primary} />
        {copy.links.map((link, index) => (
          <Label key={link} at={[392 + index * 80, 78]} size={13} align="middle" text={link} />
        ))}
        <Pictogram at={[626, 73]} name="search" size={21} />
        <Pictogram at={[664, 72]} name="bag" size={22} />
        <Pill at={[667, 55, 17, 17]} fill={accent} size={10} text={copy.count} />
        <Hero paint={paint} copy={copy} />
        <Label at={[36, 480]} size={25} face="serif" text={copy.section} />
        <Label at={[676, 478]} size={13} face="bold" align="end" tint={primary} text={copy.all} />
        {copy.products.map(([name, price], index) => (
          <Product key={name} paint={paint} index={index} name={name} price={price} />
        ))}
      </Box>
    </>
  );
}
