import { useTranslation } from 'react-i18next';
import useFilters, { clearChips, hasChips, resetFilters } from '../../hooks/useFilters.js';
import AppText from '../AppText.js';
import EmptyState from '../EmptyState.js';
import SummaryRow from './SummaryRow.js';

/** `compact` renders one line, so that the suggestions under it show without scrolling. */
export default function NoMatches({ compact }) {
  const { t } = useTranslation();
  const isFiltered = useFilters(({ query }) => hasChips(query));
  const action = {
    label: t('explore.clearFilters'),
    // The typed text is cleared only when no other filter is set.
    onPress: () => (isFiltered ? clearChips() : resetFilters())
  };

  return compact ? (
    <SummaryRow action={action}>
      <AppText role="heading" variant="label" tone="muted">
        {t('explore.noMatches')}
      </AppText>
    </SummaryRow>
  ) : (
    <EmptyState
      icon="search"
      title={t('explore.noMatches')}
      message={t(isFiltered ? 'explore.noMatchesForFilters' : 'explore.noMatchesForText')}
      action={action}
    />
  );
}
