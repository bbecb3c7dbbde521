import { useIsFocused } from '@react-navigation/native';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themed } from '../hooks/useTheme.js';
import FlashHost from './FlashHost.js';

/**
 * What Sheet and Dialog share: a scrim, the keyboard and Android's back button. It steps aside
 * while another screen, such as the Paywall, is on top, so keep its state in the caller.
 * `isSharing` defers that: unmounting a Modal under the iOS share sheet leaves it blocking touches.
 */
export default function Overlay({
  visible,
  label,
  onClose,
  onBack = onClose,
  onPressOutside = onClose,
  clear,
  isSharing,
  style,
  children
}) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  if (!visible || (!isFocused && !isSharing)) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={() => onBack()}
    >
      <GestureHandlerRootView style={styles.fill}>
        <View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onPressOutside()}
          style={[styles.outside, !clear && styles.scrim]}
        />
        <KeyboardAvoidingView behavior="padding" style={styles.stage}>
          <View
            collapsable={false}
            onAccessibilityEscape={() => onBack()}
            style={[styles.stage, { marginTop: top }, style]}
          >
            {children}
          </View>
        </KeyboardAvoidingView>
        <FlashHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themed(({ colors }) => ({
  fill: { flex: 1 },
  outside: { position: 'absolute', inset: 0 },
  scrim: { backgroundColor: colors.scrim },
  stage: { flex: 1, pointerEvents: 'box-none' }
}));
