import { useTranslation } from 'react-i18next';
import useExportTask, { makeFile } from '../../hooks/useExportTask.js';
import Button from '../Button.js';
import ListRow from '../ListRow.js';
import Notice from '../Notice.js';
import Sheet from '../Sheet.js';

export default function ArtworkExportSheet({ visible, onClose, title, formats }) {
  const { t } = useTranslation();
  const task = useExportTask();
  return (
    <Sheet flush visible={visible} title={t('exports.title')} onClose={onClose}>
      {formats.map((format) => (
        <ListRow
          key={format.id}
          title={format.label}
          detail={format.detail}
          trailing={
            <Button
              compact
              label={t('exports.share')}
              aria-label={t('exports.shareNamed', { name: format.label })}
              busy={task.isRunning('share', format.id)}
              onPress={() => task.shareFile(format.id, () => makeFile(title, format))}
            />
          }
        />
      ))}
      {task.failure && <Notice tone="error" message={t('exports.failed.share')} />}
    </Sheet>
  );
}
