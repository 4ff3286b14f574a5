import { useState } from 'react';

import type { BusinessProfile } from '@/domain/business';
import type { Client } from '@/domain/client';
import { useStorage } from '@/services/ServicesContext';
import { findClientByName } from '@/storage/repositories/clientRepository';
import type { DocumentDraft } from '@/stores/draftStore';

import { toClientFields } from '../documentDraft';
import { setDraftFields, updateDefaultDeadline, type DocumentForm } from './useDocumentForm';

/** Every field that choosing another client can change. */
const CLIENT_DEPENDENT_FIELDS = [
  'clientId',
  'clientName',
  'clientEmail',
  'clientAddress',
  'clientTaxId',
  'clientTermsDays',
  'clientReference',
  'createsClient',
  'language',
  'deadline',
] as const;

export interface ClientSelection {
  selectClient: (client: Client) => void;
  /** Selects the saved client that has the typed name, unless other details were typed too. */
  selectClientByTypedName: () => Promise<void>;
  clearClient: () => void;
  /** The name of the client that `clearClient` removed, until another is selected. */
  clearedClientName: string | undefined;
  restoreClearedClient: () => void;
}

export function useClientSelection(form: DocumentForm, profile: BusinessProfile): ClientSelection {
  const { database } = useStorage();
  const [clearedFields, setClearedFields] = useState<Partial<DocumentDraft>>({});

  function applyClient(client: Client | null): void {
    setDraftFields(form, {
      ...toClientFields(client),
      clientId: client?.id ?? null,
      clientTermsDays: client?.defaultTermsDays ?? null,
      createsClient: client === null,
      language: client?.language ?? profile.defaultLanguage,
    });
    updateDefaultDeadline(form, profile);
  }

  function selectClient(client: Client): void {
    applyClient(client);
    setClearedFields({});
  }

  async function selectClientByTypedName(): Promise<void> {
    const client = await findClientByName(database, form.getValues('clientName'));
    const hasDetails = form
      .getValues(['clientId', 'clientEmail', 'clientAddress', 'clientTaxId'])
      .some(Boolean);
    if (client && !hasDetails) selectClient(client);
  }

  function clearClient(): void {
    setClearedFields(
      Object.fromEntries(CLIENT_DEPENDENT_FIELDS.map((name) => [name, form.getValues(name)])),
    );
    applyClient(null);
    // The reference is the previous client's, and it is out of sight under "More options".
    form.setValue('clientReference', '');
  }

  function restoreClearedClient(): void {
    setDraftFields(form, clearedFields);
    setClearedFields({});
  }

  return {
    selectClient,
    selectClientByTypedName,
    clearClient,
    clearedClientName: clearedFields.clientName,
    restoreClearedClient,
  };
}
