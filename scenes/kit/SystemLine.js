import { useContext } from 'react';
import { Platform } from 'react-native';
import { TSpan, Text } from 'react-native-svg';
import { SYSTEM_FACE, isRightToLeft } from '../../libs/lettering/index.js';
import { RenderContext } from './contexts.js';

const FAMILY = Platform.select({ ios: 'System', default: 'sans-serif' });
const MIRRORED = { start: 'end', middle: 'middle', end: 'start' };
// Spare room, so that the phone never wraps the line itself.
const SLACK = 1.5;

// On a phone react-native-svg places glyphs one by one, which unjoins Arabic, unless the text has
// an inlineSize. Then the system lays it out in a box of that width, and x is the box's left edge.
function inPhoneBox(x, size, text, align) {
  const width = Math.ceil((SYSTEM_FACE.widthOf(text) * SLACK + 1) * size);
  const mirrored = Platform.OS === 'android' && isRightToLeft(text);
  return {
    x: { start: x, middle: x - width / 2, end: x - width }[align],
    inlineSize: width,
    textAnchor: mirrored ? MIRRORED[align] : align
  };
}

/** A line in a script that our typefaces lack, set in the system's own. */
export default function SystemLine({ at: [x, y], size, text, align, ink }) {
  const { simulateColor } = useContext(RenderContext);
  const position =
    Platform.OS === 'web' ? { x, textAnchor: align } : inPhoneBox(x, size, text, align);
  return (
    <Text fill={simulateColor(ink)} fontFamily={FAMILY} fontSize={size} fontWeight="bold">
      <TSpan y={y} {...position}>
        {text}
      </TSpan>
    </Text>
  );
}
