import { screen } from 'expo-router/testing-library';

import { createBackup } from '@/features/backup/createBackup';
import {
  fillFields,
  getButton,
  goBack,
  listButtonLabels,
  pressButton,
  queryButton,
  renderApp,
  restartApp,
  returnToForeground,
} from '@test/app';
import { insertEstimate, insertInvoice } from '@test/builders';
import { fillSimpleDocument } from '@test/flows';
import { toPickedFile } from '@test/services/nodeFileServices';
import { createTestServices } from '@test/services/testServices';

let services;

beforeEach(async () => {
  services = await createTestServices({ today: '2027-03-01' });
});

describe('backing up', () => {
  it('shows the date in Settings, and uses no export', async () => {
    await renderApp(services, '/settings');
    await pressButton('Backup and restore, No backup yet');

    await pressButton('Save to Files');
    await goBack();

    expect(getButton('Backup and restore, Last backup: Mar 1, 2027')).toBeOnTheScreen();
    expect(screen.getByText('3 of 3 free exports left')).toBeOnTheScreen();
  });

  it('records no backup when the share is cancelled', async () => {
    services.fileExporter.shareFile.mockResolvedValue('cancelled');
    await renderApp(services, '/settings/backup');

    await pressButton('Share backup');

    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });

  it.each([
    ['Yes, it’s sent', 'Last backup: Mar 1, 2027'],
    ['Not yet', 'No backup yet'],
  ])('takes the answer "%s" when the phone reports no outcome', async (answer, expectedText) => {
    services.fileExporter.shareFile.mockResolvedValue('unknown');
    await renderApp(services, '/settings/backup');
    await pressButton('Share backup');

    await pressButton(answer);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the reminder for a change on 1 March', () => {
  beforeEach(async () => {
    await renderApp(services, '/clients/new');
    await fillFields({ Name: 'Harbor Café' });
    await pressButton('Save');
  });

  async function reopenOn(date) {
    services.setCurrentTime(`${date}T09:00`);
    await returnToForeground();
  }

  it('does not show after 29 days', async () => {
    await reopenOn('2027-03-30');

    expect(queryButton('Back up')).toBeNull();
  });

  it('shows after 30 days, until a backup is made', async () => {
    await reopenOn('2027-03-31');

    await pressButton('Back up');
    await pressButton('Share backup');
    await goBack();
    await reopenOn('2027-09-01');

    expect(queryButton('Back up')).toBeNull();
  });

  it('returns 30 days after it is dismissed', async () => {
    await reopenOn('2027-03-31');
    await pressButton('Not now');
    expect(queryButton('Back up')).toBeNull();

    await reopenOn('2027-04-30');

    expect(getButton('Back up')).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  beforeEach(async () => {
    const oldPhone = await createTestServices();
    await insertInvoice(oldPhone, { clientName: 'Backed-up client' });
    await insertEstimate(oldPhone);
    services.filePicker.pickFile.mockResolvedValue(toPickedFile(await createBackup(oldPhone)));
    await insertInvoice(services, { clientName: 'Current client' });
    await renderApp(services, '/settings/backup');
  });

  it('shows what the backup holds and what it replaces', async () => {
    await pressButton(/^Restore from a backup/);

    expect(screen.getAllByLabelText(/^Estimates/).map((row) => row.props['aria-label'])).toEqual([
      'Estimates 1',
      'Estimates 0',
    ]);
  });

  it.each([
    ['Replace my records', 'Backed-up client'],
    ['Cancel', 'Current client'],
  ])('lists the right records after "%s"', async (buttonName, expectedClientName) => {
    await pressButton(/^Restore from a backup/);

    await pressButton(buttonName);
    await goBack();

    expect(listButtonLabels(/INV-/)).toEqual([expect.stringContaining(expectedClientName)]);
  });

  it('can be undone after a restart', async () => {
    await pressButton(/^Restore from a backup/);
    await pressButton('Replace my records');
    await restartApp(services, '/settings/backup');

    await pressButton(/^Undo last restore/);
    await pressButton('Replace my records');
    await goBack();

    expect(listButtonLabels(/INV-/)).toEqual([expect.stringContaining('Current client')]);
  });

  it('can be undone after a second restore', async () => {
    for (let count = 0; count < 2; count += 1) {
      await pressButton(/^Restore from a backup/);
      await pressButton('Replace my records');
    }
    await restartApp(services, '/settings/backup');

    await pressButton(/^Undo last 2 restores/);
    await pressButton('Replace my records');
    await goBack();

    expect(listButtonLabels(/INV-/)).toEqual([expect.stringContaining('Current client')]);
  });

  it('warns about an unsaved draft, then discards it', async () => {
    await restartApp(services, '/documents/new');
    await fillSimpleDocument();
    await restartApp(services, '/settings/backup');
    await pressButton(/^Restore from a backup/);
    expect(screen.getByText(/Restoring discards them/)).toBeOnTheScreen();

    await pressButton('Replace my records');
    await goBack();

    expect(queryButton('Continue')).toBeNull();
  });

  it('offers a raw copy when the current database is corrupt', async () => {
    services.onStatement.mockImplementation((sql) => {
      if (sql.startsWith('VACUUM')) throw new Error('database disk image is malformed');
    });
    await pressButton(/^Restore from a backup/);
    await pressButton('Replace my records');

    await pressButton('Save a copy of my data');

    expect(services.fileExporter.saveFile).toHaveBeenCalledTimes(1);
  });

  it('names the cause when the file is not a backup', async () => {
    services.filePicker.pickFile.mockResolvedValue(
      services.createUserFile('notes.txt', 'text'.repeat(100)),
    );

    await pressButton(/^Restore from a backup/);

    expect(screen.getByText(/^This isn’t a Billwren backup/)).toBeOnTheScreen();
  });
});
