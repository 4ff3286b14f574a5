import { insertClient, insertInvoice } from '@test/builders';
import { createTestStorage } from '@test/services/testStorage';

import { searchClients, suggestClients } from './clientRepository';

function listNames(clients) {
  return clients.map((client) => client.name);
}

it('orders clients by name, ignoring case and accents', async () => {
  const storage = await createTestStorage();
  for (const name of ['Zeta', 'Émile', 'alder']) await insertClient(storage, { name });

  expect(listNames(await searchClients(storage.database, '', { offset: 0, limit: 10 }))).toEqual([
    'alder',
    'Émile',
    'Zeta',
  ]);
});

it('suggests the client of the latest document first', async () => {
  const storage = await createTestStorage({ today: '2027-03-01' });
  await insertClient(storage, { name: 'Alder' });
  const client = await insertClient(storage, { name: 'Zeta' });
  storage.setCurrentTime('2027-03-02T09:00');
  await insertInvoice(storage, { client });

  expect(listNames(await suggestClients(storage.database, ''))).toEqual(['Zeta', 'Alder']);
});

it('suggests an equal name, then names that start with the query, then the rest', async () => {
  const storage = await createTestStorage();
  for (const name of ['Alan Lee', 'Leeds Bakery', 'Lee']) await insertClient(storage, { name });

  expect(listNames(await suggestClients(storage.database, 'lee'))).toEqual([
    'Lee',
    'Leeds Bakery',
    'Alan Lee',
  ]);
});
