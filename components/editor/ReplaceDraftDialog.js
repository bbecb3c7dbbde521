import { useTranslation } from 'react-i18next';
import useDraft, { dropWaitingDraft, takeWaitingDraft } from '../../hooks/useDraft.js';
import ConfirmDialog from '../ConfirmDialog.js';

export default function ReplaceDraftDialog() {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      destructive
      visible={useDraft(({ waiting }) => waiting !== null)}
      title={t('editor.replace.title')}
      message={t('editor.replace.message')}
      confirmLabel={t('editor.replace.confirm')}
      cancelLabel={t('editor.replace.keep')}
      onConfirm={takeWaitingDraft}
      onClose={dropWaitingDraft}
    />
  );
}
