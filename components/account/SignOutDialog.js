import { useTranslation } from 'react-i18next';
import useAccount from '../../hooks/useAccount.js';
import useAccountTask from '../../hooks/useAccountTask.js';
import useSync from '../../hooks/useSync.js';
import ConfirmDialog from '../ConfirmDialog.js';
import Notice from '../Notice.js';

export default function SignOutDialog({ onClose }) {
  const { t } = useTranslation();
  const { pending, failed } = useSync();
  const leave = useAccountTask(useAccount().signOut, t('account.signOut.done'));
  const count = pending + failed;

  return (
    <ConfirmDialog
      visible
      title={t('account.signOut.title')}
      message={t('account.signOut.message')}
      confirmLabel={t('account.signOut.action')}
      onConfirm={leave.run}
      onClose={onClose}
    >
      {count > 0 && <Notice tone="warning" message={t('account.signOut.unsent', { count })} />}
    </ConfirmDialog>
  );
}
