import { useTranslation } from 'react-i18next';
import useSync from './useSync.js';

/** What is on the device and in no account, as in "3 palettes and 1 library pick"; else null. */
export default function useGuestWork() {
  const { t } = useTranslation();
  const { guestPalettes, guestItems } = useSync();
  const palettes = guestPalettes ? t('account.upload.palettes', { count: guestPalettes }) : null;
  const items = guestItems ? t('account.upload.items', { count: guestItems }) : null;
  return palettes && items ? t('account.upload.both', { palettes, items }) : (palettes ?? items);
}
