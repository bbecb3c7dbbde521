import { useTranslation } from 'react-i18next';
import { flash } from './useFlash.js';
import { toggleSaved, useIsSaved } from './useSavedItems.js';
import useWrite from './useWrite.js';

/** Whether a library entry is saved, and `toggleEntry`, which flashes its outcome. */
export default function useSavedEntry(entryId) {
  const { t } = useTranslation();
  const write = useWrite();
  const isSaved = useIsSaved(entryId);
  const toggleEntry = () =>
    write(async () => {
      await toggleSaved(entryId);
      flash(t(isSaved ? 'detail.entryRemoved' : 'detail.entrySaved'));
    });
  return { isSaved, toggleEntry };
}
