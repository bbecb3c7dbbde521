import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { flash } from './useFlash.js';

/** `write(work)` runs a change to the records once however fast it is tapped, and tells of a failure. */
export default function useWrite() {
  const { t } = useTranslation();
  const isWriting = useRef(false);
  return useCallback(
    async (work, onFailure = () => flash(t('common.writeFailed'), { tone: 'error' })) => {
      if (isWriting.current) return;
      isWriting.current = true;
      try {
        await work();
      } catch (error) {
        onFailure(error);
      } finally {
        isWriting.current = false;
      }
    },
    [t]
  );
}
