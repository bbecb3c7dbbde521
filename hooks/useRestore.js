import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { flash } from './useFlash.js';
import { restorePurchases } from './usePro.js';

/** Restores purchases and says how it went. */
export default function useRestore() {
  const { t } = useTranslation();
  const [isRestoring, setRestoring] = useState(false);

  async function restore() {
    if (isRestoring) return;
    setRestoring(true);
    try {
      if (await restorePurchases()) flash(t('pro.restore.found'));
      else flash(t('pro.restore.none'), { tone: 'info' });
    } catch (error) {
      if (error?.code !== 'canceled') flash(t('pro.restore.failed'), { tone: 'error' });
    }
    setRestoring(false);
  }

  return { restore, isRestoring };
}
