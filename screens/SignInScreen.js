import { useTranslation } from 'react-i18next';
import AccountPage from '../components/account/AccountPage.js';
import EmailField from '../components/account/EmailField.js';
import PasswordField from '../components/account/PasswordField.js';
import SubmitButton from '../components/account/SubmitButton.js';
import SwitchForm from '../components/account/SwitchForm.js';
import Button from '../components/Button.js';
import { ROUTES } from '../constants/routes.js';
import useAccount from '../hooks/useAccount.js';
import useAccountForm from '../hooks/useAccountForm.js';
import { themed } from '../hooks/useTheme.js';

export default function SignInScreen({ navigation, route }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { signIn } = useAccount();
  const form = useAccountForm({ email: route.params?.email ?? '', password: '' }, signIn);

  return (
    <AccountPage
      heading={t('account.signIn.heading')}
      message={t('account.signIn.message')}
      footer={
        <SwitchForm
          form={form}
          prompt={t('account.signIn.switchPrompt')}
          label={t('account.create.submit')}
          to={ROUTES.createAccount}
        />
      }
    >
      <EmailField form={form} next="password" />
      <PasswordField form={form} />
      <SubmitButton form={form} label={t('account.signIn.submit')} />
      <Button
        variant="plain"
        compact
        label={t('account.signIn.forgot')}
        onPress={() => navigation.navigate(ROUTES.resetPassword, { email: form.typed('email') })}
        style={styles.forgot}
      />
    </AccountPage>
  );
}

const useStyles = themed(({ space }) => ({ forgot: { marginVertical: -space.sm } }));
