import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AccountPanel from '../components/account/AccountPanel.js';
import AppText from '../components/AppText.js';
import BrandMark from '../components/BrandMark.js';
import ListRow from '../components/ListRow.js';
import Panel from '../components/Panel.js';
import ProStatusPanel from '../components/ProStatusPanel.js';
import Screen from '../components/Screen.js';
import SyncBanner from '../components/SyncBanner.js';
import { ROUTES } from '../constants/routes.js';
import { themed } from '../hooks/useTheme.js';

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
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
      <View style={styles.brand}>
        <BrandMark size={40} />
        <AppText variant="caption" tone="muted" centered>
          {t('settings.version', { version: Constants.expoConfig.version })}
        </AppText>
      </View>
    </Screen>
  );
}

const useStyles = themed(({ space }) => ({ brand: { alignItems: 'center', gap: space.sm } }));
