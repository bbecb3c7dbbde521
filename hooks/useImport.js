import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { attempt, checkSize, readSwatchText, readSwatches } from '../libs/swatches/index.js';
import { services } from './services.js';
import { flash } from './useFlash.js';

const TYPING_PAUSE_MS = 250;
// A text field grows sluggish past this, so a longer paste is read without being shown.
const MAX_SHOWN_LENGTH = 20000;
const BLANK = { text: '', file: null, found: null, error: null, isReading: false };

// Reading blocks the thread, so the spinner gets a frame to appear in first.
const afterPaint = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

/** The typed `text` or the chosen `file`, and what was `found` in it or the `error` that it gave. */
export default function useImport() {
  const { t } = useTranslation();
  const [state, setState] = useState(BLANK);
  const { text, isTyping } = state;

  useEffect(() => {
    if (!isTyping) return;
    const read = () => setState({ ...BLANK, text, ...attempt(readSwatchText, text) });
    const timer = setTimeout(read, TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [isTyping, text]);

  async function load(file, read) {
    setState({ ...BLANK, file, isReading: true });
    const outcome = await afterPaint()
      .then(read)
      .then(
        (found) => ({ found }),
        (error) => ({ error })
      );
    setState((now) => (now.file === file ? { ...BLANK, file, ...outcome } : now));
  }

  return {
    ...state,

    clear: () => setState(BLANK),

    type: (typed) =>
      setState((now) =>
        typed.trim() ? { ...now, text: typed, isTyping: true } : { ...BLANK, text: typed }
      ),

    async paste() {
      const pasted = await services()
        .clipboard.read()
        .catch(() => '');
      if (!pasted.trim()) flash(t('handoff.import.clipboardEmpty'), { tone: 'info' });
      else if (pasted.length > MAX_SHOWN_LENGTH)
        await load({ name: t('handoff.import.pastedText') }, () => readSwatchText(pasted));
      else setState({ ...BLANK, text: pasted, ...attempt(readSwatchText, pasted) });
    },

    // Any type may be picked: phones know none of these formats, and content decides anyway.
    async chooseFile() {
      const picked = await services()
        .files.pick()
        .catch(() => flash(t('handoff.refusals.unreadable'), { tone: 'error' }));
      if (!picked) return;
      const { name, size, readBytes } = picked;
      const title = name.replace(/(?:\.[a-z]+){1,2}$/i, '').replace(/[_-]+/g, ' ');
      await load({ name, title }, async () => {
        checkSize(size);
        return readSwatches(await readBytes());
      });
    }
  };
}
