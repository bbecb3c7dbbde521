import { strToU8, zipSync } from 'fflate';
import { writeSwatches } from '../libs/swatches/index.js';
import { button, expect, expectAccessible, openApp, openTab, shown, test } from './support/app.js';
import { writeClipboard } from './support/clipboard.js';
import { expectSlots, saveDraft } from './support/editor.js';
import { pickFile } from './support/files.js';
import { grantPro } from './support/pro.js';

const SEVEN_HEXES = ['#264653', '#2A9D8F', '#E9C46A', '#F4A261', '#E76F51', '#003366', '#FAF3E0'];
const PALETTE = {
  title: 'Crème 青',
  slots: [
    { hex: '#264653', name: "St. Patrick's Blue" },
    { hex: '#E9C46A', name: 'R&D <x>' }
  ]
};

const getTextField = (page) => page.getByRole('textbox', { name: /^Paste anything/ });
const getColorRow = (page, name) => page.getByRole('checkbox', { name });
const chooseFile = (page, name, content) =>
  pickFile(page, button(page, 'Choose file'), { name, content });

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Collections');
  await button(page, 'New palette').click();
  await page.getByRole('button', { name: /^Import colors/ }).click();
});

test('a pasted mail becomes a palette offline', async ({ page, context }) => {
  await context.setOffline(true);
  await writeClipboard(
    page,
    'For a decade the bed was #2A9D8F. Add rgb(38, 70, 83), order #482910.'
  );
  await button(page, 'Paste').click();
  await button(page, 'Use 2 colors').click();
  await expectSlots(page, ['#2A9D8F', '#264653']);
});

test("a file's format is detected by content, not by extension", async ({ page }) => {
  for (const [format, label] of [
    ['ase', 'Adobe swatches'],
    ['swatches', 'Procreate palette'],
    ['gpl', 'GIMP palette'],
    ['tokens', 'Design tokens']
  ]) {
    await chooseFile(page, 'download.png', writeSwatches(PALETTE, format));
    await expect(shown(page, `${PALETTE.title} · ${label}`)).toBeVisible();
    await expect(page.getByRole('checkbox')).toContainText(['#264653', '#E9C46A']);
  }
});

test("a saved import keeps the file's title and color names", async ({ page }) => {
  await chooseFile(page, 'brand.ase', writeSwatches(PALETTE, 'ase'));
  await button(page, 'Use 2 colors').click();
  await saveDraft(page);
  await expect(page.getByTestId('swatch')).toContainText(PALETTE.slots.map(({ name }) => name));
  await expect(shown(page, PALETTE.title)).toBeVisible();
});

test.describe('above the slot limit', () => {
  test.beforeEach(({ page }) => getTextField(page).fill(SEVEN_HEXES.join(' ')));

  test('a free user chooses up to five colors, in tap order', async ({ page }) => {
    await expect(button(page, 'Choose colors')).toBeDisabled();
    const reversedHexes = [...SEVEN_HEXES].reverse();
    for (const hex of reversedHexes.slice(0, 6)) await getColorRow(page, hex).click();
    await expect(shown(page, 'That is 5 already. Deselect one first.')).toBeVisible();
    await button(page, 'Use 5 colors').click();
    await expectSlots(page, reversedHexes.slice(0, 5));
  });

  test('upgrading to Pro selects all seven', async ({ page }) => {
    await expect(button(page, 'Use up to 8, needs Pro')).toBeVisible();
    await grantPro(page);
    await button(page, 'Use 7 colors').click();
    await expectSlots(page, SEVEN_HEXES);
  });
});

test('an unreadable file gets a message that names the cause', async ({ page }) => {
  const oversizedText = ' '.repeat(2 * 1024 * 1024 + 1);
  for (const [content, message] of [
    ['', 'This file is empty.'],
    [writeSwatches(PALETTE, 'ase').slice(0, 60), 'This is cut short'],
    [oversizedText, 'This is larger than 2 MB'],
    [zipSync({ 'Swatches.json': strToU8(oversizedText) }), 'Once unzipped'],
    ['%PDF-1.7', 'This is a PDF']
  ]) {
    await chooseFile(page, 'brand.ase', content);
    await expect(page.getByRole('alert')).toContainText(message);
  }
});

test('clearing a file restores the typed text', async ({ page }) => {
  await getTextField(page).fill('#003366');
  await chooseFile(page, 'empty.gpl', '');
  await expect(page.getByRole('alert')).toBeVisible();
  await button(page, 'Clear').click();
  await expect(getTextField(page)).toHaveValue('#003366');
});

test('a conversion from CMYK is reported', async ({ page }) => {
  await getTextField(page).fill('Signal Red: CMYK 0, 100, 100, 0');
  await expect(page.getByText('Signal Red was converted from CMYK')).toBeVisible();
});

test('the screen is accessible when empty and with results', async ({ page }) => {
  await expect(getTextField(page)).toBeVisible();
  await expectAccessible(page);
  await getTextField(page).fill(`${SEVEN_HEXES.join(' ')} #12345`);
  await expect(page.getByRole('checkbox')).toHaveCount(SEVEN_HEXES.length);
  await expectAccessible(page);
});
