import { openDatabaseAsync } from 'expo-sqlite';

import { openExpoDatabase } from './openExpoDatabase';

const mockConnection = {
  execAsync: jest.fn(),
  runAsync: jest.fn(),
  getAllAsync: jest.fn(),
  closeAsync: jest.fn(),
};

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(async () => mockConnection) }));

beforeEach(() => jest.clearAllMocks());

it('opens a connection that no other Database shares', async () => {
  await openExpoDatabase('app.db');

  expect(openDatabaseAsync).toHaveBeenCalledWith('app.db', { useNewConnection: true }, undefined);
});

it('runs a script of several statements', async () => {
  const database = await openExpoDatabase('app.db');

  await database.runScript('BEGIN; COMMIT');

  expect(mockConnection.execAsync).toHaveBeenCalledWith('BEGIN; COMMIT');
});

it.each(['Acme', 99_999_999_999_999, -1, true, null, new Uint8Array([1, 2])])(
  'binds %p under its name with a colon',
  async (value) => {
    const database = await openExpoDatabase('app.db');

    await database.runStatement('SELECT :value', { value });

    expect(mockConnection.runAsync).toHaveBeenCalledWith('SELECT :value', { ':value': value });
  },
);

it('binds the parameters of a query', async () => {
  const database = await openExpoDatabase('app.db');

  await database.getRows('SELECT :id', { id: 'a' });

  expect(mockConnection.getAllAsync).toHaveBeenCalledWith('SELECT :id', { ':id': 'a' });
});

it('resolves with the rows of a query', async () => {
  mockConnection.getAllAsync.mockResolvedValueOnce([{ total: 1 }]);
  const database = await openExpoDatabase('app.db');

  expect(await database.getRows('SELECT 1 AS total')).toEqual([{ total: 1 }]);
});

it.each([0.5, 2 ** 53, NaN, Infinity])('rejects the inexact number %p', async (amount) => {
  const database = await openExpoDatabase('app.db');

  await expect(database.runStatement('SELECT :amount', { amount })).rejects.toThrow(
    'SQL parameter amount must be a safe integer',
  );
});

it('rejects with the error of a failed statement', async () => {
  mockConnection.runAsync.mockRejectedValueOnce(new Error('database or disk is full'));
  const database = await openExpoDatabase('app.db');

  await expect(database.runStatement('VACUUM')).rejects.toThrow('database or disk is full');
});

it('closes the connection', async () => {
  const database = await openExpoDatabase('app.db');

  await database.close();

  expect(mockConnection.closeAsync).toHaveBeenCalledTimes(1);
});
