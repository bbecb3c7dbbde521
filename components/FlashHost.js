import { useEffect, useRef } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useFlash from '../hooks/useFlash.js';
import useTheme, { themed } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

const ICONS = { success: 'checkmark-circle', error: 'alert-circle', info: 'information-circle' };

function Bubble({ message: { message, tone } }) {
  const styles = useStyles();
  return (
    <View role="status" style={styles.bubble}>
      <Icon name={ICONS[tone]} size={20} tone="onInverse" />
      <AppText variant="label" tone="onInverse" style={styles.words}>
        {message}
      </AppText>
    </View>
  );
}

/** Shows flash messages above the bottom bar and the keyboard. Touches pass through it. */
export default function FlashHost() {
  const { size, space } = useTheme();
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + size.tabBar + space.xl;
  const notice = useFlash();
  const host = useRef(null);

  useEffect(() => host.current.showMessage(notice), [notice]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.layer}>
      <View style={[styles.anchor, { marginBottom: bottom }]}>
        <FlashMessage
          ref={host}
          position="bottom"
          autoHide={false}
          canRegisterAsDefault={false}
          MessageComponent={Bubble}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themed(({ colors, radius, shadow, space }) => ({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  anchor: { flex: 1, marginHorizontal: space.lg },
  bubble: {
    maxWidth: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.inverse,
    borderRadius: radius.control,
    pointerEvents: 'none',
    ...shadow.floating
  },
  words: { flexShrink: 1 }
}));
