import { useTranslation } from 'react-i18next';

/** What a screen reader says for a control that may show the Pro lock. */
export default function useProLabel(label, locked) {
  const { t } = useTranslation();
  return locked ? t('common.needsPro', { label }) : label;
}
