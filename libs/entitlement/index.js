import { FREE_SLOTS, MAX_SLOTS } from '../../constants/limits.js';
import { CodedError } from '../errors.js';

export const PRODUCTS = Object.freeze({ monthly: 'monthly', annual: 'annual', pass: 'pass31' });

export const NO_ENTITLEMENT = Object.freeze({
  active: false,
  productId: null,
  expiresAt: null,
  isTrial: false,
  source: 'subscription'
});

const getSource = (productId) => (productId === PRODUCTS.pass ? 'pass' : 'subscription');

const isUnexpired = ({ expiresAt }, now) => Date.parse(expiresAt) > now;

/** `active` is what the store last said, perhaps weeks ago, so the expiry has the last word. */
export const isProAt = (entitlement, now) => entitlement.active && isUnexpired(entitlement, now);

export const slotLimitFor = (isPro) => (isPro ? MAX_SLOTS : FREE_SLOTS);

/** A well-formed Entitlement from a cache or a store. Anything malformed grants nothing. */
export function toEntitlement(value) {
  const { active, productId, expiresAt, isTrial } = value ?? {};
  const expiry = Date.parse(expiresAt);
  if (!Object.values(PRODUCTS).includes(productId) || Number.isNaN(expiry)) return NO_ENTITLEMENT;
  return {
    active: active === true,
    productId,
    expiresAt: new Date(expiry).toISOString(),
    isTrial: isTrial === true,
    source: getSource(productId)
  };
}

/** Of several grants, each `{ productId, expiresAt, isTrial }`, the latest expiry counts. */
export function entitlementFrom(grants, now) {
  const [latest] = [...grants].sort((a, b) => Date.parse(b.expiresAt) - Date.parse(a.expiresAt));
  return latest ? toEntitlement({ ...latest, active: isUnexpired(latest, now) }) : NO_ENTITLEMENT;
}

/** Throws `passActive`, with the expiry, if `productId` is a pass and one is still running. */
export function refuseSecondPass(productId, grants, now) {
  if (productId !== PRODUCTS.pass) return;
  const running = grants.find((grant) => grant.productId === productId && isUnexpired(grant, now));
  if (running) {
    const { expiresAt } = running;
    throw new CodedError('passActive', `A pass is already active until ${expiresAt}.`, {
      expiresAt
    });
  }
}

/** Where a user stands: 'free', 'lapsed', 'trial', or the id of the product that they hold. */
export function standingAt(entitlement, now) {
  if (isProAt(entitlement, now)) return entitlement.isTrial ? 'trial' : entitlement.productId;
  return Date.parse(entitlement.expiresAt) <= now ? 'lapsed' : 'free';
}

/** The whole percent that a year costs less than twelve months, or 0. */
export function annualSaving(products) {
  const amountOf = (productId) => products.find(({ id }) => id === productId)?.amount;
  const saving = 1 - amountOf(PRODUCTS.annual) / (12 * amountOf(PRODUCTS.monthly));
  return saving > 0 ? Math.floor(100 * saving) : 0;
}
