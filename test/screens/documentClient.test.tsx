import { fireEvent, screen } from 'expo-router/testing-library';

import { listAllClients, saveClient } from '@/storage/repositories/clientRepository';
import { getDocument } from '@/storage/repositories/documentRepository';
import { updateProfile } from '@/storage/repositories/profileRepository';
import {
  blurField,
  fillFields,
  focusField,
  getButton,
  getPreviewText,
  goBack,
  pressButton,
  renderApp,
  selectOption,
} from '@test/app';
import { insertClient, insertInvoice, insertItem } from '@test/builders';
import { fillSimpleDocument } from '@test/flows';
import { createTestServices } from '@test/services/testServices';

let services;

beforeEach(async () => {
  services = await createTestServices();
  await updateProfile(services, { name: 'Reed Plumbing' });
});

it('reaches the share sheet in 7 taps with a saved client and item', async () => {
  await insertClient(services, { name: 'Harbor Café' });
  await insertItem(services, { name: 'Call-out' });
  await renderApp(services);

  await pressButton('Add invoice');
  await focusField('Client name');
  await pressButton('Harbor Café');
  await focusField('Description');
  await pressButton(/^Call-out/);
  await pressButton('Preview');
  await pressButton('Share');

  expect(services.fileExporter.shareFile).toHaveBeenCalledTimes(1);
});

it('creates an inline client once, however often the document is saved', async () => {
  await renderApp(services, '/documents/new');
  await fillSimpleDocument({ Email: 'accounts@harbor.example' });
  await pressButton('Add “Harbor Café” as a new client');

  await pressButton('Preview');
  await goBack();
  await fillFields({ Notes: 'Thank you' });
  await pressButton('Save');

  expect(await listAllClients(services.database)).toMatchObject([
    { name: 'Harbor Café', email: 'accounts@harbor.example' },
  ]);
});

it('creates an inline client once when Preview and Save are tapped together', async () => {
  await renderApp(services, '/documents/new');
  await fillSimpleDocument();
  await pressButton('Add “Harbor Café” as a new client');

  fireEvent.press(getButton('Preview'));
  await pressButton('Save');

  expect(await listAllClients(services.database)).toHaveLength(1);
});

it('selects the saved client whose name was typed in full when the field is left', async () => {
  await insertClient(services, { address: '4 Quay Street' });
  await renderApp(services, '/documents/new');
  await fillFields({ 'Client name': 'harbor cafe' });

  await blurField('Client name');

  expect(getButton('Change client')).toBeOnTheScreen();
  expect(screen.getByText('4 Quay Street')).toBeOnTheScreen();
});

it('adds no second client when only the name of a saved one was typed', async () => {
  await insertClient(services);
  await renderApp(services, '/documents/new');
  await fillSimpleDocument();

  await pressButton('Save');

  expect(await listAllClients(services.database)).toHaveLength(1);
});

it('leaves the invoice unchanged when a change of client is taken back', async () => {
  const client = await insertClient(services, { defaultTermsDays: 14 });
  const invoice = await insertInvoice(services, {
    client,
    issueDate: '2027-03-01',
    dueDate: '2027-03-15',
    clientReference: 'PO-77',
  });
  await renderApp(services, `/documents/${invoice.id}`);
  await pressButton('Change client');

  await pressButton('Keep Harbor Café');
  await pressButton('Save');

  expect(await getDocument(services.database, invoice.id)).toEqual(invoice);
});

it('saves no client when "Save to my clients" is turned off', async () => {
  await renderApp(services, '/documents/new');
  await fillSimpleDocument();
  await selectOption('Save to my clients');

  await pressButton('Save');

  expect(await listAllClients(services.database)).toEqual([]);
});

it('carries no detail of the previous client over to the next', async () => {
  const client = await insertClient(services, { address: '4 Quay Street', taxId: 'GB1' });
  const invoice = await insertInvoice(services, { client, clientReference: 'PO-77' });
  await renderApp(services, `/documents/${invoice.id}`);

  await pressButton('Change client');
  await fillFields({ 'Client name': 'Maya Okafor' });
  await pressButton('Save');

  expect(await getDocument(services.database, invoice.id)).toMatchObject({
    clientReference: null,
    clientSnapshot: { name: 'Maya Okafor', address: null, taxId: null },
  });
});

it('takes the current details of the client on request', async () => {
  const client = await insertClient(services, { address: '4 Quay Street' });
  const invoice = await insertInvoice(services, { client });
  await saveClient(services, { ...client, address: '9 Hill Road' });
  await renderApp(services, `/documents/${invoice.id}`);

  await pressButton('Use current details');
  await pressButton('Preview');

  expect(getPreviewText()).toContain('9 Hill Road');
});

it('prints in the language of the picked client', async () => {
  await insertClient(services, { language: 'fr' });
  await renderApp(services, '/documents/new');
  await fillSimpleDocument();

  await pressButton('Harbor Café');
  await pressButton('Preview');

  expect(getPreviewText()).toContain('Facture');
});
