import type { StoreApi } from 'zustand';

import type { CalendarDate } from '@/domain/calendarDate';
import type { DocumentInput } from '@/domain/document';
import type { Deposit, Discount } from '@/domain/totals';
import type { KeyValueStore } from '@/services/keyValueStore';

import { createPersistedStore } from './persistedStore';

/** A line as typed. */
export interface LineDraft {
  itemId: string | null;
  description: string;
  quantity: string;
  unit: string;
  unitPrice: string;
  taxRate: string;
  discountType: Discount['type'];
  discountValue: string;
}

type TypedField =
  'clientSnapshot' | 'clientReference' | 'dueDate' | 'validUntil' | 'deposit' | 'lines';

/** A document as typed: the values of the editor's form. */
export interface DocumentDraft extends Omit<DocumentInput, TypedField> {
  /** The next number of the sequence when a new draft started. Null for a stored document. */
  offeredNumber: string | null;
  clientName: string;
  clientEmail: string;
  clientAddress: string;
  clientTaxId: string;
  clientTermsDays: number | null;
  clientReference: string;
  createsClient: boolean;
  refreshesBusiness: boolean;
  /** The due date of an invoice, or the valid-until date of an estimate. */
  deadline: CalendarDate;
  /** When false, `deadline` follows the issue date and the client's terms. */
  isDeadlineCustom: boolean;
  depositType: Deposit['type'];
  depositValue: string;
  lines: LineDraft[];
}

export interface DraftState {
  /** Every document that has unsaved changes, by id. */
  drafts: Record<string, DocumentDraft>;
  storeDraft: (draft: DocumentDraft) => void;
  discardDraft: (documentId: string) => void;
}

export function createDraftStore(keyValueStore: KeyValueStore): StoreApi<DraftState> {
  return createPersistedStore<DraftState>(keyValueStore, 'drafts', (setState) => ({
    drafts: {},
    storeDraft: (draft) => setState(({ drafts }) => ({ drafts: { ...drafts, [draft.id]: draft } })),
    discardDraft: (documentId) =>
      setState((state) => {
        const drafts = { ...state.drafts };
        delete drafts[documentId];
        return { drafts };
      }),
  }));
}
