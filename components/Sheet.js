import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themed } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';
import Overlay from './Overlay.js';

const SLIDE_DISTANCE = 48;
const SLIDE_IN = {
  toValue: 0,
  duration: 160,
  easing: Easing.out(Easing.cubic),
  useNativeDriver: true
};

function Surface({ children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const startOffset = useReducedMotion() ? 0 : SLIDE_DISTANCE;
  const [translateY] = useState(() => new Animated.Value(startOffset));
  useEffect(() => {
    const animation = Animated.timing(translateY, SLIDE_IN);
    animation.start();
    return animation.stop;
  }, [translateY]);
  return (
    <Animated.View style={[styles.sheet, { paddingBottom: bottom, transform: [{ translateY }] }]}>
      {children}
    </Animated.View>
  );
}

/**
 * A bottom sheet whose children scroll between its title and `footer`. `flush` drops the side
 * padding for rows; `clear` leaves the colors behind it undimmed. `onBack` adds a back arrow and
 * handles Android's back button instead of `onClose`.
 */
export default function Sheet({
  visible,
  title,
  onClose,
  onBack,
  onPressOutside,
  footer,
  flush,
  clear,
  isSharing,
  children,
  ...scrollProps
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Overlay
      visible={visible}
      label={title}
      onClose={onClose}
      onBack={onBack}
      onPressOutside={onPressOutside}
      clear={clear}
      isSharing={isSharing}
      style={styles.dock}
    >
      <Surface>
        <View style={styles.header}>
          {onBack && (
            <IconButton icon="arrow-back" label={t('common.back')} onPress={() => onBack()} />
          )}
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={2}
            style={[styles.title, !onBack && styles.leadingTitle]}
          >
            {title}
          </AppText>
          <IconButton
            icon="close"
            tone="muted"
            label={t('common.close')}
            onPress={() => onClose()}
          />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={flush ? styles.flushBody : styles.body}
          {...scrollProps}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Surface>
    </Overlay>
  );
}

const useStyles = themed(({ colors, radius, shadow, size, space }) => ({
  dock: { justifyContent: 'flex-end', alignItems: 'center', paddingTop: space.xl },
  sheet: {
    width: '100%',
    maxWidth: size.content,
    flexShrink: 1,
    backgroundColor: colors.panel,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    ...shadow.floating
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.sm,
    paddingHorizontal: space.xs
  },
  title: { flex: 1 },
  leadingTitle: { paddingLeft: space.md },
  body: { gap: space.md, padding: space.lg, paddingTop: space.xs },
  flushBody: { paddingBottom: space.sm },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.line
  }
}));
