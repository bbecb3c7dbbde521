import Ionicons from '@expo/vector-icons/Ionicons';
import useTheme from '../hooks/useTheme.js';

/** Decoration only: the control or text beside it carries the meaning. */
export default function Icon({ name, size = 22, tone = 'text', color, style }) {
  const { colors } = useTheme();
  return (
    <Ionicons aria-hidden name={name} size={size} color={color ?? colors[tone]} style={style} />
  );
}
