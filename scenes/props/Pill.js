import { Box, Label } from '../kit/index.js';

/** A button or a tag, with its text in the middle. */
export default function Pill({ at, fill, stroke, text, size = 13, caps }) {
  const [, , width, height] = at;
  return (
    <Box at={at} r={height / 2} fill={fill} stroke={stroke}>
      <Label
        at={[width / 2, height / 2 + size * 0.36]}
        size={size}
        face="bold"
        align="middle"
        text={text}
        caps={caps}
      />
    </Box>
  );
}
