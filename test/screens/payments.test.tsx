import { screen } from 'expo-router/testing-library';

import { getEntitlement } from '@/storage/repositories/entitlementRepository';
import { listPayments } from '@/storage/repositories/paymentRepository';
import { updateProfile } from '@/storage/repositories/profileRepository';
import {
  doublePressButton,
  fillFields,
  getButton,
  pickDate,
  pressButton,
  renderApp,
  selectOption,
} from '@test/app';
import { insertInvoice, insertPayment } from '@test/builders';
import { openPaymentSheet, submitPaymentSheet } from '@test/flows';
import { createTestServices } from '@test/services/testServices';

let services;
let invoice;

beforeEach(async () => {
  services = await createTestServices({ today: '2027-03-01' });
  await updateProfile(services, {
    name: 'Reed Plumbing',
    paymentInstructions: 'Sort code 12-34-56',
  });
  invoice = await insertInvoice(services, { unitPrice: '100', dueDate: '2027-03-04' });
});

async function openInvoiceSheet(buttonName = 'Add payment') {
  await renderApp(services, `/documents/${invoice.id}`);
  await openPaymentSheet(buttonName);
}

function listStoredPayments() {
  return listPayments(services.database, invoice.id);
}

describe('Record Payment', () => {
  it('stores the date, amount, method and note', async () => {
    await openInvoiceSheet();

    await fillFields({ Amount: '40', Note: 'First half' });
    await pickDate('Date', '2027-02-27');
    await selectOption('Cheque');
    await submitPaymentSheet();

    expect(getButton('Payment of $40.00, Feb 27, 2027, Cheque · First half')).toBeOnTheScreen();
  });

  it('pays the prefilled balance exactly on a Spanish phone', async () => {
    services = await createTestServices({ languageTag: 'es-ES' });
    invoice = await insertInvoice(services, { currency: 'EUR', unitPrice: '35' });
    await openInvoiceSheet();

    await submitPaymentSheet();

    expect(await listStoredPayments()).toMatchObject([{ amount: 3500 }]);
    expect(screen.getByLabelText('Status Paid')).toBeOnTheScreen();
  });

  it('pays once after a double tap', async () => {
    await openInvoiceSheet();

    await doublePressButton('Save payment');

    expect(await listStoredPayments()).toHaveLength(1);
  });

  it('saves the edited invoice first, and offers its new balance', async () => {
    await renderApp(services, `/documents/${invoice.id}`);
    await pressButton(/^Line 1/);
    await fillFields({ Quantity: '3' });

    await openPaymentSheet('Add payment');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('300.00');
  });

  it('refuses an amount of 0', async () => {
    await openInvoiceSheet();
    await fillFields({ Amount: '0' });

    await submitPaymentSheet();

    expect(screen.getByRole('alert')).toHaveTextContent('Enter an amount above 0.');
  });

  it('asks before it stores an overpayment', async () => {
    await openInvoiceSheet();
    await fillFields({ Amount: '130' });

    await submitPaymentSheet();

    expect(
      screen.getByText('This takes the payments $30.00 above the invoice total.'),
    ).toBeOnTheScreen();
    expect(await listStoredPayments()).toEqual([]);
  });

  it('asks before it stores a payment with a future date', async () => {
    await openInvoiceSheet();
    await pickDate('Date', '2027-03-02');

    await submitPaymentSheet();

    expect(screen.getByText('This date is in the future')).toBeOnTheScreen();
  });

  it('stores a confirmed overpayment', async () => {
    await openInvoiceSheet();
    await fillFields({ Amount: '130' });
    await submitPaymentSheet();

    await submitPaymentSheet('Record anyway');

    expect(screen.getByLabelText('Overpaid by $30.00')).toBeOnTheScreen();
  });

  it('asks before it closes with typed text', async () => {
    await openInvoiceSheet();
    await fillFields({ Note: 'Paid at the door' });

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('edits a payment up to the total without a warning', async () => {
    await insertPayment(services, { invoiceId: invoice.id, amount: 7000 });
    await openInvoiceSheet(/^Payment of/);

    await fillFields({ Amount: '100' });
    await submitPaymentSheet();

    expect(await listStoredPayments()).toMatchObject([{ amount: 10000 }]);
  });

  it('deletes a payment after a confirmation', async () => {
    await insertPayment(services, { invoiceId: invoice.id, amount: 7000 });
    await openInvoiceSheet(/^Payment of/);

    await pressButton('Delete');
    await submitPaymentSheet('Delete');

    expect(screen.getByText('No payments yet')).toBeOnTheScreen();
  });
});

describe('the Payments screen', () => {
  it('shows the balance of an upcoming invoice', async () => {
    await insertPayment(services, { invoiceId: invoice.id, amount: 3000 });

    await renderApp(services, '/payments');

    expect(
      getButton('Harbor Café, INV-0001, $30.00 paid, $70.00, Due in 3 days'),
    ).toBeOnTheScreen();
  });

  it('splits the balance by age', async () => {
    await insertInvoice(services, { unitPrice: '40', dueDate: '2027-01-15' });

    await renderApp(services, '/payments');

    expect(screen.getByLabelText('Not due $100.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('31–60 days $40.00')).toBeOnTheScreen();
  });
});

describe('Send reminder', () => {
  it('shares the number, balance, due date and payment instructions', async () => {
    await insertPayment(services, { invoiceId: invoice.id, amount: 3000 });
    services.setCurrentTime('2027-03-10T09:00');
    await renderApp(services, '/payments');

    await pressButton('Send reminder');

    expect(services.fileExporter.shareText).toHaveBeenCalledWith({
      subject: 'Payment reminder: invoice INV-0001',
      message: expect.stringMatching(
        /INV-0001 was due on Mar 4, 2027\. The balance is .*70\.00.*Sort code 12-34-56/s,
      ),
    });
  });

  it('uses no export', async () => {
    await renderApp(services, `/documents/${invoice.id}`);

    await pressButton('Send reminder');

    expect(services.fileExporter.shareText).toHaveBeenCalledTimes(1);
    expect((await getEntitlement(services.database)).exportsUsed).toBe(0);
  });
});
