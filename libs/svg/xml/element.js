import { refusal } from '../limits.js';
import { decodeCharacters } from './characters.js';

export const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

// Markup copied from a web page names no namespace.
const ROOT_NAMESPACES = { xmlns: SVG_NAMESPACE };

const TAG_NAME = /<([^\s<>/="'!?&]+)/y;
const ATTRIBUTE_OR_END = /\s+([^\s<>/="']+)\s*=\s*["']|\s*\/?>/y;

/**
 * Reads the start tag at `start`. fast-xml-parser tells where elements are but not where their
 * attributes are, and the export needs that. `name` is null outside SVG's namespace.
 */
export function readStartTag(text, start, parent) {
  TAG_NAME.lastIndex = start;
  const tag = TAG_NAME.exec(text)?.[1];
  if (!tag) throw refusal('unreadable');

  const attributes = Object.create(null);
  const valueStarts = Object.create(null);
  let namespaces = parent ? parent.namespaces : ROOT_NAMESPACES;
  let href;
  let at = TAG_NAME.lastIndex;
  for (;;) {
    ATTRIBUTE_OR_END.lastIndex = at;
    const found = ATTRIBUTE_OR_END.exec(text);
    if (!found) throw refusal('unreadable');
    at = ATTRIBUTE_OR_END.lastIndex;
    const name = found[1];
    if (!name) break;

    const raw = rawValueAt(text, at);
    if (name in attributes || raw.includes('<')) throw refusal('unreadable');
    const value = raw.includes('&') ? decodeCharacters(raw).text : raw;
    attributes[name] = value;
    valueStarts[name] = at;
    at += raw.length + 1;
    if (name.startsWith('xmlns')) namespaces = { ...namespaces, [name]: value };
    else if (name.endsWith(':href')) href = value;
  }

  const colon = tag.indexOf(':');
  const namespace = namespaces[colon < 0 ? 'xmlns' : `xmlns:${tag.slice(0, colon)}`];
  return {
    tag,
    name: namespace === SVG_NAMESPACE ? tag.slice(colon + 1) : null,
    attributes,
    valueStarts,
    href: (attributes.href ?? href)?.trim(),
    namespaces,
    parent,
    children: [],
    start,
    contentStart: at,
    contentEnd: at,
    end: at
  };
}

/** An attribute's value as it is written, given the place after its opening quote. */
export const rawValueAt = (text, start) => text.slice(start, text.indexOf(text[start - 1], start));

/** fast-xml-parser lets any end tag close any element, so the name is checked here. */
export function closeElement(text, element, end) {
  if (end === element.contentStart) return;
  element.contentEnd = text.lastIndexOf('</', end - 1);
  element.end = end;
  if (text.slice(element.contentEnd + 2, end - 1).trimEnd() !== element.tag) {
    throw refusal('unreadable');
  }
}

/** An element's children, with the text before, between and after them. */
export function mixedContent(text, element) {
  const textBetween = (start, end) => decodeCharacters(text.slice(start, end)).text;
  const content = [];
  let at = element.contentStart;
  for (const child of element.children) {
    content.push(textBetween(at, child.start), child);
    at = child.end;
  }
  return [...content, textBetween(at, element.contentEnd)].filter(Boolean);
}
