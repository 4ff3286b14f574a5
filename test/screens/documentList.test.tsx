import { fireEvent, screen } from 'expo-router/testing-library';

import {
  advanceTime,
  fillFields,
  getButton,
  listButtonLabels,
  longPressButton,
  pressButton,
  renderApp,
  returnToForeground,
  selectOption,
} from '@test/app';
import { insertEstimate, insertInvoice, insertPayment } from '@test/builders';
import { createTestServices } from '@test/services/testServices';

let services;

beforeEach(async () => {
  services = await createTestServices({ today: '2027-03-01' });
});

it('shows number, client, issue date, total and status in a row', async () => {
  await insertInvoice(services, { unitPrice: '170' });

  await renderApp(services);

  expect(listButtonLabels(/INV-/)).toEqual(['Harbor Café, INV-0001, Mar 1, 2027, $170.00, Unpaid']);
});

it('finds a client without its accent', async () => {
  await insertInvoice(services, { clientName: 'Harbor Café' });
  await insertInvoice(services, { clientName: 'Maya Okafor' });
  await renderApp(services);

  await fillFields({ 'Search number or client': 'cafe' });

  expect(listButtonLabels(/INV-/)).toEqual([expect.stringContaining('Harbor Café')]);
});

it('says when nothing matches the search', async () => {
  await insertInvoice(services);
  await renderApp(services);

  await fillFields({ 'Search number or client': 'zzz' });

  expect(screen.getByText('No matching invoices')).toBeOnTheScreen();
});

it('does not apply a status chip to estimates', async () => {
  await insertEstimate(services, { issueDate: '2027-01-05' });
  await renderApp(services);
  await selectOption('Paid');

  await selectOption('Estimates');

  expect(getButton(/EST-0001.*Expired/)).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

it('loads the next page at the end of the list', async () => {
  for (let count = 0; count < 35; count += 1) await insertInvoice(services);
  await renderApp(services);

  fireEvent(getButton(/INV-0035/), 'endReached');
  await advanceTime();

  const list = screen.UNSAFE_root.find((node) => node.props.onEndReached);
  expect(list.props.data).toHaveLength(35);
});

describe('status', () => {
  it('turns overdue at midnight on an open screen', async () => {
    await insertInvoice(services, { dueDate: '2027-03-01' });
    services.setCurrentTime('2027-03-01T23:59:58');
    await renderApp(services);
    expect(getButton(/INV-0001.*Unpaid/)).toBeOnTheScreen();

    services.setCurrentTime('2027-03-02T00:00:00');
    await advanceTime(2000);

    expect(getButton(/INV-0001.*Overdue/)).toBeOnTheScreen();
  });

  it('updates when the app returns to the foreground', async () => {
    await insertInvoice(services, { dueDate: '2027-03-01' });
    await renderApp(services);

    services.setCurrentTime('2027-03-05T08:00');
    await returnToForeground();

    expect(getButton(/INV-0001.*Overdue/)).toBeOnTheScreen();
  });
});

describe('the long-press menu', () => {
  beforeEach(async () => {
    const invoice = await insertInvoice(services, { issueDate: '2027-02-15' });
    await insertPayment(services, { invoiceId: invoice.id, amount: 100 });
    await insertPayment(services, { invoiceId: invoice.id, amount: 200 });
  });

  async function chooseMenuAction(name) {
    await renderApp(services);
    await longPressButton(/INV-0001/);
    await pressButton(name);
  }

  it('names the payments that a deletion loses', async () => {
    await chooseMenuAction('Delete');

    expect(screen.getByText('Delete INV-0001 and its 2 payments?')).toBeOnTheScreen();
  });

  it('deletes after the confirmation', async () => {
    await chooseMenuAction('Delete');

    await pressButton('Delete');

    expect(screen.getByText('No invoices yet')).toBeOnTheScreen();
  });

  it('keeps the invoice when the confirmation is cancelled', async () => {
    await chooseMenuAction('Delete');

    await pressButton('Cancel');

    expect(getButton(/INV-0001/)).toBeOnTheScreen();
  });

  it('opens the Paywall when a free user duplicates', async () => {
    await chooseMenuAction('Duplicate');

    expect(screen).toHavePathname('/premium');
    expect(await services.database.getRows('SELECT id FROM documents')).toHaveLength(1);
  });

  it('opens the copy when a premium user duplicates', async () => {
    await services.subscription.purchase('annual');

    await chooseMenuAction('Duplicate');

    expect(screen.getByLabelText('Number')).toHaveDisplayValue('INV-0002');
  });

  it('also opens from a screen reader action', async () => {
    await renderApp(services);

    fireEvent(getButton(/INV-0001/), 'accessibilityAction', {
      nativeEvent: { actionName: 'longpress' },
    });
    await advanceTime();

    expect(getButton('Duplicate')).toBeOnTheScreen();
  });
});
