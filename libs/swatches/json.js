// Design tokens (DTCG, Tokens Studio, Style Dictionary), and colors in any other JSON.
import stripJsonComments from 'strip-json-comments';
import { parseCssColor } from '../color/css.js';
import { normalizeHex, rgbToHex } from '../color/index.js';
import { fractionsToHex, isFraction, startFindings } from './findings.js';
import { identifierOf, prefixOf } from './names.js';
import { refusal } from './refusals.js';

const MAX_DEPTH = 64;
const STARTS_AN_OBJECT = /^[\s[]*\{\s*(?:["“]|$)/;
const HEX_KEY = /^(?:hex|hex_?code|colou?r)$/i;
const GENERIC_VALUE_KEY = /^(?:code|value|rgb)$/i;
const GENERIC_GROUP_KEY = /^(?:colou?rs?|global|palette|tokens)$/i;
const SIX_DIGIT_HEX = /^#?[0-9a-f]{6}$/i;
const WRITTEN_AS_COLOR = /^\s*(?:#\w+|(?:rgb|hsl|hwb|lab|lch|oklab|oklch|color)a?\(.*\))\s*$/i;

const isObject = (value) => typeof value === 'object' && value !== null;
const textOrNull = (value) => (typeof value === 'string' ? value : null);

/** A DTCG color object as CSS, whose color spaces and ranges it shares. */
function asCss({ colorSpace, components: [first, second, third] }) {
  const percent = (part) => (part === 'none' ? part : `${part}%`);
  if (['hsl', 'hwb'].includes(colorSpace)) {
    return `${colorSpace}(${first} ${percent(second)} ${percent(third)})`;
  }
  const parts = `${first} ${second} ${third}`;
  return /^(?:ok)?l(?:ab|ch)$/.test(colorSpace)
    ? `${colorSpace}(${parts})`
    : `color(${colorSpace} ${parts})`;
}

function colorOfToken(value) {
  if (!isObject(value)) return parseCssColor(normalizeHex(value) ?? value);
  const { colorSpace, components, hex, alpha } = value;
  const isSpelledOut =
    typeof colorSpace === 'string' &&
    Array.isArray(components) &&
    components.length === 3 &&
    !components.some(isObject);
  let color;
  if (isSpelledOut && colorSpace === 'srgb' && components.every(isFraction)) {
    color = { hex: fractionsToHex({ r: components[0], g: components[1], b: components[2] }) };
  } else {
    color = (isSpelledOut && parseCssColor(asCss(value))) || parseCssColor(hex);
  }
  return color && { hex: color.hex, alpha: isFraction(alpha) ? alpha : 1 };
}

const isSixDigitHex = (value) => typeof value === 'string' && SIX_DIGIT_HEX.test(value);

/** A token without a `type` is a color if its `value` has the syntax of one. */
function isColorToken(value, type) {
  if (value?.colorSpace) return true;
  if (type) return /colou?r/i.test(type);
  return WRITTEN_AS_COLOR.test(textOrNull(value)) || isSixDigitHex(value);
}

/** True for `"hex": "0f8"` and `"code": "00ff88"`, but not for `"code": "404"`. */
const isColorProperty = (key, value) =>
  HEX_KEY.test(key) ||
  (GENERIC_VALUE_KEY.test(key) && (isSixDigitHex(value) || WRITTEN_AS_COLOR.test(value)));

/** `{ r, g, b }` or `{ red, green, blue }`, in bytes or, as Figma and Sketch write, in fractions. */
function parseChannels({ red, green, blue, r = red, g = green, b = blue }) {
  if (![r, g, b].every((part) => typeof part === 'number' && part >= 0 && part <= 255)) return null;
  return { hex: [r, g, b].every(isFraction) ? fractionsToHex({ r, g, b }) : rgbToHex({ r, g, b }) };
}

/** A description is the name as typed when the key was made from it, as in our own files. */
function nameOfToken(token, path) {
  const typed = textOrNull(token.$description);
  return typed && path.at(-1)?.startsWith(identifierOf(typed) || 'color-') ? typed : path.join(' ');
}

/** An alias repeats a color that is read where it is defined, unless that is another file. */
function isKnownAlias(value, root) {
  const path =
    textOrNull(value)
      ?.match(/^\{(.+)\}$/)?.[1]
      .split('.') ??
    textOrNull(value?.$ref)
      ?.match(/^#\/(.+)$/)?.[1]
      .split('/');
  // Tokens Studio leaves the name of the set out of its paths.
  const isIn = (group) => path.reduce((node, key) => node?.[key], group) !== undefined;
  return !!path && (isIn(root.value) || root.sets.some(isIn));
}

function collect(value) {
  const root = { value, sets: Object.values(value).slice(0, MAX_DEPTH) };
  const findings = startFindings();
  const loose = new Set();
  let hasTokens = false;

  function addToken(token, path, type) {
    hasTokens = true;
    const written = token.$value ?? token.value;
    const isColor = isColorToken(written, type);
    const color = isColor && colorOfToken(written);
    if (color) findings.add(color, textOrNull(token.name) ?? nameOfToken(token, path));
    else if (isColor && !isKnownAlias(written, root)) findings.skip(path.join('.'));
  }

  function addLoose(color, name) {
    if (loose.has(color.hex)) return;
    loose.add(color.hex);
    findings.add(color, name);
  }

  function visit(node, path, groupType, depth) {
    if (depth > MAX_DEPTH) throw refusal('tooDeep');
    const type = textOrNull(node.$type) ?? groupType;
    if ('$value' in node) return addToken(node, path, type);
    if (textOrNull(node.value)) return addToken(node, path, textOrNull(node.type) ?? type);

    const ownName = () => textOrNull(node.name) ?? path.join(' ');
    const channels = parseChannels(node);
    if (channels) return addLoose(channels, ownName());
    // Digits without "#" could be an ID, unless every sibling value is a HEX value too.
    const values = Object.values(node);
    const isHexMap = values.length > 1 && values.every(isSixDigitHex) && /\D/.test(values.join(''));
    for (const [key, child] of Object.entries(node)) {
      if (key.startsWith('$') && key !== '$root') continue;
      const childPath = Array.isArray(node) || key === '$root' ? path : [...path, key];
      if (isObject(child)) visit(child, childPath, type, depth + 1);
      else if (isColorProperty(key, child) && colorOfToken(child))
        addLoose(colorOfToken(child), ownName());
      else if (isHexMap || WRITTEN_AS_COLOR.test(child)) {
        const color = colorOfToken(child);
        if (color) addLoose(color, Array.isArray(node) ? null : childPath.join(' '));
        else findings.skip(child);
      }
    }
  }

  // A lone outer group is the palette itself, so its name is the title and not part of each name.
  const [key, ...otherKeys] = Object.keys(value).filter((name) => !name.startsWith('$'));
  const group = value[key];
  const isWrapped =
    !Array.isArray(value) &&
    otherKeys.length === 0 &&
    isObject(group) &&
    !('$value' in group || 'value' in group);
  visit(isWrapped ? group : value, [], textOrNull(value.$type), 0);

  const typed = isWrapped && textOrNull(group.$description);
  const keyTitle = GENERIC_GROUP_KEY.test(key) ? null : key;
  const groupTitle = typed && prefixOf(typed) === key ? typed : keyTitle;
  return findings.finish(
    hasTokens ? 'tokens' : 'json',
    isWrapped ? groupTitle : (value.name ?? value.title)
  );
}

const count = (text, mark) => text.split(mark).length - 1;

const removeCodeFence = (text) =>
  text.startsWith('```') ? text.replace(/^```\w*|```$/g, '') : text;

function parse(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Null for text that is not JSON, or whose colors, if any, are not values of their own. */
export function readJson(rawText) {
  const text = removeCodeFence(rawText.trim());
  if (!/^\s*(?:[[{]|\/[/*][^]*"\s*:)/.test(text.slice(0, 4000))) return null;
  let value = parse(text);
  if (value === undefined) {
    // Hand-kept token files have comments and trailing commas.
    const strict = stripJsonComments(text, { trailingCommas: true, whitespace: false }).trim();
    value = parse(strict);
    if (value === undefined && STARTS_AN_OBJECT.test(strict)) {
      if (count(strict, '{') + count(strict, '[') > count(strict, '}') + count(strict, ']'))
        throw refusal('truncated');
      if (strict.includes('$value')) throw refusal('damaged');
    }
  }
  const found = isObject(value) ? collect(value) : null;
  return found && (found.colors.length > 0 || found.format === 'tokens') ? found : null;
}
