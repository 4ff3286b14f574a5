import { fireEvent, screen } from 'expo-router/testing-library';

import { createUnavailableSubscriptionService } from '@/services/unavailableSubscriptionService';
import { getEntitlement } from '@/storage/repositories/entitlementRepository';
import {
  advanceTime,
  getButton,
  pressButton,
  queryButton,
  renderApp,
  selectOption,
} from '@test/app';
import { buyPremium, fillSimpleDocument, postCheckoutMessage } from '@test/flows';
import { createTestServices } from '@test/services/testServices';

let services;

beforeEach(async () => {
  services = await createTestServices({ today: '2027-03-01' });
});

async function openPaywall() {
  await renderApp(services, '/settings');
  await pressButton('Get Premium');
}

async function isPremiumStored() {
  return (await getEntitlement(services.database)).premium;
}

describe('a purchase', () => {
  it('starts the 3-day trial and returns to the opening screen', async () => {
    await openPaywall();

    await buyPremium();

    expect(screen.getByText('Weekly plan, active until Mar 4, 2027')).toBeOnTheScreen();
  });

  it('lasts 365 days on the annual plan', async () => {
    await openPaywall();

    await selectOption(/^Annual/);
    await pressButton('Subscribe');
    await postCheckoutMessage('finished');

    expect(screen.getByText('Annual plan, active until Feb 29, 2028')).toBeOnTheScreen();
  });

  it('leaves the draft intact', async () => {
    await renderApp(services, '/documents/new');
    await fillSimpleDocument();
    await pressButton('Template, Standard');
    await selectOption('Trade, Premium');

    await buyPremium();
    await pressButton('Done');

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Boiler service');
    expect(getButton('Template, Trade')).toBeOnTheScreen();
  });

  it.each([
    ['cancel', 'Purchase cancelled'],
    ['fail', 'The payment was refused'],
  ])('changes nothing and goes back in the mode %s', async (mode, expectedTitle) => {
    services.subscription.setMode(mode);
    await openPaywall();

    await buyPremium();

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen).toHavePathname('/settings');
    expect(await isPremiumStored()).toBe(false);
  });

  it('is not attempted when the checkout is cancelled', async () => {
    await openPaywall();
    await pressButton('Start free trial');

    await postCheckoutMessage('cancelled');

    expect(screen.getByText('Purchase cancelled')).toBeOnTheScreen();
    expect(await services.subscription.getEntitlement()).toBeNull();
  });

  it('succeeds on Retry after the store was unreachable', async () => {
    await openPaywall();
    await pressButton('Start free trial');
    services.subscription.setMode('unreachable');
    await postCheckoutMessage('finished');
    services.subscription.setMode('succeed');

    await pressButton('Retry');

    expect(screen.getByText('Premium is active')).toBeOnTheScreen();
  });

  it('is picked up at launch when it completed while the app was closed', async () => {
    await services.subscription.purchase('annual');

    await renderApp(services, '/settings');

    expect(screen.getByText('Premium is active')).toBeOnTheScreen();
  });
});

describe('a slow purchase', () => {
  beforeEach(async () => {
    services.subscription.setMode('slow');
    jest.spyOn(services.subscription, 'purchase');
    await openPaywall();
    await buyPremium();
  });

  it('shows a spinner before the timeout', async () => {
    await advanceTime(14_000);

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('shows an error with Retry after 15 seconds, and applies nothing', async () => {
    await advanceTime(15_000);

    expect(screen.getByText(/took too long/)).toBeOnTheScreen();
    expect(getButton('Retry')).toBeOnTheScreen();
    expect(await isPremiumStored()).toBe(false);
  });

  it('is applied when it completes after the timeout', async () => {
    await advanceTime(20_000);

    expect(screen.getByText('Premium is active')).toBeOnTheScreen();
  });

  it('is not repeated when the check on Retry finds it', async () => {
    await advanceTime(15_000);
    jest
      .spyOn(services.subscription, 'getEntitlement')
      .mockResolvedValue({ plan: 'weekly', expiresAt: '2027-03-04T12:00:00.000Z' });

    await pressButton('Retry');

    expect(screen.getByText('Premium is active')).toBeOnTheScreen();
    expect(services.subscription.purchase).toHaveBeenCalledTimes(1);
  });
});

describe('the checkout', () => {
  beforeEach(async () => {
    await openPaywall();
    await pressButton('Start free trial');
  });

  it('stays on its own origin', () => {
    const { onShouldStartLoadWithRequest } = screen.getByLabelText('Checkout').props;
    const urls = [
      'https://store.example/step-2',
      'https://store.example.org/',
      'http://store.example/',
      'billwren://premium',
    ];

    expect(urls.filter((url) => onShouldStartLoadWithRequest({ url }))).toEqual([
      'https://store.example/step-2',
    ]);
  });

  it('offers Retry when its page fails to load', async () => {
    fireEvent(screen.getByLabelText('Checkout'), 'error', { nativeEvent: { code: -1009 } });
    await advanceTime();

    await pressButton('Retry');

    expect(screen.getByLabelText('Checkout')).toBeOnTheScreen();
  });
});

describe('the Paywall', () => {
  it('loads the plans on Retry after the store was unreachable', async () => {
    services.subscription.setMode('unreachable');
    await openPaywall();
    services.subscription.setMode('succeed');

    await pressButton('Retry');

    expect(
      screen.getByRole('radio', { name: 'Weekly, 3-day free trial, then $2.99 a week' }),
    ).toBeChecked();
  });

  it('says that purchases are unavailable in production', async () => {
    services.subscription = createUnavailableSubscriptionService();

    await openPaywall();

    expect(
      screen.getByText('Purchases are unavailable in this version of Billwren.'),
    ).toBeOnTheScreen();
    expect(queryButton(/trial|Subscribe/)).toBeNull();
  });
});

it('ignores a check that started before a purchase and answers after it', async () => {
  jest
    .spyOn(services.subscription, 'getEntitlement')
    .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 5000, null)));
  await openPaywall();
  await buyPremium();

  await advanceTime(5000);

  expect(await isPremiumStored()).toBe(true);
});
