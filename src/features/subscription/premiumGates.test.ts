import { canExport, getPremiumAccess, resolveTemplateId } from './premiumGates';

const FREE_ENTITLEMENT = {
  premium: false,
  plan: null,
  expiresAt: null,
  lastCheckedAt: '2027-03-10T00:00:00.000Z',
  exportsUsed: 0,
};
const PREMIUM_ENTITLEMENT = {
  ...FREE_ENTITLEMENT,
  premium: true,
  plan: 'weekly',
  expiresAt: '2027-03-10T12:00:00.000Z',
};
const CURRENT_TIME = new Date('2027-03-10T06:00:00Z');

it.each([
  ['just before expiry', '2027-03-01T00:00:00.000Z', '2027-03-10T11:59:59.999Z', true],
  [
    'at expiry, when the last check is old',
    '2027-03-01T00:00:00.000Z',
    '2027-03-10T12:00:00.000Z',
    false,
  ],
  [
    'just inside 3 days of the last check',
    '2027-03-09T00:00:00.000Z',
    '2027-03-11T23:59:59.999Z',
    true,
  ],
  ['3 days after the last check', '2027-03-09T00:00:00.000Z', '2027-03-12T00:00:00.000Z', false],
])('decides premium %s', (_description, lastCheckedAt, time, expectedIsPremium) => {
  expect(
    getPremiumAccess({ ...PREMIUM_ENTITLEMENT, lastCheckedAt }, new Date(time)).isPremium,
  ).toBe(expectedIsPremium);
});

it('gives no grace period after a check that found no subscription', () => {
  expect(getPremiumAccess(FREE_ENTITLEMENT, CURRENT_TIME).isPremium).toBe(false);
});

it.each([
  ['a free user', 2, true, FREE_ENTITLEMENT],
  ['a free user', 3, false, FREE_ENTITLEMENT],
  ['a premium user', 50, true, PREMIUM_ENTITLEMENT],
])(
  'decides whether %s can export after %d exports',
  (_description, exportsUsed, expectedResult, entitlement) => {
    expect(canExport(getPremiumAccess({ ...entitlement, exportsUsed }, CURRENT_TIME))).toBe(
      expectedResult,
    );
  },
);

it('renders templates 3 to 8 with template 1 for a free user', () => {
  const access = getPremiumAccess(FREE_ENTITLEMENT, CURRENT_TIME);

  expect([1, 2, 3, 8].map((templateId) => resolveTemplateId(access, templateId))).toEqual([
    1, 2, 1, 1,
  ]);
});
