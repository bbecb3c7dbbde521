const TEXT = 'text/plain';
// Phones know neither binary format by type, and hand such a file over by its extension.
const BYTES = 'application/octet-stream';

/** What the export sheet offers. `kind` is card, link, text or bytes. */
export const FORMAT_GROUPS = {
  people: [
    { id: 'card', kind: 'card', icon: 'image-outline', extension: 'png', mimeType: 'image/png' },
    { id: 'link', kind: 'link', icon: 'link-outline' },
    { id: 'hex', kind: 'text', icon: 'list-outline', extension: 'txt', mimeType: TEXT }
  ],
  design: [
    { id: 'ase', kind: 'bytes', icon: 'color-palette-outline', extension: 'ase', mimeType: BYTES },
    {
      id: 'swatches',
      kind: 'bytes',
      icon: 'brush-outline',
      extension: 'swatches',
      mimeType: BYTES
    },
    // As plain text, Android's apps would add ".txt" to its name.
    { id: 'gpl', kind: 'text', icon: 'shapes-outline', extension: 'gpl', mimeType: BYTES }
  ],
  code: [
    { id: 'css', kind: 'text', icon: 'code-slash-outline', extension: 'css', mimeType: 'text/css' },
    {
      id: 'tailwind',
      kind: 'text',
      icon: 'layers-outline',
      extension: 'tailwind.css',
      mimeType: 'text/css'
    },
    {
      id: 'tokens',
      kind: 'text',
      icon: 'cube-outline',
      extension: 'tokens.json',
      mimeType: 'application/json'
    },
    {
      id: 'android',
      kind: 'text',
      icon: 'phone-portrait-outline',
      stem: 'colors',
      extension: 'xml',
      mimeType: 'text/xml'
    }
  ]
};
