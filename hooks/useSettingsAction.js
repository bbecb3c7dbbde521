import { useTranslation } from 'react-i18next';
import { services } from './services.js';
import { flash } from './useFlash.js';

/** Button props that open the system's settings page for Smalt. */
export default function useSettingsAction() {
  const { t } = useTranslation();
  return {
    label: t('extract.openSettings'),
    onPress: () =>
      services()
        .links.openSettings()
        .catch(() => flash(t('extract.settingsFailed'), { tone: 'error' }))
  };
}
