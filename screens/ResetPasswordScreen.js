import { useState } from 'react';
import AskForCodeForm from '../components/account/AskForCodeForm.js';
import NewPasswordForm from '../components/account/NewPasswordForm.js';

export default function ResetPasswordScreen({ route }) {
  const [{ email, isSent }, setStep] = useState({
    email: route.params?.email ?? '',
    isSent: false
  });
  return isSent ? (
    <NewPasswordForm email={email} onChangeEmail={() => setStep({ email, isSent: false })} />
  ) : (
    <AskForCodeForm email={email} onSent={(sentTo) => setStep({ email: sentTo, isSent: true })} />
  );
}
