import { useTranslation } from 'react-i18next';
import useAccount from '../hooks/useAccount.js';
import useSync from '../hooks/useSync.js';
import ExpiryNotice from './account/ExpiryNotice.js';
import RefusalNotice from './account/RefusalNotice.js';
import Notice from './Notice.js';

/**
 * The most pressing thing to know about sync, or nothing. A screen with a SyncRetry of its own
 * passes `hideRefused`.
 */
export default function SyncBanner({ hideRefused, style }) {
  const { t } = useTranslation();
  const { expiredEmail } = useAccount();
  const { stalled, pending, failed } = useSync();

  if (expiredEmail) return <ExpiryNotice style={style} />;
  if (stalled && pending > 0) {
    return <Notice tone="warning" icon="cloud-offline" message={t('sync.offline')} style={style} />;
  }
  if (failed > 0 && !hideRefused) {
    return <RefusalNotice message={t('sync.refused', { count: failed })} style={style} />;
  }
  return null;
}
