import { RESET_CODE_MINUTES } from '../../libs/account/rules.js';

export const resetMail = (address, code) => ({
  to: { address },
  subject: 'Your Smalt password reset code',
  text: [
    'Enter this code in Smalt to choose a new password:',
    code,
    `It works once, for ${RESET_CODE_MINUTES} minutes.`,
    'If you did not ask for it, ignore this message. Your password is unchanged.'
  ].join('\n\n')
});
