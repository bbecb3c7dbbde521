import { useState } from 'react';
import { describeAccountError } from './useAccountForm.js';
import { flash } from './useFlash.js';

/** Runs an account action from a button: busy meanwhile, then `doneMessage` or what went wrong. */
export default function useAccountTask(action, doneMessage) {
  const [isBusy, setBusy] = useState(false);

  async function run() {
    if (isBusy) return;
    setBusy(true);
    try {
      await action();
      if (doneMessage) flash(doneMessage);
    } catch (error) {
      flash(describeAccountError(error), { tone: 'error' });
    }
    setBusy(false);
  }

  return { isBusy, run };
}
