import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';
import { autoMap, mappedColors, restoreMapping, updateImport } from '../libs/svg/index.js';
import { services } from './services.js';
import { flash } from './useFlash.js';

/**
 * The mapping of an open import, stored on every change. `mapping` holds a slot index and `colors`
 * a color for each source color. `undoAutoMap` is null unless the last change was an auto-map.
 */
export default function useArtworkMapping(record, { paletteKey, slotColors }) {
  const { t } = useTranslation();
  const [{ mapping, replacedMapping }, setState] = useState(() => ({
    mapping: restoreMapping(record, paletteKey, slotColors),
    replacedMapping: null
  }));
  const colors = useMemo(() => mappedColors(mapping, slotColors), [mapping, slotColors]);

  function saveMapping(nextMapping, previousMapping = null) {
    setState({ mapping: nextMapping, replacedMapping: previousMapping });
    if (!record.localUri) return;
    const mappingsByPalette = {
      ...record.mappingsByPalette,
      [paletteKey]: { mapping: nextMapping, slotColors }
    };
    updateImport(services(), { ...record, mapping: nextMapping, mappingsByPalette }).catch(() =>
      flash(t('common.writeFailed'), { tone: 'error' })
    );
  }

  function applyAutoMap() {
    const nextMapping = autoMap(record.sourceColors, slotColors);
    if (shallow(mapping, nextMapping)) flash(t('recolor.mapping.autoMapped'));
    else saveMapping(nextMapping, mapping);
  }

  return {
    mapping,
    colors,
    assignSlot: (source, slotIndex) => saveMapping({ ...mapping, [source]: slotIndex }),
    applyAutoMap,
    undoAutoMap: replacedMapping && (() => saveMapping(replacedMapping))
  };
}
