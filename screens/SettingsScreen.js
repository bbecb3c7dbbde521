import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import AccountPanel from '../components/account/AccountPanel.js';
import AppText from '../components/AppText.js';
import ListRow from '../components/ListRow.js';
import Panel from '../components/Panel.js';
import ProStatusPanel from '../components/ProStatusPanel.js';
import Screen from '../components/Screen.js';
import SyncBanner from '../components/SyncBanner.js';
import { ROUTES } from '../constants/routes.js';

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <SyncBanner />
      <AccountPanel />
      <ProStatusPanel />
      <Panel flush title={t('settings.about')}>
        <ListRow
          icon="shield-checkmark-outline"
          title={t('settings.privacy')}
          detail={t('settings.privacyDetail')}
        />
        <ListRow
          icon="document-text-outline"
          title={t('settings.licenses')}
          detail={t('settings.licensesDetail')}
          onPress={() => navigation.navigate(ROUTES.licenses)}
        />
      </Panel>
      <AppText variant="caption" tone="muted" centered>
        {t('settings.version', { version: Constants.expoConfig.version })}
      </AppText>
    </Screen>
  );
}
