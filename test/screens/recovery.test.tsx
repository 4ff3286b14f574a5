import { readFileSync } from 'node:fs';

import { screen } from 'expo-router/testing-library';

import { getDocument } from '@/storage/repositories/documentRepository';
import { updateProfile } from '@/storage/repositories/profileRepository';
import {
  fillFields,
  getButton,
  pressButton,
  queryButton,
  renderApp,
  restartApp,
  silenceErrorLog,
} from '@test/app';
import { insertInvoice } from '@test/builders';
import { dumpRecords } from '@test/databaseDump';
import { fillSimpleDocument } from '@test/flows';
import { createTestServices } from '@test/services/testServices';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

describe('after the app is killed', () => {
  it('continues a new invoice with its invalid text as typed', async () => {
    await renderApp(services, '/documents/new');
    await fillSimpleDocument({ Quantity: '2,,5' });
    await restartApp(services);

    await pressButton('Continue');
    await pressButton(/^Line 1/);

    expect(screen.getByLabelText('Client name')).toHaveDisplayValue('Harbor Café');
    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('2,,5');
  });

  it('saves the recovered changes to a stored invoice', async () => {
    const invoice = await insertInvoice(services);
    await renderApp(services, `/documents/${invoice.id}`);
    await fillFields({ Notes: 'Gate code 4411' });
    await restartApp(services);

    await pressButton('Continue');
    await pressButton('Save');

    expect((await getDocument(services.database, invoice.id)).notes).toBe('Gate code 4411');
    expect(queryButton('Continue')).toBeNull();
  });

  it('says so when a stored invoice opens with recovered changes', async () => {
    const invoice = await insertInvoice(services);
    await renderApp(services, `/documents/${invoice.id}`);
    await fillFields({ Notes: 'Gate code 4411' });

    await restartApp(services, `/documents/${invoice.id}`);

    expect(screen.getByText(/^These are the unsaved changes/)).toBeOnTheScreen();
  });

  it('discards the draft after a confirmation', async () => {
    await renderApp(services, '/documents/new');
    await fillSimpleDocument();
    await restartApp(services);

    await pressButton('Discard');
    await pressButton('Discard');
    await restartApp(services);

    expect(queryButton('Continue')).toBeNull();
  });

  it('gives the draft the next number when another invoice has taken its own', async () => {
    await renderApp(services, '/documents/new');
    await fillSimpleDocument();
    await restartApp(services, '/documents/new');
    await fillSimpleDocument({ 'Client name': 'Maya Okafor' });
    await pressButton('Save');

    await pressButton('Continue');
    await pressButton('Save');

    expect(getButton(/Harbor Café, INV-0002/)).toBeOnTheScreen();
  });
});

it('saves an invoice although its draft cannot be written', async () => {
  silenceErrorLog();
  jest.spyOn(services.keyValueStore, 'setItem').mockImplementation(() => {
    throw new Error('No space left on device');
  });
  await renderApp(services, '/documents/new');
  await fillSimpleDocument();

  await pressButton('Save');

  expect(getButton(/INV-0001/)).toBeOnTheScreen();
});

describe('a database that does not open', () => {
  beforeEach(async () => {
    silenceErrorLog();
    await insertInvoice(services);
  });

  it('opens on Retry', async () => {
    jest
      .spyOn(services.databaseFiles, 'openAppDatabase')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await renderApp(services);

    await pressButton('Retry');

    expect(getButton(/INV-0001/)).toBeOnTheScreen();
  });

  it('stays unchanged when it comes from a newer version', async () => {
    await services.database.runScript('PRAGMA user_version = 999');
    const initialRecords = await dumpRecords(services.database);

    await renderApp(services);

    expect(screen.getByText(/newer version of Billwren/)).toBeOnTheScreen();
    expect(await dumpRecords(services.database)).toEqual(initialRecords);
  });

  it('can be saved as a copy', async () => {
    await services.database.runScript('PRAGMA user_version = 999');
    await renderApp(services);

    await pressButton('Save a copy of my data');

    const [{ uri }] = services.fileExporter.saveFile.mock.lastCall;
    expect(readFileSync(uri).includes('Harbor Café')).toBe(true);
  });
});

it('offers a way back from a screen that fails to render', async () => {
  silenceErrorLog();
  await updateProfile(services, { name: 'Reed Plumbing' });
  const invoice = await insertInvoice(services);
  services.views.WebView = () => {
    throw new Error('Render failed');
  };
  await renderApp(services, `/preview/${invoice.id}`);

  await pressButton('Back to Documents');

  expect(getButton(/INV-0001/)).toBeOnTheScreen();
});
