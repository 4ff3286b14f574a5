import {
  createFakeSubscriptionService,
  PURCHASE_EMAIL,
  type FakeSubscriptionService,
  type SubscriptionMode,
} from './fakeSubscriptionService';

const ANNUAL_SUBSCRIPTION = { plan: 'annual', expiresAt: '2028-01-01T09:00:00.000Z' };
const storedValues = new Map<string, string>();

function createService(mode: SubscriptionMode = 'succeed', delayMs = 0): FakeSubscriptionService {
  const service = createFakeSubscriptionService({
    clock: { getCurrentTime: () => new Date() },
    purchaseStore: {
      getItem: (key) => storedValues.get(key) ?? null,
      setItem: (key, value) => storedValues.set(key, value),
      removeItem: (key) => storedValues.delete(key),
    },
    origin: 'http://store.test',
    delayMs,
  });
  service.setMode(mode);
  return service;
}

beforeEach(() => {
  storedValues.clear();
  jest.useFakeTimers({ now: new Date('2027-01-01T09:00:00Z') });
});

describe('offers', () => {
  it('offers a trial on the weekly plan', async () => {
    expect(await createService().listPlans()).toEqual([
      { plan: 'weekly', formattedPrice: '$2.99', trialDayCount: 3 },
      { plan: 'annual', formattedPrice: '$39.99', trialDayCount: 0 },
    ]);
  });

  it('offers no second trial', async () => {
    await createService().purchase('weekly');

    expect(await createService().listPlans()).toMatchObject([
      { trialDayCount: 0 },
      { trialDayCount: 0 },
    ]);
  });

  it('puts the offer and the purchase email in the checkout URL', async () => {
    expect(await createService().getCheckoutUrl('weekly')).toBe(
      'http://store.test/checkout.html?plan=weekly&price=%242.99&trialDayCount=3&email=buyer%40example.com',
    );
  });

  it('has a manage page on the same origin', async () => {
    expect(await createService().manageUrl()).toBe('http://store.test/manage.html');
  });
});

describe('purchase', () => {
  it.each([
    ['weekly', '2027-01-04T09:00:00.000Z'],
    ['annual', '2028-01-01T09:00:00.000Z'],
  ] as const)('expires a first %s purchase at %s', async (plan, expiresAt) => {
    expect(await createService().purchase(plan)).toEqual({
      status: 'purchased',
      subscription: { plan, expiresAt },
    });
  });

  it('expires a second weekly purchase after 7 days', async () => {
    const service = createService();
    await service.purchase('weekly');

    expect(await service.purchase('weekly')).toHaveProperty(
      'subscription.expiresAt',
      '2027-01-08T09:00:00.000Z',
    );
  });
});

describe('getEntitlement', () => {
  it('reports null before a purchase', async () => {
    expect(await createService().getEntitlement()).toBeNull();
  });

  it.each([
    ['2028-01-01T08:59:59.999Z', ANNUAL_SUBSCRIPTION],
    ['2028-01-01T09:00:00.000Z', null],
  ])('after a relaunch at %s, reports %j', async (timestamp, expectedSubscription) => {
    await createService().purchase('annual');
    jest.setSystemTime(new Date(timestamp));

    expect(await createService().getEntitlement()).toEqual(expectedSubscription);
  });
});

it('has nothing to restore before a purchase', async () => {
  expect(await createService().restore(PURCHASE_EMAIL)).toBeNull();
});

describe('after a reinstall', () => {
  beforeEach(async () => {
    const service = createService();
    await service.purchase('annual');
    service.simulateReinstall();
  });

  it('reports no entitlement', async () => {
    expect(await createService().getEntitlement()).toBeNull();
  });

  it.each([
    [' Buyer@Example.com ', ANNUAL_SUBSCRIPTION],
    ['other@example.com', null],
  ])('resolves restore(%p) with %j', async (email, expectedSubscription) => {
    expect(await createService().restore(email)).toEqual(expectedSubscription);
  });

  it.each([
    [PURCHASE_EMAIL, ANNUAL_SUBSCRIPTION],
    ['other@example.com', null],
  ])('after restore(%p), reports the entitlement %j', async (email, expectedSubscription) => {
    await createService().restore(email);

    expect(await createService().getEntitlement()).toEqual(expectedSubscription);
  });

  it('reports a new purchase', async () => {
    await createService().purchase('weekly');

    expect(await createService().getEntitlement()).toHaveProperty('plan', 'weekly');
  });
});

describe('modes', () => {
  async function measureDurationMs(call: Promise<unknown>): Promise<number> {
    const startTime = Date.now();
    await Promise.all([call, jest.runAllTimersAsync()]);
    return Date.now() - startTime;
  }

  it.each([
    ['cancel', 'cancelled'],
    ['fail', 'refused'],
  ] as const)('%s reports a purchase as %s', async (mode, status) => {
    expect(await createService(mode).purchase('annual')).toEqual({ status });
  });

  it.each(['cancel', 'fail', 'unreachable'] as const)('%s stores no purchase', async (mode) => {
    await Promise.allSettled([createService(mode).purchase('annual')]);

    expect(await createService().getEntitlement()).toBeNull();
  });

  it.each(['cancel', 'fail'] as const)('%s does not affect restore', async (mode) => {
    await createService().purchase('annual');

    expect(await createService(mode).restore(PURCHASE_EMAIL)).toEqual(ANNUAL_SUBSCRIPTION);
  });

  it('slow takes 20 seconds to purchase', async () => {
    expect(await measureDurationMs(createService('slow').purchase('annual'))).toBe(20_000);
  });

  it('slow takes 20 seconds to restore', async () => {
    expect(await measureDurationMs(createService('slow').restore(PURCHASE_EMAIL))).toBe(20_000);
  });

  it('slow answers other calls after delayMs', async () => {
    expect(await measureDurationMs(createService('slow', 400).getEntitlement())).toBe(400);
  });

  it('completes a pending purchase in the mode in which it started', async () => {
    const service = createService('slow');
    const result = service.purchase('annual');

    service.setMode('unreachable');
    await jest.runAllTimersAsync();

    expect(await result).toHaveProperty('status', 'purchased');
  });

  it.each([
    'listPlans',
    'getEntitlement',
    'getCheckoutUrl',
    'purchase',
    'restore',
    'manageUrl',
  ] as const)('unreachable rejects %s', async (method) => {
    await expect(createService('unreachable')[method]('annual')).rejects.toThrow('unreachable');
  });
});
