const LENGTH = /^\s*([-+]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[-+]?\d+)?)([a-z]*|%)\s*$/i;

export const DEFAULT_FONT_SIZE = 16;

const PIXELS = new Map(
  Object.entries({
    '': 1,
    px: 1,
    pt: 96 / 72,
    pc: 16,
    in: 96,
    cm: 96 / 2.54,
    mm: 96 / 25.4,
    q: 96 / 101.6,
    rem: DEFAULT_FONT_SIZE
  })
);
const EMS = new Map(Object.entries({ em: 1, ex: 0.5, ch: 0.5, lh: 1.2 }));
const DEGREES = new Map(
  Object.entries({ '': 1, deg: 1, grad: 0.9, rad: 180 / Math.PI, turn: 360 })
);

function measure(text, sizeOfUnit) {
  const found = text === undefined ? null : LENGTH.exec(text);
  const value = found ? found[1] * sizeOfUnit(found[2].toLowerCase()) : NaN;
  return Number.isFinite(value) ? value : undefined;
}

/** A length in user units, where 100% is `whole`; undefined when it is missing or invalid. */
export function toLength(text, whole = NaN, fontSize = DEFAULT_FONT_SIZE) {
  if (!text) return undefined;
  const plain = Number(text);
  if (Number.isFinite(plain)) return plain;
  return measure(text, (unit) =>
    unit === '%' ? whole / 100 : (PIXELS.get(unit) ?? EMS.get(unit) * fontSize)
  );
}

export const toDegrees = (text) => measure(text, (unit) => DEGREES.get(unit));

/** An opacity or a gradient offset, held between 0 and 1. */
export const toFraction = (text, fallback = 1) =>
  text === undefined ? fallback : Math.min(1, Math.max(0, toLength(text, 1) ?? fallback));

/** The numbers in a list, each with its unit. "1-2" and ".5.5" are two numbers each. */
export const splitNumbers = (text = '') =>
  text.match(/[-+]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[-+]?\d+)?(?:[a-z]+|%)?/gi) ?? [];

export const toNumbers = (text) => splitNumbers(text).map(parseFloat).filter(Number.isFinite);
