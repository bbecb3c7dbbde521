import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { chooseKind, resetFilters } from '../../hooks/useFilters.js';
import { themed } from '../../hooks/useTheme.js';
import AppText from '../AppText.js';
import Notice from '../Notice.js';
import Segmented from '../Segmented.js';
import Tappable from '../Tappable.js';
import NearestLabel from './NearestLabel.js';

const KINDS = ['all', 'color', 'palette'];

function Summary({ result: { hex, total, namedCount } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.summary}>
      <View aria-live="polite" style={styles.count}>
        {hex && namedCount === 0 ? (
          <NearestLabel hex={hex} variant="label" />
        ) : (
          <AppText variant="label" tone="muted">
            {t(namedCount ? 'explore.named' : 'explore.results', { count: namedCount || total })}
          </AppText>
        )}
      </View>
      <Tappable label={t('explore.clearAll')} onPress={() => resetFilters()} style={styles.clear}>
        <AppText variant="label" tone="accent">
          {t('explore.clearAll')}
        </AppText>
      </Tappable>
    </View>
  );
}

/** What sits above the tiles and scrolls away with them. */
export default function ResultsHeader({ kind, result }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasSummary = !result.isBrowsing && result.total > 0;
  return (
    <View style={[styles.header, !hasSummary && styles.spaced]}>
      {result.isBadHex && (
        <Notice
          tone="error"
          title={t('common.invalidHex')}
          message={t('explore.hexRule')}
          style={styles.spaced}
        />
      )}
      <Segmented
        label={t('explore.kindSwitch')}
        options={KINDS.map((value) => ({ value, label: t(`explore.kinds.${value}`) }))}
        value={kind}
        onChange={chooseKind}
      />
      {hasSummary && <Summary result={result} />}
    </View>
  );
}

const useStyles = themed(({ size, space }) => ({
  header: { paddingHorizontal: space.md, paddingTop: space.sm },
  spaced: { marginBottom: space.sm },
  summary: { flexDirection: 'row', alignItems: 'center' },
  count: { flex: 1 },
  clear: { minHeight: size.touch, justifyContent: 'center', paddingLeft: space.md }
}));
