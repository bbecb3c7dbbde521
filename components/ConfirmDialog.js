import { useTranslation } from 'react-i18next';
import Button from './Button.js';
import Dialog from './Dialog.js';

export default function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  destructive,
  busy,
  onConfirm,
  onClose,
  ...props
}) {
  const { t } = useTranslation();
  return (
    <Dialog
      {...props}
      onClose={onClose}
      actions={
        <>
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            busy={busy}
            onPress={() => onConfirm()}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="plain"
            onPress={() => onClose()}
          />
        </>
      }
    />
  );
}
