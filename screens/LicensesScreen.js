import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import creditsBySection from '../assets/licenses.json';
import AppText from '../components/AppText.js';
import CreditPanel from '../components/licenses/CreditPanel.js';
import LicenseSheet from '../components/licenses/LicenseSheet.js';
import Screen from '../components/Screen.js';

export default function LicensesScreen() {
  const { t } = useTranslation();
  const [selectedCredit, setSelectedCredit] = useState(null);
  return (
    <Screen>
      <AppText tone="muted">{t('licenses.intro')}</AppText>
      {Object.entries(creditsBySection).map(([section, credits]) => (
        <CreditPanel
          key={section}
          title={t(`licenses.sections.${section}`)}
          credits={credits}
          onSelect={setSelectedCredit}
        />
      ))}
      {selectedCredit && (
        <LicenseSheet credit={selectedCredit} onClose={() => setSelectedCredit(null)} />
      )}
    </Screen>
  );
}
