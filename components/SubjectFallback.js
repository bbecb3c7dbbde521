import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EmptyState from './EmptyState.js';
import Loading from './Loading.js';
import Screen from './Screen.js';

/** The whole screen for a subject of useSubject that is not ready. */
export default function SubjectFallback({ subject: { status, retry } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      {status === 'loading' ? (
        <Loading />
      ) : status === 'failed' ? (
        <EmptyState
          icon="alert-circle-outline"
          title={t('common.libraryFailed')}
          action={{ label: t('common.retry'), onPress: () => retry() }}
        />
      ) : (
        <EmptyState
          icon="color-palette-outline"
          title={t('common.missing.title')}
          message={t('common.missing.message')}
          action={{ label: t('common.missing.action'), onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  );
}
