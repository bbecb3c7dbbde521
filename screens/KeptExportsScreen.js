import { useTranslation } from 'react-i18next';
import EmptyState from '../components/EmptyState.js';
import KeptExportList from '../components/exports/KeptExportList.js';
import Screen from '../components/Screen.js';
import { ROUTES } from '../constants/routes.js';
import useAccount from '../hooks/useAccount.js';

export default function KeptExportsScreen({ navigation }) {
  const { t } = useTranslation();
  const { user } = useAccount();
  if (user) return <KeptExportList key={user.id} />;

  // Only a signed-in user is led here, but their session can end while they look.
  return (
    <Screen>
      <EmptyState
        icon="person-circle-outline"
        title={t('exports.list.signedOutTitle')}
        message={t('exports.list.signedOutMessage')}
        action={{
          label: t('common.screens.signIn'),
          onPress: () => navigation.navigate(ROUTES.signIn)
        }}
      />
    </Screen>
  );
}
