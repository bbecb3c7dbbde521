import { useTranslation } from 'react-i18next';
import useAccount from '../../hooks/useAccount.js';
import useAccountForm from '../../hooks/useAccountForm.js';
import useAccountTask from '../../hooks/useAccountTask.js';
import {
  RESET_CODE_LENGTH,
  RESET_CODE_MINUTES,
  RESET_CODE_PATTERN
} from '../../libs/account/rules.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import AccountPage from './AccountPage.js';
import FormField from './FormField.js';
import PasswordField from './PasswordField.js';
import SubmitButton from './SubmitButton.js';

// A pasted code may bring spaces or words with it.
const digitsOf = (text) => text.replace(/\D/g, '').slice(0, RESET_CODE_LENGTH);

export default function NewPasswordForm({ email, onChangeEmail }) {
  const { t } = useTranslation();
  const { requestResetCode, resetPassword } = useAccount();
  const form = useAccountForm({ code: '', password: '' }, (values) =>
    resetPassword({ ...values, email })
  );
  const resend = useAccountTask(() => requestResetCode({ email }), t('account.reset.resent'));

  return (
    <AccountPage
      heading={t('account.reset.sentHeading')}
      message={t('account.reset.sentMessage', { email, minutes: RESET_CODE_MINUTES })}
      footer={
        <>
          <Button
            variant="plain"
            compact
            label={t('account.reset.resend')}
            busy={resend.isBusy}
            onPress={resend.run}
          />
          <Button
            variant="plain"
            compact
            label={t('account.reset.changeEmail')}
            onPress={onChangeEmail}
          />
        </>
      }
    >
      <FormField
        form={form}
        name="code"
        next="password"
        label={t('account.fields.code', { count: RESET_CODE_LENGTH })}
        clean={digitsOf}
        validate={(code) =>
          RESET_CODE_PATTERN.test(code) || t('account.invalid.code', { count: RESET_CODE_LENGTH })
        }
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <PasswordField form={form} isNew label={t('account.fields.newPassword')} />
      <SubmitButton form={form} label={t('account.reset.submit')} />
      <AppText variant="caption" tone="muted" centered>
        {t('account.reset.signsOutOthers')}
      </AppText>
    </AccountPage>
  );
}
