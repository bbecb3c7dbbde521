import { useTranslation } from 'react-i18next';
import { LEGAL_URLS, MANAGE_SUBSCRIPTION_URL } from '../device/billing.js';
import { services } from './services.js';
import { flash } from './useFlash.js';

/** The pages outside the app that go with a subscription. */
export default function useStoreLinks() {
  const { t } = useTranslation();
  const opener = (url) => async () => {
    try {
      await services().links.open(url);
    } catch {
      flash(t('pro.linkFailed'), { tone: 'error' });
    }
  };
  return {
    manageSubscription: opener(MANAGE_SUBSCRIPTION_URL),
    legalLinks: Object.entries(LEGAL_URLS)
      .filter(([, url]) => url)
      .map(([page, url]) => ({ label: t(`pro.legal.${page}`), onPress: opener(url) }))
  };
}
