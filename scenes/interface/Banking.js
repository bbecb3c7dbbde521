import {
  Box,
  Label,
  Mark,
  PAPER,
  Pictogram,
  Place,
  Rule,
  Shape,
  apart,
  blendKeepingHue,
  circle,
  mix,
  rect,
  sector,
  steel,
  times
} from '../kit/index.js';
import DataShape from '../props/DataShape.js';
import Lockup from '../props/Lockup.js';
import Phone from '../props/Phone.js';
import Pill from '../props/Pill.js';

const ACTIONS = ['up', 'down', 'swap', 'plus'];
const PAYMENTS = ['cup', 'down', 'bag'];
const DAILY_SPEND = [52, 84, 64, 104, 132, 74, 44];
const BUDGET_USED = [0.78, 0.52, 0.34];

function BankCard({ paint, copy }) {
  const color = paint.shapesOn(paint.primary);
  return (
    <Box at={[20, 190, 252, 148]} r={16} fill={paint.primary} lift={7} finish={PAPER} clip>
      <Shape d={circle(252, 0, 108)} fill={color(0)} />
      <Shape d={sector(252, 148, 34, 72, 270, 360)} fill={color(1)} />
      <Mark at={[212, 38]} size={32} on={color(0)} />
      <Box at={[20, 24, 36, 27]} r={6} fill={steel(paint)}>
        <Rule d="M0 9H12V18H0M36 9H24V18H36M12 0V27M24 0V27" opacity={0.4} />
      </Box>
      <Label at={[20, 104]} size={18} face="bold" tracking={0.06} text={copy.cardNumber} />
      <Label at={[20, 127]} size={10} caps text={copy.cardKind} />
    </Box>
  );
}

function Accounts({ paint, copy }) {
  const { surface, primary } = paint;
  const well = blendKeepingHue(surface, primary, 0.14);
  return (
    <>
      <Lockup at={[20, 54, 214, 42]} size={19} tint={primary} />
      <Pictogram at={[260, 75]} name="bell" size={22} />
      <Shape d={circle(267, 67, 4.5)} fill={paint.accent} />
      <Label at={[20, 126]} size={13} soft text={copy.balanceLabel} />
      <Label at={[19, 167]} size={39} face="round" text={copy.balance} />
      <BankCard paint={paint} copy={copy} />
      <Shape d={times(4, (n) => circle(46 + n * 66.6, 382, 24))} fill={well} />
      {ACTIONS.map((name, index) => (
        <Place key={name} at={[46 + index * 66.6, 382]}>
          <Pictogram at={[0, 0]} name={name} size={21} on={well} tint={primary} />
          <Label at={[0, 42]} size={11.5} align="middle" text={copy.actions[index]} />
        </Place>
      ))}
      <Label at={[20, 461]} size={15} face="bold" text={copy.recent} />
      <Label at={[272, 461]} size={12} face="bold" align="end" tint={primary} text={copy.seeAll} />
      {copy.payments.map(([name, when, amount], index) => (
        <Place key={name} at={[20, 476 + index * 47]}>
          <Box at={[0, 0, 37, 37]} r={12} fill={paint.nth(index + 1)}>
            <Pictogram at={[18.5, 18.5]} name={PAYMENTS[index]} size={19} />
          </Box>
          <Label at={[48, 16]} size={13} face="bold" text={name} />
          <Label at={[48, 32]} size={11} soft text={when} />
          <Label at={[252, 23]} size={13} face="bold" align="end" text={amount} />
        </Place>
      ))}
    </>
  );
}

function Spending({ paint, copy }) {
  const { surface, primary } = paint;
  const bar = (day) => rect(22 + day * 37, 356 - DAILY_SPEND[day], 26, DAILY_SPEND[day], 9);
  return (
    <>
      <Pictogram at={[28, 75]} name="back" size={22} />
      <Label at={[146, 81]} size={16} face="bold" align="middle" text={copy.spending} />
      <Label at={[22, 126]} size={13} text={copy.period} />
      <Label at={[21, 167]} size={39} face="round" text={copy.spent} />
      <Shape d={times(7, bar)} fill={mix(primary, paint.getTextColor(primary), 0.24)} />
      <Shape d={bar(4)} fill={paint.foilsFor(primary)(0)} />
      <Pill at={[155, 188, 56, 27]} fill={surface} size={12} text={copy.peak} />
      {copy.days.map((day, index) => (
        <Label key={index} at={[35 + index * 37, 377]} size={11} align="middle" text={day} />
      ))}
      <Box at={[0, 398, 292, 234.5]} r={[26, 26, 42, 42]} fill={surface}>
        <Label at={[22, 40]} size={15} face="bold" text={copy.budgetsLabel} />
        <Pictogram at={[262, 34]} name="plus" size={18} />
        {copy.budgets.map(([name, left], index) => (
          <Place key={name} at={[22, 74 + index * 50]}>
            <Label at={[0, 0]} size={13} face="bold" text={name} />
            <Label at={[248, 0]} size={12} align="end" soft text={left} />
            <Box at={[0, 10, 248, 10]} r={5} fill={apart(surface, 0.06)} />
            <DataShape
              d={rect(0, 10, 248 * BUDGET_USED[index], 10, 5)}
              fill={paint.shapesOn(surface)(index + 1)}
            />
          </Place>
        ))}
      </Box>
    </>
  );
}

export default function Banking({ paint, copy }) {
  return (
    <>
      <Shape d={circle(660, 170, 330)} fill={paint.secondary} />
      <Rule d={circle(660, 170, 390) + circle(660, 170, 640) + circle(660, 170, 700)} />
      <Shape d={sector(0, 800, 130, 270, 0, 90)} fill={paint.accent} />
      <Phone paint={paint} at={[72, 46]} fill={paint.surface} time={copy.time}>
        <Accounts paint={paint} copy={copy} />
      </Phone>
      <Phone paint={paint} at={[420, 104]} fill={paint.primary} time={copy.time}>
        <Spending paint={paint} copy={copy} />
      </Phone>
    </>
  );
}
