import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import usePro, { buyProduct } from './usePro.js';

const EXPLAINED_CODES = ['timeout', 'passActive'];

/**
 * One visit to the Paywall. `isDone` turns true once Pro has been gained, whether by `buy`, by a
 * restore or by a slow purchase that completes. `setback` words an attempt that did not work.
 */
export default function useCheckout() {
  const { t } = useTranslation();
  const { isPro, entitlement } = usePro();
  const holding = isPro ? entitlement.productId : null;
  const [heldAtFirst] = useState(holding);
  const [{ isBuying, hasBought, error }, setAttempt] = useState({});

  async function buy(productId) {
    if (isBuying) return;
    setAttempt({ isBuying: true });
    try {
      const isGranted = await buyProduct(productId);
      // A store that answers without a grant is still waiting, as for a parent's approval.
      setAttempt(isGranted ? { hasBought: true } : { error: { code: 'timeout' } });
    } catch (refusal) {
      setAttempt(refusal?.code === 'canceled' ? {} : { error: refusal ?? {} });
    }
  }

  function describe({ code, details }) {
    const outcome = EXPLAINED_CODES.includes(code) ? code : 'failed';
    const date = details?.expiresAt && t('pro.date', { date: new Date(details.expiresAt) });
    return {
      title: t(`pro.outcomes.${outcome}.title`),
      message: t(`pro.outcomes.${outcome}.message`, { date }),
      canRetry: outcome !== 'passActive'
    };
  }

  return {
    buy,
    isBuying,
    isDone: Boolean(hasBought || (holding && holding !== heldAtFirst)),
    setback: error && describe(error),
    clearSetback: () => setAttempt({})
  };
}
