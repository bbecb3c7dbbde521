import { Box, Label, Shape, circle, graphite, isDark, rect, shift, times } from '../kit/index.js';

const SCREEN = [9, 9, 292, 632];

/** A phone of 310 × 650, whose children are drawn on its screen. */
export default function Phone({ paint, at, turn, fill, time, children }) {
  const body = graphite(paint);
  const ink = paint.getTextColor(fill);
  const signal = times(4, (n) => rect(218 + n * 5, 27 - n * 2.4, 3.2, 4 + n * 2.4, 1));
  return (
    <Box
      at={[...at, 310, 650]}
      r={50}
      fill={body}
      stroke={shift(body, isDark(paint.background) ? 0.4 : 0.25)}
      lift={24}
      turn={turn}
    >
      <Shape
        d={rect(-4, 130, 4, 44, 2) + rect(-4, 186, 4, 44, 2) + rect(310, 160, 4, 70, 2)}
        fill={body}
      />
      <Box at={SCREEN} r={42} fill={fill}>
        <Label at={[30, 31]} size={13} face="bold" text={time} />
        <Shape d={circle(146, 25, 8)} fill={body} />
        <Shape d={signal + rect(244, 20, 21, 11, 3.5) + rect(266, 23.5, 2, 4, 1)} fill={ink} />
        {children}
      </Box>
    </Box>
  );
}
