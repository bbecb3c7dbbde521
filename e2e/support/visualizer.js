import { button, openPalette } from './app.js';

export const CATEGORY_NAMES = ['Interface', 'Branding', 'Packaging', 'Chart', 'Poster'];

export const getPreview = (page) => page.getByRole('img', { name: /, in the colors of / });

export const getThumbnails = (page) =>
  page.getByRole('radiogroup', { name: 'Scenes' }).getByRole('radio');

export const getRoleButton = (page, roleName) =>
  page.getByRole('button', { name: new RegExp(`^${roleName}, #`) });

export async function openVisualizer(page, hexes, title) {
  await openPalette(page, hexes, title);
  await button(page, 'Visualizer').click();
  await getPreview(page).waitFor();
}

/**
 * `{ color, ground, x, y }` at three points along each line of text in the preview. `ground` is the
 * fill of the topmost opaque shape that is not text, found by hit testing.
 */
export const sampleTextColors = (page) =>
  getPreview(page).evaluate((preview) => {
    preview.querySelector('svg').style.setProperty('pointer-events', 'auto', 'important');
    // Glyph outlines are in thousandths of an em, so only text is scaled down this far.
    const isText = (path) => path.transform.baseVal[0]?.matrix.a < 0.15;
    const isOpaqueShape = (element) =>
      element.matches('path[fill^="#"]:not([fill-opacity])') && !isText(element);

    return [...preview.querySelectorAll('path')].filter(isText).flatMap((path) => {
      const box = path.getBBox();
      return [0.1, 0.5, 0.9].flatMap((fraction) => {
        const point = new DOMPoint(box.x + box.width * fraction, box.y + box.height / 2);
        const { x, y } = point.matrixTransform(path.getScreenCTM());
        const ground = document
          .elementsFromPoint(x, y)
          .filter(isOpaqueShape)
          .find((shape) => path.compareDocumentPosition(shape) & Node.DOCUMENT_POSITION_PRECEDING);
        if (!ground) return [];
        return { color: path.getAttribute('fill'), ground: ground.getAttribute('fill'), x, y };
      });
    });
  });
