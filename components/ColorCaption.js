import { StyleSheet, View } from 'react-native';
import AppText from './AppText.js';

/** A color's HEX over its name, in `ink`, for use on a band of that color. */
export default function ColorCaption({ hex, name, ink, variant = 'heading' }) {
  return (
    <View style={styles.caption}>
      <AppText variant={variant} color={ink} numberOfLines={1} maxFontSizeMultiplier={1.5}>
        {hex}
      </AppText>
      <AppText variant="label" color={ink} numberOfLines={1}>
        {name || ' '}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ caption: { flex: 1, justifyContent: 'center' } });
