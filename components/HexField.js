import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { normalizeHex } from '../libs/color/index.js';
import Field from './Field.js';

const COULD_BECOME_HEX = /^\s*#?[0-9a-f]{0,5}$/i;

/**
 * Edits the color `value`. `onChange(hex)` hears each valid color as it is typed, and
 * `onValidity(isValid)` whether the text is one. Unfinished text is an error once typing ends,
 * or at once with `strict`. An error restores the color from before the typing began.
 */
export default function HexField({ value, onChange, onValidity, strict, label, ...props }) {
  const { t } = useTranslation();
  // Typed text is shown for as long as the color that it was typed over stands.
  const [typed, setTyped] = useState(null);
  if (typed && typed.value !== value) setTyped(null);
  const text = typed?.text ?? value;
  const isJudged = strict || typed?.isFinished || !COULD_BECOME_HEX.test(text);

  const initialValue = typed?.initialValue ?? value;

  function applyText(nextText, { isFinished = false } = {}) {
    const hex = normalizeHex(nextText);
    const isError = !hex && (isFinished || !COULD_BECOME_HEX.test(nextText));
    // "12345" passes through the valid "123", which must not stay applied.
    const nextValue = isError ? initialValue : (hex ?? value);
    setTyped({ text: nextText, value: nextValue, initialValue, isFinished });
    if (nextValue !== value) onChange(nextValue);
    onValidity?.(hex !== null);
  }

  const finishTyping = () =>
    normalizeHex(text) ? setTyped(null) : applyText(text, { isFinished: true });

  return (
    <Field
      label={label ?? t('common.hex')}
      value={text}
      error={isJudged && !normalizeHex(text) && t('common.invalidHex')}
      onChangeText={(nextText) => applyText(nextText)}
      onBlur={finishTyping}
      onSubmitEditing={finishTyping}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      enterKeyHint="done"
      selectTextOnFocus
      {...props}
    />
  );
}
