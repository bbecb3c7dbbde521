import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import ImportBrowser from '../components/recolor/ImportBrowser.js';
import MappingEditor from '../components/recolor/MappingEditor.js';
import SubjectFallback from '../components/SubjectFallback.js';
import { flash } from '../hooks/useFlash.js';
import useLoadedArtwork, { registerLoadedArtwork } from '../hooks/useLoadedArtwork.js';
import useSubject from '../hooks/useSubject.js';
import { hexesOf } from '../libs/palette/index.js';

/** Lists the imports. A loaded one is pushed as the same route with `importId`, so Back returns. */
export default function RecolorScreen({ navigation, route: { name, params } }) {
  const { t } = useTranslation();
  const subject = useSubject(params);
  const loaded = useLoadedArtwork(params?.importId);
  const slotColors = useMemo(() => hexesOf(subject.slots), [subject.slots]);
  if (subject.status !== 'ready') return <SubjectFallback subject={subject} />;

  const paletteKey = params.paletteId ?? params.entryId ?? slotColors.join();
  const palette = { title: subject.title, paletteKey, slotColors };
  if (loaded) return <MappingEditor {...loaded} palette={palette} />;

  function openEditor({ record, artwork }) {
    if (!record.localUri) flash(t('recolor.imports.notStored'), { tone: 'error' });
    registerLoadedArtwork({ record, artwork });
    navigation.push(name, { ...params, importId: record.id });
  }

  return <ImportBrowser palette={palette} onLoad={openEditor} />;
}
