// fast-xml-parser expands entities only inside values, and drops those that hold markup or other
// entities. Expanding them first also gives each color in an entity a place in the text.
import { MAX_ENTITY_GROWTH, MAX_NESTING, refusal } from '../limits.js';
import { OPAQUE_SECTION, PREDEFINED_ENTITIES } from './characters.js';

const ENTITY = /<!ENTITY\s+([^\s%]+)\s+(?:"([^"]*)"|'([^']*)')\s*>/.source;
const OTHER_DECLARATION = /<![A-Z](?:"[^"]*"|'[^']*'|[^"'>[])*[>[]|\]\s*>/.source;
const PROLOG_PART = new RegExp(`${OPAQUE_SECTION}|${ENTITY}|${OTHER_DECLARATION}|\\s+`, 'y');
const REFERENCE = new RegExp(`${OPAQUE_SECTION}|&(?:([^\\s&;<>"']+);)?`, 'g');

function readProlog(text) {
  const entities = new Map();
  let length = 0;
  PROLOG_PART.lastIndex = 0;
  for (let part; (part = PROLOG_PART.exec(text)); length = PROLOG_PART.lastIndex) {
    const [, , name, doubleQuoted, singleQuoted] = part;
    if (name && !entities.has(name)) entities.set(name, doubleQuoted ?? singleQuoted);
  }
  return { entities, length };
}

// A quote in an entity must not end the attribute that the entity is used in.
const protectQuotes = (value) =>
  value.includes('<') ? value : value.replace(/"/g, '&quot;').replace(/'/g, '&apos;');

/**
 * The document with its DOCTYPE's entities written out, where its root element starts, and each
 * expansion's place, so that an export can put the reference back.
 */
export function expandEntities(source) {
  const { entities, length: rootStart } = readProlog(source);
  if (!source.includes('&', rootStart)) return { text: source, rootStart, expansions: [] };

  const prolog = source.slice(0, rootStart);
  // A name that the file does not declare may belong to the outside DTD, which is never fetched.
  const hasDoctype = prolog.includes('<!DOCTYPE');
  const expanded = new Map();
  const expansions = [];

  function expand(text, depth) {
    if (depth > MAX_NESTING) throw refusal('entityGrowth');
    let growth = 0;
    return text.replace(REFERENCE, (reference, _cdata, name, at) => {
      if (reference[0] === '<' || name?.[0] === '#' || PREDEFINED_ENTITIES.has(name)) {
        return reference;
      }
      if (!name || !hasDoctype) throw refusal('unreadable');
      if (!entities.has(name)) return reference;

      const value = expanded.get(name) ?? expandEntity(name, depth + 1);
      const start = rootStart + at + growth;
      if (depth === 0) expansions.push({ start, end: start + value.length, reference });
      growth += value.length - reference.length;
      if (growth > MAX_ENTITY_GROWTH) throw refusal('entityGrowth');
      return value;
    });
  }

  let held = 0;
  function expandEntity(name, depth) {
    const value = expand(protectQuotes(entities.get(name)), depth);
    held += value.length;
    if (held > MAX_ENTITY_GROWTH) throw refusal('entityGrowth');
    expanded.set(name, value);
    return value;
  }

  return { text: prolog + expand(source.slice(rootStart), 0), rootStart, expansions };
}
