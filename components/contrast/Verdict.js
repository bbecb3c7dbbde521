import { useTranslation } from 'react-i18next';
import StatusMark from '../StatusMark.js';

export const verdictKey = (passes) => (passes ? 'contrast.pass' : 'contrast.fail');

export default function Verdict({ passes }) {
  const { t } = useTranslation();
  return <StatusMark tone={passes ? 'success' : 'danger'} label={t(verdictKey(passes))} />;
}
