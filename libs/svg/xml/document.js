import { XMLParser } from 'fast-xml-parser';
import { MAX_ELEMENTS, MAX_NESTING, refusal } from '../limits.js';
import { OPAQUE_SECTION, decodeCharacters } from './characters.js';
import { closeElement, readStartTag } from './element.js';
import { expandEntities } from './entities.js';

const SLICE_LENGTH = 16 * 1024;
const PLACE = XMLParser.getMetaDataSymbol();
const SECTION = new RegExp(OPAQUE_SECTION, 'y');

const parser = new XMLParser({
  preserveOrder: true,
  captureMetaData: true,
  ignoreAttributes: true,
  ignorePiTags: true,
  parseTagValue: false,
  processEntities: false,
  jPath: false,
  maxNestedTags: Infinity
});

function parseSlice(xml) {
  try {
    return parser.parse(xml);
  } catch {
    throw refusal('unreadable');
  }
}

/** The first tag after a slice's length that is not inside a comment or CDATA. */
function sliceEnd(text, start) {
  const tagFrom = (at) => (text.includes('<', at) ? text.indexOf('<', at) : text.length);
  const end = tagFrom(start + SLICE_LENGTH);
  let sectionEnd = start;
  for (const { index } of text.slice(start, end).matchAll(/<[!?]/g)) {
    if (start + index < sectionEnd) continue;
    SECTION.lastIndex = start + index;
    if (!SECTION.test(text)) throw refusal('unreadable');
    sectionEnd = SECTION.lastIndex;
  }
  return sectionEnd > end ? tagFrom(sectionEnd) : end;
}

/**
 * Parses an SVG document, yielding the share done. The parser cannot pause, so it gets the text a
 * slice at a time, each led by a stand-in tag for every element that is still open.
 */
export function* parseDocument(source) {
  const { text, rootStart, expansions } = expandEntities(source);
  const elements = [];
  const byId = new Map();
  let open = [];

  function addElement(start, parent) {
    const element = readStartTag(text, start, parent);
    if (!parent && (start !== rootStart || element.name !== 'svg')) throw refusal('unreadable');
    if (elements.push(element) > MAX_ELEMENTS) throw refusal('tooManyElements');
    parent?.children.push(element);
    const { id } = element.attributes;
    if (id && element.name && !byId.has(id)) byId.set(id, element);
    return element;
  }

  function readSlice(start, end) {
    const reopened = open;
    const lead = '<g>'.repeat(reopened.length);
    const shift = start - lead.length;
    open = [];
    const adopt = (nodes, parent, depth) => {
      for (const node of nodes) {
        if (!node[PLACE]) continue;
        if (depth > MAX_NESTING) throw refusal('tooDeep');
        const { startIndex, endIndex } = node[PLACE];
        const element =
          startIndex < lead.length ? reopened[depth] : addElement(startIndex + shift, parent);
        if (endIndex === undefined) open.push(element);
        else closeElement(text, element, endIndex + shift);
        adopt(Object.values(node)[0], element, depth + 1);
      }
    };
    adopt(parseSlice(lead + text.slice(start, end)), null, 0);
  }

  for (let start = rootStart; start < text.length;) {
    const end = sliceEnd(text, start);
    readSlice(start, end);
    start = end;
    yield end / text.length;
  }

  const [root] = elements;
  if (!root || open.length > 0 || decodeCharacters(text.slice(root.end)).text.trim()) {
    throw refusal('unreadable');
  }
  return { text, root, elements, expansions, find: (address) => findTarget(byId, address) };
}

/** The element that "#id" names. Editors percent-encode ids in other scripts. */
function findTarget(byId, address) {
  if (address?.[0] !== '#') return undefined;
  const id = address.slice(1);
  try {
    return byId.get(id) ?? byId.get(decodeURIComponent(id));
  } catch {
    return undefined;
  }
}
