import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ROUTES } from '../../constants/routes.js';
import useAccount from '../../hooks/useAccount.js';
import { themed } from '../../hooks/useTheme.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import Panel from '../Panel.js';
import SignedInPanel from './SignedInPanel.js';

export default function AccountPanel() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { user, available, expiredEmail } = useAccount();

  if (!available) {
    return (
      <Panel title={t('account.unavailable.title')}>
        <AppText tone="muted">{t('account.unavailable.message')}</AppText>
      </Panel>
    );
  }
  if (user) return <SignedInPanel email={user.email} />;

  return (
    <Panel title={t('account.title')}>
      <AppText tone="muted">{t('account.panel.guest')}</AppText>
      <View style={styles.buttons}>
        <Button
          label={t('account.signIn.submit')}
          onPress={() => navigation.navigate(ROUTES.signIn, { email: expiredEmail })}
          style={styles.button}
        />
        <Button
          variant="secondary"
          label={t('account.create.submit')}
          onPress={() => navigation.navigate(ROUTES.createAccount)}
          style={styles.button}
        />
      </View>
    </Panel>
  );
}

const useStyles = themed(({ space }) => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, maxWidth: '100%' }
}));
