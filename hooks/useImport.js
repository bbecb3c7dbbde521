import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { attempt, checkSize, readSwatchText, readSwatches } from '../libs/swatches/index.js';
import { services } from './services.js';
import { flash } from './useFlash.js';

const TYPING_PAUSE_MS = 250;
// A text field grows sluggish past this, so a longer paste is read like a file.
const MAX_SHOWN_LENGTH = 20000;

// Reading blocks the thread, so the spinner gets a frame to appear in first.
const afterPaint = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

const deriveTitle = (fileName) =>
  fileName.replace(/(?:\.tokens|\.tailwind)?\.\w+$/i, '').replace(/[_-]+/g, ' ');

/**
 * The `text` or the chosen `file`, and what was `found` in it or the `error` that it gave. A file
 * covers the text, which is still there when the file is cleared.
 */
export default function useImport() {
  const { t } = useTranslation();
  const [{ text, isTyped }, setField] = useState({ text: '', isTyped: false });
  const [settledText, setSettledText] = useState('');
  const [loaded, setLoaded] = useState(null);

  useEffect(() => {
    const timer = setTimeout(() => setSettledText(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const fromText = useMemo(
    () => (settledText.trim() ? attempt(readSwatchText, settledText) : null),
    [settledText]
  );

  function showText(next) {
    setField({ text: next, isTyped: isTyped && !!next });
    setSettledText(next);
    setLoaded(null);
  }

  async function load(file, read) {
    setLoaded({ file, isReading: true });
    const outcome = await afterPaint()
      .then(read)
      .then(
        (found) => ({ found }),
        (error) => ({ error })
      );
    setLoaded((now) => (now?.file === file ? { file, ...outcome } : now));
  }

  return {
    text,
    ...(loaded ?? fromText),

    clear: () => (loaded ? setLoaded(null) : showText('')),

    type: (typed) => setField({ text: typed, isTyped: !!typed }),

    // It replaces an earlier paste, but adds to what was typed.
    async paste() {
      const pasted = await services()
        .clipboard.read()
        .catch(() => '');
      if (!pasted.trim()) return flash(t('handoff.import.clipboardEmpty'), { tone: 'info' });
      if (pasted.length <= MAX_SHOWN_LENGTH)
        return showText(isTyped ? `${text}\n${pasted}` : pasted);
      await load({ name: t('handoff.import.pastedText') }, () => readSwatchText(pasted));
    },

    // Any type may be picked: phones know none of these formats, and content decides anyway.
    async chooseFile() {
      const picked = await services()
        .files.pick()
        .catch(() => flash(t('handoff.refusals.unreadable'), { tone: 'error' }));
      if (!picked) return;
      await load({ name: picked.name, title: deriveTitle(picked.name) }, async () => {
        checkSize(picked.size);
        return readSwatches(await picked.readBytes());
      });
    }
  };
}
