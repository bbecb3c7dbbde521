import { ScrollView, View } from 'react-native';
import { themed } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import Overlay from './Overlay.js';

/** A centered question. `actions` are Buttons, stacked with the main one first. */
export default function Dialog({ visible, title, message, onClose, actions, children }) {
  const styles = useStyles();
  return (
    <Overlay visible={visible} label={title} onClose={onClose} style={styles.center}>
      <View style={styles.dialog}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.body}
        >
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {!!message && <AppText tone="muted">{message}</AppText>}
          {children}
          <View style={styles.actions}>{actions}</View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = themed(({ colors, radius, shadow, space }) => ({
  center: { justifyContent: 'center', alignItems: 'center', padding: space.lg },
  dialog: {
    width: '100%',
    maxWidth: 380,
    flexShrink: 1,
    backgroundColor: colors.panel,
    borderRadius: radius.sheet,
    ...shadow.floating
  },
  body: { gap: space.md, padding: space.xl, paddingBottom: space.lg },
  actions: { gap: space.sm, marginTop: space.sm }
}));
