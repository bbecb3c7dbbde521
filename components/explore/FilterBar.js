import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import useFilters from '../../hooks/useFilters.js';
import { TAG_KINDS } from '../../libs/search/index.js';
import Chip from '../Chip.js';
import ChipRow from './ChipRow.js';
import FilterSheet from './FilterSheet.js';

const FILTERS = [...TAG_KINDS, 'colorCount'];

function FilterChip({ filter, onPress }) {
  const { t } = useTranslation();
  const value = useFilters(({ query }) => query[filter]);
  const name = t(`explore.sheets.${filter}`);
  const choices = [value ?? []]
    .flat()
    .map((choice) =>
      filter === 'colorCount'
        ? t('common.colorCount', { count: choice })
        : t(`explore.tags.${choice}`)
    );
  const [choice, ...others] = choices;

  return (
    <Chip
      selected={!!choice}
      label={
        others.length > 0
          ? t('explore.choiceAndMore', { choice, more: others.length })
          : (choice ?? t(`explore.filters.${filter}`))
      }
      aria-label={
        choice ? t('explore.filterWithChoice', { filter: name, choice: choices.join(', ') }) : name
      }
      trailingIcon="chevron-down"
      onPress={onPress}
    />
  );
}

/** A chip for each filter, which shows what is chosen and opens its choices. */
export default function FilterBar({ total }) {
  const [openFilter, setOpenFilter] = useState(null);

  function openSheet(filter) {
    Keyboard.dismiss();
    setOpenFilter(filter);
  }

  return (
    <>
      <ChipRow
        items={FILTERS}
        renderChip={(filter) => <FilterChip filter={filter} onPress={() => openSheet(filter)} />}
      />
      {openFilter && (
        <FilterSheet filter={openFilter} total={total} onClose={() => setOpenFilter(null)} />
      )}
    </>
  );
}
