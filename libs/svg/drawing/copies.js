import { memoize } from '../../memoize.js';
import { MAX_DRAW_CALLS, MAX_ELEMENTS, refusal } from '../limits.js';
import { DRAWERS } from './elements.js';

/** Refuses a file whose `use` elements multiply past the limit, without making the copies. */
export function checkCopies({ root, find }) {
  const counts = new Map();
  function countOf(element) {
    if (element.children.length === 0 && element.name !== 'use') return 1;
    if (counts.has(element)) return counts.get(element);
    counts.set(element, 0);
    const target = element.name === 'use' && find(element.href);
    let count = target ? 1 + countOf(target) : 1;
    for (const child of element.children) count += DRAWERS.has(child.name) ? countOf(child) : 1;
    counts.set(element, count);
    return count;
  }
  if (countOf(root) > MAX_ELEMENTS) throw refusal('tooManyElements');
}

/** Rejects `nodes` whose masks, clip paths or patterns multiply past MAX_DRAW_CALLS when rendered. */
export function checkDrawCallCount(nodes) {
  const sumCalls = (list, countItem) => list.reduce((sum, item) => sum + countItem(item), 0);
  const countDefinitionCalls = memoize((definition) => countNodeCalls(definition));
  const countNodeCalls = ({ children, links = {} }) =>
    1 +
    sumCalls(children ?? [], countNodeCalls) +
    sumCalls(Object.values(links), countDefinitionCalls);
  if (sumCalls(nodes, countNodeCalls) > MAX_DRAW_CALLS) throw refusal('tooManyElements');
}
