import { screen } from 'expo-router/testing-library';

import { getDocument } from '@/storage/repositories/documentRepository';
import { updateProfile } from '@/storage/repositories/profileRepository';
import {
  doublePressButton,
  fillFields,
  getButton,
  getPreviewText,
  goBack,
  listButtonLabels,
  pickDate,
  pressButton,
  renderApp,
  restartApp,
  selectOption,
  silenceErrorLog,
} from '@test/app';
import { buildLine, insertInvoice, insertPayment } from '@test/builders';
import { fillSimpleDocument } from '@test/flows';
import { createTestServices } from '@test/services/testServices';

let services;

beforeEach(async () => {
  services = await createTestServices({ today: '2027-03-01' });
});

describe('saving', () => {
  it('lists a new invoice after a restart', async () => {
    await renderApp(services, '/documents/new');
    await fillSimpleDocument();

    await pressButton('Save');
    await restartApp(services);

    expect(getButton('Harbor Café, INV-0001, Mar 1, 2027, $100.00, Unpaid')).toBeOnTheScreen();
  });

  it('stores one invoice after a double tap', async () => {
    await renderApp(services, '/documents/new');
    await fillSimpleDocument();

    await doublePressButton('Save');

    expect(listButtonLabels(/INV-/)).toHaveLength(1);
  });

  it('stores the same values when only the notes change on a German phone', async () => {
    services = await createTestServices({ languageTag: 'de-DE' });
    const lines = [
      buildLine({
        quantity: '1.125',
        unitPrice: '1250.5',
        taxRate: '9.975',
        discount: { type: 'fixed', amount: 1250 },
      }),
    ];
    const invoice = await insertInvoice(services, { currency: 'KWD', lines });
    await renderApp(services, `/documents/${invoice.id}`);

    await fillFields({ Notes: 'Danke' });
    await pressButton('Save');

    expect(await getDocument(services.database, invoice.id)).toEqual({
      ...invoice,
      notes: 'Danke',
    });
  });

  it('shows an error and keeps the draft when the disk is full', async () => {
    silenceErrorLog();
    await renderApp(services, '/documents/new');
    await fillSimpleDocument({ Notes: 'x'.repeat(5000) });
    await services.database.runScript('PRAGMA max_page_count = 1');

    await pressButton('Save');

    expect(screen.getByText(/Your phone is out of storage/)).toBeOnTheScreen();
    await pressButton('OK');
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Boiler service');
    await services.database.runScript('PRAGMA max_page_count = 100000');
    await pressButton('Save');
    expect(getButton(/INV-0001/)).toBeOnTheScreen();
  });
});

describe('validation', () => {
  it.each([
    ['Client name', ' ', 'Enter the client’s name.'],
    ['Number', '', 'Enter a number.'],
    ['Description', '', 'Describe the work or item.'],
    ['Quantity', '0', 'Enter a quantity above 0.'],
    ['Unit price', '1,250', 'This can be read two ways. Type 1250 or 1.25.'],
    ['Tax rate (%)', '101', 'Enter a percentage from 0 to 100.'],
    ['Discount', '100.01', 'The discount can’t be more than the line’s amount.'],
  ])('shows a message when %s is %j', async (label, text, expectedMessage) => {
    await renderApp(services, '/documents/new');
    await fillSimpleDocument({ [label]: text });

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('removes a message as soon as its field is corrected', async () => {
    await renderApp(services, '/documents/new');
    await pressButton('Save');

    await fillSimpleDocument();

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('names the length limit at once, and keeps the text', async () => {
    await renderApp(services, '/documents/new');

    await fillFields({ Notes: 'x'.repeat(5001) });

    expect(screen.getByRole('alert')).toHaveTextContent('Use 5,000 characters or fewer.');
    expect(screen.getByLabelText('Notes').props.value).toHaveLength(5001);
  });

  it('blocks a number that another invoice has', async () => {
    await insertInvoice(services);
    await renderApp(services, '/documents/new');
    await fillSimpleDocument({ Number: 'inv-0001' });

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Another invoice already has this number. The next free one is INV-0002.',
    );
  });

  it('requires a line', async () => {
    await renderApp(services, '/documents/new');
    await fillFields({ 'Client name': 'Harbor Café' });
    await pressButton('Remove line');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Add at least one line.');
  });

  it('refuses a total above the limit', async () => {
    await renderApp(services, '/documents/new');
    await fillSimpleDocument({ 'Unit price': '999999999999', 'Tax rate (%)': '20' });

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/too large/);
  });

  it('expands a collapsed line that is invalid', async () => {
    await renderApp(services, '/documents/new');
    await fillSimpleDocument({ Quantity: 'two' });
    await pressButton('Done');

    await pressButton('Save');

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('two');
  });
});

describe('dates', () => {
  it('moves the due date with the issue date', async () => {
    await renderApp(services, '/documents/new');

    await pickDate('Issue date', '2027-04-10');

    expect(getButton('Due date, May 10, 2027')).toBeOnTheScreen();
  });

  it('keeps a due date that the user has set', async () => {
    await renderApp(services, '/documents/new');
    await pickDate('Due date', '2027-06-01');

    await pickDate('Issue date', '2027-04-10');

    expect(getButton('Due date, Jun 1, 2027')).toBeOnTheScreen();
  });

  it('refuses a due date before the issue date', async () => {
    await renderApp(services, '/documents/new');
    await fillSimpleDocument();
    await pickDate('Due date', '2027-02-28');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('This can’t be before the issue date.');
  });
});

describe('currency', () => {
  it('keeps the typed numbers when it changes', async () => {
    await renderApp(services, '/documents/new');
    await fillSimpleDocument();

    await pressButton('Currency, USD');
    await fillFields({ Search: 'yen' });
    await selectOption('JPY, Yen');

    expect(screen.getByLabelText('Total ¥100')).toBeOnTheScreen();
  });

  it('is locked once a payment exists', async () => {
    const invoice = await insertInvoice(services);
    await insertPayment(services, { invoiceId: invoice.id, amount: 100 });

    await renderApp(services, `/documents/${invoice.id}`);

    expect(getButton('Currency, USD')).toBeDisabled();
  });
});

describe('leaving', () => {
  it('does not ask when a line was only opened', async () => {
    const invoice = await insertInvoice(services);
    await renderApp(services, `/documents/${invoice.id}`);
    await pressButton(/^Line 1/);

    await goBack();

    expect(screen).toHavePathname('/');
  });

  it('keeps the changes after "Keep editing"', async () => {
    await renderApp(services, '/documents/new');
    await fillSimpleDocument();

    await goBack();
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Client name')).toHaveDisplayValue('Harbor Café');
  });

  it('uses no number and leaves no draft after "Discard"', async () => {
    await renderApp(services, '/documents/new');
    await fillSimpleDocument();

    await goBack();
    await pressButton('Discard');

    expect(screen.queryByText(/unsaved changes/)).toBeNull();
    await pressButton('New invoice');
    expect(screen.getByLabelText('Number')).toHaveDisplayValue('INV-0001');
  });
});

it('takes the current business details on request', async () => {
  await updateProfile(services, { name: 'Old name' });
  const invoice = await insertInvoice(services);
  await updateProfile(services, { name: 'New name' });
  await renderApp(services, `/documents/${invoice.id}`);

  await pressButton('Use current details');
  await pressButton('Preview');

  expect(getPreviewText()).toContain('New name');
});
