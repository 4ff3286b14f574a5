import { readFileSync } from 'node:fs';

import { screen } from 'expo-router/testing-library';

import { pickDate, pressButton, renderApp, selectOption } from '@test/app';
import { buildLine, insertInvoice, insertPayment } from '@test/builders';
import { createTestServices } from '@test/services/testServices';

let services;

beforeEach(async () => {
  services = await createTestServices({ today: '2027-03-01' });
  const invoice = await insertInvoice(services, {
    issueDate: '2027-02-10',
    lines: [buildLine({ taxRate: '20' })],
  });
  await insertPayment(services, { invoiceId: invoice.id, amount: 5000, date: '2027-03-01' });
  await renderApp(services, '/payments');
  await pressButton('Report');
});

it.each([
  'Invoiced $120.00',
  'Received $50.00',
  'Net at 20% $100.00',
  'Tax at 20% $20.00',
  'Harbor Café $120.00',
])('shows "%s" for the year', (label) => {
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

it('labels each month of the chart for a screen reader', () => {
  expect(
    screen.getByRole('img', { name: 'February 2027: invoiced $120.00, received $0.00' }),
  ).toBeOnTheScreen();
});

it('steps back to the previous month', async () => {
  await selectOption('Month');

  await pressButton('Previous month');

  expect(screen.getByLabelText('Invoiced $120.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Received $0.00')).toBeOnTheScreen();
});

it('says when a custom range is empty', async () => {
  await selectOption('Custom');

  await pickDate('To', '2027-02-09');

  expect(screen.getByText('Nothing in this period')).toBeOnTheScreen();
});

it.each([
  ['invoices', /INV-0001.*100\.00,20\.00,120\.00/],
  ['payments', /2027-03-01.*INV-0001.*50\.00/],
])('shares the %s of the period as CSV', async (noun, expectedRow) => {
  await pressButton(`Export ${noun}`);

  await pressButton('Share');

  const [{ uri }] = services.fileExporter.shareFile.mock.lastCall;
  expect(uri).toContain(`${noun}-2027-01-01-to-2027-12-31.csv`);
  expect(readFileSync(uri, 'utf8')).toMatch(expectedRow);
});
