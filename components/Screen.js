import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useTheme, { themed } from '../hooks/useTheme.js';

/**
 * The frame under the header, clear of the keyboard, the notch and the home bar. It scrolls a
 * centered, padded column; with `scroll={false}` the children fill it. `footer` stays in view.
 */
export default function Screen({ children, footer, scroll = true, contentStyle, ...scrollProps }) {
  const { size } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const homeBar = isAboveTabs ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={insets.top + size.header}
      style={[styles.ground, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <View style={[styles.fill, !footer && { marginBottom: homeBar }]}>
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.column, styles.content, contentStyle]}
            {...scrollProps}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </View>
      {footer && (
        <View style={[styles.footer, { paddingBottom: homeBar }]}>
          <View style={[styles.column, styles.footerContent]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = themed(({ colors, size, space }) => ({
  ground: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: size.content, alignSelf: 'center' },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg },
  footer: { backgroundColor: colors.panel, borderTopWidth: 1, borderTopColor: colors.line },
  footerContent: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm }
}));
