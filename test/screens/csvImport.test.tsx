import { readFileSync } from 'node:fs';

import { screen } from 'expo-router/testing-library';

import { listAllClients } from '@/storage/repositories/clientRepository';
import { listAllItems } from '@/storage/repositories/itemRepository';
import { insertSampleData } from '@dev/sampleData/insertSampleData';
import {
  doublePressButton,
  listButtonLabels,
  pressButton,
  renderApp,
  restartApp,
  selectOption,
} from '@test/app';
import { insertItem } from '@test/builders';
import { createTestServices } from '@test/services/testServices';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function pickCsv(noun, content, fileValues) {
  services.filePicker.pickFile.mockResolvedValue({
    ...services.createUserFile('list.csv', content),
    ...fileValues,
  });
  await renderApp(services, `/import/${noun}`);
  await pressButton('Choose a CSV file');
}

it('imports clients from the empty list', async () => {
  services.filePicker.pickFile.mockResolvedValue(
    services.createUserFile('list.csv', 'Name\nMaya Okafor'),
  );
  await renderApp(services, '/clients');

  await pressButton('Import from CSV');
  await pressButton('Choose a CSV file');
  await doublePressButton('Import 1 client');

  expect(listButtonLabels(/Maya/)).toEqual(['Maya Okafor']);
});

it('shows new, existing and bad rows before it writes anything', async () => {
  await insertItem(services, { name: 'Call-out' });

  await pickCsv('items', 'Name;Price\nBoiler;5323,54\nCall-out;45\nSurvey;ask');

  expect(screen.getByText('$5,323.54 · 0% tax')).toBeOnTheScreen();
  await selectOption('Existing (1)');
  expect(screen.getByText('Call-out')).toBeOnTheScreen();
  await selectOption('Problems (1)');
  expect(screen.getByText(/Row 4.*ask/i)).toBeOnTheScreen();
  expect(await listAllItems(services.database)).toHaveLength(1);
});

it('adds nothing when a file is imported twice', async () => {
  await pickCsv('clients', 'Name,Email\nMaya Okafor,maya@okafor.example');
  await pressButton('Import 1 client');
  await restartApp(services, '/import/clients');

  await pressButton('Choose a CSV file');

  expect(screen.getByText('This file has nothing new to add.')).toBeOnTheScreen();
});

it.each([
  ['The whole number 1250', '1250'],
  ['1 and a fraction', '1.25'],
])('reads an ambiguous price by the answer "%s"', async (answer, expectedPrice) => {
  await pickCsv('items', 'Name;Price\nBoiler;1.250');

  await pressButton(answer);
  await pressButton('Import 1 item');

  expect(await listAllItems(services.database)).toMatchObject([{ unitPrice: expectedPrice }]);
});

it.each([
  ['is not UTF-8', Buffer.from('Name\nCafé', 'latin1'), {}, /UTF-8/],
  ['has no name column', 'Email\nmaya@okafor.example', {}, /name/i],
  ['is too large', 'Name', { byteCount: 10_000_001 }, /larger than 10 MB/],
])(
  'says what to do when the file %s',
  async (_description, content, fileValues, expectedMessage) => {
    await pickCsv('clients', content, fileValues);

    expect(screen.getByText('This file can’t be imported')).toBeOnTheScreen();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  },
);

it.each([
  ['clients', listAllClients],
  ['items', listAllItems],
])('imports the exported %s unchanged on another phone', async (noun, listRecords) => {
  const oldPhone = await createTestServices();
  await insertSampleData(oldPhone);
  await renderApp(oldPhone, '/settings');
  await pressButton(`Export ${noun}`);
  await pressButton('Save to Files');
  screen.unmount();

  await pickCsv(noun, readFileSync(oldPhone.fileExporter.saveFile.mock.lastCall[0].uri));
  await pressButton(`Import 6 ${noun}`);

  const expectedRecords = (await listRecords(oldPhone.database)).map((record) => ({
    ...record,
    id: expect.any(String),
  }));
  expect(await listRecords(services.database)).toEqual(expectedRecords);
});
