import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../components/AppText.js';
import GradeLegend from '../components/contrast/GradeLegend.js';
import PairGrid from '../components/contrast/PairGrid.js';
import Screen from '../components/Screen.js';
import SubjectFallback from '../components/SubjectFallback.js';
import VisionPicker from '../components/VisionPicker.js';
import { ROUTES } from '../constants/routes.js';
import useSubject from '../hooks/useSubject.js';
import { themed } from '../hooks/useTheme.js';
import { checkAllPairs } from '../libs/contrast/index.js';
import { hexesOf } from '../libs/palette/index.js';
import { TYPICAL_VISION } from '../libs/vision/index.js';

export default function AllPairsScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const subject = useSubject(params);
  const [view, setView] = useState(TYPICAL_VISION);
  if (subject.status !== 'ready') return <SubjectFallback subject={subject} />;

  const hexes = hexesOf(subject.slots);
  const { rows, counts } = checkAllPairs(hexes);
  const open = (pair) => navigation.navigate(ROUTES.paletteContrast, { ...params, pair });

  return (
    <Screen contentStyle={styles.content}>
      <AppText variant="caption" tone="muted">
        {t('contrast.allPairs.guide')}
      </AppText>
      <PairGrid hexes={hexes} rows={rows} view={view} onOpen={open} />
      <VisionPicker value={view} hexes={hexes} onChange={setView} />
      <GradeLegend counts={counts} />
    </Screen>
  );
}

const useStyles = themed(({ space }) => ({ content: { gap: space.md } }));
