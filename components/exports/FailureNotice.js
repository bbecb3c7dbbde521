import { useTranslation } from 'react-i18next';
import Notice from '../Notice.js';

export const reasonFor = (t, error) =>
  t([`exports.reasons.${error?.code}`, 'exports.reasons.other']);

/** What went wrong with an export, and why. It renders nothing when `failure` is null. */
export default function FailureNotice({ failure, ...props }) {
  const { t } = useTranslation();
  if (!failure) return null;
  return (
    <Notice
      tone="error"
      title={t(`exports.failed.${failure.action}`)}
      message={reasonFor(t, failure.error)}
      {...props}
    />
  );
}
