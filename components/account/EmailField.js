import { useTranslation } from 'react-i18next';
import { isEmail } from '../../libs/account/rules.js';
import FormField from './FormField.js';

export default function EmailField(props) {
  const { t } = useTranslation();
  return (
    <FormField
      name="email"
      label={t('account.fields.email')}
      validate={(text) => isEmail(text) || t('account.invalid.email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      {...props}
    />
  );
}
