import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { makeSlot } from '../libs/palette/index.js';
import { isPlaceholderName } from '../libs/swatches/index.js';
import { flash } from './useFlash.js';
import usePro from './usePro.js';

/** Which found colors go into the palette: all when they fit, and otherwise the user's choice. */
export default function useImportChoice(colors) {
  const { t } = useTranslation();
  const { slotLimit } = usePro();
  const [choice, setChoice] = useState(null);
  // Editing the text around the same colors keeps the choice.
  const among = useMemo(() => colors.map(({ hex }) => hex).join(''), [colors]);
  const isOverLimit = colors.length > slotLimit;
  const standing = isOverLimit ? [] : colors.map((_, index) => index);
  const chosen = choice?.among === among ? choice.chosen : standing;

  return {
    chosen,
    isOverLimit,
    slotLimit,
    slots: chosen
      .map((index) => colors[index])
      .map((color) => makeSlot(color.hex, isPlaceholderName(color) ? {} : color)),

    toggle(index) {
      if (chosen.includes(index))
        setChoice({ among, chosen: chosen.filter((other) => other !== index) });
      else if (chosen.length < slotLimit) setChoice({ among, chosen: [...chosen, index] });
      else flash(t('handoff.import.full', { limit: slotLimit }), { tone: 'info' });
    }
  };
}
