import { useEffect, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import ReplaceDraftDialog from '../components/editor/ReplaceDraftDialog.js';
import SlotChooser from '../components/editor/SlotChooser.js';
import Workbench from '../components/editor/Workbench.js';
import useDraft, { leaveDraft } from '../hooks/useDraft.js';
import usePro from '../hooks/usePro.js';
import useSlotNames from '../hooks/useSlotNames.js';
import { hexesOf } from '../libs/palette/index.js';

const NO_SLOTS = [];

export default function EditorScreen({ navigation }) {
  const { t } = useTranslation();
  const { slotLimit } = usePro();
  const draft = useDraft((state) => state.draft);
  const names = useSlotNames(draft?.slots ?? NO_SLOTS);
  const title = draft?.original.title || t('editor.newTitle');

  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
  useEffect(() => leaveDraft, []);

  if (!draft) return null;
  const Stage = draft.slots.length > slotLimit ? SlotChooser : Workbench;
  return (
    <>
      <Stage
        key={hexesOf(draft.original.slots).join()}
        draft={draft}
        names={names}
        limit={slotLimit}
      />
      <ReplaceDraftDialog />
    </>
  );
}
