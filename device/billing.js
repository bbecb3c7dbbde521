// The Billing interface. The app holds no store adapter: one is handed to App as
// `services.billing`. docs/billing.md gives the whole contract.
import { Platform } from 'react-native';

/**
 * @typedef {object} Product
 * @property {'monthly'|'annual'|'pass31'} id
 * @property {string} price As the store words it for this user, such as "$4.99".
 * @property {number} amount The same price as a number.
 * @property {number} trialDays 0 unless this user may start a free trial.
 *
 * @typedef {object} Entitlement
 * @property {boolean} active
 * @property {Product['id']|null} productId
 * @property {string|null} expiresAt ISO 8601.
 * @property {boolean} isTrial
 * @property {'subscription'|'pass'} source
 *
 * @typedef {object} Billing
 * @property {() => Promise<Product[]>} getProducts
 * @property {(productId: Product['id']) => Promise<Entitlement>} purchase Rejects with the code
 *   `canceled`, `timeout` or `passActive`; any other rejection is shown as a failure.
 * @property {() => Promise<Entitlement>} restore
 * @property {() => Promise<Entitlement>} getEntitlement Rejects when the store is unreachable.
 */

export const MANAGE_SUBSCRIPTION_URL = Platform.select({
  android: 'https://play.google.com/store/account/subscriptions',
  default: 'https://apps.apple.com/account/subscriptions'
});

/** The stores ask for both beside a subscription. The Paywall links to those that are set. */
export const LEGAL_URLS = {
  terms: process.env.EXPO_PUBLIC_TERMS_URL,
  privacy: process.env.EXPO_PUBLIC_PRIVACY_URL
};
