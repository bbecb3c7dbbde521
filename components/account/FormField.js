import { useController } from 'react-hook-form';
import Field from '../Field.js';

/** A Field bound to a useAccountForm. Return moves to the field named `next`, or submits. */
export default function FormField({
  form,
  name,
  validate,
  next,
  clean = (text) => text,
  ...props
}) {
  const { field, fieldState } = useController({ control: form.control, name, rules: { validate } });
  return (
    <Field
      ref={field.ref}
      value={field.value}
      onChangeText={(text) => field.onChange(clean(text))}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint={next ? 'next' : 'done'}
      submitBehavior="submit"
      blurOnSubmit={false}
      onSubmitEditing={() => (next ? form.focus(next) : form.submit())}
      {...props}
    />
  );
}
