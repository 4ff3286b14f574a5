import { buildItem } from '@test/builders';

import { planClientImport, planItemImport } from './importPlan';

function buildClient(values) {
  return { name: 'Harbor Café', email: null, address: null, taxId: null, ...values };
}

it.each([
  ['the same name in another case', {}, { name: 'HARBOR CAFE' }, 0],
  ['details that the saved client lacks', {}, { email: 'a@harbor.example' }, 0],
  ['no details', { email: 'a@harbor.example' }, {}, 0],
  [
    'the same email',
    { email: 'a@harbor.example', address: '4 Quay St' },
    { email: 'a@harbor.example', address: '4 Quay Street' },
    0,
  ],
  ['the same name at another address', { address: '4 Quay Street' }, { address: '9 Hill Road' }, 1],
  ['another name', {}, { name: 'Hill Café' }, 1],
])(
  'decides whether a row with %s is a new client',
  (_description, savedValues, rowValues, expectedCount) => {
    const plan = planClientImport([buildClient(rowValues)], [buildClient(savedValues)]);

    expect(plan.newRecords).toHaveLength(expectedCount);
  },
);

it('adds a row that the file repeats only once', () => {
  expect(planClientImport([buildClient(), buildClient()], []).newRecords).toHaveLength(1);
});

it.each([
  [{ unitPrice: '999' }, 0],
  [{ unit: 'day' }, 1],
  [{ currency: 'EUR' }, 1],
])('decides whether a row that differs by %j is a new item', (rowValues, expectedCount) => {
  expect(planItemImport([buildItem(rowValues)], [buildItem()]).newRecords).toHaveLength(
    expectedCount,
  );
});
