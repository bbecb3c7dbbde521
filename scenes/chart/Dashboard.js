import {
  Box,
  Brand,
  Label,
  Mark,
  Pictogram,
  Rule,
  Shape,
  circle,
  curve,
  down,
  fade,
  range,
  rect,
  spread,
  sumOf,
  times
} from '../kit/index.js';
import DataShape from '../props/DataShape.js';
import Donut from '../props/Donut.js';
import Legend from '../props/Legend.js';
import Pill from '../props/Pill.js';

const MENU = ['home', 'bars', 'bag', 'person', 'bell'];
const TRENDS = [
  [20, 14, 17, 8, 11, 0],
  [18, 20, 10, 13, 4, 2],
  [16, 8, 14, 12, 3, 5]
];
const THIS_YEAR = [178, 160, 168, 132, 142, 112, 122, 92, 104, 78];
const LAST_YEAR = [198, 192, 180, 186, 168, 174, 156, 162, 146, 150];
const CHANNELS = [38, 27, 20, 15];
const ORDERS = [
  [34, 22, 12],
  [44, 26, 16],
  [30, 30, 14],
  [52, 28, 22],
  [58, 34, 26],
  [40, 22, 20],
  [26, 18, 12]
];

function Figure({ paint, index, figure: [name, value, change] }) {
  const fill = [paint.secondary, paint.surface, paint.surface][index];
  const stroke =
    index === 0 ? paint.getTextColor(fill) : paint.tintOn(fill, paint.nth(index - 1), true);
  return (
    <Box at={[124 + index * 220, 116, 204, 124]} r={18} fill={fill} lift={6}>
      <Label at={[20, 32]} size={13} text={name} />
      <Label at={[19, 72]} size={35} face="round" text={value} />
      <Pictogram at={[26, 98]} name="up" size={14} />
      <Label at={[38, 103]} size={13} face="bold" text={change} />
      <Shape
        d={curve(
          spread(
            108,
            76,
            TRENDS[index].map((y) => y + 86)
          )
        )}
        stroke={stroke}
        width={3}
      />
    </Box>
  );
}

function Revenue({ paint, copy }) {
  const seriesColors = [paint.primary, paint.secondary];
  // Thin lines need the contrast of large type.
  const color = (index) => paint.tintOn(paint.surface, seriesColors[index], true);
  const points = spread(62, 556, THIS_YEAR);
  const [x, y] = points[7];
  return (
    <Box at={[124, 256, 644, 264]} r={18} fill={paint.surface} lift={6}>
      <Label at={[22, 36]} size={17} face="bold" text={copy.revenue} />
      <Legend at={[200, 35]} step={[100, 0]} size={12} names={copy.years} colorAt={color} />
      <Rule d={times(4, (n) => `M62 ${74 + n * 50}H618`)} opacity={0.1} />
      <Label at={[50, 78]} size={11} leading={50 / 11} align="end" soft text={copy.scale} />
      <Shape d={`${curve(points)}V224H62Z`} fill={down(fade(paint.primary, 0.55, 0.02))} />
      <Shape d={curve(spread(62, 556, LAST_YEAR))} stroke={color(1)} width={3.5} dash={[7, 9]} />
      <Shape d={curve(points)} stroke={color(0)} width={4.5} />
      <Rule d={`M${x} ${y}V224`} opacity={0.35} />
      <Shape d={circle(x, y, 7)} fill={paint.surface} stroke={color(0)} width={4} />
      <Pill
        at={[x - 40, y - 46, 80, 30]}
        fill={paint.getTextColor(paint.surface)}
        text={copy.peak}
      />
      {copy.months.map((month, index) => (
        <Label
          key={month}
          at={[points[index * 2 + 1][0], 246]}
          size={11}
          align="middle"
          soft
          text={month}
        />
      ))}
    </Box>
  );
}

export default function Dashboard({ paint, copy }) {
  const { surface, primary } = paint;
  const color = paint.shapesOn(surface);
  const block = (day, part) =>
    rect(
      24 + day * 37,
      194 - sumOf(ORDERS[day].slice(0, part + 1)) * 1.12,
      24,
      ORDERS[day][part] * 1.12 - 2.5,
      5
    );
  return (
    <>
      <Box at={[24, 32, 76, 736]} r={24} fill={primary} lift={8}>
        <Mark at={[38, 42]} size={34} />
        <Box at={[14, 164, 48, 48]} r={15} fill={surface} />
        {MENU.map((name, index) => (
          <Pictogram
            key={name}
            at={[38, 128 + index * 60]}
            name={name}
            on={index === 1 ? surface : primary}
          />
        ))}
        <Pictogram at={[38, 696]} name="sun" />
      </Box>
      <Label at={[125, 44]} size={11} caps soft text={copy.overview} />
      <Brand at={[124, 54, 400, 50]} size={36} />
      <Pill at={[548, 50, 110, 40]} fill={surface} text={copy.period} />
      <Pill at={[668, 50, 100, 40]} fill={paint.accent} text={copy.share} />
      {copy.figures.map((figure, index) => (
        <Figure key={index} paint={paint} index={index} figure={figure} />
      ))}
      <Revenue paint={paint} copy={copy} />
      <Box at={[124, 536, 334, 232]} r={18} fill={surface} lift={6}>
        <Label at={[22, 36]} size={17} face="bold" text={copy.channelsLabel} />
        <Donut at={[96, 134]} inner={46} outer={75} shares={CHANNELS} colorAt={color} />
        <Label at={[96, 142]} size={23} face="round" align="middle" text={copy.visits} />
        <Legend
          at={[192, 90]}
          step={[0, 32]}
          names={copy.channels}
          colorAt={color}
          width={122}
          values={CHANNELS.map((share) => `${share}%`)}
        />
      </Box>
      <Box at={[474, 536, 294, 232]} r={18} fill={surface} lift={6}>
        <Label at={[22, 36]} size={17} face="bold" text={copy.orders} />
        {range(3).map((part) => (
          <DataShape
            key={part}
            d={times(7, (day) => block(day, part))}
            fill={color(paint.series.length > 5 ? part + 3 : part)}
          />
        ))}
        {copy.days.map((day, index) => (
          <Label key={index} at={[36 + index * 37, 213]} size={11} align="middle" soft text={day} />
        ))}
      </Box>
    </>
  );
}
