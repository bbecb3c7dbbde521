import {
  NO_ENTITLEMENT,
  annualSaving,
  entitlementFrom,
  isProAt,
  standingAt,
  toEntitlement
} from '../../libs/entitlement/index.js';

const EXPIRES_AT = '2030-04-01T00:00:00.000Z';
const EXPIRY_MS = Date.parse(EXPIRES_AT);
const PASS = {
  active: true,
  productId: 'pass31',
  expiresAt: EXPIRES_AT,
  isTrial: false,
  source: 'pass'
};

test.each([
  ['1 ms before the expiry', PASS, EXPIRY_MS - 1, true],
  ['at the expiry', PASS, EXPIRY_MS, false],
  ['after a refund', { ...PASS, active: false }, EXPIRY_MS - 1, false],
  ['without a purchase', NO_ENTITLEMENT, 0, false]
])('isProAt %s', (_, entitlement, now, expected) => {
  expect(isProAt(entitlement, now)).toBe(expected);
});

test.each([
  ['null', null],
  ['an unknown productId', { ...PASS, productId: 'lifetime' }],
  ['a missing expiresAt', { ...PASS, expiresAt: null }],
  ['an unparsable expiresAt', { ...PASS, expiresAt: 'never' }]
])('toEntitlement grants nothing for %s', (_, value) => {
  expect(toEntitlement(value)).toBe(NO_ENTITLEMENT);
});

test('the grant with the latest expiry is the entitlement, in any order', () => {
  const monthly = { productId: 'monthly', expiresAt: '2030-03-20T00:00:00.000Z', isTrial: true };
  expect(entitlementFrom([PASS, monthly], 0)).toEqual(PASS);
  expect(entitlementFrom([monthly, PASS], 0)).toEqual(PASS);
});

test.each([
  ['free', NO_ENTITLEMENT, 0],
  ['pass31', PASS, 0],
  ['trial', { ...PASS, productId: 'monthly', isTrial: true }, 0],
  ['lapsed', PASS, EXPIRY_MS]
])('standingAt returns %s', (expected, entitlement, now) => {
  expect(standingAt(entitlement, now)).toBe(expected);
});

describe('annualSaving', () => {
  const MONTHLY = { id: 'monthly', amount: 4.99 };

  test.each([
    ['rounds down', [MONTHLY, { id: 'annual', amount: 34.99 }], 41],
    ['is 0 when the year costs more', [MONTHLY, { id: 'annual', amount: 70 }], 0],
    ['is 0 when a plan is missing', [MONTHLY], 0]
  ])('%s', (_, products, expected) => {
    expect(annualSaving(products)).toBe(expected);
  });
});
