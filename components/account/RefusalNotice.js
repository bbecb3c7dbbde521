import { useTranslation } from 'react-i18next';
import useAccountTask from '../../hooks/useAccountTask.js';
import { retryRefused } from '../../hooks/useSync.js';
import Notice from '../Notice.js';

/** Retries one refused record, or all of them when there is no `recordId`. */
export default function RefusalNotice({ recordId, ...props }) {
  const { t } = useTranslation();
  const retry = useAccountTask(() => retryRefused(recordId));
  return <Notice tone="error" action={{ label: t('sync.retry'), onPress: retry.run }} {...props} />;
}
