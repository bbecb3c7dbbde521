import { useNavigation } from '@react-navigation/native';
import AppText from '../AppText.js';
import Button from '../Button.js';

/** Swaps signing in for creating an account, or back, taking the typed address along. */
export default function SwitchForm({ form, prompt, label, to }) {
  const navigation = useNavigation();
  return (
    <>
      <AppText tone="muted" centered>
        {prompt}
      </AppText>
      <Button
        variant="plain"
        compact
        label={label}
        onPress={() => navigation.replace(to, { email: form.typed('email') })}
      />
    </>
  );
}
