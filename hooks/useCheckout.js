import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import usePro, { buyProduct } from './usePro.js';

const CODES_WITH_MESSAGE = ['timeout', 'pending', 'passActive'];

/**
 * The purchase state of one Paywall visit. `isDone` becomes true when Pro is granted by `buy`, a
 * restore or a late purchase. `error` is `{ title, message, canRetry }` for a failed attempt.
 */
export default function useCheckout() {
  const { t } = useTranslation();
  const { isPro, entitlement } = usePro();
  const activeProductId = isPro ? entitlement.productId : null;
  const [initialProductId] = useState(activeProductId);
  const [{ isBuying, hasBought, error }, setAttempt] = useState({});

  async function buy(productId) {
    if (isBuying) return;
    setAttempt({ isBuying: true });
    try {
      const isGranted = await buyProduct(productId);
      // A purchase that resolves without a grant is deferred, for example for a parent's approval.
      setAttempt(isGranted ? { hasBought: true } : { error: { code: 'pending' } });
    } catch (purchaseError) {
      setAttempt(purchaseError?.code === 'canceled' ? {} : { error: purchaseError ?? {} });
    }
  }

  function formatError({ code, details }) {
    const outcome = CODES_WITH_MESSAGE.includes(code) ? code : 'failed';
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
    isDone: Boolean(hasBought || (activeProductId && activeProductId !== initialProductId)),
    error: error && formatError(error),
    clearError: () => setAttempt({})
  };
}
