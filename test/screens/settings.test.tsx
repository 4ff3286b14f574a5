import { screen } from 'expo-router/testing-library';

import { getProfile, updateProfile } from '@/storage/repositories/profileRepository';
import {
  fillFields,
  getButton,
  getPreviewHtml,
  pressButton,
  renderApp,
  restartApp,
  selectOption,
  silenceErrorLog,
} from '@test/app';
import { insertInvoice } from '@test/builders';
import { createTestServices } from '@test/services/testServices';

let services;

beforeEach(async () => {
  services = await createTestServices({ today: '2027-03-01' });
});

it('shows the app version', async () => {
  await renderApp(services, '/settings');

  expect(screen.getByText(/Billwren 1\.2\.3/)).toBeOnTheScreen();
});

it('suggests the currency of the phone’s region', async () => {
  await renderApp(
    await createTestServices({ languageTag: 'en-GB', isInitialized: false }),
    '/settings',
  );

  expect(getButton('Defaults, GBP · 30 days · English')).toBeOnTheScreen();
});

it('keeps the dark theme after a restart', async () => {
  await renderApp(services, '/settings');

  await selectOption('Dark');
  await restartApp(services);

  expect(screen.getByText('No invoices yet')).toHaveStyle({ color: '#F4F6F8' });
});

it('starts a new invoice from the default terms and notes', async () => {
  await renderApp(services, '/settings/defaults');
  await fillFields({ 'Payment terms (days)': '0', Notes: 'Thank you' });
  await pressButton('Save');

  await pressButton('New invoice');

  expect(getButton('Due date, Mar 1, 2027')).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Thank you');
});

it('numbers a new invoice from the prefix and the next number', async () => {
  await renderApp(services, '/settings/numbering');
  await fillFields({ 'Invoice prefix': '2027/', 'Next invoice number': '42' });
  await pressButton('Save');

  await pressButton('New invoice');

  expect(screen.getByLabelText('Number')).toHaveDisplayValue('2027/0042');
});

describe.each([
  ['logo', 'logoPath'],
  ['signature', 'signaturePath'],
])('the %s', (noun, pathField) => {
  const OLD_PATH = 'images/old.png';
  let file;

  beforeEach(async () => {
    file = services.createUserFile('new.png', 'new image');
    await services.imageStore.writeBytes(OLD_PATH, Buffer.from('old image'));
    await updateProfile(services, { name: 'Reed Plumbing', [pathField]: OLD_PATH });
  });

  async function replaceImage(sourceName) {
    await renderApp(services, '/settings/business');
    await pressButton(`Replace ${noun}`);
    await pressButton(sourceName);
  }

  it('prints on a new invoice after it is picked from the photo library', async () => {
    services.filePicker.pickPhoto.mockResolvedValue({ status: 'picked', file });
    await replaceImage('Choose from Photos');
    await pressButton('Save');

    await restartApp(services, `/preview/${(await insertInvoice(services)).id}`);

    expect(getPreviewHtml()).toContain(btoa('new image'));
  });

  it('stays on an old invoice after it is replaced', async () => {
    const invoice = await insertInvoice(services);
    services.filePicker.pickFile.mockResolvedValue(file);
    await replaceImage('Choose from Files');
    await pressButton('Save');

    await restartApp(services, `/preview/${invoice.id}`);

    expect(getPreviewHtml()).toContain(btoa('old image'));
  });

  it('is deleted at the next launch once nothing refers to it', async () => {
    await renderApp(services, '/settings/business');
    await pressButton(`Remove ${noun}`);
    await pressButton('Save');

    await restartApp(services);

    expect(await services.imageStore.listPaths()).toEqual([]);
  });

  it('links to the system settings when photo permission is denied', async () => {
    services.filePicker.pickPhoto.mockResolvedValue({ status: 'denied' });
    await replaceImage('Choose from Photos');

    await pressButton('Open Settings');

    expect(services.systemLinks.openSettings).toHaveBeenCalledTimes(1);
  });

  it.each([
    [{ byteCount: 25_000_001 }, 'Choose an image of 25 MB or less.'],
    [{ uri: 'unreadable.png' }, 'It couldn’t be read or copied. Try a PNG or JPEG image.'],
  ])('is kept when the picked file has %j', async (fileValues, expectedMessage) => {
    silenceErrorLog();
    services.filePicker.pickFile.mockResolvedValue({ ...file, ...fileValues });

    await replaceImage('Choose from Files');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    await pressButton('OK');
    await pressButton('Save');
    expect((await getProfile(services.database))[pathField]).toBe(OLD_PATH);
  });
});
