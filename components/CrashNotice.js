import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import EmptyState from './EmptyState.js';
import Screen from './Screen.js';

export default function CrashNotice({ onRestart }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <StatusBar style="auto" />
      <EmptyState
        icon="bandage-outline"
        title={t('extract.crash.title')}
        message={t('extract.crash.message')}
        action={{ label: t('extract.crash.restart'), variant: 'primary', onPress: onRestart }}
      />
    </Screen>
  );
}
