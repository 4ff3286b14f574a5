import { screen } from 'expo-router/testing-library';

import { getDocument } from '@/storage/repositories/documentRepository';
import { listAllItems } from '@/storage/repositories/itemRepository';
import { updateProfile } from '@/storage/repositories/profileRepository';
import {
  blurField,
  fillFields,
  getButton,
  goBack,
  listButtonLabels,
  pressButton,
  queryButton,
  renderApp,
  selectOption,
} from '@test/app';
import { buildLine, insertInvoice, insertItem } from '@test/builders';
import { createTestServices } from '@test/services/testServices';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function openInvoiceWithLines(lineCount) {
  const lines = Array.from({ length: lineCount }, (_, index) =>
    buildLine({ description: `Task ${index + 1}`, unitPrice: String(index + 1) }),
  );
  const { id } = await insertInvoice(services, { lines });
  await renderApp(services, `/documents/${id}`);
  return id;
}

async function listStoredLines(id) {
  const { lines } = await getDocument(services.database, id);
  return lines.map((line) => `${line.description} at ${line.unitPrice}`);
}

it('reads decimal commas on a German phone', async () => {
  await renderApp(
    await createTestServices({ languageTag: 'de-DE', isInitialized: false }),
    '/documents/new',
  );

  await fillFields({ Quantity: '1,5', 'Unit price': '12,50' });

  expect(screen.getByLabelText('Total 18,75 €')).toBeOnTheScreen();
});

it('shows the error of an invalid number when its field is left', async () => {
  await renderApp(services, '/documents/new');
  await fillFields({ 'Unit price': '1,250' });

  await blurField('Unit price');

  expect(screen.getByRole('alert')).toHaveTextContent(/read two ways/);
});

it('drops a line that was added and left empty', async () => {
  await openInvoiceWithLines(1);
  await pressButton('Add line');
  await pressButton('Add line');
  await fillFields({ Description: 'Extra', 'Unit price': '5' });

  await pressButton('Preview');
  await goBack();

  expect(listButtonLabels(/^Line \d/)).toEqual([
    'Line 1, Task 1, 1 × $1.00, $1.00',
    'Line 2, Extra, 1 × $5.00, $5.00',
  ]);
});

it('applies a percent discount', async () => {
  await renderApp(services, '/documents/new');
  await fillFields({ 'Unit price': '80', Discount: '25' });

  await selectOption('%');

  expect(screen.getByLabelText('Total $60.00')).toBeOnTheScreen();
});

it('stores a moved line at its new position', async () => {
  const id = await openInvoiceWithLines(3);
  await pressButton(/^Line 3/);

  await pressButton('Move line up');
  await fillFields({ 'Unit price': '30' });

  expect(listButtonLabels(/^Line \d/)).toEqual([
    'Line 1, Task 1, 1 × $1.00, $1.00',
    'Line 3, Task 2, 1 × $2.00, $2.00',
  ]);
  await pressButton('Save');
  expect(await listStoredLines(id)).toEqual(['Task 1 at 1', 'Task 3 at 30', 'Task 2 at 2']);
});

it('removes a line from the total and from the stored invoice', async () => {
  const id = await openInvoiceWithLines(3);
  await pressButton(/^Line 2/);

  await pressButton('Remove line');
  await pressButton('Remove');

  expect(screen.getByLabelText('Total $4.00')).toBeOnTheScreen();
  await pressButton('Save');
  expect(await listStoredLines(id)).toEqual(['Task 1 at 1', 'Task 3 at 3']);
});

it('shows the earlier lines of a long document on request', async () => {
  await openInvoiceWithLines(32);

  await pressButton('Show earlier lines (2)');

  expect(getButton(/^Line 1, /)).toBeOnTheScreen();
});

it('names the limit instead of adding line 501', async () => {
  await openInvoiceWithLines(500);

  expect(screen.getByText('A document can have at most 500 lines.')).toBeOnTheScreen();
  expect(queryButton('Add line')).toBeNull();
});

describe('picking an item', () => {
  async function pickSavedItem(values) {
    await insertItem(services, { name: 'Call-out', ...values });
    await renderApp(services, '/documents/new');
    await fillFields({ Description: 'call' });
    await pressButton(/^Call-out/);
  }

  it('fills the description, unit, price and tax rate', async () => {
    await pickSavedItem({
      description: 'Within 10 miles',
      unit: 'visit',
      unitPrice: '45',
      taxRate: '20',
    });

    expect(
      ['Description', 'Unit', 'Unit price', 'Tax rate (%)'].map(
        (label) => screen.getByLabelText(label).props.value,
      ),
    ).toEqual(['Call-out\nWithin 10 miles', 'visit', '45.00', '20']);
  });

  it('leaves out a price in another currency, and says why', async () => {
    await pickSavedItem({ currency: 'EUR' });

    expect(screen.getByLabelText('Unit price')).toHaveDisplayValue('');
    expect(
      screen.getByText('This item is priced in EUR. Enter its price in USD.'),
    ).toBeOnTheScreen();
  });

  it.each([
    [{ unitPrice: '100', priceIncludesTax: false }, true],
    [{ unitPrice: '120', priceIncludesTax: true }, false],
  ])(
    'bills 120.00 for %j at 20% where prices include tax: %s',
    async (values, defaultPricesIncludeTax) => {
      await updateProfile(services, { defaultPricesIncludeTax });

      await pickSavedItem({ ...values, taxRate: '20' });

      expect(screen.getByLabelText('Total $120.00')).toBeOnTheScreen();
    },
  );

  it('adds no tax for a user who does not charge it', async () => {
    await updateProfile(services, { chargesTax: false });

    await pickSavedItem({ unitPrice: '100', taxRate: '20' });

    expect(screen.getByLabelText('Total $100.00')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Tax rate (%)')).toBeNull();
  });
});

it('saves a typed line as an item', async () => {
  await renderApp(services, '/documents/new');
  await fillFields({ Description: 'Gutter repair\nPer metre', 'Unit price': '12.5' });

  await pressButton('Save as item');

  expect(await listAllItems(services.database)).toMatchObject([
    { name: 'Gutter repair', description: 'Per metre', unitPrice: '12.5' },
  ]);
  expect(queryButton('Save as item')).toBeNull();
});

it('asks before it saves a second item with the same name', async () => {
  await insertItem(services, { name: 'Call-out' });
  await renderApp(services, '/documents/new');
  await fillFields({ Description: 'call-out', 'Unit price': '60' });

  await pressButton('Save as item');

  expect(screen.getByText('You already have an item called Call-out')).toBeOnTheScreen();
});

it('re-renders only the edited line and the totals on a keystroke', async () => {
  await openInvoiceWithLines(12);
  await pressButton(/^Line 2,/);
  await fillFields({ 'Unit price': '2.5' });
  const initialProps = new Set(screen.getAllByLabelText(/./).map((element) => element.props));

  await fillFields({ 'Unit price': '2.55' });

  const renderedElements = screen
    .getAllByLabelText(/./)
    .filter(({ props }) => !initialProps.has(props));
  expect(
    renderedElements.map(({ props }) => props['aria-label'] ?? props.accessibilityLabel),
  ).toEqual([
    'Remove line',
    'Description',
    'Unit price',
    'Amount $2.55',
    'Save as item',
    'Subtotal $78.55',
    'Total $78.55',
    'Invoice total $78.55',
  ]);
});
