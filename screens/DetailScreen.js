import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import DetailFooter from '../components/detail/DetailFooter.js';
import PaletteOverview from '../components/detail/PaletteOverview.js';
import EntryTags from '../components/EntryTags.js';
import HandoffSheet from '../components/handoff/HandoffSheet.js';
import IconButton from '../components/IconButton.js';
import Screen from '../components/Screen.js';
import SubjectFallback from '../components/SubjectFallback.js';
import SwatchFacts from '../components/swatch/SwatchFacts.js';
import UndoBar from '../components/UndoBar.js';
import useSlotUndo from '../hooks/useSlotUndo.js';
import useSubject from '../hooks/useSubject.js';

export default function DetailScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const subject = useSubject(params);
  const [isExporting, setExporting] = useState(false);
  const { status, title, slots, palette, entry } = subject;
  const slotUndo = useSlotUndo(palette);
  const isColor = entry?.kind === 'color';
  // A saved palette has Export in its footer; the others need that room for Save.
  const exportsFromHeader = status === 'ready' && !palette && !isColor;

  useLayoutEffect(() => {
    navigation.setOptions({
      title: t(isColor ? 'common.screens.swatch' : 'common.screens.detail'),
      headerRight: () =>
        exportsFromHeader && (
          <IconButton
            icon="share-outline"
            tone="onHeader"
            label={t('detail.export')}
            onPress={() => setExporting(true)}
          />
        )
    });
  }, [exportsFromHeader, isColor, navigation, t]);

  if (status !== 'ready') return <SubjectFallback subject={subject} />;

  const footer = (
    <>
      {slotUndo && <UndoBar {...slotUndo} />}
      <DetailFooter subject={subject} onExport={() => setExporting(true)} />
    </>
  );
  return (
    <>
      <Screen footer={footer}>
        {isColor ? (
          <SwatchFacts hex={entry.hexes[0]} name={title} />
        ) : (
          <PaletteOverview subject={subject} params={params} />
        )}
        {entry && <EntryTags entry={entry} />}
      </Screen>
      {isExporting && (
        <HandoffSheet visible title={title} slots={slots} onClose={() => setExporting(false)} />
      )}
    </>
  );
}
