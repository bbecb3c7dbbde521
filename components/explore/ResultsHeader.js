import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { resetFilters } from '../../hooks/useFilters.js';
import { themed } from '../../hooks/useTheme.js';
import AppText from '../AppText.js';
import Notice from '../Notice.js';
import FilterBar from './FilterBar.js';
import NearestLabel from './NearestLabel.js';
import NoMatches from './NoMatches.js';
import SummaryRow from './SummaryRow.js';

function Summary({ result: { hex, total, namedCount, related } }) {
  const { t } = useTranslation();
  if (total === 0) return <NoMatches compact={related.length > 0} />;
  return (
    <SummaryRow action={{ label: t('explore.clearAll'), onPress: () => resetFilters() }}>
      {hex && namedCount === 0 ? (
        <NearestLabel hex={hex} variant="label" />
      ) : (
        <AppText variant="label" tone="muted">
          {t(namedCount ? 'explore.named' : 'explore.results', { count: namedCount || total })}
        </AppText>
      )}
    </SummaryRow>
  );
}

/** The list header: the filter chips, a HEX error if any, and the result count. */
function ResultsHeader({ result }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.header, result.isBrowsing && styles.withoutSummary]}>
      {result.isBadHex && (
        <Notice
          tone="error"
          title={t('common.invalidHex')}
          message={t('explore.hexRule')}
          style={styles.notice}
        />
      )}
      <FilterBar total={result.total} />
      {!result.isBrowsing && <Summary result={result} />}
    </View>
  );
}

export default memo(ResultsHeader);

const useStyles = themed(({ space }) => ({
  header: { paddingTop: space.sm },
  withoutSummary: { paddingBottom: space.sm },
  notice: { marginHorizontal: space.lg, marginVertical: space.xs }
}));
