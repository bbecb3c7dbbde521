import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../components/EmptyState.js';
import IconButton from '../components/IconButton.js';
import Loading from '../components/Loading.js';
import Notice from '../components/Notice.js';
import BuyBar from '../components/paywall/BuyBar.js';
import FeatureList from '../components/paywall/FeatureList.js';
import PlanList from '../components/paywall/PlanList.js';
import SmallPrint from '../components/paywall/SmallPrint.js';
import Screen from '../components/Screen.js';
import ScreenHeader from '../components/ScreenHeader.js';
import useCheckout from '../hooks/useCheckout.js';
import { flash } from '../hooks/useFlash.js';
import useProducts from '../hooks/useProducts.js';
import useProStatus from '../hooks/useProStatus.js';
import { themed } from '../hooks/useTheme.js';

export default function PaywallScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { status, products, retry } = useProducts();
  const { isPro, hasLapsed, title, message } = useProStatus();
  const checkout = useCheckout();
  const [chosenId, setChosenId] = useState(null);
  const product = products.find(({ id }) => id === chosenId) ?? products[0];
  const close = () => navigation.goBack();

  useEffect(() => {
    if (!checkout.isDone) return;
    flash(t('pro.welcome'));
    navigation.goBack();
  }, [checkout.isDone, navigation, t]);

  function choose(productId) {
    setChosenId(productId);
    checkout.clearSetback();
  }

  const headerLeft = () => (
    <IconButton icon="close" tone="onHeader" label={t('common.close')} onPress={close} />
  );
  const apology = (key, icon, action) => (
    <EmptyState
      icon={icon}
      title={t(`pro.${key}.title`)}
      message={t(`pro.${key}.message`)}
      action={action}
    />
  );

  return (
    <>
      <ScreenHeader navigation={navigation} options={{ title: t('pro.name'), headerLeft }} />
      <Screen
        contentStyle={styles.content}
        footer={product && <BuyBar product={product} checkout={checkout} />}
      >
        {(isPro || hasLapsed) && (
          <Notice tone={isPro ? 'success' : 'info'} title={title} message={message} />
        )}
        <FeatureList highlighted={params?.feature} />
        {status === 'loading' && <Loading label={t('pro.loading')} />}
        {status === 'failed' &&
          apology('storeDown', 'cloud-offline-outline', {
            label: t('common.retry'),
            onPress: retry
          })}
        {status === 'unavailable' &&
          apology('unavailable', 'storefront-outline', { label: t('pro.goBack'), onPress: close })}
        {status === 'ready' && (
          <>
            <PlanList
              products={products}
              chosenId={product.id}
              disabled={checkout.isBuying}
              onChoose={choose}
            />
            <SmallPrint />
          </>
        )}
      </Screen>
    </>
  );
}

const useStyles = themed(({ space }) => ({ content: { gap: space.md } }));
