import type { CalendarDate } from '@/domain/calendarDate';
import type { CurrencyCode } from '@/domain/currency';
import type { DocumentKind, DocumentSummary, InvoiceStatus } from '@/domain/document';
import { normalizeSearchText } from '@/domain/searchText';

import type { SqlExecutor } from '../database';
import type { Page } from '../rows';
import { DOCUMENTS_WITH_STATUS, SUMMARY_COLUMNS } from './documentStatusSql';

export interface DocumentFilter {
  kind: DocumentKind;
  status: InvoiceStatus | 'all';
  /** Matches anywhere in the number or the client name. */
  query: string;
  today: CalendarDate;
}

const NEWEST_FIRST_PAGE =
  'ORDER BY issueDate DESC, createdAt DESC, numberKey DESC LIMIT :limit OFFSET :offset';

export function listDocuments(
  executor: SqlExecutor,
  filter: DocumentFilter,
  page: Page,
): Promise<DocumentSummary[]> {
  return executor.getRows(
    `SELECT ${SUMMARY_COLUMNS} FROM ${DOCUMENTS_WITH_STATUS}
     WHERE kind = :kind AND instr(searchText, :query) > 0 AND (:status = 'all' OR status = :status)
     ${NEWEST_FIRST_PAGE}`,
    { ...filter, query: normalizeSearchText(filter.query), ...page },
  );
}

export function listClientDocuments(
  executor: SqlExecutor,
  filter: { clientId: string; today: CalendarDate },
  page: Page,
): Promise<DocumentSummary[]> {
  return executor.getRows(
    `SELECT ${SUMMARY_COLUMNS} FROM ${DOCUMENTS_WITH_STATUS}
     WHERE clientId = :clientId ${NEWEST_FIRST_PAGE}`,
    { ...filter, ...page },
  );
}

export async function getDocumentSummary(
  executor: SqlExecutor,
  id: string,
  today: CalendarDate,
): Promise<DocumentSummary | null> {
  const [summary] = await executor.getRows<DocumentSummary>(
    `SELECT ${SUMMARY_COLUMNS} FROM ${DOCUMENTS_WITH_STATUS} WHERE id = :id`,
    { id, today },
  );
  return summary ?? null;
}

/** Returns an estimate's invoice, or the estimate that an invoice was converted from. */
export async function getLinkedDocument(
  executor: SqlExecutor,
  id: string,
): Promise<Pick<DocumentSummary, 'id' | 'number'> | null> {
  const [document] = await executor.getRows<Pick<DocumentSummary, 'id' | 'number'>>(
    `SELECT id, number FROM documents
     WHERE sourceEstimateId = :id OR id = (SELECT sourceEstimateId FROM documents WHERE id = :id)`,
    { id },
  );
  return document ?? null;
}

/** Returns the default currency and the currencies of all documents and items. */
export async function listCurrenciesInUse(executor: SqlExecutor): Promise<CurrencyCode[]> {
  const rows = await executor.getRows<{ currency: CurrencyCode }>(
    `SELECT defaultCurrency AS currency FROM business_profile
     UNION SELECT DISTINCT currency FROM documents
     UNION SELECT DISTINCT currency FROM items`,
  );
  return rows.map((row) => row.currency);
}
