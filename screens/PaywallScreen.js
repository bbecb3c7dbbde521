import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../components/IconButton.js';
import Loading from '../components/Loading.js';
import Notice from '../components/Notice.js';
import Panel from '../components/Panel.js';
import BuyBar from '../components/paywall/BuyBar.js';
import FeatureList from '../components/paywall/FeatureList.js';
import PaywallHero from '../components/paywall/PaywallHero.js';
import PlanList from '../components/paywall/PlanList.js';
import SmallPrint from '../components/paywall/SmallPrint.js';
import StoreErrorBar from '../components/paywall/StoreErrorBar.js';
import Screen from '../components/Screen.js';
import ScreenHeader from '../components/ScreenHeader.js';
import useCheckout from '../hooks/useCheckout.js';
import { flash } from '../hooks/useFlash.js';
import useProducts from '../hooks/useProducts.js';
import useProStatus from '../hooks/useProStatus.js';
import { themed } from '../hooks/useTheme.js';
import useWindowMetrics from '../hooks/useWindowMetrics.js';

// Below this window height the plans precede the feature list, so that prices need no scrolling.
const COMPACT_HEIGHT = 720;

export default function PaywallScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const { height, fontScale } = useWindowMetrics();
  const { status, products, retry } = useProducts();
  const { isPro, hasLapsed, title, message } = useProStatus();
  const checkout = useCheckout();
  const [chosenId, setChosenId] = useState(null);
  const product = products.find(({ id }) => id === chosenId) ?? products[0];
  const isCompact = height / fontScale < COMPACT_HEIGHT;
  const closePaywall = () => navigation.goBack();

  useEffect(() => {
    if (!checkout.isDone || !isFocused) return;
    flash(t('pro.welcome'));
    navigation.goBack();
  }, [checkout.isDone, isFocused, navigation, t]);

  function selectProduct(productId) {
    setChosenId(productId);
    checkout.clearError();
  }

  function renderFooter() {
    if (status === 'loading') return null;
    if (status === 'ready') return <BuyBar product={product} checkout={checkout} />;
    return <StoreErrorBar status={status} onPress={status === 'failed' ? retry : closePaywall} />;
  }

  const headerLeft = () => (
    <IconButton icon="close" tone="onHeader" label={t('common.close')} onPress={closePaywall} />
  );
  const featureList = <FeatureList excludedFeature={params?.feature} />;

  return (
    <>
      <ScreenHeader navigation={navigation} options={{ title: t('pro.name'), headerLeft }} />
      <Screen contentStyle={styles.content} footer={renderFooter()}>
        {(isPro || hasLapsed) && (
          <Notice tone={isPro ? 'success' : 'info'} title={title} message={message} />
        )}
        <Panel flush>
          <PaywallHero feature={params?.feature} isCompact={isCompact} />
          {!isCompact && featureList}
        </Panel>
        {status === 'loading' && <Loading label={t('pro.loading')} />}
        {status === 'ready' && (
          <PlanList
            products={products}
            chosenId={product.id}
            disabled={checkout.isBuying}
            onChoose={selectProduct}
          />
        )}
        {isCompact && <Panel flush>{featureList}</Panel>}
        {status === 'ready' && <SmallPrint />}
      </Screen>
    </>
  );
}

const useStyles = themed(({ space }) => ({ content: { gap: space.md } }));
