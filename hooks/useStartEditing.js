import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { ROUTES } from '../constants/routes.js';
import { openDraft } from './useDraft.js';

/** `start({ title, slots, sourceType, sourceRef })` opens the Editor; `paletteId` edits in place. */
export default function useStartEditing() {
  const navigation = useNavigation();
  return useCallback(
    (source) => {
      // A new palette that is started from inside a collection is offered that collection.
      const inside = navigation.getState().routes.find(({ name }) => name === ROUTES.collection);
      openDraft({ collectionId: source.paletteId ? null : inside?.params.collectionId, ...source });
      navigation.navigate(ROUTES.editor, undefined, { pop: true });
    },
    [navigation]
  );
}
