import type { UseQueryResult } from '@tanstack/react-query';

import type { BusinessProfile } from '@/domain/business';
import { toCalendarDate } from '@/domain/calendarDate';
import type { Client } from '@/domain/client';
import type { BillingDocument, DocumentKind } from '@/domain/document';
import { readPremiumAccess, resolveTemplateId } from '@/features/subscription/premiumGates';
import { useStorageQuery } from '@/hooks/useStorageQuery';
import { useServices, useStorage } from '@/services/ServicesContext';
import { getClient } from '@/storage/repositories/clientRepository';
import { getLinkedDocument } from '@/storage/repositories/documentListRepository';
import { getDocument } from '@/storage/repositories/documentRepository';
import { findNextNumber } from '@/storage/repositories/numberingRepository';
import { getProfile } from '@/storage/repositories/profileRepository';
import type { DocumentDraft } from '@/stores/draftStore';
import { useStores } from '@/stores/StoresProvider';

import { createNewDraft, toDocumentDraft } from '../documentDraft';

export interface EditorData {
  profile: BusinessProfile;
  /** The form's values before any edit. */
  unchangedDraft: DocumentDraft;
  storedDocument: BillingDocument | null;
  /** The current details of the stored document's client. */
  client: Client | null;
  linkedDocument: Pick<BillingDocument, 'id' | 'number'> | null;
}

/** When no document has `id`, the data describes a new one of `newKind`, or else is null. */
export function useEditorData(
  id: string,
  newKind: DocumentKind | null,
): UseQueryResult<EditorData | null> {
  const storage = useStorage();
  const { decimalSeparator } = useServices().locale;
  const { preferenceStore } = useStores();

  async function loadNewDraft(
    kind: DocumentKind,
    profile: BusinessProfile,
  ): Promise<DocumentDraft> {
    const { number } = await findNextNumber(storage.database, profile, kind);
    const access = await readPremiumAccess(storage);
    const templateId = resolveTemplateId(access, preferenceStore.getState().lastTemplateId);
    const issueDate = toCalendarDate(storage.clock.getCurrentTime());
    return createNewDraft({ id, kind, number, issueDate, templateId }, profile, decimalSeparator);
  }

  return useStorageQuery(['editorData', id], async (database) => {
    const profile = await getProfile(database);
    const storedDocument = await getDocument(database, id);
    if (storedDocument) {
      const client = await getClient(database, storedDocument.clientId);
      const linkedDocument = await getLinkedDocument(database, id);
      const unchangedDraft = toDocumentDraft(storedDocument, client, profile, decimalSeparator);
      return { profile, unchangedDraft, storedDocument, client, linkedDocument };
    }
    if (newKind === null) return null;
    const unchangedDraft = await loadNewDraft(newKind, profile);
    return { profile, unchangedDraft, storedDocument: null, client: null, linkedDocument: null };
  });
}
