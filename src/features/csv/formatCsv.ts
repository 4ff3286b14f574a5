import { unparse } from 'papaparse';

import type { ClientInput } from '@/domain/client';
import { getCurrency } from '@/domain/currency';
import { countFractionDigits, formatDecimalInput } from '@/domain/decimal';
import { DOCUMENT_STATUS_NAMES } from '@/domain/document';
import type { Item } from '@/domain/item';
import { LANGUAGE_NAMES } from '@/domain/language';
import { convertToMajorUnits } from '@/domain/money';
import { PAYMENT_METHOD_NAMES } from '@/domain/payment';
import type { InvoiceRecord, PaymentRecord } from '@/domain/report';

import { FORMULA_PATTERN } from './formulaEscape';

/** Maps each header, in column order, to the function that returns a row's value. */
type ExportColumns<Row> = Record<string, (row: Row) => string | number | null>;

/** Without it, Excel reads the file in the computer's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';

function formatTable<Row>(rows: Row[], columns: ExportColumns<Row>): string {
  const valueGetters = Object.values(columns);
  const records = rows.map((row) => valueGetters.map((getValue) => getValue(row)));
  const text = unparse([Object.keys(columns), ...records], {
    newline: LINE_END,
    escapeFormulae: FORMULA_PATTERN,
    // A spreadsheet may also split an unquoted cell at a semicolon or tab.
    quotes: (value) => /[;\t]/.test(value),
  });
  return BYTE_ORDER_MARK + text + LINE_END;
}

/** Writes 1.125 as `1.1250`, because on import three fraction digits could be a thousands group. */
function formatItemPrice({ unitPrice, currency }: Item): string {
  const text = formatDecimalInput(unitPrice, '.', getCurrency(currency).fractionDigits);
  return countFractionDigits(text) === 3 ? `${text}0` : text;
}

export function formatClientsCsv(clients: ClientInput[]): string {
  return formatTable(clients, {
    Name: (client) => client.name,
    Email: (client) => client.email,
    Address: (client) => client.address,
    'Tax ID': (client) => client.taxId,
    'Payment terms': (client) => client.defaultTermsDays,
    Language: (client) => client.language && LANGUAGE_NAMES[client.language],
  });
}

export function formatItemsCsv(items: Item[]): string {
  return formatTable(items, {
    Name: (item) => item.name,
    Description: (item) => item.description,
    'Unit price': formatItemPrice,
    Currency: (item) => item.currency,
    Unit: (item) => item.unit,
    'Tax rate': (item) => item.taxRate,
    'Price includes tax': (item) => (item.priceIncludesTax ? 'Yes' : 'No'),
  });
}

export function formatInvoicesCsv(rows: InvoiceRecord[]): string {
  return formatTable(rows, {
    'Invoice number': (invoice) => invoice.number,
    'Issue date': (invoice) => invoice.issueDate,
    'Due date': (invoice) => invoice.dueDate,
    Client: (invoice) => invoice.clientName,
    'Client tax ID': (invoice) => invoice.clientTaxId,
    'Client reference': (invoice) => invoice.clientReference,
    Currency: (invoice) => invoice.currency,
    Net: (invoice) => convertToMajorUnits(invoice.net, invoice.currency),
    Tax: (invoice) => convertToMajorUnits(invoice.tax, invoice.currency),
    Total: (invoice) => convertToMajorUnits(invoice.total, invoice.currency),
    Paid: (invoice) => convertToMajorUnits(invoice.paid, invoice.currency),
    Balance: (invoice) => convertToMajorUnits(invoice.balance, invoice.currency),
    Status: (invoice) => DOCUMENT_STATUS_NAMES[invoice.status],
  });
}

export function formatPaymentsCsv(rows: PaymentRecord[]): string {
  return formatTable(rows, {
    Date: (payment) => payment.date,
    'Invoice number': (payment) => payment.invoiceNumber,
    Client: (payment) => payment.clientName,
    Currency: (payment) => payment.currency,
    Amount: (payment) => convertToMajorUnits(payment.amount, payment.currency),
    Method: (payment) => PAYMENT_METHOD_NAMES[payment.method],
    Note: (payment) => payment.note,
  });
}
