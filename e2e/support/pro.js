// Call these on a page where the app has started. None of them reloads it.

const CACHE_KEY = 'smalt:1:entitlement';

/** Makes the app see that it has come to the front, when it asks the store again. */
export const bringToFront = (page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

async function changeStore(page, change, argument, isActive) {
  await page.waitForFunction((key) => localStorage.getItem(key) && globalThis.smalt, CACHE_KEY);
  await page.evaluate(change, argument);
  await bringToFront(page);
  await page.waitForFunction(
    ([key, active]) => JSON.parse(localStorage.getItem(key)).active === active,
    [CACHE_KEY, isActive]
  );
}

export const grantPro = (page, productId = 'annual') =>
  changeStore(page, (id) => globalThis.smalt.billing.purchase(id), productId, true);

export const lapsePro = (page) =>
  changeStore(page, () => globalThis.smalt.billing.expire(), null, false);

export const simulateStore = (page, outcome) =>
  page.evaluate((next) => globalThis.smalt.billing.simulate(next), outcome);
