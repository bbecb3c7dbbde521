import { act, fireEvent, screen } from '@testing-library/react-native';
import ProStatusPanel from '../../components/ProStatusPanel.js';
import { createLocalBilling } from '../../dev/localBilling.js';
import { provideServices } from '../../hooks/services.js';
import { startPro } from '../../hooks/usePro.js';
import { LOOKUP_DEADLINE_MS } from '../../libs/entitlement/deadline.js';
import { NO_ENTITLEMENT } from '../../libs/entitlement/index.js';
import PaywallScreen from '../../screens/PaywallScreen.js';
import { fakeServices } from '../support/fakeServices.js';
import { memoryStorage } from '../support/memoryStorage.js';
import { renderScreen } from '../support/renderScreen.js';

const TRIAL_LABEL = 'Start 7-day free trial';

let billing;

const advanceTime = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

async function renderWithBilling(component) {
  const services = fakeServices({ billing });
  provideServices(services);
  await startPro();
  await jest.advanceTimersByTimeAsync(0);
  renderScreen(component, { services });
  await advanceTime(0);
  return services;
}

async function pressControl(label) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime(0);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2030, 2, 1, 12) });
  billing = createLocalBilling({ storage: memoryStorage() });
});

describe('the Paywall', () => {
  test('shows the prices that getProducts returns', async () => {
    const product = { id: 'annual', price: '39,99 €', amount: 39.99, trialDays: 0 };
    jest.spyOn(billing, 'getProducts').mockResolvedValue([product]);
    await renderWithBilling(PaywallScreen);
    expect(screen.getByText('Renews at 39,99 € every year until you cancel.')).toBeOnTheScreen();
  });

  test('offers no trial to a former subscriber', async () => {
    await billing.purchase('monthly');
    await billing.expire();
    await renderWithBilling(PaywallScreen);
    expect(screen.getByLabelText('Subscribe for $4.99 a month')).toBeEnabled();
    expect(screen.queryByText('7 days free')).toBeNull();
  });

  test('disables the current subscription', async () => {
    await billing.purchase('monthly');
    await renderWithBilling(PaywallScreen);
    expect(screen.getByLabelText('Your current plan')).toBeDisabled();
  });

  test('tells a subscriber that a pass does not replace the subscription', async () => {
    await billing.purchase('annual');
    await renderWithBilling(PaywallScreen);
    await pressControl(/^31-day pass/);
    expect(screen.getByText(/Your subscription keeps renewing/)).toBeOnTheScreen();
  });

  test('shows no error after a cancel', async () => {
    await renderWithBilling(PaywallScreen);
    billing.simulate('cancel');
    await pressControl(TRIAL_LABEL);
    expect(screen.getByLabelText(TRIAL_LABEL)).not.toBeBusy();
    expect(screen.queryByText('The purchase did not go through')).toBeNull();
  });

  test.each([
    ['failure', 'The purchase did not go through'],
    ['timeout', 'The store is taking too long']
  ])('offers a retry after a %s', async (outcome, title) => {
    await renderWithBilling(PaywallScreen);
    billing.simulate(outcome);
    await pressControl(TRIAL_LABEL);
    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByLabelText('Try again')).toBeEnabled();
  });

  test('reports a deferred purchase as waiting for approval', async () => {
    jest.spyOn(billing, 'purchase').mockResolvedValue(NO_ENTITLEMENT);
    await renderWithBilling(PaywallScreen);
    await pressControl(TRIAL_LABEL);
    expect(screen.getByText('The purchase is waiting for approval')).toBeOnTheScreen();
  });

  test('ignores a second press during a purchase', async () => {
    jest.spyOn(billing, 'purchase').mockReturnValue(new Promise(() => {}));
    await renderWithBilling(PaywallScreen);
    await pressControl(TRIAL_LABEL);
    await pressControl(TRIAL_LABEL);
    expect(billing.purchase).toHaveBeenCalledTimes(1);
  });

  test('reloads the products after getProducts times out', async () => {
    jest.spyOn(billing, 'getProducts').mockReturnValueOnce(new Promise(() => {}));
    await renderWithBilling(PaywallScreen);
    await advanceTime(LOOKUP_DEADLINE_MS);
    expect(screen.getByText('The store could not be reached')).toBeOnTheScreen();
    await pressControl('Try again');
    expect(screen.getAllByRole('radio')).toHaveLength(3);
  });
});

describe('the Pro panel in Settings', () => {
  test.each([
    ['monthly', /^Free until March 8, 2030/],
    ['annual', /^Active until March 1, 2031. It renews/],
    ['pass31', /^Active until April 1, 2030. It does not renew/]
  ])('shows the expiry of %s', async (productId, expected) => {
    await billing.purchase(productId);
    await renderWithBilling(ProStatusPanel);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('restores a purchase from another device', async () => {
    await renderWithBilling(ProStatusPanel);
    await billing.purchase('annual');
    await pressControl('Restore purchases');
    expect(screen.getByText('Pro, annual')).toBeOnTheScreen();
  });

  test("opens the store's subscription page", async () => {
    const { links } = await renderWithBilling(ProStatusPanel);
    await pressControl('Manage subscription');
    expect(links.open).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
  });
});

test.each([
  ['the Paywall', PaywallScreen],
  ['Settings', ProStatusPanel]
])('without Billing, %s says that purchases are unavailable', async (_, component) => {
  billing = null;
  await renderWithBilling(component);
  expect(screen.getByText('Purchases are unavailable')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Restore purchases')).toBeNull();
});
