import { useTranslation } from 'react-i18next';
import useExtraction from '../../hooks/useExtraction.js';
import AppText from '../AppText.js';

export default function DotHint() {
  const { t } = useTranslation();
  const selected = useExtraction((state) => state.selected);
  return (
    <AppText accessibilityLiveRegion="polite" variant="caption" tone="muted" centered>
      {selected === null ? t('extract.dragHint') : t('extract.tapHint', { number: selected + 1 })}
    </AppText>
  );
}
