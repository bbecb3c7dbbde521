import { useRef, useState } from 'react';
import { safeFileName } from '../libs/text/index.js';
import { services } from './services.js';

export const makeFile = async (title, { extension, mimeType, make }) => ({
  fileName: safeFileName(title, extension),
  mimeType,
  data: await make()
});

/**
 * Runs one export at a time, as a phone opens only one share sheet. `running` is `{ action, id }`
 * while it lasts; `failure` is `{ action, error }` until the next one starts.
 */
export default function useExportTask() {
  const [running, setRunning] = useState(null);
  const [failure, setFailure] = useState(null);
  const isBusy = useRef(false);

  async function run(action, id, work) {
    if (isBusy.current) return false;
    isBusy.current = true;
    setRunning({ action, id });
    setFailure(null);
    try {
      await work();
      return true;
    } catch (error) {
      setFailure({ action, error });
      return false;
    } finally {
      isBusy.current = false;
      setRunning(null);
    }
  }

  return {
    failure,
    run,
    isRunning: (action, id) => running?.action === action && running.id === id,
    forgetFailure: () => setFailure(null),
    shareFile: (id, getFile) =>
      run('share', id, async () => services().sharing.share(await getFile())),
    shareText: (id, text) => run('share', id, () => services().sharing.shareText(text))
  };
}
