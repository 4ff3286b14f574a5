import type { Timestamp } from '@/domain/clock';
import type { DecimalString } from '@/domain/decimal';
import type { BillingDocument, DocumentInput, LineItem } from '@/domain/document';
import type { ImagePath } from '@/domain/imagePath';
import type { MinorUnits } from '@/domain/money';
import { createNumberKey } from '@/domain/numbering';
import { createSearchText } from '@/domain/searchText';
import type { Deposit } from '@/domain/totals';

import type { StoredRow } from '../rows';

type NestedField = 'clientSnapshot' | 'businessSnapshot' | 'deposit' | 'lines';
type DerivedField = 'paid' | 'balance' | 'convertedToId';

/** A row of the `documents` table. */
interface DocumentRow extends Omit<BillingDocument, NestedField | DerivedField> {
  numberKey: string;
  searchText: string;
  clientName: string;
  clientEmail: string | null;
  clientAddress: string | null;
  clientTaxId: string | null;
  depositRate: DecimalString | null;
  depositAmount: MinorUnits | null;
  logoPath: ImagePath | null;
  signaturePath: ImagePath | null;
  /** JSON: the business snapshot without its two image paths. */
  businessDetails: string;
}

export type SelectedDocumentRow = StoredRow<DocumentRow> & Pick<BillingDocument, DerivedField>;

export interface LineRow extends Omit<LineItem, 'discount'> {
  discountRate: DecimalString | null;
  discountAmount: MinorUnits | null;
}

interface LineKeys {
  id: string;
  documentId: string;
  position: number;
  itemId: string | null;
}

/** A document with the fields that storage, not the user, decides. */
export type DocumentRecord = DocumentInput &
  Pick<BillingDocument, 'businessSnapshot' | 'sourceEstimateId'>;

export function toDocumentRow(
  document: DocumentRecord,
  total: MinorUnits,
  timestamp: Timestamp,
): DocumentRow {
  const { clientSnapshot, deposit } = document;
  const { logoPath, signaturePath, ...businessDetails } = document.businessSnapshot;
  return {
    id: document.id,
    kind: document.kind,
    number: document.number,
    numberKey: createNumberKey(document.number),
    issueDate: document.issueDate,
    dueDate: document.dueDate,
    validUntil: document.validUntil,
    supplyDate: document.supplyDate,
    currency: document.currency,
    total,
    clientId: document.clientId,
    clientName: clientSnapshot.name,
    clientEmail: clientSnapshot.email,
    clientAddress: clientSnapshot.address,
    clientTaxId: clientSnapshot.taxId,
    clientReference: document.clientReference,
    language: document.language,
    chargesTax: document.chargesTax,
    pricesIncludeTax: document.pricesIncludeTax,
    templateId: document.templateId,
    depositRate: deposit.type === 'percent' ? deposit.rate : null,
    depositAmount: deposit.type === 'fixed' ? deposit.amount : null,
    sourceEstimateId: document.sourceEstimateId,
    searchText: createSearchText(document.number, clientSnapshot.name),
    createdAt: timestamp,
    updatedAt: timestamp,
    logoPath,
    signaturePath,
    businessDetails: JSON.stringify(businessDetails),
    notes: document.notes,
  };
}

function toDeposit(rate: DecimalString | null, amount: MinorUnits | null): Deposit {
  if (rate !== null) return { type: 'percent', rate };
  if (amount !== null) return { type: 'fixed', amount };
  return { type: 'none' };
}

export function toDocument(row: SelectedDocumentRow, lineRows: LineRow[]): BillingDocument {
  const {
    numberKey,
    searchText,
    clientName,
    clientEmail,
    clientAddress,
    clientTaxId,
    depositRate,
    depositAmount,
    logoPath,
    signaturePath,
    businessDetails,
    ...fields
  } = row;
  return {
    ...fields,
    chargesTax: row.chargesTax === 1,
    pricesIncludeTax: row.pricesIncludeTax === 1,
    clientSnapshot: {
      name: clientName,
      email: clientEmail,
      address: clientAddress,
      taxId: clientTaxId,
    },
    businessSnapshot: { ...JSON.parse(businessDetails), logoPath, signaturePath },
    deposit: toDeposit(depositRate, depositAmount),
    lines: lineRows.map(toLineItem),
  };
}

export function toLineRow(line: LineItem, keys: LineKeys): LineRow & LineKeys {
  const { discount } = line;
  // Listing the fields is several times faster than spreading, which matters at 500 lines.
  return {
    id: keys.id,
    documentId: keys.documentId,
    position: keys.position,
    itemId: keys.itemId,
    description: line.description,
    quantity: line.quantity,
    unit: line.unit,
    unitPrice: line.unitPrice,
    taxRate: line.taxRate,
    discountRate: discount.type === 'percent' ? discount.rate : null,
    discountAmount: discount.type === 'fixed' ? discount.amount : null,
  };
}

function toLineItem({ discountRate, discountAmount, ...fields }: LineRow): LineItem {
  return {
    ...fields,
    discount:
      discountRate === null
        ? { type: 'fixed', amount: discountAmount ?? 0 }
        : { type: 'percent', rate: discountRate },
  };
}
