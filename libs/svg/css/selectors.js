import { compile } from 'css-select';
import { isTraversal, parse } from 'css-what';
import { MAX_SELECTOR_TESTS, refusal } from '../limits.js';

const existsOne = (test, elements) =>
  elements.some((element) => test(element) || existsOne(test, element.children));

const adapter = {
  isTag: Boolean,
  existsOne,
  getAttributeValue: (element, name) => element.attributes[name],
  hasAttrib: (element, name) => name in element.attributes,
  getName: (element) => element.name ?? element.tag,
  getParent: (element) => element.parent,
  getChildren: (element) => element.children,
  getSiblings: (element) => element.parent?.children ?? [element],
  getText: () => ''
};

const [ID_WEIGHT, CLASS_WEIGHT, TAG_WEIGHT] = [1e6, 1e3, 1];
const ANY = '*';
const SIBLING_SELECTOR = /[~+]|:nth-|-of-type/;
// A sibling selector scans the element's siblings; this many of them cost as much as one test.
const SIBLINGS_PER_TEST = 16;

/** "#id", ".class" or a tag name for a simple selector; css-what marks the first two "quirks". */
function keyOf({ type, name, value, ignoreCase }) {
  if (type === 'tag') return name;
  return ignoreCase === 'quirks' ? `${name === 'id' ? '#' : '.'}${value}` : undefined;
}

function weightOf(token) {
  if (token.type === 'tag') return TAG_WEIGHT;
  if (token.type === 'attribute') return keyOf(token)?.[0] === '#' ? ID_WEIGHT : CLASS_WEIGHT;
  if (token.type !== 'pseudo' || token.name === 'where') return 0;
  return Array.isArray(token.data) ? Math.max(...token.data.map(specificityOf)) : CLASS_WEIGHT;
}

const specificityOf = (tokens) => tokens.reduce((sum, token) => sum + weightOf(token), 0);

function readSelector(tokens) {
  const subject = tokens.slice(tokens.map(isTraversal).lastIndexOf(true) + 1);
  const key = subject.map(keyOf).filter(Boolean).pop();
  return {
    key: key ?? ANY,
    specificity: specificityOf(tokens),
    // Being filed under its key is all the test that a lone ".st0" needs.
    matches:
      key && tokens.length === 1
        ? null
        : compile([tokens], { adapter, xmlMode: true, relativeSelector: false })
  };
}

function readSelectorList(text) {
  try {
    return parse(text).map(readSelector);
  } catch {
    // A browser also drops a rule whose selector it cannot read.
    return [];
  }
}

/** Files rules by the last id, class or tag that they name, and gives those that match an element. */
export function indexRules(rules) {
  const index = new Map();
  rules.forEach(({ selector: text, declarations }, order) => {
    const scansSiblings = SIBLING_SELECTOR.test(text);
    for (const selector of readSelectorList(text)) {
      if (!index.has(selector.key)) index.set(selector.key, []);
      index.get(selector.key).push({ ...selector, declarations, order, scansSiblings });
    }
  });

  let testCount = 0;
  return function rulesFor(element) {
    const matched = [];
    if (index.size === 0) return matched;
    const siblingCount = element.parent?.children.length ?? 0;
    const collect = (key) =>
      index.get(key)?.forEach((rule) => {
        testCount += rule.scansSiblings ? 1 + siblingCount / SIBLINGS_PER_TEST : 1;
        if (testCount > MAX_SELECTOR_TESTS) throw refusal('tooManyRules');
        if (!rule.matches || rule.matches(element)) matched.push(rule);
      });
    const { id, class: classes } = element.attributes;
    collect(ANY);
    collect(element.name);
    if (id) collect(`#${id}`);
    classes?.match(/\S+/g)?.forEach((name) => collect(`.${name}`));
    return matched.sort((a, b) => a.specificity - b.specificity || a.order - b.order);
  };
}
