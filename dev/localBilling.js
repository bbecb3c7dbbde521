import { PRODUCTS, entitlementFrom, refuseSecondPass } from '../libs/entitlement/index.js';
import { CodedError } from '../libs/errors.js';

const GRANTS_KEY = 'smalt:dev:grants';
const DAY_MS = 24 * 60 * 60 * 1000;
const TRIAL_DAYS = 7;

const CATALOG = [
  { id: PRODUCTS.monthly, amount: 4.99, days: 30 },
  { id: PRODUCTS.annual, amount: 34.99, days: 365 },
  { id: PRODUCTS.pass, amount: 6.99, days: 31 }
];

/** What `simulate` accepts; docs/billing.md says what each does. */
const OUTCOMES = ['success', 'cancel', 'failure', 'timeout', 'slow', 'offline'];

// As in the stores, anyone who has ever subscribed has had their trial.
const trialDaysFor = (productId, grants) =>
  productId === PRODUCTS.monthly && grants.every((grant) => grant.productId === PRODUCTS.pass)
    ? TRIAL_DAYS
    : 0;

/** A store that takes no money and renews nothing. Its grants are kept in `storage`. */
export function createLocalBilling({ storage, now = () => Date.now(), onExpire }) {
  let outcome = 'success';

  const readGrants = async () => JSON.parse(await storage.getItem(GRANTS_KEY)) ?? [];
  const writeGrants = (grants) => storage.setItem(GRANTS_KEY, JSON.stringify(grants));

  async function reachStore() {
    if (outcome === 'offline') throw new CodedError('offline', 'The store is unreachable.');
    return readGrants();
  }

  const getEntitlement = async () => entitlementFrom(await reachStore(), now());

  return {
    getEntitlement,
    restore: getEntitlement,

    async getProducts() {
      const grants = await reachStore();
      return CATALOG.map(({ id, amount }) => ({
        id,
        price: `$${amount}`,
        amount,
        trialDays: trialDaysFor(id, grants)
      }));
    },

    async purchase(productId) {
      const product = CATALOG.find(({ id }) => id === productId);
      if (!product) throw new CodedError('failed', `There is no product "${productId}".`);
      const grants = await reachStore();
      refuseSecondPass(productId, grants, now());
      if (outcome === 'cancel') throw new CodedError('canceled', 'The user canceled.');
      if (outcome === 'failure') throw new CodedError('failed', 'The payment was declined.');
      if (outcome === 'timeout') throw new CodedError('timeout', 'The store did not answer.');

      const trialDays = trialDaysFor(productId, grants);
      const expiresAt = new Date(now() + (trialDays || product.days) * DAY_MS).toISOString();
      await writeGrants([...grants, { productId, expiresAt, isTrial: trialDays > 0 }]);
      if (outcome === 'slow') throw new CodedError('timeout', 'The store answered too late.');
      return getEntitlement();
    },

    /** Sets how the store behaves, until the next call or reload. */
    simulate(next) {
      if (!OUTCOMES.includes(next)) throw new Error(`Choose from: ${OUTCOMES.join(', ')}.`);
      outcome = next;
    },

    /** Ends every running grant now. */
    async expire() {
      const endNow = (grant) => ({
        ...grant,
        expiresAt: new Date(Math.min(Date.parse(grant.expiresAt), now())).toISOString()
      });
      await writeGrants((await readGrants()).map(endNow));
      await onExpire?.();
    }
  };
}
