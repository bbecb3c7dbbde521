import Button from '../Button.js';
import Notice from '../Notice.js';

export default function SubmitButton({ form, label }) {
  return (
    <>
      {!!form.failure && <Notice tone="error" message={form.failure} />}
      <Button label={label} busy={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
