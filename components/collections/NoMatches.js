import { useTranslation } from 'react-i18next';
import EmptyState from '../EmptyState.js';

export default function NoMatches() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      title={t('collections.noMatches.title')}
      message={t('collections.noMatches.message')}
    />
  );
}
