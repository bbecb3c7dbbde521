import { View } from 'react-native';
import useProLabel from '../hooks/useProLabel.js';
import { themed } from '../hooks/useTheme.js';
import Icon from './Icon.js';
import Tappable from './Tappable.js';

/** A round icon control. `filled` gives it the accent; in the header, pass tone="onHeader". */
export default function IconButton({ icon, label, tone, color, filled, locked, style, ...props }) {
  const styles = useStyles();
  const ink = { color, tone: filled ? 'onAccent' : tone };
  return (
    <Tappable
      label={useProLabel(label, locked)}
      style={[styles.button, filled && styles.filled, style]}
      {...props}
    >
      <Icon name={icon} size={filled ? 26 : 22} {...ink} />
      {locked && (
        <View style={styles.lock}>
          <Icon name="lock-closed" size={11} {...ink} />
        </View>
      )}
    </Tappable>
  );
}

const useStyles = themed(({ colors, radius, size, space }) => ({
  button: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round
  },
  filled: { width: size.button, height: size.button, backgroundColor: colors.accent },
  lock: { position: 'absolute', right: space.xs, bottom: space.xs }
}));
