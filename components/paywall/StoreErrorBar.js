import { useTranslation } from 'react-i18next';
import Button from '../Button.js';
import Notice from '../Notice.js';

const VARIANTS = {
  failed: {
    tone: 'warning',
    icon: 'cloud-offline-outline',
    textKey: 'pro.storeDown',
    actionKey: 'common.retry'
  },
  unavailable: {
    tone: 'info',
    icon: 'storefront-outline',
    textKey: 'pro.unavailable',
    actionKey: 'pro.goBack'
  }
};

/** Replaces BuyBar when the `status` of useProducts is 'failed' or 'unavailable'. */
export default function StoreErrorBar({ status, onPress }) {
  const { t } = useTranslation();
  const { tone, icon, textKey, actionKey } = VARIANTS[status];
  return (
    <>
      <Notice
        tone={tone}
        icon={icon}
        title={t(`${textKey}.title`)}
        message={t(`${textKey}.message`)}
      />
      <Button label={t(actionKey)} onPress={onPress} />
    </>
  );
}
