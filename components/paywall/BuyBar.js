import { useTranslation } from 'react-i18next';
import usePro from '../../hooks/usePro.js';
import { PRODUCTS } from '../../libs/entitlement/index.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import Notice from '../Notice.js';

/** The error of `checkout`, if any, then the buy button and the renewal terms of `product`. */
export default function BuyBar({ product, checkout: { buy, isBuying, error } }) {
  const { t } = useTranslation();
  const { isPro, entitlement } = usePro();
  const { id, price, trialDays } = product;
  const planKey = `pro.plans.${trialDays > 0 ? 'trial' : id}`;
  const isSubscribed = isPro && entitlement.source === 'subscription';
  const isCurrent = isSubscribed && entitlement.productId === id;
  const buyKey = error?.canRetry ? 'common.retry' : `${planKey}.buy`;
  const termsKey = isSubscribed && id === PRODUCTS.pass ? 'subscriberTerms' : 'terms';

  return (
    <>
      {error && <Notice tone="error" title={error.title} message={error.message} />}
      <Button
        label={t(isCurrent ? 'pro.plans.current' : buyKey, { price, trialDays })}
        busy={isBuying}
        disabled={isCurrent}
        onPress={() => buy(id)}
      />
      <AppText variant="caption" tone="muted" centered maxFontSizeMultiplier={1.4}>
        {t(`${planKey}.${termsKey}`, { price, trialDays })}
      </AppText>
    </>
  );
}
