import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { clipText, tidyText } from '../libs/text/index.js';

/** Checks a title or name. `submit(accept)` calls `accept` with the tidy text, or shows the error. */
export default function useNameCheck(text, max) {
  const { t } = useTranslation();
  const [wasSubmitted, setSubmitted] = useState(false);
  const name = tidyText(text);
  const fault = name === '' ? 'empty' : name !== clipText(name, max) && 'tooLong';
  const isShown = fault === 'tooLong' || (fault && wasSubmitted);
  return {
    error: isShown ? t(`collections.nameErrors.${fault}`, { max }) : null,
    submit: (accept) => (fault ? setSubmitted(true) : accept(name))
  };
}
