import { useTranslation } from 'react-i18next';
import useFilters, { clearChips, hasChips, resetFilters } from '../../hooks/useFilters.js';
import EmptyState from '../EmptyState.js';

/** `isBrief` drops the picture, so that the suggestions under it show without scrolling. */
export default function NoMatches({ isBrief }) {
  const { t } = useTranslation();
  const isFiltered = useFilters(({ query }) => hasChips(query));
  return (
    <EmptyState
      icon={isBrief ? undefined : 'search'}
      title={t('explore.noMatches')}
      message={
        !isBrief && t(isFiltered ? 'explore.noMatchesForFilters' : 'explore.noMatchesForText')
      }
      action={{
        label: t('explore.clearFilters'),
        compact: isBrief,
        // What was typed goes only when it is the one thing left to clear.
        onPress: () => (isFiltered ? clearChips() : resetFilters())
      }}
    />
  );
}
