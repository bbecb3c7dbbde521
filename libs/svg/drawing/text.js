import { splitNumbers, toLength } from '../css/lengths.js';
import { mixedContent } from '../xml/element.js';
import { withEffects } from './effects.js';
import { measure } from './measure.js';
import { makeNode, oneOf } from './node.js';
import { applyFill, applyStroke, isStrokeFirst } from './paints.js';
import { isHidden } from './shapes.js';
import { transformOf } from './transform.js';

const SPANS = ['tspan', 'textPath', 'a'];
const BASELINES = 'middle central hanging mathematical text-before-edge text-after-edge'.split(' ');
const NO_BREAK_SPACE = '\u00a0';

function typeProps(item) {
  const { inherited, own } = item.style;
  const fontSize = inherited['font-size'];
  const shift = own['baseline-shift'];
  return {
    fontSize: Math.max(0, fontSize),
    fontFamily: inherited['font-family'],
    fontStyle: oneOf(inherited['font-style'], ['italic', 'oblique']) ?? 'normal',
    fontWeight: /^(?:bold|[1-9]00)/.exec(inherited['font-weight'])?.[0] ?? 'normal',
    textAnchor: oneOf(inherited['text-anchor'], ['middle', 'end']) ?? 'start',
    textDecoration: /underline|overline|line-through/.exec(inherited['text-decoration'])?.[0],
    letterSpacing: measure(item, '', inherited['letter-spacing']) ?? 0,
    wordSpacing: measure(item, '', inherited['word-spacing']) ?? 0,
    baselineShift: oneOf(shift, ['sub', 'super']) ?? toLength(shift, fontSize, fontSize),
    alignmentBaseline: oneOf(own['alignment-baseline'] ?? inherited['dominant-baseline'], BASELINES)
  };
}

function positionProps(item) {
  const list = (name) =>
    splitNumbers(item.element.attributes[name])
      .map((length) => measure(item, name, length) ?? 0)
      .join(' ') || undefined;
  return { x: list('x'), y: list('y'), dx: list('dx'), dy: list('dy'), rotate: list('rotate') };
}

const buildBaseline = (reader, item) =>
  makeNode('path', { d: item.element.attributes.d ?? '', transform: transformOf(reader, item) });

function textPathNode(reader, item) {
  const { href, attributes } = item.element;
  const path = reader.find(href);
  if (path?.name !== 'path') return null;
  const offset = toLength(attributes.startOffset, 100) ?? 0;
  const startOffset = attributes.startOffset?.includes('%') ? `${offset}%` : offset;
  const node = makeNode('textPath', { startOffset }, []);
  node.links.href = reader.definitionOf(path, item.scope, buildBaseline);
  return node;
}

function keepsSpaces({ element, style }) {
  if (/^(?:pre$|pre-wrap|break-spaces)/.test(style.inherited['white-space'])) return true;
  let holder = element;
  while (holder && !holder.attributes['xml:space']) holder = holder.parent;
  return holder?.attributes['xml:space'] === 'preserve';
}

// A phone draws every space and line break that it is given, so they are collapsed here.
function addWords(item, node, text, line) {
  let words = keepsSpaces(item)
    ? text.replace(/\r\n|[ \t\r\n]/g, NO_BREAK_SPACE)
    : text.replace(/[ \t\r\n]+/g, ' ');
  if (line.isAfterSpace) words = words.replace(/^ /, '');
  if (!words) return;
  line.isAfterSpace = words.endsWith(' ');
  line.last = { siblings: node.children, at: node.children.push(words) - 1 };
}

function buildSpan(reader, item, line) {
  const { element, style, scope } = item;
  const node =
    element.name === 'textPath'
      ? textPathNode(reader, item)
      : makeNode(element.name === 'text' ? 'text' : 'tspan', positionProps(item), []);
  if (!node) return null;
  Object.assign(node.props, typeProps(item));

  let hasLetters = false;
  for (const part of mixedContent(reader.text, element)) {
    if (typeof part === 'string') {
      hasLetters ||= /\S/.test(part);
      addWords(item, node, part, line);
    } else if (SPANS.includes(part.name)) {
      const child = reader.childOf(item, part);
      const span = child && buildSpan(reader, child, line);
      if (span) reader.add(node.children, span);
    }
  }
  // A decoration is painted with the fill of the element that declares it.
  if (!(hasLetters || node.props.textDecoration) || scope.isClip) return node;

  reader.warnings.add('text');
  const isShown = !isHidden(style);
  if (isShown) applyFill(reader, item, node);
  else node.props.fill = 'none';
  const isStroked = isShown && applyStroke(reader, item, node);
  if (!isStroked) node.props.stroke = 'none';
  if (
    /^(?:tb|vertical)/.test(style.inherited['writing-mode']) ||
    (isStroked && isStrokeFirst(style))
  ) {
    reader.warnings.add('textEffects');
  }
  return node;
}

export function drawText(reader, item, into) {
  const line = { isAfterSpace: true, last: null };
  const node = buildSpan(reader, item, line);
  if (!line.last) return;
  const { siblings, at } = line.last;
  siblings[at] = siblings[at].replace(/ $/, '');
  reader.add(into, withEffects(reader, item, node));
}
