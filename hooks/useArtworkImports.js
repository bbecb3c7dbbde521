import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { deleteImport, listImports } from '../libs/svg/index.js';
import { services } from './services.js';

/** The stored ArtworkImports, reloaded on screen focus. `status` is loading, ready or failed. */
export default function useArtworkImports() {
  const [state, setState] = useState({ status: 'loading', records: [] });

  const reloadImports = useCallback(() => {
    listImports(services()).then(
      (records) => setState({ status: 'ready', records }),
      () => setState({ status: 'failed', records: [] })
    );
  }, []);
  useFocusEffect(reloadImports);

  async function removeImport(id) {
    await deleteImport(services(), id);
    reloadImports();
  }

  return { ...state, reloadImports, removeImport };
}
