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

/** On a phone, react-native-svg crashes on keywords that it does not know, so each is checked. */
export const oneOf = (value, choices) => (choices.includes(value) ? value : undefined);

export const BOX_UNITS = 'objectBoundingBox';
export const USER_UNITS = 'userSpaceOnUse';
export const unitsOf = (value, fallback) => oneOf(value, [BOX_UNITS, USER_UNITS]) ?? fallback;
