import type { BusinessProfile } from '@/domain/business';
import type { Client, ClientSnapshot } from '@/domain/client';
import type { CurrencyCode } from '@/domain/currency';
import { formatDecimalInput, type DecimalSeparator } from '@/domain/decimal';
import { calculateDeadline, type BillingDocument, type LineItem } from '@/domain/document';
import { convertItemPrice, createLineDescription, type Item } from '@/domain/item';
import { formatAmountInput, formatUnitPriceInput } from '@/domain/money';
import type { Deposit } from '@/domain/totals';
import type { DocumentDraft, LineDraft } from '@/stores/draftStore';

import type { DraftPricing } from './validation/lineSchema';

type ClientFields = Pick<
  DocumentDraft,
  'clientName' | 'clientEmail' | 'clientAddress' | 'clientTaxId'
>;

export function toClientFields(client: ClientSnapshot | null): ClientFields {
  return {
    clientName: client?.name ?? '',
    clientEmail: client?.email ?? '',
    clientAddress: client?.address ?? '',
    clientTaxId: client?.taxId ?? '',
  };
}

function formatPortionInput(
  portion: Deposit,
  currency: CurrencyCode,
  separator: DecimalSeparator,
): string {
  if (portion.type === 'percent') return formatDecimalInput(portion.rate, separator);
  if (portion.type === 'none' || portion.amount === 0) return '';
  return formatAmountInput(portion.amount, currency, separator);
}

function toLineDraft(
  line: LineItem,
  currency: CurrencyCode,
  separator: DecimalSeparator,
): LineDraft {
  return {
    itemId: line.itemId,
    description: line.description,
    quantity: formatDecimalInput(line.quantity, separator),
    unit: line.unit ?? '',
    unitPrice: formatUnitPriceInput(line.unitPrice, currency, separator),
    taxRate: formatDecimalInput(line.taxRate, separator),
    discountType: line.discount.type,
    discountValue: formatPortionInput(line.discount, currency, separator),
  };
}

export function createEmptyLine(profile: BusinessProfile, separator: DecimalSeparator): LineDraft {
  return {
    itemId: null,
    description: '',
    quantity: '1',
    unit: '',
    unitPrice: '',
    taxRate: formatDecimalInput(profile.defaultTaxRate, separator),
    discountType: 'fixed',
    discountValue: '',
  };
}

export function isBlankLine(line: LineDraft): boolean {
  const typedText = line.description + line.unit + line.unitPrice + line.discountValue;
  return typedText.trim() === '' && line.quantity === '1';
}

/** Returns the fields that picking `item` fills. An item in another currency gives no price. */
export function toItemFields(
  item: Item,
  pricing: DraftPricing,
  separator: DecimalSeparator,
): Partial<LineDraft> {
  const { currency, chargesTax, pricesIncludeTax } = pricing;
  const unitPrice = chargesTax ? convertItemPrice(item, pricesIncludeTax) : item.unitPrice;
  return {
    itemId: item.id,
    description: createLineDescription(item),
    unit: item.unit ?? '',
    unitPrice:
      item.currency === currency ? formatUnitPriceInput(unitPrice, currency, separator) : '',
    taxRate: formatDecimalInput(item.taxRate, separator),
  };
}

export function createNewDraft(
  identity: Pick<DocumentDraft, 'id' | 'kind' | 'number' | 'issueDate' | 'templateId'>,
  profile: BusinessProfile,
  separator: DecimalSeparator,
): DocumentDraft {
  return {
    ...identity,
    offeredNumber: identity.number,
    ...toClientFields(null),
    clientId: null,
    clientTermsDays: null,
    clientReference: '',
    createsClient: true,
    refreshesBusiness: false,
    deadline: calculateDeadline({ ...identity, clientTermsDays: null }, profile),
    isDeadlineCustom: false,
    supplyDate: null,
    currency: profile.defaultCurrency,
    language: profile.defaultLanguage,
    chargesTax: profile.chargesTax,
    pricesIncludeTax: profile.defaultPricesIncludeTax,
    notes: profile.defaultNotes,
    depositType: 'none',
    depositValue: '',
    lines: [createEmptyLine(profile, separator)],
  };
}

export function toDocumentDraft(
  document: BillingDocument,
  client: Client | null,
  profile: BusinessProfile,
  separator: DecimalSeparator,
): DocumentDraft {
  const { kind, issueDate, currency } = document;
  const clientTermsDays = client?.defaultTermsDays ?? null;
  const deadline = document.dueDate ?? document.validUntil ?? issueDate;
  return {
    id: document.id,
    kind,
    number: document.number,
    offeredNumber: null,
    issueDate,
    templateId: document.templateId,
    ...toClientFields(document.clientSnapshot),
    clientId: document.clientId,
    clientTermsDays,
    clientReference: document.clientReference ?? '',
    createsClient: false,
    refreshesBusiness: false,
    deadline,
    isDeadlineCustom: deadline !== calculateDeadline({ kind, issueDate, clientTermsDays }, profile),
    supplyDate: document.supplyDate,
    currency,
    language: document.language,
    chargesTax: document.chargesTax,
    pricesIncludeTax: document.pricesIncludeTax,
    notes: document.notes,
    depositType: document.deposit.type,
    depositValue: formatPortionInput(document.deposit, currency, separator),
    lines: document.lines.map((line) => toLineDraft(line, currency, separator)),
  };
}
