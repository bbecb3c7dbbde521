import { useTranslation } from 'react-i18next';
import usePro from '../../hooks/usePro.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import Notice from '../Notice.js';

/** The buy button for `product`, under any setback of useCheckout and over the plain terms. */
export default function BuyBar({ product, checkout: { buy, isBuying, setback } }) {
  const { t } = useTranslation();
  const { isPro, entitlement } = usePro();
  const { id, price, trialDays } = product;
  const word = (key) => t(`pro.plans.${trialDays > 0 ? 'trial' : id}.${key}`, { price, trialDays });
  const isCurrent = isPro && entitlement.source === 'subscription' && entitlement.productId === id;
  const offer = setback?.canRetry ? t('common.retry') : word('buy');

  return (
    <>
      {setback && <Notice tone="error" title={setback.title} message={setback.message} />}
      <Button
        label={isCurrent ? t('pro.plans.current') : offer}
        busy={isBuying}
        disabled={isCurrent}
        onPress={() => buy(id)}
      />
      <AppText variant="caption" tone="muted" centered maxFontSizeMultiplier={1.4}>
        {word('terms')}
      </AppText>
    </>
  );
}
