import { assets } from './assets.js';
import { capture } from './capture.js';
import { files } from './files.js';
import { links } from './links.js';
import { sharing } from './sharing.js';
import { tokenStore } from './tokenStore.js';

/** Stand-ins for what only a phone has. */
export const browserStandIns = () => ({
  assets,
  capture,
  files,
  links,
  sharing,
  tokenStore
});
