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
const [NAVY, TEAL, GOLD, ORANGE, CORAL] = HEXES;

const lockSlot = (page, position) =>
  page.getByRole('switch', { name: `Lock color ${position}` }).click();

async function shuffleSlots(page) {
  const previousHexes = await slotHexes(page);
  await button(page, 'Shuffle').click();
  await expect.poll(() => slotHexes(page)).not.toEqual(previousHexes);
  return slotHexes(page);
}

test.beforeEach(({ page }) => openEditor(page, HEXES));

test('check 3: shuffle keeps locked slots 1 and 3 and changes the others', async ({ page }) => {
  await lockSlot(page, 1);
  await lockSlot(page, 3);
  const shuffledHexes = await shuffleSlots(page);
  expect(shuffledHexes.filter((hex, index) => hex === HEXES[index])).toEqual([NAVY, GOLD]);
  await expectAccessible(page);
});

test('shuffle is disabled when every slot is locked', async ({ page }) => {
  for (const position of [1, 2, 3, 4, 5]) await lockSlot(page, position);
  await expect(button(page, 'Shuffle')).toBeDisabled();
});

test('undo and redo step through a shuffle', async ({ page }) => {
  const shuffledHexes = await shuffleSlots(page);
  await button(page, 'Undo').click();
  await expectSlots(page, HEXES);
  await button(page, 'Redo').click();
  await expectSlots(page, shuffledHexes);
});

test('dragging a handle reorders the slots, also after a tap on it', async ({ page }) => {
  const firstHandle = page.getByTestId('drag-handle').first();
  await firstHandle.click();
  await dragAcross(page, firstHandle, [
    [0.5, 0.5],
    [0.5, 2.6]
  ]);
  await expectSlots(page, [TEAL, GOLD, NAVY, ORANGE, CORAL]);
});

test('the slot menu reorders without dragging', async ({ page }) => {
  await button(page, 'More for color 2').click();
  await expectAccessible(page);
  await button(page, 'Move up').click();
  await expectSlots(page, [TEAL, NAVY, GOLD, ORANGE, CORAL]);
});

test('removing a slot makes room to add one', async ({ page }) => {
  await button(page, 'More for color 5').click();
  await button(page, 'Remove color').click();
  await expectSlots(page, [NAVY, TEAL, GOLD, ORANGE]);
  await button(page, 'Add color').click();
  await expect(page.getByTestId('slot')).toHaveCount(5);
});

test('saved edits persist across a restart', async ({ page }) => {
  const shuffledHexes = await shuffleSlots(page);
  await button(page, 'More for color 2').click();
  await page.getByRole('textbox', { name: 'Color name' }).fill('R&D <gold>');
  await button(page, 'Close').click();
  await saveDraft(page, 'Harbor at dusk');
  await expect(button(page, 'Edit')).toBeVisible();

  await openApp(page);
  await openTab(page, 'Collections');
  await expect(page.getByTestId('own-palette')).toHaveCount(1);
  await page.getByRole('button', { name: 'Harbor at dusk' }).click();
  await expect(shown(page, 'R&D <gold>')).toBeVisible();
  expect(await swatchHexes(page)).toEqual(shuffledHexes);
});

test('an unsaved draft persists across a restart', async ({ page }) => {
  const shuffledHexes = await shuffleSlots(page);
  await openApp(page);
  await button(page, 'Continue your unsaved palette').click();
  await expectSlots(page, shuffledHexes);
});

test('an unsaved draft is not replaced without confirmation', async ({ page }) => {
  const shuffledHexes = await shuffleSlots(page);
  await openApp(page);
  await button(page, 'New palette').click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Start fresh' }).click();
  await button(page, 'Keep editing this one').click();
  await expectSlots(page, shuffledHexes);
});

test('a title over 60 characters is rejected', async ({ page }) => {
  await saveDraft(page, 'x'.repeat(61));
  await expect(shown(page, 'Use 60 characters or fewer.')).toBeVisible();
});

test('a failed write keeps the draft for a retry', async ({ page }) => {
  const shuffledHexes = await shuffleSlots(page);
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    globalThis.restoreStorage = () => (Storage.prototype.setItem = setItem);
    Storage.prototype.setItem = () => {
      throw new Error('Storage quota exceeded');
    };
  });
  await saveDraft(page, 'Second try');
  await expect(page.getByText('Your draft is still here')).toBeVisible();
  await expectAccessible(page);

  await page.evaluate(() => void globalThis.restoreStorage());
  await button(page, 'Save palette').click();
  await expect.poll(() => swatchHexes(page)).toEqual(shuffledHexes);
});
