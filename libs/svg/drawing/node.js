/**
 * An element of the normalized drawing. `props` are fixed, `colors` hold source colors by prop and
 * follow the mapping, and `links` hold the definitions (gradients, masks…) that props refer to.
 */
export const makeNode = (tag, props = {}, children = null) => ({
  tag,
  props,
  colors: {},
  links: {},
  children
});

/** The number of `nodes` and their descendants. */
export const countNodes = (nodes) =>
  nodes.reduce((count, node) => count + 1 + countNodes(node.children ?? []), 0);

/** The set of definitions that `node` or its descendants reference, directly or indirectly. */
export function collectDefinitions(node, definitions = new Set()) {
  for (const prop in node.links) {
    const definition = node.links[prop];
    if (!definitions.has(definition)) collectDefinitions(definition, definitions.add(definition));
  }
  node.children?.forEach((child) => collectDefinitions(child, definitions));
  return definitions;
}

/** On a phone, react-native-svg crashes on keywords that it does not know, so each is checked. */
export const oneOf = (value, choices) => (choices.includes(value) ? value : undefined);

export const BOX_UNITS = 'objectBoundingBox';
export const USER_UNITS = 'userSpaceOnUse';
export const unitsOf = (value, fallback) => oneOf(value, [BOX_UNITS, USER_UNITS]) ?? fallback;
