import { useTranslation } from 'react-i18next';
import { Button, Text, View } from 'react-native';

export default function CrashNotice({ onRestart }) {
  const { t } = useTranslation();
  return (
    <View role="alert" style={{ flex: 1, justifyContent: 'center', padding: 24 }}>
      <Text>{t('extract.crash.title')}</Text>
      <Text>{t('extract.crash.body')}</Text>
      <Button title={t('extract.crash.restart')} onPress={onRestart} />
    </View>
  );
}
