import { t } from 'i18next';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

// Refusals that are about one field show beside it. The rest show above the button.
const FIELD_OF_REFUSAL = { emailTaken: 'email', wrongCode: 'code' };

export const describeAccountError = ({ code, details }) =>
  t([`account.errors.${code}`, 'account.errors.other'], {
    count: Math.ceil(details?.retryAfterMs / 60000) || 1
  });

/** A form whose valid values go to `action`. A refusal is shown, and what was typed stays. */
export default function useAccountForm(defaultValues, action) {
  const form = useForm({ defaultValues });
  const { errors, isSubmitting } = form.formState;

  const send = form.handleSubmit(async (values) => {
    Keyboard.dismiss();
    try {
      await action(values);
    } catch (error) {
      form.setError(FIELD_OF_REFUSAL[error.code] ?? 'root', {
        message: describeAccountError(error)
      });
    }
  });

  return {
    control: form.control,
    focus: form.setFocus,
    typed: form.getValues,
    failure: errors.root?.message,
    isSubmitting,
    submit: () => !isSubmitting && send()
  };
}
