import { useTranslation } from 'react-i18next';
import useExtraction, { resetDots } from '../../hooks/useExtraction.js';
import IconButton from '../IconButton.js';

/** For the header. It appears once a dot has been moved. */
export default function ResetDotsButton() {
  const { t } = useTranslation();
  const hasPicks = useExtraction((state) => state.colors.some((color) => color.isPicked));
  if (!hasPicks) return null;
  return (
    <IconButton icon="refresh" label={t('extract.resetDots')} tone="onHeader" onPress={resetDots} />
  );
}
