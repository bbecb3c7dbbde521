/** What a file can hold that is not recolored or not shown, in the order that users are told. */
export const WARNINGS = [
  'images',
  'unshownImages',
  'linkedFiles',
  'webContent',
  'flowedText',
  'meshGradients',
  'filters',
  'filterColors',
  'blurs',
  'colorFormulas',
  'conditionalStyles',
  'animation',
  'scripts',
  'blendModes',
  'repeatingGradients',
  'patterns',
  'relativeLayout',
  'text',
  'textEffects',
  'previewSize',
  'characters'
];

const BY_ELEMENT = new Map(
  Object.entries({
    script: 'scripts',
    animate: 'animation',
    animateColor: 'animation',
    animateMotion: 'animation',
    animateTransform: 'animation',
    set: 'animation',
    meshgradient: 'meshGradients',
    meshGradient: 'meshGradients',
    hatch: 'meshGradients'
  })
);

const PAGE_RELATIVE_LENGTH = /["':] ?[\d.]{1,12}(?:v[wh]|vmin|vmax|lh)[\s"';}]/;

/** The warnings that do not depend on how the file is drawn. */
export function documentWarnings({ text, root, elements }) {
  const warnings = new Set();
  for (const { name, contentStart, contentEnd } of elements) {
    if (BY_ELEMENT.has(name)) warnings.add(BY_ELEMENT.get(name));
    if (name === 'flowPara' && contentEnd > contentStart) warnings.add('flowedText');
  }
  if (root.attributes.onload) warnings.add('scripts');
  if (text.slice(0, root.start).includes('<?xml-stylesheet')) warnings.add('linkedFiles');
  if (text.includes('\ufffd')) warnings.add('characters');
  if (PAGE_RELATIVE_LENGTH.test(text.slice(root.contentStart))) warnings.add('relativeLayout');
  return warnings;
}
