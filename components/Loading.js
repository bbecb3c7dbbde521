import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import useTheme, { themed } from '../hooks/useTheme.js';
import AppText from './AppText.js';

export default function Loading({ label, style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const words = label ?? t('common.loading');
  return (
    <View style={[styles.loading, style]}>
      <ActivityIndicator aria-label={words} size="large" color={colors.accent} />
      <AppText aria-hidden variant="label" tone="muted" centered>
        {words}
      </AppText>
    </View>
  );
}

const useStyles = themed(({ space }) => ({
  loading: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl
  }
}));
