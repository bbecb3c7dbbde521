// Files that designers pick by mistake, by their first bytes, so that the message can name them.
const SIGNATURES = [
  ['image', 0, '\x89PNG'],
  ['image', 0, '\xFF\xD8\xFF'],
  ['image', 0, 'GIF8'],
  ['image', 8, 'WEBPVP8'],
  ['image', 4, 'ftyphei'],
  ['image', 4, 'ftypavif'],
  ['document', 0, '%PDF-'],
  ['document', 0, '%!PS'],
  ['document', 0, '8BPS'],
  ['sprite', 4, '\xE0\xA5'],
  ['photoshop', 0, '\x00\x01\x00'],
  ['photoshop', 0, '\x00\x02\x00'],
  ['archive', 0, '\x1F\x8B'],
  ['archive', 0, 'PK\x05\x06']
];

export const hasSignature = (bytes, signature, at = 0) =>
  signature.split('').every((letter, index) => bytes[at + index] === letter.charCodeAt(0));

export const foreignKindOf = (bytes) =>
  SIGNATURES.find(([, at, signature]) => hasSignature(bytes, signature, at))?.[0];
