import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { downloadKeptExport, listKeptExports, removeKeptExport } from '../network/keptExports.js';
import useExportTask, { makeFile, splitFileName } from './useExportTask.js';

/** The signed-in user's kept exports. `list` is null until it has loaded once. */
export default function useKeptExports() {
  const task = useExportTask();
  const [state, setState] = useState({ list: null, error: null, isLoading: true });
  const latestLoad = useRef(0);

  const reload = useCallback(async () => {
    const load = ++latestLoad.current;
    setState(({ list }) => ({ list, error: null, isLoading: true }));
    const outcome = await listKeptExports().then(
      (list) => ({ list }),
      (error) => ({ error })
    );
    if (load === latestLoad.current) setState((now) => ({ ...now, ...outcome, isLoading: false }));
  }, []);

  useFocusEffect(
    useCallback(() => {
      reload();
    }, [reload])
  );

  function forget({ id, size }) {
    // A list that was asked for before the deletion would bring the file back.
    latestLoad.current++;
    setState(({ list }) => ({
      list: {
        ...list,
        exports: list.exports.filter((kept) => kept.id !== id),
        usedBytes: list.usedBytes - size
      },
      error: null,
      isLoading: false
    }));
  }

  function share(kept) {
    // `fileName` comes from the server and becomes a path, so `makeFile` sanitizes it again.
    const { stem, extension } = splitFileName(kept.fileName);
    const make = () =>
      downloadKeptExport(kept.id).catch((error) => {
        if (error.code === 'notFound') forget(kept);
        throw error;
      });
    return task.shareFile(kept.id, () =>
      makeFile(stem, { extension, mimeType: kept.mimeType, make })
    );
  }

  const remove = (kept) =>
    task.run('remove', kept.id, async () => {
      await removeKeptExport(kept.id).catch((error) => {
        if (error.code !== 'notFound') throw error;
      });
      forget(kept);
    });

  return { ...state, task, reload, share, remove };
}
