import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_SLOTS, MIN_SLOTS } from '../../constants/limits.js';
import useFilters, { applyFilters, chooseColorCount, toggleTag } from '../../hooks/useFilters.js';
import { themed } from '../../hooks/useTheme.js';
import { TAGS } from '../../libs/search/index.js';
import Button from '../Button.js';
import Chip from '../Chip.js';
import Sheet from '../Sheet.js';
import SampleChip from './SampleChip.js';

const COUNTS = Array.from({ length: MAX_SLOTS - MIN_SLOTS + 1 }, (_, index) => MIN_SLOTS + index);

const TagChoice = memo(function TagChoice({ kind, tag }) {
  const { t } = useTranslation();
  const isChosen = useFilters(({ query }) => query[kind].includes(tag));
  return (
    <SampleChip
      role="checkbox"
      kind={kind}
      word={tag}
      label={t(`explore.tags.${tag}`)}
      selected={isChosen}
      onPress={() => toggleTag(kind, tag)}
    />
  );
});

function CountChoice({ count }) {
  const { t } = useTranslation();
  const isChosen = useFilters(({ query }) => query.colorCount === count);
  return (
    <Chip
      role="radio"
      label={t('common.colorCount', { count })}
      selected={isChosen}
      onPress={() => chooseColorCount(isChosen ? null : count)}
    />
  );
}

/** The choices of one `filter`. They apply at once, and the footer counts what they leave. */
export default function FilterSheet({ filter, total, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCount = filter === 'colorCount';
  const isSet = useFilters(({ query }) => Boolean(isCount ? query[filter] : query[filter].length));
  const title = t(`explore.sheets.${filter}`);

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            label={t('explore.clear')}
            disabled={!isSet}
            onPress={() => applyFilters({ [filter]: isCount ? null : [] })}
          />
          <Button
            label={t('explore.show', { count: total })}
            onPress={onClose}
            style={styles.show}
          />
        </View>
      }
    >
      <View role={isCount ? 'radiogroup' : 'group'} aria-label={title} style={styles.choices}>
        {isCount
          ? COUNTS.map((count) => <CountChoice key={count} count={count} />)
          : TAGS[filter].map((tag) => <TagChoice key={tag} kind={filter} tag={tag} />)}
      </View>
    </Sheet>
  );
}

const useStyles = themed(({ space }) => ({
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  buttons: { flexDirection: 'row', gap: space.sm },
  show: { flex: 1 }
}));
