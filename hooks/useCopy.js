import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { services } from './services.js';
import { flash } from './useFlash.js';

/** `copy(text, what)` copies and says so; `what` names long text in the message. */
export default function useCopy() {
  const { t } = useTranslation();
  return useCallback(
    async (text, what = text) => {
      try {
        await services().clipboard.copy(text);
        flash(t('common.copied', { what }));
      } catch {
        flash(t('common.copyFailed'), { tone: 'error' });
      }
    },
    [t]
  );
}
