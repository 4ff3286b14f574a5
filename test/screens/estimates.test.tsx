import { screen } from 'expo-router/testing-library';

import { updateProfile } from '@/storage/repositories/profileRepository';
import {
  doublePressButton,
  fillFields,
  getButton,
  getPreviewText,
  pressButton,
  renderApp,
  selectOption,
} from '@test/app';
import { insertEstimate } from '@test/builders';
import { fillSimpleDocument, openPaymentSheet } from '@test/flows';
import { createTestServices } from '@test/services/testServices';

let services;

beforeEach(async () => {
  services = await createTestServices({ today: '2027-03-01' });
  await updateProfile(services, { name: 'Reed Plumbing' });
});

async function enterDeposit(type, text) {
  await renderApp(services, '/documents/new?kind=estimate');
  await fillSimpleDocument();
  await selectOption(type);
  await fillFields({ [type === 'Percent' ? 'Deposit (%)' : 'Deposit amount']: text });
}

it.each([
  ['Amount', '100.01', 'The deposit can’t be more than the total.'],
  ['Percent', '101', 'Enter a percentage from 0 to 100.'],
])('refuses the deposit %s %s on a total of 100.00', async (type, text, expectedMessage) => {
  await enterDeposit(type, text);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

it('accepts a deposit of the whole total', async () => {
  await enterDeposit('Amount', '100.00');

  await pressButton('Save');

  expect(await services.database.getRows('SELECT depositAmount FROM documents')).toEqual([
    { depositAmount: 10000 },
  ]);
});

it('checks the deposit again when the lines change', async () => {
  const estimate = await insertEstimate(services, { deposit: { type: 'fixed', amount: 10000 } });
  await renderApp(services, `/documents/${estimate.id}`);
  await pressButton(/^Line 1/);
  await fillFields({ 'Unit price': '99' });

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('The deposit can’t be more than the total.');
});

it('prints the title, the validity date and the deposit', async () => {
  await enterDeposit('Percent', '25');

  await pressButton('Preview');

  expect(getPreviewText()).toMatch(/Estimate.*Valid until Mar 31, 2027.*Deposit.* \$25\.00/);
});

it('saves an edit before it converts', async () => {
  const estimate = await insertEstimate(services);
  await renderApp(services, `/documents/${estimate.id}`);
  await fillFields({ Notes: 'Agreed by phone' });

  await doublePressButton('Convert to invoice');

  expect(
    await services.database.getRows('SELECT number, notes FROM documents ORDER BY number'),
  ).toEqual([
    { number: 'EST-0001', notes: 'Agreed by phone' },
    { number: 'INV-0001', notes: 'Agreed by phone' },
  ]);
});

it('converts an expired estimate', async () => {
  const estimate = await insertEstimate(services, { issueDate: '2026-01-05' });
  await renderApp(services, `/documents/${estimate.id}`);

  await pressButton('Convert to invoice');

  expect(getButton('Issue date, Mar 1, 2027')).toBeOnTheScreen();
});

it('logs no payment on conversion, and offers the deposit instead', async () => {
  const estimate = await insertEstimate(services, {
    unitPrice: '1000',
    deposit: { type: 'percent', rate: '50' },
  });
  await renderApp(services, `/documents/${estimate.id}`);
  await pressButton('Convert to invoice');

  await openPaymentSheet('Record deposit');

  expect(screen.getByLabelText('Balance due $1,000.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('500.00');
});

it('does not prefill the deposit after the invoice changes currency', async () => {
  const estimate = await insertEstimate(services, { deposit: { type: 'fixed', amount: 5000 } });
  await renderApp(services, `/documents/${estimate.id}`);
  await pressButton('Convert to invoice');
  await pressButton('Currency, USD');
  await fillFields({ Search: 'yen' });
  await selectOption('JPY, Yen');

  await openPaymentSheet('Record deposit');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
});
