import parse from 'css-tree/parser';
import { decodeCharacters } from '../xml/characters.js';
import { placeDeclaration } from './declarations.js';

const PARSE_OPTIONS = {
  positions: true,
  parseValue: false,
  parseRulePrelude: false,
  parseAtrulePrelude: false
};

// Artwork is read as a light screen shows it.
const TRUE_MEDIA = /^(?:(?:only )?(?:screen|all)|\(prefers-color-scheme: ?light\)|\(color\)|)$/;
const INTERACTIVE = /:(?:hover|active|focus|target|visited)/;

const isMediaMet = (queries) =>
  queries
    .toLowerCase()
    .split(',')
    .some((query) => query.split(' and ').every((part) => TRUE_MEDIA.test(part.trim())));

/** The rules of every `<style>` that apply, in order. Colors in all rules are added to `sites`. */
export function readStyleSheets({ text, elements }, { fromNode }, sites, warnings) {
  const rules = [];

  function readRule({ prelude, block }, place, applies) {
    const declarations = block.children
      .toArray()
      .flatMap((node) => (node.type === 'Declaration' ? fromNode(node) : []))
      .map((declaration) => placeDeclaration(declaration, place));
    if (applies) rules.push({ selector: prelude.value, declarations });
    const isConditional = !applies || INTERACTIVE.test(prelude.value);
    const isNested = block.children.some((node) => node.block || /\{/.test(node.value));
    if (isNested || (isConditional && declarations.some(({ paint }) => paint))) {
      warnings.add('conditionalStyles');
    }
  }

  function readBlock(block, place, applies) {
    block?.children.forEach((node) => {
      const name = node.type === 'Atrule' ? node.name.toLowerCase() : '';
      if (node.type === 'Rule') readRule(node, place, applies);
      else if (name === 'import') warnings.add('linkedFiles');
      else if (name.endsWith('keyframes')) warnings.add('animation');
      else if (name === 'supports' || name === 'layer') readBlock(node.block, place, applies);
      else if (name === 'media') {
        readBlock(node.block, place, applies && isMediaMet(node.prelude?.value ?? ''));
      }
    });
  }

  for (const { name, attributes, contentStart, contentEnd } of elements) {
    if (name !== 'style' || (attributes.type || 'text/css') !== 'text/css') continue;
    const decoded = decodeCharacters(text.slice(contentStart, contentEnd));
    const place = { start: contentStart, decoded, sites, isInMask: false };
    readBlock(parse(decoded.text, PARSE_OPTIONS), place, isMediaMet(attributes.media ?? ''));
  }
  return rules;
}
