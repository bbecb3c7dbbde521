import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { ROUTES } from '../constants/routes.js';
import { openDraft } from './useDraft.js';

/** `start({ title, slots, sourceType, sourceRef })` opens the Editor; `paletteId` edits in place. */
export default function useStartEditing() {
  const navigation = useNavigation();
  return useCallback(
    (source) => {
      openDraft(source);
      navigation.navigate(ROUTES.editor, undefined, { pop: true });
    },
    [navigation]
  );
}
