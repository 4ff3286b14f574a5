import { screen } from 'expo-router/testing-library';

import { incrementExportCount } from '@/storage/repositories/entitlementRepository';
import { PURCHASE_EMAIL } from '@dev/fakeSubscriptionService';
import { fillFields, getButton, pressButton, renderApp, returnToForeground } from '@test/app';
import { createTestServices } from '@test/services/testServices';

let services;

beforeEach(async () => {
  services = await createTestServices({ today: '2027-03-01' });
});

describe('Restore Purchases', () => {
  async function restoreWithEmail(email) {
    await pressButton('Restore Purchases');
    await fillFields({ 'Purchase email': email });
    await pressButton('Restore');
  }

  it('says when there is nothing to restore', async () => {
    await renderApp(services, '/settings');

    await restoreWithEmail(PURCHASE_EMAIL);

    expect(screen.getByText(/^Nothing to restore/)).toBeOnTheScreen();
  });

  it('offers Retry when the store is unreachable', async () => {
    services.subscription.setMode('unreachable');
    await renderApp(services, '/settings');

    await restoreWithEmail(PURCHASE_EMAIL);

    expect(getButton('Retry')).toBeOnTheScreen();
  });

  it('also closes the Paywall that it was opened from', async () => {
    await services.subscription.purchase('annual');
    services.subscription.simulateReinstall();
    await renderApp(services, '/settings');
    await pressButton('Get Premium');

    await restoreWithEmail(PURCHASE_EMAIL);

    expect(screen).toHavePathname('/settings');
  });
});

it('opens the manage page of the store', async () => {
  await renderApp(services, '/settings');

  await pressButton('Manage');

  expect(services.systemLinks.openUrl).toHaveBeenCalledWith('https://store.example/manage.html');
});

describe('a trial that expired on 4 March, last checked on 3 March', () => {
  beforeEach(async () => {
    await services.subscription.purchase('weekly');
    await incrementExportCount(services);
    services.setCurrentTime('2027-03-03T12:00');
    await renderApp(services, '/settings');
  });

  it.each([
    ['unreachable', '2027-03-06T11:59', 'Unlimited exports'],
    ['unreachable', '2027-03-06T12:00', '2 of 3 free exports left'],
    ['succeed', '2027-03-04T12:01', '2 of 3 free exports left'],
  ])('with the store in the mode %s at %s gives: %s', async (mode, time, expectedText) => {
    services.subscription.setMode(mode);
    services.setCurrentTime(time);

    await returnToForeground();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

it('launches without waiting for the store', async () => {
  jest.spyOn(services.subscription, 'getEntitlement').mockReturnValue(new Promise(() => {}));

  await renderApp(services);

  expect(screen.getByText('No invoices yet')).toBeOnTheScreen();
});
