// An item is one appearance of an element: `{ element, style, scope, depth }`. Its scope holds the
// viewport, the mask or clip that it is part of, and the `use` or marked shape that it is a copy for.
import { computeStyle, defaultBlack, initialStyle } from '../css/style.js';
import { MAX_ELEMENTS, MAX_NESTING, MAX_PREVIEW_SHAPES, refusal } from '../limits.js';
import { memoize } from '../../memoize.js';
import { DRAWERS, meetsConditions } from './elements.js';

function isWithin(element, ancestor) {
  for (let next = element; next; next = next.parent) if (next === ancestor) return true;
  return false;
}

/** Walks a document as a renderer would, and gathers its drawing, source colors and warnings. */
export class DrawingReader {
  constructor(document, declarationsOf, warnings) {
    this.document = document;
    this.text = document.text;
    this.declarationsOf = declarationsOf;
    this.warnings = warnings;
    this.initial = initialStyle(document.root);
    this.sourceColors = new Set();
    this.defaults = [this.initial.inherited.fill, this.initial.inherited.color];
    this.definitions = [];
    this.masks = new Map();
    this.shownCopies = new Set();
    this.queue = [];
    this.building = new Set();
    this.itemCount = 0;
    this.nodeCount = 0;

    this.builtFor = memoize(() => new Map());
    /** An element's style where it is written, which is what a definition inherits. */
    this.styleAt = memoize((element) =>
      element ? this.styleOf(element, this.styleAt(element.parent)) : this.initial
    );
    this.blackOf = memoize((property) =>
      memoize((element) => {
        const site = defaultBlack(element, property);
        this.defaults.push(site);
        return site;
      })
    );
  }

  find(address) {
    if (address && address[0] !== '#') this.warnings.add('linkedFiles');
    return this.document.find(address);
  }

  styleOf(element, parentStyle) {
    return computeStyle(this.declarationsOf(element), parentStyle, this.initial);
  }

  countItem(depth) {
    if (depth > MAX_NESTING) throw refusal('tooDeep');
    if (++this.itemCount > MAX_ELEMENTS) throw refusal('tooManyElements');
  }

  itemAt(element, scope) {
    this.countItem(this.building.size);
    return { element, style: this.styleAt(element), scope, depth: 0 };
  }

  /** The item for a child, or null if it is not displayed. */
  childOf(parent, element) {
    const depth = parent.depth + 1;
    this.countItem(depth);
    const style = this.styleOf(element, parent.style);
    const isShown = style.own.display !== 'none' && meetsConditions(element);
    return isShown ? { element, style, scope: parent.scope, depth } : null;
  }

  /** The item for a copy that `user` makes of `element`, or null if it would contain itself. */
  copyOf(element, user, style) {
    for (let outer = user; outer; outer = outer.scope.context) {
      if (isWithin(outer.element, element)) return null;
    }
    const scope = { ...user.scope, context: user, isCopy: true };
    return this.childOf({ style, scope, depth: user.depth }, element);
  }

  add(siblings, node) {
    // A definition is never truncated, because the export can contain a copy of a mask.
    if (++this.nodeCount <= MAX_PREVIEW_SHAPES || this.building.size > 0) siblings.push(node);
    else this.warnings.add('previewSize');
    return node;
  }

  define(node) {
    this.nodeCount += 1;
    node.id = this.definitions.push(node);
    return node;
  }

  /**
   * A gradient, pattern, clip, mask or filter, built once for the artwork and once for each mask,
   * where its colors are fixed. Null while it is being built, which breaks any loop.
   */
  definitionOf(element, { viewport, mask }, build) {
    const built = this.builtFor(mask);
    if (this.building.has(element)) return null;
    if (!built.has(element)) {
      this.building.add(element);
      const node = build(this, this.itemAt(element, { viewport, mask, isCopy: true }));
      this.building.delete(element);
      built.set(element, node && this.define(node));
    }
    return built.get(element);
  }

  /** Children wait in a queue, not on the call stack, so that reading can pause between them. */
  queueChildren(parent, into, elements = parent.element.children) {
    this.queue.push({ parent, into, elements, next: 0 });
  }

  drawNext() {
    const task = this.queue[this.queue.length - 1];
    const element = task.elements[task.next++];
    if (!element) {
      this.queue.pop();
      return;
    }
    const draw = DRAWERS.get(element.name);
    const item = draw && this.childOf(task.parent, element);
    if (item) draw(this, item, task.into);
  }

  drawChildren(item) {
    const children = [];
    const waiting = this.queue.length;
    this.queueChildren(item, children);
    while (this.queue.length > waiting) this.drawNext();
    return children;
  }
}
