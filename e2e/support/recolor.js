import { button, expect } from './app.js';
import { pickFile } from './files.js';

export const getArtworkPreview = (page) => page.getByRole('img', { name: /artwork$/ });

export const getRadio = (page, name) => page.getByRole('radio', { name });

export const pickArtwork = (page, content, name = 'logo.svg') =>
  pickFile(page, button(page, 'Import SVG'), { name, content });

/** Imports `content` from the Recolor screen and waits until its preview has rendered. */
export async function importArtwork(page, content, name) {
  await pickArtwork(page, content, name);
  await expect(getArtworkPreview(page)).toHaveAttribute('aria-busy', 'false');
}
