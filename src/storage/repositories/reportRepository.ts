import { getOrCreate } from '@/domain/cache';
import type { CalendarDate } from '@/domain/calendarDate';
import type { CurrencyCode } from '@/domain/currency';
import type {
  ClientTotal,
  CurrencyReport,
  InvoiceRecord,
  MonthTotals,
  PaymentRecord,
  Period,
} from '@/domain/report';
import type { TaxGroup } from '@/domain/totals';

import type { SqlExecutor } from '../database';
import { DOCUMENTS_WITH_STATUS } from './documentStatusSql';

type WithCurrency<Row> = Row & { currency: CurrencyCode };

const TOP_CLIENT_COUNT = 5;
const IS_INVOICE_IN_PERIOD = "kind = 'invoice' AND issueDate BETWEEN :startDate AND :endDate";
const PAYMENTS_IN_PERIOD = `payments JOIN documents ON documents.id = invoiceId
  WHERE date BETWEEN :startDate AND :endDate`;

function sumByMonth(executor: SqlExecutor, period: Period): Promise<WithCurrency<MonthTotals>[]> {
  return executor.getRows(
    `SELECT currency, month, sum(invoiced) AS invoiced, sum(received) AS received FROM (
       SELECT currency, substr(issueDate, 1, 7) AS month, total AS invoiced, 0 AS received
       FROM documents WHERE ${IS_INVOICE_IN_PERIOD}
       UNION ALL
       SELECT currency, substr(date, 1, 7), 0, amount FROM ${PAYMENTS_IN_PERIOD}
     )
     GROUP BY currency, month
     ORDER BY currency = (SELECT defaultCurrency FROM business_profile) DESC, currency, month`,
    { ...period },
  );
}

function sumByTaxRate(executor: SqlExecutor, period: Period): Promise<WithCurrency<TaxGroup>[]> {
  return executor.getRows(
    `SELECT currency, taxRate, sum(net) AS net, sum(tax) AS tax
     FROM documents JOIN tax_groups ON documentId = id WHERE ${IS_INVOICE_IN_PERIOD}
     GROUP BY currency, CAST(taxRate AS REAL) ORDER BY CAST(taxRate AS REAL) DESC`,
    { ...period },
  );
}

/** A saved client is one entry under its latest name: SQLite reads it from the `max` row. */
function listTopClients(
  executor: SqlExecutor,
  period: Period,
): Promise<WithCurrency<ClientTotal>[]> {
  return executor.getRows(
    `SELECT currency, clientName, invoiced FROM (
       SELECT *, row_number() OVER (PARTITION BY currency ORDER BY invoiced DESC, clientName) AS rank
       FROM (
         SELECT currency, clientName, max(issueDate), sum(total) AS invoiced
         FROM documents WHERE ${IS_INVOICE_IN_PERIOD}
         GROUP BY currency, coalesce(clientId, clientName)
       )
     )
     WHERE rank <= ${TOP_CLIENT_COUNT} ORDER BY rank`,
    { ...period },
  );
}

/** Returns one report for each currency that has an invoice or a payment in `period`. */
export async function buildReport(
  executor: SqlExecutor,
  period: Period,
): Promise<CurrencyReport[]> {
  const reportsByCurrency = new Map<CurrencyCode, CurrencyReport>();

  function getReport(currency: CurrencyCode): CurrencyReport {
    return getOrCreate(reportsByCurrency, currency, () => ({
      currency,
      invoiced: 0,
      received: 0,
      taxGroups: [],
      topClients: [],
      months: [],
    }));
  }

  for (const { currency, ...monthTotals } of await sumByMonth(executor, period)) {
    const report = getReport(currency);
    report.months.push(monthTotals);
    report.invoiced += monthTotals.invoiced;
    report.received += monthTotals.received;
  }
  for (const { currency, ...taxGroup } of await sumByTaxRate(executor, period)) {
    getReport(currency).taxGroups.push(taxGroup);
  }
  for (const { currency, ...clientTotal } of await listTopClients(executor, period)) {
    getReport(currency).topClients.push(clientTotal);
  }
  return [...reportsByCurrency.values()];
}

export function listInvoiceRecords(
  executor: SqlExecutor,
  period: Period,
  today: CalendarDate,
): Promise<InvoiceRecord[]> {
  return executor.getRows(
    `SELECT number, issueDate, dueDate, clientName, clientTaxId, clientReference, currency,
       sum(net) AS net, sum(tax) AS tax, total, paid, balance, status
     FROM ${DOCUMENTS_WITH_STATUS} JOIN tax_groups ON documentId = id
     WHERE ${IS_INVOICE_IN_PERIOD}
     GROUP BY issueDate, createdAt, numberKey ORDER BY issueDate, createdAt, numberKey`,
    { ...period, today },
  );
}

export function listPaymentRecords(
  executor: SqlExecutor,
  period: Period,
): Promise<PaymentRecord[]> {
  return executor.getRows(
    `SELECT date, amount, method, note, number AS invoiceNumber, clientName, currency
     FROM ${PAYMENTS_IN_PERIOD} ORDER BY date, payments.createdAt`,
    { ...period },
  );
}
