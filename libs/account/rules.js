// The forms and the server's schemas both read these.
const EMAIL_PATTERN = /^[^\s@,;:<>()[\]"\\\p{Cc}]+@(?:[\p{L}\p{N}-]+\.)+[\p{L}\p{N}-]{2,}$/u;
const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;
export const RESET_CODE_LENGTH = 8;
export const RESET_CODE_PATTERN = new RegExp(`^[0-9]{${RESET_CODE_LENGTH}}$`);
export const RESET_CODE_MINUTES = 15;

export const normalizeEmail = (text) => text.trim().toLowerCase();

export function isEmail(text) {
  const email = normalizeEmail(text);
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email);
}
