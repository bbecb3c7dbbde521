import { button, expect, expectAccessible, openApp, openTab, shown, test } from './support/app.js';
import {
  dragAcross,
  expectSlots,
  openEditor,
  saveDraft,
  slotHexes,
  swatchHexes
} from './support/editor.js';

const HEXES = ['#264653', '#2A9D8F', '#E9C46A', '#F4A261', '#E76F51'];
const lock = (page, position) =>
  page.getByRole('switch', { name: `Lock color ${position}` }).click();

async function shuffle(page) {
  const before = await slotHexes(page);
  await button(page, 'Shuffle').click();
  await expect.poll(() => slotHexes(page)).not.toEqual(before);
  return slotHexes(page);
}

test.beforeEach(({ page }) => openEditor(page, HEXES));

test('check 3: shuffle keeps locked slots 1 and 3 and changes the others', async ({ page }) => {
  await lock(page, 1);
  await lock(page, 3);
  const shuffled = await shuffle(page);
  expect(shuffled.map((hex, index) => hex === HEXES[index])).toEqual([
    true,
    false,
    true,
    false,
    false
  ]);
  await expectAccessible(page);

  await button(page, 'Undo').click();
  await expectSlots(page, HEXES);
  await button(page, 'Redo').click();
  await expectSlots(page, shuffled);

  for (const position of [2, 4, 5]) await lock(page, position);
  await expect(button(page, 'Shuffle')).toBeDisabled();
});

test('slots are dragged, moved, named, removed and added, and last a restart', async ({ page }) => {
  const [a, b, c, d, e] = HEXES;
  await dragAcross(page, page.getByTestId('drag-handle').first(), [
    [0.5, 0.5],
    [0.5, 2.6],
    [0.5, 2.6]
  ]);
  await expectSlots(page, [b, c, a, d, e]);

  await button(page, 'More for color 2').click();
  await expectAccessible(page);
  await page.getByRole('textbox', { name: 'Color name' }).fill('R&D <gold>');
  await button(page, 'Move up').click();
  await button(page, 'More for color 5').click();
  await button(page, 'Remove color').click();
  await expectSlots(page, [c, b, a, d]);
  await button(page, 'Add color').click();
  await expect(page.getByTestId('slot')).toHaveCount(5);
  const edited = await slotHexes(page);
  await saveDraft(page, 'Harbor at dusk');
  await expect(button(page, 'Edit')).toBeVisible();

  await openApp(page);
  await openTab(page, 'Collections');
  await expect(page.getByTestId('own-palette')).toHaveCount(1);
  await page.getByRole('button', { name: 'Harbor at dusk' }).click();
  await expect(shown(page, 'R&D <gold>')).toBeVisible();
  expect(await swatchHexes(page)).toEqual(edited);
});

test('an unsaved draft survives a restart, and is not replaced without a question', async ({
  page
}) => {
  const shuffled = await shuffle(page);
  await openApp(page);
  await button(page, 'Continue your unsaved palette').click();
  await expectSlots(page, shuffled);

  await button(page, 'Back').click();
  await openTab(page, 'Collections');
  await button(page, 'New palette').click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Start fresh' }).click();
  await button(page, 'Keep editing this one').click();
  await expectSlots(page, shuffled);
});

test('a long title or a failed write is told, and the draft is kept', async ({ page }) => {
  const shuffled = await shuffle(page);
  await saveDraft(page, 'x'.repeat(61));
  await expect(shown(page, 'Use 60 characters or fewer.')).toBeVisible();

  await page.getByRole('textbox', { name: 'Title' }).fill('Second try');
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    globalThis.freeSpace = () => (Storage.prototype.setItem = setItem);
    Storage.prototype.setItem = () => {
      throw new Error('The disk is full');
    };
  });
  await button(page, 'Save palette').click();
  await expect(page.getByText('Your draft is still here')).toBeVisible();
  await expectAccessible(page);

  await page.evaluate(() => void globalThis.freeSpace());
  await button(page, 'Save palette').click();
  await expect.poll(() => swatchHexes(page)).toEqual(shuffled);
});
