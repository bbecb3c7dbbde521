import { memoize } from '../../libs/memoize.js';
import {
  Brand,
  Label,
  Mark,
  Place,
  Rule,
  Shadow,
  Shape,
  circle,
  polar,
  range,
  sector,
  spokes,
  sumOf,
  times
} from '../kit/index.js';
import DataShape from '../props/DataShape.js';
import Legend from '../props/Legend.js';

const CENTER = [474, 464];
const WEEKS = 52;
const HUB = 86;
const REACH = 176;

function getCropWeight(week, crop, crops) {
  const season = Math.cos((week / WEEKS - 0.24 - (crop / crops) * 0.84) * 2 * Math.PI);
  return 0.13 + Math.max(0, season) ** 3 * (1 + 0.22 * Math.sin(week * 1.7 + crop * 2));
}

/** For each crop, its share of every week's bar. */
function barsFor(crops) {
  const weeks = range(WEEKS).map((week) =>
    range(crops).map((crop) => getCropWeight(week, crop, crops))
  );
  const scale = REACH / Math.max(...weeks.map(sumOf));
  const radius = (week, count) => HUB + sumOf(weeks[week].slice(0, count)) * scale;
  const angle = (week) => (week * 360) / WEEKS;
  return range(crops).map((crop) =>
    times(WEEKS, (week) =>
      sector(
        ...CENTER,
        radius(week, crop),
        radius(week, crop + 1) - 1,
        angle(week + 0.09),
        angle(week + 0.91)
      )
    )
  );
}

const getBarPaths = memoize(barsFor);

export default function YearWheel({ paint, copy }) {
  const { surface, primary } = paint;
  const crops = copy.crops.slice(0, paint.series.length);
  return (
    <>
      <Shadow d={(by) => circle(...CENTER, 302 + by)} lift={14} />
      <Shape d={circle(...CENTER, 302)} fill={primary} />
      <Shape d={circle(...CENTER, 272)} fill={surface} />
      <Rule d={spokes(...CENTER, 273, 301, 12)} on={primary} opacity={0.5} />
      {copy.months.map((month, index) => {
        const angle = index * 30 + 15;
        const isLow = angle > 90 && angle < 270;
        return (
          <Place key={month} at={polar(...CENTER, 287, angle)} turn={isLow ? angle + 180 : angle}>
            <Label at={[0, 4.5]} size={12} align="middle" caps on={primary} text={month} />
          </Place>
        );
      })}
      <Place on={surface}>
        <Rule
          d={spokes(...CENTER, HUB, 272, 12) + times(3, (n) => circle(...CENTER, 132 + n * 46))}
          opacity={0.12}
        />
        {getBarPaths(crops.length).map((d, crop) => (
          <DataShape key={crop} d={d} fill={paint.nth(crop)} />
        ))}
        <Label
          at={[CENTER[0], CENTER[1] + 10]}
          size={54}
          face="round"
          align="middle"
          text={copy.total}
        />
        <Label
          at={[CENTER[0], CENTER[1] + 34]}
          size={10.5}
          align="middle"
          caps
          soft
          text={copy.unit}
        />
      </Place>
      <Label
        at={[38, 92]}
        size={62}
        face="round"
        leading={0.96}
        tracking={-0.02}
        text={copy.headline}
      />
      <Label at={[40, 188]} size={14} leading={1.5} soft text={copy.lead} />
      <Mark at={[744, 62]} size={32} tint={primary} />
      <Brand at={[480, 36, 234, 52]} size={22} align="end" />
      <Legend
        at={[40, 786 - crops.length * 28]}
        step={[0, 28]}
        size={15}
        names={crops}
        colorAt={paint.nth}
      />
    </>
  );
}
