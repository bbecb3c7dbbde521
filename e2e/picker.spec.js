import { button, expect, expectAccessible, openTab, shown, test } from './support/app.js';
import { dragAcross, expectSlots, openEditor, openPicker } from './support/editor.js';

const HEXES = ['#4C7E86', '#FFEEDD'];
const hexInput = (page) => page.getByRole('textbox', { name: 'HEX', exact: true });
const slider = (page, name) => page.getByRole('slider', { name });

test.beforeEach(async ({ page }) => {
  await openEditor(page, HEXES);
  await openPicker(page, 1);
});

test('looking at every tab and confirming changes nothing', async ({ page }) => {
  for (const tab of ['Wheel', 'RGB', 'HSL']) {
    await openTab(page, tab);
    await expectAccessible(page);
  }
  await button(page, 'Use this color').click();
  await expectSlots(page, HEXES);
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('lightness dragged to white and back keeps hue and saturation', async ({ page }) => {
  await dragAcross(page, slider(page, 'Lightness'), [
    [0.4, 0.5],
    [1, 0.5]
  ]);
  await expect(hexInput(page)).toHaveValue('#FFFFFF');
  await dragAcross(page, slider(page, 'Lightness'), [
    [0.95, 0.5],
    [0.5, 0.5]
  ]);
  await expect(hexInput(page)).toHaveValue('#5C99A3');

  await button(page, 'Close').click();
  await expectSlots(page, HEXES);
});

test('the wheel follows a touch, and leaves a typed HEX exact', async ({ page }) => {
  await openTab(page, 'Wheel');
  await dragAcross(page, page.getByRole('img', { name: 'Color wheel' }), [
    [0.4, 0.5],
    [0.62, 0.5]
  ]);
  await expect(hexInput(page)).toHaveValue(/^#87[0-3].[0-3].$/);

  await hexInput(page).fill('4c7e87');
  await button(page, 'Use this color').click();
  await expectSlots(page, ['#4C7E87', HEXES[1]]);
});

test('a HEX is three or six digits, and anything else is refused', async ({ page }) => {
  for (const text of ['red', '12345', '#11223344']) {
    await hexInput(page).fill(text);
    await button(page, 'Use this color').click();
    await expect(shown(page, 'Not a valid HEX')).toBeVisible();
  }
  await hexInput(page).fill('0f8');
  await button(page, 'Use this color').click();
  await expectSlots(page, ['#00FF88', HEXES[1]]);
});

test('a tap on the Editor behind the picker keeps the previewed color', async ({ page }) => {
  await hexInput(page).fill('0f8');
  await page.mouse.click(195, 160);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectSlots(page, ['#00FF88', HEXES[1]]);
});

test('five digits do not leave their first three applied', async ({ page }) => {
  await hexInput(page).clear();
  await hexInput(page).pressSequentially('12345');
  await hexInput(page).press('Enter');
  await expect(shown(page, 'Not a valid HEX')).toBeVisible();
  await expectSlots(page, HEXES);
});
