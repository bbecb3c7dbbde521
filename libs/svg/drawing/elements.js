import { effectsGroup } from './effects.js';
import { lengthOf } from './measure.js';
import { SHAPES, drawImage, drawShape } from './shapes.js';
import { drawText } from './text.js';
import { compose, transformOf, translation } from './transform.js';
import { drawViewport } from './viewport.js';

/** Illustrator hides its private copy of a drawing behind an extension that only it has. */
export const meetsConditions = ({ attributes: { requiredExtensions, systemLanguage } }) =>
  requiredExtensions === undefined &&
  (systemLanguage === undefined || /(?:^|,)\s*en\b/i.test(systemLanguage));

function drawGroup(reader, item, into) {
  if (!item.scope.isClip) reader.queueChildren(item, effectsGroup(reader, item, into));
}

function drawSwitch(reader, item, into) {
  const choices = item.element.children.filter(
    (child) => DRAWERS.has(child.name) && meetsConditions(child)
  );
  // A browser would show the web content; the preview shows the fallback that follows it.
  const shown = choices.slice(0, choices[0]?.name === 'foreignObject' ? 2 : 1);
  if (!item.scope.isClip) reader.queueChildren(item, effectsGroup(reader, item, into), shown);
}

function drawFrame(reader, item, into, user) {
  if (item.scope.isClip) return;
  const size = (name) =>
    (user && lengthOf(user, name)) ?? lengthOf(item, name) ?? item.scope.viewport[name];
  const frame = {
    x: lengthOf(item, 'x') ?? 0,
    y: lengthOf(item, 'y') ?? 0,
    width: size('width'),
    height: size('height')
  };
  drawViewport(reader, item, frame, effectsGroup(reader, item, into));
}

function drawUse(reader, item, into) {
  const target = reader.find(item.element.href);
  const draw = target?.name === 'symbol' ? drawFrame : DRAWERS.get(target?.name);
  const copy = draw && reader.copyOf(target, item, item.style);
  if (!copy) return;
  const offset = translation(lengthOf(item, 'x') ?? 0, lengthOf(item, 'y') ?? 0);
  const { isClip, clipTransform } = item.scope;
  if (isClip) copy.scope.clipTransform = compose(clipTransform, transformOf(reader, item), offset);
  draw(reader, copy, isClip ? into : effectsGroup(reader, item, into, offset), item);
}

/** How to draw each element that shows where it is written. All others are skipped. */
export const DRAWERS = new Map([
  ...Object.keys(SHAPES).map((name) => [name, drawShape]),
  ['g', drawGroup],
  ['a', drawGroup],
  ['switch', drawSwitch],
  ['svg', drawFrame],
  ['use', drawUse],
  ['image', drawImage],
  ['text', drawText],
  ['foreignObject', (reader) => reader.warnings.add('webContent')]
]);
