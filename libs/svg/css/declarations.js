import parse from 'css-tree/parser';
import { memoize } from '../../memoize.js';
import { parsePaint, placePaint } from './paint.js';
import {
  COLOR_PROPERTIES,
  LINK_PROPERTIES,
  MARKER_PROPERTIES,
  isKnown,
  isVariable
} from './properties.js';

const COMMENT = /\/\*[\s\S]*?(?:\*\/|$)/g;
const DECLARATION = /(?:[^;"'(/]+|\/\*[\s\S]*?(?:\*\/|$)|"[^"]*"?|'[^']*'?|\([^)]*\)?|\/)+/g;
const WIDE_KEYWORD = /^(?:inherit|initial|unset|revert)$/i;
const FONT = /^((?:[\w-]+\s+){0,4}?)([\d.]+(?:[a-z]+|%))(?:\s*\/\s*\S+)?\s+(\S.*)$/i;

function longhandsOf(property, value) {
  if (property === 'marker') return MARKER_PROPERTIES.map((name) => [name, value]);
  if (property === 'background') return [['background-color', value]];
  if (property !== 'font') return [[property, value]];
  const [, traits, size, family] = FONT.exec(value.trim()) ?? [];
  if (!size) return [];
  return [
    ['font-style', /italic|oblique/.exec(traits)?.[0] ?? 'normal'],
    ['font-weight', /bold|\d00/.exec(traits)?.[0] ?? 'normal'],
    ['font-size', size],
    ['font-family', family]
  ];
}

/**
 * Readers of `{ property, value, paint, offset, isImportant }`. Editors repeat the same few
 * declarations on every shape, so each distinct one is parsed once.
 */
export function createDeclarationReaders() {
  const paintOf = memoize(parsePaint);

  // An invalid color gives no declaration, so that the cascade falls back as a browser's does.
  function declare(property, written, offset, isImportant) {
    const value = written.replace(COMMENT, ' ').trim();
    const keyword = WIDE_KEYWORD.test(value) ? value.toLowerCase() : null;
    const isColor = COLOR_PROPERTIES.has(property) || property === 'background-color';
    const mayPaint = isColor || LINK_PROPERTIES.has(property) || isVariable(property);
    const paint = mayPaint && !keyword ? paintOf(written) : null;
    if (!value || (isColor && !paint && !keyword)) return null;
    const hasVariable = !paint && value.includes('var(');
    return { property, value, paint, keyword, hasVariable, offset, isImportant };
  }

  function fromNode({ property: written, value, important }) {
    const property = isVariable(written) ? written : written.toLowerCase();
    if (!isKnown(property)) return [];
    return longhandsOf(property, value.value)
      .map(([name, text]) => declare(name, text, value.loc.start.offset, Boolean(important)))
      .filter(Boolean);
  }

  const fromText = memoize((text) =>
    parse(text, { context: 'declarationList', positions: true, parseValue: false })
      .children.toArray()
      .flatMap((node) => (node.type === 'Declaration' ? fromNode(node) : []))
  );

  const fromStyle = memoize((style) => {
    const declarations = [];
    for (const part of style.matchAll(DECLARATION)) {
      for (const found of fromText(part[0])) {
        declarations.push(found.paint ? { ...found, offset: found.offset + part.index } : found);
      }
    }
    return declarations;
  });

  const attributeReader = memoize((name) => memoize((value) => declare(name, value, 0, false)));
  return { fromNode, fromStyle, fromAttribute: (name, value) => attributeReader(name)(value) };
}

/** The declaration with its colors tied to the place where this copy of it is written. */
export const placeDeclaration = (declaration, place) =>
  declaration.paint && declaration.paint.kind !== 'keyword'
    ? { ...declaration, paint: placePaint(declaration.paint, declaration.offset, place) }
    : declaration;
