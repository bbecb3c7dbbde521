// ESLint rules for shipped code. Node and Chromium have these built-ins, so no test fails on them,
// but Hermes 250829098 (React Native 0.86) lacks them and Expo does not polyfill them.
const MISSING_GLOBALS = [
  'Atomics',
  'BroadcastChannel',
  'CompressionStream',
  'DecompressionStream',
  'FinalizationRegistry',
  'Float16Array',
  'Iterator',
  'MessageChannel',
  'SharedArrayBuffer',
  'WebAssembly',
  'localStorage'
];

const MISSING_STATIC_MEMBERS = {
  Array: ['fromAsync'],
  Intl: ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64', 'fromHex'],
  crypto: ['randomUUID', 'subtle']
};

const ITERATOR_HELPERS = 'drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray';

const MISSING_MEMBER_SELECTORS = [
  ...Object.entries(MISSING_STATIC_MEMBERS).map(
    ([objectName, memberNames]) =>
      `MemberExpression[object.name="${objectName}"][property.name=/^(${memberNames.join('|')})$/]`
  ),
  'MemberExpression[property.name="toSorted"]',
  // An iterator helper, as in `map.values().filter(...)`. `Object.values(object)` has an argument.
  `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/]` +
    '[object.callee.property.name=/^(entries|keys|values)$/][object.arguments.length=0]',
  `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/][object.callee.property.name="matchAll"]`
];

const message = 'Hermes does not implement this built-in.';

export const HERMES_LINT_RULES = {
  'no-restricted-globals': ['error', ...MISSING_GLOBALS.map((name) => ({ name, message }))],
  'no-restricted-syntax': [
    'error',
    ...MISSING_MEMBER_SELECTORS.map((selector) => ({ selector, message }))
  ]
};
