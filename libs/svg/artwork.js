import { normalizeHex } from '../color/index.js';
import { CodedError } from '../errors.js';
import { memoize } from '../memoize.js';
import { decodeText } from '../text/index.js';
import { createCascade } from './css/cascade.js';
import { readDrawing } from './drawing/index.js';
import { DrawingReader } from './drawing/reader.js';
import { buildTemplate, fillTemplate } from './export/template.js';
import { checkArtworkSize, refusal } from './limits.js';
import { lightnessOrder } from './mapping.js';
import { adaptToNative } from './native/index.js';
import { WARNINGS, documentWarnings } from './warnings.js';
import { parseDocument } from './xml/document.js';

// The overall progress at the end of each stage.
const [PARSED, DRAWN, ADAPTED] = [0.45, 0.85, 0.95];
const ELEMENTS_PER_STEP = 500;

function* scaleProgress(from, to, steps) {
  for (;;) {
    const { done, value } = steps.next();
    if (done) return value;
    yield from + (to - from) * value;
  }
}

function* runReadStages(bytes) {
  const document = yield* scaleProgress(0, PARSED, parseDocument(decodeText(bytes)));
  const warnings = documentWarnings(document);
  const { declarationsOf, sites } = createCascade(document, warnings);
  const reader = new DrawingReader(document, declarationsOf, warnings);
  const drawing = yield* scaleProgress(PARSED, DRAWN, readDrawing(reader));
  const definitions = yield* scaleProgress(DRAWN, ADAPTED, adaptToNative(reader, drawing.nodes));

  // Hidden layers and unused definitions were not drawn, but their colors need offsets too.
  for (let index = 0; index < document.elements.length; index++) {
    if (document.elements[index].name) declarationsOf(document.elements[index]);
    if (index % ELEMENTS_PER_STEP === 0) yield ADAPTED;
  }

  const colors = [...reader.sourceColors];
  return {
    sourceColors: lightnessOrder(colors).map((index) => colors[index]),
    warnings: WARNINGS.filter((warning) => warnings.has(warning)),
    drawing: { ...drawing, definitions },
    template: buildTemplate(reader, sites)
  };
}

/** As `readArtwork`, but yields the share done (0–1) often, so that a screen can stay alive. */
export function* readArtworkInSteps(bytes) {
  checkArtworkSize(bytes.byteLength);
  try {
    return yield* runReadStages(bytes);
  } catch (error) {
    // Chains of references or variables can be far longer than the call stack is deep.
    throw error.name === 'RangeError' ? refusal('tooDeep') : error;
  }
}

/**
 * Reads an SVG file once. Gives its `sourceColors` from dark to light, its `warnings`, and the
 * `drawing` to preview. Throws a CodedError with one of the codes in limits.js.
 */
export function readArtwork(bytes) {
  const steps = readArtworkInSteps(bytes);
  for (;;) {
    const { done, value } = steps.next();
    if (done) return value;
  }
}

/** The file with each source color replaced. One that is absent or maps to itself is untouched. */
export function recolorArtwork({ sourceColors, template }, colors) {
  const normalizeTarget = memoize(normalizeHex);
  const changes = {};
  for (const source of sourceColors) {
    const color = normalizeTarget(colors[source] ?? source);
    if (!color) throw new CodedError('invalidColor', `"${colors[source]}" is not a valid HEX.`);
    if (color !== source) changes[source] = color;
  }
  return fillTemplate(template, changes);
}
