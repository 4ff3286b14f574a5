import type { Client, ClientInput } from '@/domain/client';
import { getTimestamp, type Timestamp } from '@/domain/clock';
import { createSearchText, normalizeSearchText } from '@/domain/searchText';

import type { SqlExecutor } from '../database';
import { insertRows, upsertRow, type Page } from '../rows';
import type { StorageContext } from '../storageContext';
import { searchCatalog, suggestFromCatalog } from './catalogQueries';

const CLIENTS = {
  table: 'clients',
  columns: 'id, name, email, address, taxId, defaultTermsDays, language, createdAt, updatedAt',
} as const;

function toClientRow(client: ClientInput, timestamp: Timestamp): Client & { searchText: string } {
  const searchText = createSearchText(client.name, client.email);
  return { ...client, searchText, createdAt: timestamp, updatedAt: timestamp };
}

export async function getClient(executor: SqlExecutor, id: string | null): Promise<Client | null> {
  const [client] = await executor.getRows<Client>(
    `SELECT ${CLIENTS.columns} FROM clients WHERE id = :id`,
    { id },
  );
  return client ?? null;
}

/** Returns the client with `name`, ignoring case and accents, when there is exactly one. */
export async function findClientByName(
  executor: SqlExecutor,
  name: string,
): Promise<Client | null> {
  const suggestions = await suggestClients(executor, name);
  const [client = null, secondMatch] = suggestions.filter(
    (suggestion) => normalizeSearchText(suggestion.name) === normalizeSearchText(name),
  );
  return secondMatch ? null : client;
}

export function listAllClients(executor: SqlExecutor): Promise<Client[]> {
  return executor.getRows(`SELECT ${CLIENTS.columns} FROM clients ORDER BY searchText`);
}

export function searchClients(executor: SqlExecutor, query: string, page: Page): Promise<Client[]> {
  return searchCatalog(executor, CLIENTS, query, page);
}

export function suggestClients(executor: SqlExecutor, query: string): Promise<Client[]> {
  return suggestFromCatalog(executor, CLIENTS, query);
}

export function insertClients(
  executor: SqlExecutor,
  clients: ClientInput[],
  timestamp: Timestamp,
): Promise<void> {
  const rows = clients.map((client) => toClientRow(client, timestamp));
  return insertRows(executor, 'clients', rows);
}

export function saveClient(
  { database, clock }: StorageContext,
  client: ClientInput,
): Promise<void> {
  const timestamp = getTimestamp(clock);
  return upsertRow(database, 'clients', {
    ...toClientRow(client, timestamp),
    lastUsedAt: timestamp,
  });
}

/** The client's documents keep their snapshot and lose their `clientId`. */
export function deleteClient({ database }: StorageContext, id: string): Promise<void> {
  return database.runStatement('DELETE FROM clients WHERE id = :id', { id });
}
