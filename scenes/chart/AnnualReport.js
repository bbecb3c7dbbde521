import {
  Box,
  Label,
  Mark,
  PAPER,
  Place,
  Rule,
  Shape,
  Solid,
  across,
  apart,
  arch,
  circle,
  lighting,
  times
} from '../kit/index.js';
import Donut from '../props/Donut.js';
import Legend from '../props/Legend.js';
import Lockup from '../props/Lockup.js';
import Pencil from '../props/Pencil.js';
import Tiles from '../props/Tiles.js';

const SHARES = [34, 24, 18, 14, 10];
const GROWTH = [44, 62, 78, 104, 138];
const PERCENTAGES = [86, 64];
const LEFT_PAGE = across(lighting({ 0: -0.03, 70: 0.07, 90: -0.05, 100: -0.3 }));
const RIGHT_PAGE = across(lighting({ 0: -0.24, 7: -0.06, 24: 0.04, 100: -0.03 }));

function Opener({ paint, copy }) {
  const { primary } = paint;
  const color = paint.shapesOn(primary);
  return (
    <Box at={[0, 0, 356, 520]} fill={primary} finish={LEFT_PAGE}>
      <Lockup at={[30, 24, 280, 40]} size={17} face="serif" />
      <Label at={[29, 122]} size={48} face="serif" leading={1} text={copy.headline} />
      <Label at={[30, 204]} size={11.5} leading={1.55} text={copy.lead} />
      {GROWTH.map((value, index) => (
        <Place key={value} at={[30 + index * 59, 466]}>
          <Shape
            d={arch(0, -value * 1.6, 53, value * 1.6)}
            fill={color(GROWTH.length - 1 - index)}
          />
          <Label
            at={[26.5, -value * 1.6 - 9]}
            size={17}
            face="serif"
            align="middle"
            text={String(value)}
          />
          <Label at={[26.5, 22]} size={10} align="middle" text={copy.years[index]} />
        </Place>
      ))}
      <Rule d="M30 466H320" opacity={0.9} />
    </Box>
  );
}

function Figures({ paint, copy }) {
  const color = paint.shapesOn(paint.surface);
  return (
    <Box at={[356, 0, 356, 520]} fill={paint.surface} finish={RIGHT_PAGE}>
      <Label at={[36, 48]} size={9} caps soft text={copy.section} />
      <Label at={[326, 48]} size={10} face="bold" align="end" text={copy.page} />
      <Label at={[36, 96]} size={25} face="serif" text={copy.spending} />
      <Donut at={[116, 200]} inner={40} outer={80} shares={SHARES} colorAt={color} />
      <Mark at={[116, 200]} size={32} />
      <Legend
        at={[214, 152]}
        step={[0, 26]}
        size={11}
        names={copy.uses}
        colorAt={color}
        width={112}
        values={SHARES.map((share) => `${share}%`)}
      />
      <Rule d="M36 60H326M36 306H326M36 404H326" />
      {PERCENTAGES.map((value, row) => {
        const dot = (n) => circle(190 + (n % 10) * 14.5, -26 + Math.floor(n / 10) * 14.5, 5.6);
        return (
          <Place key={value} at={[0, 358 + row * 98]}>
            <Label at={[35, 0]} size={44} face="serif" tint={color(row)} text={`${value}%`} />
            <Label at={[36, 22]} size={11} soft text={copy.facts[row]} />
            <Shape d={times(50, dot)} fill={apart(paint.surface, 0.09)} />
            <Shape d={times(value / 2, dot)} fill={color(row)} />
          </Place>
        );
      })}
    </Box>
  );
}

export default function AnnualReport({ paint, copy }) {
  const { surface, secondary, accent } = paint;
  return (
    <>
      <Box at={[400, -190, 356, 500]} r={3} fill={secondary} turn={14} lift={10} finish={PAPER}>
        <Tiles paint={paint} at={[0, 144]} columns={4} rows={4} side={89} seed={5} />
      </Box>
      <Box at={[30, 420, 400, 350]} r={3} fill={secondary} turn={5} lift={10} finish={PAPER}>
        <Label at={[30, 326]} size={30} face="italic" text={copy.cover} />
        <Mark at={[356, 308]} size={32} />
      </Box>
      <Place at={[44, 132]} turn={-4} pivot={[356, 260]}>
        <Solid d="M560 500H586V612L573 598L560 612Z" fill={accent} lift={4} />
        <Box at={[-6, 3, 724, 523]} r={3} fill={apart(surface, 0.1)} lift={20} />
        <Box at={[-3, 1, 718, 522]} fill={apart(surface, 0.04)} />
        <Opener paint={paint} copy={copy} />
        <Figures paint={paint} copy={copy} />
      </Place>
      <Pencil paint={paint} at={[500, 764]} turn={-9} fill={paint.primary} />
    </>
  );
}
