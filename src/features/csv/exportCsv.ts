import type { CalendarDate } from '@/domain/calendarDate';
import type { Period } from '@/domain/report';
import type { SqlExecutor } from '@/storage/database';
import { listAllClients } from '@/storage/repositories/clientRepository';
import { listAllItems } from '@/storage/repositories/itemRepository';
import { listInvoiceRecords, listPaymentRecords } from '@/storage/repositories/reportRepository';

import {
  formatClientsCsv,
  formatInvoicesCsv,
  formatItemsCsv,
  formatPaymentsCsv,
} from './formatCsv';

export async function exportClientsCsv(database: SqlExecutor): Promise<string> {
  return formatClientsCsv(await listAllClients(database));
}

export async function exportItemsCsv(database: SqlExecutor): Promise<string> {
  return formatItemsCsv(await listAllItems(database));
}

export async function exportInvoicesCsv(
  database: SqlExecutor,
  period: Period,
  today: CalendarDate,
): Promise<string> {
  return formatInvoicesCsv(await listInvoiceRecords(database, period, today));
}

export async function exportPaymentsCsv(database: SqlExecutor, period: Period): Promise<string> {
  return formatPaymentsCsv(await listPaymentRecords(database, period));
}
