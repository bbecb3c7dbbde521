import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../components/Button.js';
import Screen from '../components/Screen.js';
import SwatchFacts from '../components/swatch/SwatchFacts.js';
import useSlotNames from '../hooks/useSlotNames.js';
import useStartFromColor from '../hooks/useStartFromColor.js';

export default function SwatchScreen({ route: { params } }) {
  const { t } = useTranslation();
  const { hex } = params;
  const [name] = useSlotNames(useMemo(() => [params], [params]));
  const start = useStartFromColor();

  return (
    <Screen
      footer={<Button label={t('detail.startFromColor')} onPress={() => start({ hex, name })} />}
    >
      <SwatchFacts hex={hex} name={name} />
    </Screen>
  );
}
