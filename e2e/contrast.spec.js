import { button, expect, expectAccessible, openApp, openTab, test } from './support/app.js';
import { enterPair, expectRatio, expectVerdict, getTextField } from './support/contrast.js';
import { grantPro } from './support/pro.js';

test.describe('the Contrast tab', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await openTab(page, 'Contrast');
  });

  test('check 6: #777777 on white is 4.48, fails AA normal and passes AA large', async ({
    page
  }) => {
    await enterPair(page, '#777777', '#FFFFFF');
    await expectRatio(page, '4.48');
    await expectVerdict(page, 'AA normal: Fail');
    await expectVerdict(page, 'AA large: Pass');
  });

  test('check 7: Fix for AA darkens the text until AA normal passes', async ({ page }) => {
    await grantPro(page);
    await enterPair(page, '#777777', '#FFFFFF');
    await button(page, 'Fix for AA').click();
    await button(page, 'Use this fix').click();
    await expect(getTextField(page)).toHaveValue('#747474');
    await expectRatio(page, '4.67');
    await expectVerdict(page, 'AA normal: Pass');
    await expectAccessible(page);
  });
});
