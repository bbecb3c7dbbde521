import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../constants/routes.js';
import { slotLimitFor } from '../libs/entitlement/index.js';
import { makeSlot } from '../libs/palette/index.js';
import { setInCollection } from './useCollections.js';
import useDraft, { closeDraft } from './useDraft.js';
import { flash } from './useFlash.js';
import { savePalette } from './usePalettes.js';
import { isProNow } from './usePro.js';
import useWrite from './useWrite.js';

/** Saves the draft and opens its Detail. The draft is closed only once the palette is on the device. */
export default function useSaveDraft() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const write = useWrite();
  const [hasFailed, setFailed] = useState(false);

  function showDetail(paletteId) {
    const previousRoute = navigation.getState().routes.at(-2);
    if (previousRoute.name === ROUTES.detail && previousRoute.params.paletteId === paletteId) {
      navigation.goBack();
      return;
    }
    // The Import screen is removed too, so that Back does not return to a finished step.
    const routes = navigation
      .getState()
      .routes.filter(({ name }) => name !== ROUTES.editor && name !== ROUTES.importColors);
    navigation.reset({
      index: routes.length,
      routes: [...routes, { name: ROUTES.detail, params: { paletteId } }]
    });
  }

  async function save(title) {
    const { paletteId, revision, collectionId, slots, sourceType, sourceRef } =
      useDraft.getState().draft;
    // If Pro ran out a moment ago, this turns the Editor to its choice of five.
    if (slots.length > slotLimitFor(isProNow())) return;

    const { id } = await savePalette({
      id: paletteId,
      revision,
      title,
      slots: slots.map((slot) => makeSlot(slot.hex, slot)),
      sourceType,
      sourceRef
    });
    flash(t('editor.save.saved'));
    if (collectionId) {
      await setInCollection(collectionId, id, true).catch(() =>
        flash(t('editor.save.notCollected'), { tone: 'error' })
      );
    }
    showDetail(id);
    closeDraft();
  }

  return {
    hasFailed,
    save: (title) =>
      write(
        () => save(title),
        () => setFailed(true)
      )
  };
}
