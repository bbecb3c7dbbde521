import { useTranslation } from 'react-i18next';
import AccountPage from '../components/account/AccountPage.js';
import EmailField from '../components/account/EmailField.js';
import PasswordField from '../components/account/PasswordField.js';
import SubmitButton from '../components/account/SubmitButton.js';
import SwitchForm from '../components/account/SwitchForm.js';
import { ROUTES } from '../constants/routes.js';
import useAccount from '../hooks/useAccount.js';
import useAccountForm from '../hooks/useAccountForm.js';

export default function CreateAccountScreen({ route }) {
  const { t } = useTranslation();
  const { register } = useAccount();
  const form = useAccountForm({ email: route.params?.email ?? '', password: '' }, register);

  return (
    <AccountPage
      heading={t('account.create.heading')}
      message={t('account.create.message')}
      footer={
        <SwitchForm
          form={form}
          prompt={t('account.create.switchPrompt')}
          label={t('account.signIn.submit')}
          to={ROUTES.signIn}
        />
      }
    >
      <EmailField form={form} next="password" />
      <PasswordField form={form} isNew />
      <SubmitButton form={form} label={t('account.create.submit')} />
    </AccountPage>
  );
}
