import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type FieldErrors, type FieldPath, type UseFormReturn } from 'react-hook-form';

import type { BusinessProfile } from '@/domain/business';
import { calculateDeadline } from '@/domain/document';
import { useServices } from '@/services/ServicesContext';
import type { SaveDocumentRequest } from '@/storage/repositories/documentRepository';
import type { DocumentDraft } from '@/stores/draftStore';
import { useStores } from '@/stores/StoresProvider';

import { createDocumentSchema } from '../validation/documentSchema';

export type DocumentForm = UseFormReturn<DocumentDraft, unknown, SaveDocumentRequest>;

export function setDraftFields(form: DocumentForm, fields: Partial<DocumentDraft>): void {
  for (const [name, value] of Object.entries(fields)) {
    form.setValue(name as keyof DocumentDraft, value);
  }
}

/** Moves the deadline with the issue date and the client's terms, unless the user has set it. */
export function updateDefaultDeadline(form: DocumentForm, profile: BusinessProfile): void {
  const draft = form.getValues();
  if (!draft.isDeadlineCustom) form.setValue('deadline', calculateDeadline(draft, profile));
}

export function listInvalidLineIndexes(errors: FieldErrors<DocumentDraft>): number[] {
  return Object.entries(errors.lines ?? {})
    .filter(([, error]) => error)
    .map(([key]) => Number(key))
    .filter(Number.isInteger);
}

function recoverDraft(
  draft: DocumentDraft | undefined,
  unchangedDraft: DocumentDraft,
): DocumentDraft {
  if (!draft) return unchangedDraft;
  // Another document may have taken the offered number since the draft started.
  const { number, offeredNumber } = unchangedDraft;
  return draft.number === draft.offeredNumber ? { ...draft, number, offeredNumber } : draft;
}

/** Starts from the recovered draft of the document when there is one. */
export function useDocumentForm(unchangedDraft: DocumentDraft): DocumentForm {
  const { decimalSeparator } = useServices().locale;
  const { draftStore } = useStores();
  const [defaultValues] = useState(() =>
    recoverDraft(draftStore.getState().drafts[unchangedDraft.id], unchangedDraft),
  );

  const form = useForm<DocumentDraft, unknown, SaveDocumentRequest>({
    defaultValues,
    resolver: (draft, context, options) =>
      zodResolver(createDocumentSchema(decimalSeparator, draft))(draft, context, options),
    // Validating hundreds of lines is too slow for every keystroke.
    reValidateMode: 'onSubmit',
  });

  // A change revalidates only the fields that have an error.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ errors = {} }) => {
          const names = Object.keys(errors) as FieldPath<DocumentDraft>[];
          if (names.length > 0) void form.trigger(names);
        },
      }),
    [form],
  );

  return form;
}
