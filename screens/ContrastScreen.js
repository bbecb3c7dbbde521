import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../components/Button.js';
import FixButton from '../components/contrast/FixButton.js';
import PairFields from '../components/contrast/PairFields.js';
import PairResult from '../components/contrast/PairResult.js';
import PaletteChoices from '../components/contrast/PaletteChoices.js';
import Panel from '../components/Panel.js';
import Screen from '../components/Screen.js';
import SubjectFallback from '../components/SubjectFallback.js';
import UndoBar from '../components/UndoBar.js';
import VisionPicker from '../components/VisionPicker.js';
import { ROUTES } from '../constants/routes.js';
import { THEMES } from '../constants/theme.js';
import useSlotUndo from '../hooks/useSlotUndo.js';
import useSubject from '../hooks/useSubject.js';
import { themed } from '../hooks/useTheme.js';
import { strongestPair } from '../libs/contrast/index.js';
import { hexesOf } from '../libs/palette/index.js';
import { TYPICAL_VISION } from '../libs/vision/index.js';

const { accent, accentSoft } = THEMES.light.colors;
const OPENING_PAIR = { text: accent, background: accentSoft };

/** As a tab it has no params. From Detail they name a subject, and from the grid a `pair` too. */
export default function ContrastScreen({ navigation, route }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { pair: givenPair, ...givenSource } = route.params ?? {};
  const [chosenSource, setChosenSource] = useState(null);
  const [pickedPair, setPair] = useState(givenPair);
  const [view, setView] = useState(TYPICAL_VISION);
  const source = chosenSource ?? givenSource;
  const subject = useSubject(source);
  const slotUndo = useSlotUndo(subject.palette);

  const isTab = route.name === ROUTES.contrast;
  if (!isTab && subject.status !== 'ready') return <SubjectFallback subject={subject} />;

  const hexes = hexesOf(subject.slots);
  const pair = pickedPair ?? (hexes.length > 0 ? strongestPair(hexes) : OPENING_PAIR);

  function choosePalette(nextSource) {
    setChosenSource(nextSource);
    setPair(null);
  }

  async function undoFix() {
    await slotUndo.undoChange();
    setPair(null);
  }

  return (
    <Screen
      contentStyle={styles.content}
      footer={slotUndo && <UndoBar {...slotUndo} undoChange={undoFix} />}
    >
      <Panel flush>
        <PairFields pair={pair} onChange={setPair} />
        <PaletteChoices
          title={subject.title}
          hexes={hexes}
          pair={pair}
          onChange={setPair}
          onChoosePalette={isTab && choosePalette}
        />
      </Panel>
      <PairResult
        pair={pair}
        view={view}
        action={<FixButton pair={pair} subject={subject} onFixed={setPair} />}
      />
      <VisionPicker value={view} hexes={[pair.text, pair.background]} onChange={setView} />
      {hexes.length > 1 && (
        <Button
          variant="secondary"
          icon="grid-outline"
          label={t('contrast.allPairs.action')}
          onPress={() => navigation.navigate(ROUTES.allPairs, source, { pop: Boolean(givenPair) })}
        />
      )}
    </Screen>
  );
}

const useStyles = themed(({ space }) => ({ content: { gap: space.md } }));
