import { button, expect, openSavedPalette } from './app.js';

const hexesIn = async (rows) =>
  (await rows.filter({ visible: true }).allInnerTexts()).map((text) => text.slice(0, 7));

export const slotHexes = (page) => hexesIn(page.getByTestId('slot'));

export const swatchHexes = (page) => hexesIn(page.getByTestId('swatch'));

export const expectSlots = (page, hexes) => expect.poll(() => slotHexes(page)).toEqual(hexes);

export async function openEditor(page, hexes) {
  await openSavedPalette(page, hexes);
  await button(page, 'Edit').click();
  await expectSlots(page, hexes);
}

export const openPicker = (page, position) =>
  page.getByRole('button', { name: `Color ${position}:` }).click();

export async function saveDraft(page, title) {
  await button(page, 'Save').click();
  if (title) await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await button(page, 'Save palette').click();
}

/** Presses on the element and moves through points given as shares of its box. */
export async function dragAcross(page, element, points) {
  await element.hover();
  const { x, y, width, height } = await element.boundingBox();
  const moveTo = ([across, down]) =>
    page.mouse.move(x + across * width, y + down * height, { steps: 12 });
  await moveTo(points[0]);
  await page.mouse.down();
  for (const point of points) await moveTo(point);
  await page.mouse.up();
}
