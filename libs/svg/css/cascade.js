import { colorDistance } from '../../color/index.js';
import { memoize } from '../../memoize.js';
import { decodeCharacters } from '../xml/characters.js';
import { rawValueAt } from '../xml/element.js';
import { createDeclarationReaders, placeDeclaration } from './declarations.js';
import { PRESENTATION } from './properties.js';
import { indexRules } from './selectors.js';
import { readStyleSheets } from './sheets.js';

// No Display P3 color is further than this (ΔE2000) from the sRGB color with the same numbers.
const FALLBACK_DISTANCE = 12;

// Figma writes each Display P3 color after an sRGB fallback. The two are one source color.
function joinWithFallback(paint, fallback) {
  if (fallback?.kind === 'color' && colorDistance(paint.hex, fallback.hex) < FALLBACK_DISTANCE) {
    paint.hex = fallback.hex;
    paint.isWideGamut = false;
  }
}

function override(winners, declaration) {
  const rival = winners.get(declaration.property);
  if (rival?.isImportant && !declaration.isImportant) return;
  if (declaration.paint?.isWideGamut) joinWithFallback(declaration.paint, rival?.paint);
  winners.set(declaration.property, declaration);
}

/**
 * `declarationsOf(element)` gives the winning declaration of each property. `sites` gathers every
 * color written in a style sheet or on an element that has been asked about, whether it won or not.
 */
export function createCascade(document, warnings) {
  const sites = [];
  const readers = createDeclarationReaders();
  const rulesFor = indexRules(readStyleSheets(document, readers, sites, warnings));
  const isInMask = memoize(
    (element) => element !== null && (element.name === 'mask' || isInMask(element.parent))
  );

  function placeOf(element, name) {
    const start = element.valueStarts[name];
    const raw = rawValueAt(document.text, start);
    return {
      start,
      decoded: raw.includes('&') ? decodeCharacters(raw) : null,
      sites,
      isInMask: element.name === 'mask' || isInMask(element.parent)
    };
  }

  const declarationsOf = memoize((element) => {
    const { attributes } = element;
    const winners = new Map();
    for (const name in attributes) {
      const found = PRESENTATION.has(name) && readers.fromAttribute(name, attributes[name]);
      if (!found) continue;
      override(winners, found.paint ? placeDeclaration(found, placeOf(element, name)) : found);
    }
    rulesFor(element).forEach((rule) => {
      rule.declarations.forEach((declaration) => override(winners, declaration));
    });
    if (attributes.style) {
      const place = placeOf(element, 'style');
      readers
        .fromStyle(attributes.style)
        .forEach((declaration) => override(winners, placeDeclaration(declaration, place)));
    }
    return winners;
  });

  return { declarationsOf, sites };
}
