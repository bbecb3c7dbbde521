import { View } from 'react-native';
import { themed } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import Tappable from './Tappable.js';

/** One choice among a few `options` of `{ value, label }`. */
export default function Segmented({ label, options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isChosen && styles.chosen]}>
              <AppText variant="label" tone={isChosen ? 'text' : 'muted'} centered>
                {option.label}
              </AppText>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themed(({ colors, isDark, radius, shadow, size, space }) => ({
  track: { flexDirection: 'row', backgroundColor: colors.sunken, borderRadius: radius.control },
  target: { flex: 1, minHeight: size.touch, padding: space.xs },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: radius.control - space.xxs },
  chosen: { backgroundColor: isDark ? colors.ground : colors.panel, ...shadow.panel }
}));
