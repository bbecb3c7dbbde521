import { useTranslation } from 'react-i18next';
import useAccount from '../hooks/useAccount.js';
import RefusalNotice from './account/RefusalNotice.js';

/** Offers another try when the server refused this record, and is nothing otherwise. */
export default function SyncRetry({ record, style }) {
  const { t } = useTranslation();
  const { user } = useAccount();
  if (record.syncState !== 'failed' || record.ownerId !== user?.id) return null;
  return <RefusalNotice recordId={record.id} message={t('sync.refusedRecord')} style={style} />;
}
