import { useTranslation } from 'react-i18next';
import useAccountTask from '../../hooks/useAccountTask.js';
import useSync, { retryRefused, syncNow } from '../../hooks/useSync.js';
import ListRow from '../ListRow.js';

export default function SyncNowRow() {
  const { t } = useTranslation();
  const { stalled, pending, failed } = useSync();
  const sync = useAccountTask(() => retryRefused().then(syncNow));

  function status() {
    if (sync.isBusy) return t('account.panel.syncing');
    if (pending + failed > 0) return t('account.panel.waiting', { count: pending + failed });
    return t(stalled ? 'account.panel.unreachable' : 'account.panel.upToDate');
  }

  return (
    <ListRow
      icon="sync-outline"
      title={t('account.panel.syncNow')}
      detail={status()}
      trailing={null}
      onPress={sync.run}
    />
  );
}
