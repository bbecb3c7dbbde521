import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { MAX_FONT_SCALE } from '../constants/theme.js';
import useTheme, { themed } from '../hooks/useTheme.js';

/** The outlined text input under Field and SearchField. */
export default function InputBox({
  leading,
  trailing,
  invalid,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...props
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused, invalid && styles.invalid, style]}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        aria-invalid={invalid}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...props}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, inputStyle]}
      />
      {trailing}
    </View>
  );
}

const useStyles = themed(({ colors, fonts, radius, size, space }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.panel,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  leading: { marginLeft: space.md, marginRight: -space.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0
  },
  multiline: { minHeight: size.touch * 3, paddingVertical: space.md, textAlignVertical: 'top' }
}));
