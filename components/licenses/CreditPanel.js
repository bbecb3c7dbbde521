import { useTranslation } from 'react-i18next';
import ListRow from '../ListRow.js';
import Panel from '../Panel.js';

/** One section of credits. A credit with an `id` shows its attribution; others show their license. */
export default function CreditPanel({ title, credits, onSelect }) {
  const { t } = useTranslation();
  return (
    <Panel flush title={title}>
      {credits.map((credit) => (
        <ListRow
          key={credit.name}
          title={credit.name}
          detail={credit.id ? t(`licenses.attributions.${credit.id}`) : credit.license}
          onPress={() => onSelect(credit)}
        />
      ))}
    </Panel>
  );
}
