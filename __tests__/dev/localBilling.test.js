import { createLocalBilling } from '../../dev/localBilling.js';
import { memoryStorage } from '../support/memoryStorage.js';

let billing;
let storage;
let currentTime;

const createBilling = () => createLocalBilling({ storage, now: () => currentTime });
const getTrialDays = async () => (await billing.getProducts()).map(({ trialDays }) => trialDays);

beforeEach(() => {
  currentTime = Date.parse('2030-03-01');
  storage = memoryStorage();
  billing = createBilling();
});

test.each([
  ['monthly', '2030-03-08T00:00:00.000Z', true, 'subscription'],
  ['annual', '2031-03-01T00:00:00.000Z', false, 'subscription'],
  ['pass31', '2030-04-01T00:00:00.000Z', false, 'pass']
])('a first purchase of %s expires at %s', async (productId, expiresAt, isTrial, source) => {
  expect(await billing.purchase(productId)).toEqual({
    active: true,
    productId,
    expiresAt,
    isTrial,
    source
  });
});

test('grants persist across a reload', async () => {
  const entitlement = await billing.purchase('annual');
  expect(await createBilling().restore()).toEqual(entitlement);
});

test('a former subscriber has no trial', async () => {
  await billing.purchase('monthly');
  await billing.expire();
  expect(await getTrialDays()).toEqual([0, 0, 0]);
});

test('a pass does not consume the trial', async () => {
  await billing.purchase('pass31');
  expect(await getTrialDays()).toEqual([7, 0, 0]);
});

test('a second pass is refused even when a subscription expires later', async () => {
  const { expiresAt } = await billing.purchase('pass31');
  await billing.purchase('annual');
  await expect(billing.purchase('pass31')).rejects.toMatchObject({
    code: 'passActive',
    details: { expiresAt }
  });
});

test('a pass can be bought again at its expiry', async () => {
  currentTime = Date.parse((await billing.purchase('pass31')).expiresAt);
  expect((await billing.purchase('pass31')).expiresAt).toBe('2030-05-02T00:00:00.000Z');
});

test.each([
  ['cancel', 'canceled', false],
  ['failure', 'failed', false],
  ['timeout', 'timeout', false],
  ['offline', 'offline', false],
  ['slow', 'timeout', true]
])('outcome %s rejects with %s, and active is then %s', async (outcome, code, active) => {
  billing.simulate(outcome);
  await expect(billing.purchase('annual')).rejects.toMatchObject({ code });
  expect(await createBilling().getEntitlement()).toMatchObject({ active });
});

test('an unknown productId is rejected', async () => {
  await expect(billing.purchase('lifetime')).rejects.toMatchObject({ code: 'failed' });
});
