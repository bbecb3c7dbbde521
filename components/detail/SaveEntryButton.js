import { useTranslation } from 'react-i18next';
import { flash } from '../../hooks/useFlash.js';
import { toggleSaved, useIsSaved } from '../../hooks/useSavedItems.js';
import useWrite from '../../hooks/useWrite.js';
import Button from '../Button.js';

export default function SaveEntryButton({ entry, style }) {
  const { t } = useTranslation();
  const write = useWrite();
  const isSaved = useIsSaved(entry.id);

  async function toggle() {
    await toggleSaved(entry.id);
    flash(t(isSaved ? 'detail.entryRemoved' : 'detail.entrySaved'));
  }

  return (
    <Button
      variant="secondary"
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      label={t(isSaved ? 'detail.saved' : 'common.save')}
      onPress={() => write(toggle)}
      style={style}
    />
  );
}
