import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { normalizeHex } from '../libs/color/index.js';
import Field from './Field.js';

const COULD_BECOME_HEX = /^\s*#?[0-9a-f]{0,5}$/i;

/**
 * Edits the color `value`. `onChange(hex)` hears each valid color as it is typed, and
 * `onValidity(isValid)` whether the text is one. Unfinished text is an error once typing ends,
 * or at once with `strict`.
 */
export default function HexField({ value, onChange, onValidity, strict, label, ...props }) {
  const { t } = useTranslation();
  // Typed text is shown for as long as the color that it was typed over stands.
  const [typed, setTyped] = useState(null);
  if (typed && typed.value !== value) setTyped(null);
  const text = typed?.text ?? value;
  const isJudged = strict || typed?.isFinished || !COULD_BECOME_HEX.test(text);

  function type(next) {
    const hex = normalizeHex(next);
    setTyped({ text: next, value: hex ?? value });
    onValidity?.(hex !== null);
    if (hex) onChange(hex);
  }

  const finish = () => setTyped(normalizeHex(text) ? null : { text, value, isFinished: true });

  return (
    <Field
      label={label ?? t('common.hex')}
      value={text}
      error={isJudged && !normalizeHex(text) && t('common.invalidHex')}
      onChangeText={type}
      onBlur={finish}
      onSubmitEditing={finish}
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
