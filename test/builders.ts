import { addCalendarDays, toCalendarDate } from '@/domain/calendarDate';
import { createClientSnapshot, type ClientInput } from '@/domain/client';
import {
  createDeadlineFields,
  type BillingDocument,
  type DocumentInput,
  type LineItem,
} from '@/domain/document';
import type { Item } from '@/domain/item';
import type { Payment } from '@/domain/payment';
import { saveClient } from '@/storage/repositories/clientRepository';
import { requireDocument, saveDocument } from '@/storage/repositories/documentRepository';
import { saveItem } from '@/storage/repositories/itemRepository';
import { findNextNumber } from '@/storage/repositories/numberingRepository';
import { savePayment } from '@/storage/repositories/paymentRepository';
import { getProfile } from '@/storage/repositories/profileRepository';
import type { StorageContext } from '@/storage/storageContext';

interface DocumentOptions extends Partial<DocumentInput> {
  /** Links the document to this saved client. */
  client?: ClientInput;
  /** The name of a client who is not saved. */
  clientName?: string;
  /** The price of the document's single, untaxed line. */
  unitPrice?: string;
}

export function buildLine(values: Partial<LineItem> = {}): LineItem {
  return {
    itemId: null,
    description: 'Boiler service',
    quantity: '1',
    unit: null,
    unitPrice: '100',
    taxRate: '0',
    discount: { type: 'fixed', amount: 0 },
    ...values,
  };
}

/** Returns an unsaved document with the next number, issued 30 days before its due date. */
export async function buildDocument(
  { database, clock, generateId }: StorageContext,
  {
    client,
    clientName = 'Harbor Café',
    unitPrice = '100',
    kind = 'invoice',
    ...values
  }: DocumentOptions = {},
): Promise<DocumentInput> {
  const today = toCalendarDate(clock.getCurrentTime());
  const issueDate =
    values.issueDate ?? (values.dueDate ? addCalendarDays(values.dueDate, -30) : today);
  return {
    id: generateId(),
    kind,
    number: (await findNextNumber(database, await getProfile(database), kind)).number,
    clientId: client?.id ?? null,
    clientSnapshot: client
      ? createClientSnapshot(client)
      : { name: clientName, email: null, address: null, taxId: null },
    clientReference: null,
    issueDate,
    ...createDeadlineFields(kind, addCalendarDays(issueDate, 30)),
    supplyDate: null,
    currency: 'USD',
    language: 'en',
    chargesTax: true,
    pricesIncludeTax: false,
    templateId: 1,
    notes: '',
    deposit: { type: 'none' },
    lines: [buildLine({ unitPrice })],
    ...values,
  };
}

export async function insertInvoice(
  storage: StorageContext,
  options?: DocumentOptions,
): Promise<BillingDocument> {
  const document = await buildDocument(storage, options);
  await saveDocument(storage, document);
  return requireDocument(storage.database, document.id);
}

export function insertEstimate(
  storage: StorageContext,
  options?: DocumentOptions,
): Promise<BillingDocument> {
  return insertInvoice(storage, { ...options, kind: 'estimate' });
}

export async function insertClient(
  storage: StorageContext,
  values?: Partial<ClientInput>,
): Promise<ClientInput> {
  const client: ClientInput = {
    id: storage.generateId(),
    name: 'Harbor Café',
    email: null,
    address: null,
    taxId: null,
    defaultTermsDays: null,
    language: null,
    ...values,
  };
  await saveClient(storage, client);
  return client;
}

export function buildItem(values?: Partial<Item>): Item {
  return {
    id: 'item-1',
    name: 'Call-out',
    description: null,
    unitPrice: '100',
    priceIncludesTax: false,
    unit: null,
    taxRate: '20',
    currency: 'USD',
    ...values,
  };
}

export async function insertItem(storage: StorageContext, values?: Partial<Item>): Promise<Item> {
  const item = buildItem({ id: storage.generateId(), ...values });
  await saveItem(storage, item);
  return item;
}

export async function insertPayment(
  storage: StorageContext,
  values: Pick<Payment, 'invoiceId' | 'amount'> & Partial<Payment>,
): Promise<Payment> {
  const date = toCalendarDate(storage.clock.getCurrentTime());
  const payment: Payment = {
    id: storage.generateId(),
    date,
    method: 'cash',
    note: null,
    ...values,
  };
  await savePayment(storage, payment);
  return payment;
}
