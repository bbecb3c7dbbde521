import { MAX_SLOTS, MIN_SLOTS } from '../../constants/limits.js';
import { excerpt, startFindings } from './findings.js';
import { refusal } from './refusals.js';

// Chat apps end a link at, or take as formatting, the marks that encodeURIComponent leaves.
const encode = (text) =>
  encodeURIComponent(text).replace(
    /[!'()*~_]/g,
    (mark) => `%${mark.charCodeAt(0).toString(16).toUpperCase()}`
  );

/** The whole palette is in the link, so it opens offline and nothing is stored anywhere. */
export const writeLink = ({ title, slots }) =>
  `smalt://palette?title=${encode(title)}&colors=${slots.map(({ hex }) => hex.slice(1)).join('-')}`;

/** Reads a link's decoded query. Colors need all six digits, so that a clipped link is noticed. */
export function readLinkQuery({ title, colors } = {}) {
  if (typeof colors !== 'string' || !colors) throw refusal('linkWithoutColors');
  // A link at the end of a sentence brings its punctuation along.
  const parts = colors.replace(/[.,;:!?)\]]{1,3}$/, '').split('-');
  if (parts.length > MAX_SLOTS) throw refusal('linkTooLong', { max: MAX_SLOTS });
  const findings = startFindings();
  for (const part of parts) {
    if (!/^[0-9a-f]{6}$/i.test(part))
      throw refusal('linkBadColor', { value: excerpt(part || colors) });
    findings.add({ hex: `#${part.toUpperCase()}` });
  }
  if (parts.length < MIN_SLOTS) throw refusal('linkTooShort', { min: MIN_SLOTS });
  return findings.finish('link', title);
}

/** Null unless the text is one of our links and nothing else. */
export function readLink(text) {
  const query = /^smalt:\/\/palette\/?\??(\S*)$/i.exec(text.trim())?.[1];
  if (query === undefined) return null;
  const params = new URLSearchParams(query);
  return readLinkQuery({ title: params.get('title'), colors: params.get('colors') });
}
