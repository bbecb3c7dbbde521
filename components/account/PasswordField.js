import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../../libs/account/rules.js';
import IconButton from '../IconButton.js';
import FormField from './FormField.js';

/** `isNew` applies the length rule and lets the phone suggest a password. */
export default function PasswordField({ isNew, ...props }) {
  const { t } = useTranslation();
  const [isShown, setShown] = useState(false);

  function validate(text) {
    const { length } = Array.from(text);
    if (length > MAX_PASSWORD_LENGTH) {
      return t('account.invalid.longPassword', { count: MAX_PASSWORD_LENGTH });
    }
    if (isNew && length < MIN_PASSWORD_LENGTH) {
      return t('account.invalid.shortPassword', { count: MIN_PASSWORD_LENGTH });
    }
    return length > 0 || t('account.invalid.password');
  }

  return (
    <FormField
      name="password"
      label={t('account.fields.password')}
      hint={isNew && t('account.fields.passwordHint', { count: MIN_PASSWORD_LENGTH })}
      validate={validate}
      secureTextEntry={!isShown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          tone="muted"
          label={t(isShown ? 'account.fields.hidePassword' : 'account.fields.showPassword')}
          onPress={() => setShown(!isShown)}
        />
      }
      {...props}
    />
  );
}
