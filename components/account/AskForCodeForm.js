import { useTranslation } from 'react-i18next';
import useAccount from '../../hooks/useAccount.js';
import useAccountForm from '../../hooks/useAccountForm.js';
import { normalizeEmail } from '../../libs/account/rules.js';
import AccountPage from './AccountPage.js';
import EmailField from './EmailField.js';
import SubmitButton from './SubmitButton.js';

export default function AskForCodeForm({ email, onSent }) {
  const { t } = useTranslation();
  const { requestResetCode } = useAccount();
  const form = useAccountForm({ email }, async (values) => {
    await requestResetCode(values);
    onSent(normalizeEmail(values.email));
  });

  return (
    <AccountPage heading={t('account.reset.heading')} message={t('account.reset.message')}>
      <EmailField form={form} />
      <SubmitButton form={form} label={t('account.reset.send')} />
    </AccountPage>
  );
}
