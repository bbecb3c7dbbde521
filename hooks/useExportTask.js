import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { safeFileName } from '../libs/text/index.js';
import { services } from './services.js';
import { flash } from './useFlash.js';

export const makeFile = async (title, { extension, mimeType, make }) => ({
  fileName: safeFileName(title, extension),
  mimeType,
  data: await make()
});

export function splitFileName(fileName) {
  const [, stem, extension] = /^(.*?)\.?([a-z0-9]*)$/is.exec(fileName);
  return { stem, extension };
}

/** A phone opens one share sheet at a time. Other actions conflict only for the same `id`. */
const isConflicting = (task, other) =>
  task.action === other.action && (task.action === 'share' || task.id === other.id);

/**
 * Runs the share, keep and remove actions of an export. `run(action, id, work)` resolves to whether
 * `work` succeeded. `failure` is `{ action, error }` until the next action starts.
 */
export default function useExportTask() {
  const { t } = useTranslation();
  const [runningTasks, setRunningTasks] = useState([]);
  const [failure, setFailure] = useState(null);
  // Unlike state, the ref is current for a second tap that arrives before the next render.
  const activeTasks = useRef(new Set());
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function run(action, id, work) {
    const task = { action, id };
    const tasks = activeTasks.current;
    if ([...tasks].some((other) => isConflicting(task, other))) return false;
    tasks.add(task);
    setRunningTasks([...tasks]);
    setFailure(null);
    try {
      await work();
      return true;
    } catch (error) {
      // Unmounting cancels a share, but a request continues and its failure must still be reported.
      if (isMounted.current) setFailure({ action, error });
      else if (action !== 'share') flash(t(`exports.failed.${action}`), { tone: 'error' });
      return false;
    } finally {
      tasks.delete(task);
      setRunningTasks([...tasks]);
    }
  }

  const shareFile = (id, getFile) =>
    run('share', id, async () => {
      const file = await getFile();
      if (isMounted.current) await services().sharing.share(file);
    });

  return {
    failure,
    isSharing: runningTasks.some(({ action }) => action === 'share'),
    run,
    shareFile,
    shareText: (id, text) => run('share', id, () => services().sharing.shareText(text)),
    isRunning: (action, id) =>
      runningTasks.some((task) => task.action === action && task.id === id),
    clearFailure: () => setFailure(null)
  };
}
