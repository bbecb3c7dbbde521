import { useTranslation } from 'react-i18next';
import usePro, { useStanding } from './usePro.js';

/** The user's plan and its expiry, in words. */
export default function useProStatus() {
  const { t } = useTranslation();
  const { isPro, entitlement } = usePro();
  const standing = useStanding();
  const date = entitlement.expiresAt && t('pro.date', { date: new Date(entitlement.expiresAt) });
  return {
    isPro,
    hasLapsed: standing === 'lapsed',
    title: t(`pro.status.${standing}.title`),
    message: t(`pro.status.${standing}.message`, { date })
  };
}
