import { screen } from 'expo-router/testing-library';

import { listAllClients } from '@/storage/repositories/clientRepository';
import { listAllItems } from '@/storage/repositories/itemRepository';
import { updateProfile } from '@/storage/repositories/profileRepository';
import {
  doublePressButton,
  fillFields,
  getButton,
  goBack,
  listButtonLabels,
  pressButton,
  renderApp,
  selectOption,
} from '@test/app';
import { insertClient, insertEstimate, insertInvoice, insertItem } from '@test/builders';
import { createTestServices } from '@test/services/testServices';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

describe('clients', () => {
  it('lists a new client after it is saved', async () => {
    await renderApp(services, '/clients');
    await pressButton('New client');

    await fillFields({
      Name: ' Harbor Café ',
      Email: 'accounts@harbor.example',
      'Payment terms (days)': '0',
    });
    await doublePressButton('Save');

    expect(getButton('Harbor Café, accounts@harbor.example')).toBeOnTheScreen();
    expect(await listAllClients(services.database)).toMatchObject([
      { address: null, defaultTermsDays: 0 },
    ]);
  });

  it.each([
    ['Name', '', 'Enter the client’s name.'],
    ['Email', 'harbor.example', 'Enter an email address like name@example.com.'],
    ['Payment terms (days)', '4000', 'Enter a whole number from 0 to 3,650.'],
  ])('shows a message when %s is %j', async (label, text, expectedMessage) => {
    await renderApp(services, '/clients/new');
    await fillFields({ Name: 'Harbor Café', [label]: text });

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('shows only the documents of the client', async () => {
    const client = await insertClient(services);
    await insertEstimate(services, { client });
    await insertInvoice(services, { clientName: 'Maya Okafor' });

    await renderApp(services, `/clients/${client.id}`);

    expect(listButtonLabels(/-0001/)).toEqual([
      'Harbor Café, EST-0001, Mar 1, 2027, $100.00, Open',
    ]);
  });

  it('deletes a client after a confirmation', async () => {
    await insertClient(services);
    await renderApp(services, '/clients');
    await pressButton('Harbor Café');

    await pressButton('Delete');
    await pressButton('Delete');

    expect(screen.getByText('Add your first client')).toBeOnTheScreen();
  });

  it('asks before typed text is lost', async () => {
    await renderApp(services, '/clients/new');
    await fillFields({ Name: 'Harbor' });

    await goBack();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('items', () => {
  it('gives a new item the default currency and tax rate', async () => {
    await updateProfile(services, { defaultCurrency: 'GBP', defaultTaxRate: '20' });
    await renderApp(services, '/items');
    await pressButton('New item');

    await fillFields({ Name: 'Travel', 'Unit price': '0.725', Unit: 'mile' });
    await pressButton('Save');

    expect(getButton('Travel, £0.725 / mile · plus 20% tax')).toBeOnTheScreen();
  });

  it('shows an edit in the list', async () => {
    await insertItem(services, { name: 'Call-out' });
    await renderApp(services, '/items');
    await pressButton(/^Call-out/);

    await selectOption('Price includes tax');
    await pressButton('Save');

    expect(getButton('Call-out, $100.00 · includes 20% tax')).toBeOnTheScreen();
  });

  it('finds an item by its description', async () => {
    await insertItem(services, { name: 'Shelf', description: 'Solid oak' });
    await insertItem(services, { name: 'Travel' });
    await renderApp(services, '/items');

    await fillFields({ 'Search items': 'OAK' });

    expect(listButtonLabels(/tax$/)).toEqual(['Shelf, $100.00 · plus 20% tax']);
  });

  it('deletes an item after a confirmation', async () => {
    const item = await insertItem(services);
    await renderApp(services, `/items/${item.id}`);

    await pressButton('Delete');
    await pressButton('Delete');

    expect(await listAllItems(services.database)).toEqual([]);
  });
});

it.each([
  ['/documents/unknown', 'Document not found'],
  ['/preview/unknown', 'Document not found'],
  ['/clients/unknown', 'Client not found'],
  ['/items/unknown', 'Item not found'],
  ['/no/such/screen', 'Page not found'],
])('shows a not-found state at %s', async (url, expectedTitle) => {
  await renderApp(services, url);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});
