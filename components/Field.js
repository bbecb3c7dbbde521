import { View } from 'react-native';
import { themed } from '../hooks/useTheme.js';
import useAnnouncement from '../hooks/useAnnouncement.js';
import AppText from './AppText.js';
import InputBox from './InputBox.js';

/** A labeled text input with its error or hint under it. Other props, and ref, reach the input. */
export default function Field({ label, hideLabel, error, hint, style, ...props }) {
  const styles = useStyles();
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <AppText variant="label" tone="muted" aria-hidden>
          {label}
        </AppText>
      )}
      <InputBox aria-label={label} invalid={!!error} {...props} />
      {!!error && (
        <AppText role="alert" variant="label" tone="danger">
          {error}
        </AppText>
      )}
      {!error && !!hint && (
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themed(({ space }) => ({ field: { gap: space.xs } }));
