import type { CalendarDate } from '@/domain/calendarDate';
import type { OutstandingInvoice, OutstandingTotals } from '@/domain/outstanding';

import type { SqlExecutor } from '../database';
import type { Page } from '../rows';
import { DOCUMENTS_WITH_STATUS, SUMMARY_COLUMNS } from './documentStatusSql';

const OUTSTANDING_INVOICES = `${DOCUMENTS_WITH_STATUS} WHERE kind = 'invoice' AND balance > 0`;

/** Orders by due date, which puts overdue invoices first and the longest overdue at the top. */
export function listOutstandingInvoices(
  executor: SqlExecutor,
  today: CalendarDate,
  page: Page,
): Promise<OutstandingInvoice[]> {
  return executor.getRows(
    `SELECT ${SUMMARY_COLUMNS} FROM ${OUTSTANDING_INVOICES}
     ORDER BY dueDate, numberKey LIMIT :limit OFFSET :offset`,
    { today, ...page },
  );
}

/** Returns one entry for each currency that has a balance, the default currency first. */
export function sumOutstandingBalances(
  executor: SqlExecutor,
  today: CalendarDate,
): Promise<OutstandingTotals[]> {
  return executor.getRows(
    `WITH invoice AS MATERIALIZED (
       SELECT currency, balance, status, julianday(:today) - julianday(dueDate) AS daysOverdue
       FROM ${OUTSTANDING_INVOICES}
     )
     SELECT currency,
       count(*) AS invoiceCount,
       sum(status = 'overdue') AS overdueCount,
       sum(balance) AS outstanding,
       sum(iif(status = 'overdue', balance, 0)) AS overdue,
       sum(iif(daysOverdue <= 0, balance, 0)) AS notDue,
       sum(iif(daysOverdue BETWEEN 1 AND 30, balance, 0)) AS days1To30,
       sum(iif(daysOverdue BETWEEN 31 AND 60, balance, 0)) AS days31To60,
       sum(iif(daysOverdue BETWEEN 61 AND 90, balance, 0)) AS days61To90,
       sum(iif(daysOverdue > 90, balance, 0)) AS over90Days
     FROM invoice GROUP BY currency
     ORDER BY currency = (SELECT defaultCurrency FROM business_profile) DESC, currency`,
    { today },
  );
}
