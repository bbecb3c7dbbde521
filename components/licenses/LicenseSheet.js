import { useTranslation } from 'react-i18next';
import { services } from '../../hooks/services.js';
import { flash } from '../../hooks/useFlash.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import Sheet from '../Sheet.js';

/** The full license text of one credit, with a link to its project. */
export default function LicenseSheet({ credit, onClose }) {
  const { t } = useTranslation();

  async function openWebsite() {
    try {
      await services().links.open(credit.url);
    } catch {
      flash(t('licenses.linkFailed'), { tone: 'error' });
    }
  }

  return (
    <Sheet
      visible
      title={credit.name}
      onClose={onClose}
      // The text holds no control, so the scroll view itself takes keyboard focus.
      tabIndex={0}
      footer={
        <Button
          variant="secondary"
          icon="open-outline"
          label={t('licenses.openWebsite')}
          onPress={openWebsite}
        />
      }
    >
      <AppText variant="label" tone="muted">
        {t('licenses.licenseName', { license: credit.license })}
      </AppText>
      {credit.paragraphs.map((paragraph, index) => (
        <AppText key={index} variant="caption" selectable>
          {paragraph}
        </AppText>
      ))}
    </Sheet>
  );
}
