import { ScrollView, View } from 'react-native';
import { themed } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import Tappable from './Tappable.js';

/** Tabs for `options` of `{ value, label }`. They share the width, and scroll if they need more. */
export default function UnderlineTabs({ label, options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.bar, style]}
      contentContainerStyle={styles.row}
    >
      <View role="tablist" aria-label={label} style={styles.row}>
        {options.map((option) => {
          const isChosen = option.value === value;
          return (
            <Tappable
              key={option.value}
              role="tab"
              label={option.label}
              aria-selected={isChosen}
              onPress={() => onChange(option.value)}
              style={[styles.tab, isChosen && styles.chosen]}
            >
              <AppText variant="label" tone={isChosen ? 'accent' : 'muted'} style={styles.label}>
                {option.label}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = themed(({ colors, fonts, size, space }) => ({
  bar: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderBottomColor: colors.line },
  row: { flexGrow: 1, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    minHeight: size.touch,
    minWidth: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent'
  },
  chosen: { borderBottomColor: colors.accent },
  label: { fontFamily: fonts.semibold, fontSize: 14 }
}));
