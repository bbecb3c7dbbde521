import { useTranslation } from 'react-i18next';
import useSavedEntry from '../../hooks/useSavedEntry.js';
import Button from '../Button.js';

export default function SaveEntryButton({ entry, style }) {
  const { t } = useTranslation();
  const { isSaved, toggleEntry } = useSavedEntry(entry.id);
  return (
    <Button
      variant="secondary"
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      label={t(isSaved ? 'detail.saved' : 'common.save')}
      onPress={toggleEntry}
      style={style}
    />
  );
}
