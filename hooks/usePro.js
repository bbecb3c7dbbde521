import { AppState } from 'react-native';
import { create } from 'zustand';
import {
  LOOKUP_DEADLINE_MS,
  PAYMENT_DEADLINE_MS,
  withDeadline
} from '../libs/entitlement/deadline.js';
import {
  NO_ENTITLEMENT,
  isProAt,
  refuseSecondPass,
  slotLimitFor,
  standingAt,
  toEntitlement
} from '../libs/entitlement/index.js';
import { services } from './services.js';

const CACHE_KEY = 'smalt:1:entitlement';
// Timers overflow past 24 days, so a far expiry is approached a day at a time.
const LONGEST_WAIT_MS = 24 * 60 * 60 * 1000;

const useProStore = create(() => ({ entitlement: NO_ENTITLEMENT, isPro: false, standing: 'free' }));

let expiryTimer;
let foregroundListener;
let paymentsHeard = 0;

/** Judges Pro by the clock at this moment, and brings the screens into line with the answer. */
export function isProNow() {
  const { entitlement } = useProStore.getState();
  const now = Date.now();
  const isPro = isProAt(entitlement, now);
  useProStore.setState({ isPro, standing: standingAt(entitlement, now) });
  return isPro;
}

function watchExpiry() {
  clearTimeout(expiryTimer);
  if (!isProNow()) return;
  const timeLeft = Date.parse(useProStore.getState().entitlement.expiresAt) - Date.now();
  expiryTimer = setTimeout(refreshPro, Math.min(timeLeft, LONGEST_WAIT_MS));
}

async function adopt(answer) {
  const entitlement = toEntitlement(answer);
  useProStore.setState({ entitlement });
  watchExpiry();
  // A full disk must not undo a purchase. The next refresh writes the cache again.
  await services()
    .storage.setItem(CACHE_KEY, JSON.stringify(entitlement))
    .catch(() => {});
}

async function readCache() {
  try {
    return toEntitlement(JSON.parse(await services().storage.getItem(CACHE_KEY)));
  } catch {
    return NO_ENTITLEMENT;
  }
}

/** Asks the store about renewals, refunds and slow purchases. It never rejects. */
export async function refreshPro() {
  watchExpiry();
  const heardBefore = paymentsHeard;
  try {
    const answer = await withDeadline(services().billing.getEntitlement(), LOOKUP_DEADLINE_MS);
    // An answer that set out before a purchase finished knows nothing of that purchase.
    if (paymentsHeard === heardBefore) await adopt(answer);
  } catch {
    // Offline: the cached entitlement stands until it expires.
  }
}

/** Waits only for the cache. Without Billing, nothing is granted. */
export async function startPro() {
  const { billing } = services();
  foregroundListener?.remove();
  useProStore.setState({ entitlement: billing ? await readCache() : NO_ENTITLEMENT });
  watchExpiry();
  if (!billing) return;
  foregroundListener = AppState.addEventListener('change', (state) => {
    if (state === 'active') refreshPro();
  });
  refreshPro();
}

// The answer is adopted even when it comes after the deadline, since the user has paid.
async function awaitPayment(request) {
  const adopted = request.then((answer) => {
    paymentsHeard += 1;
    return adopt(answer);
  });
  await withDeadline(adopted, PAYMENT_DEADLINE_MS);
  return isProNow();
}

const getActiveProductId = () => (isProNow() ? useProStore.getState().entitlement.productId : null);

/** Resolves to whether the user is now Pro. */
export async function buyProduct(productId) {
  const previousProductId = getActiveProductId();
  await refreshPro();
  const activeProductId = getActiveProductId();
  if (activeProductId) {
    // A purchase that timed out has completed since. Starting another would charge twice.
    if (activeProductId !== previousProductId) return true;
    refuseSecondPass(productId, [useProStore.getState().entitlement], Date.now());
    if (activeProductId === productId) return true;
  }
  return awaitPayment(services().billing.purchase(productId));
}

/** Resolves to whether the user is now Pro. */
export const restorePurchases = async () => awaitPayment(services().billing.restore());

export const canSell = () => Boolean(services().billing);

export const useStanding = () => useProStore((state) => state.standing);

export default function usePro() {
  const isPro = useProStore((state) => state.isPro);
  const entitlement = useProStore((state) => state.entitlement);
  return { isPro, slotLimit: slotLimitFor(isPro), entitlement };
}
