import { useEffect, useRef } from 'react';

import { useStorageMutation } from '@/hooks/useStorageMutation';
import { saveDocument, type SaveDocumentRequest } from '@/storage/repositories/documentRepository';
import { DuplicateNumberError } from '@/storage/repositories/numberingRepository';
import { resetDocumentFilter } from '@/stores/documentFilterStore';
import type { DocumentDraft, DraftState } from '@/stores/draftStore';
import { useStores } from '@/stores/StoresProvider';

import { isBlankLine } from '../documentDraft';
import { setDraftFields, type DocumentForm } from './useDocumentForm';
import type { EditorData } from './useEditorData';

/** Validates and saves the form. Resolves with false when a field is invalid. */
export type SaveDraft = () => Promise<boolean>;

function updateDraftStore(state: DraftState, draft: DocumentDraft, savedJson: string): void {
  if (JSON.stringify(draft) === savedJson) state.discardDraft(draft.id);
  else state.storeDraft(draft);
}

/** Removes lines that were added and left empty, unless the document has no other line. */
function removeBlankLines(form: DocumentForm): void {
  const lines = form.getValues('lines');
  const filledLines = lines.filter((line) => !isBlankLine(line));
  if (filledLines.length > 0 && filledLines.length < lines.length)
    form.setValue('lines', filledLines);
}

/** Mirrors every unsaved change into the draft store, where it survives the app being killed. */
export function useDraftSaving(
  form: DocumentForm,
  { unchangedDraft, storedDocument }: EditorData,
): SaveDraft {
  const { draftStore, documentFilterStore } = useStores();
  const saveRequest = useStorageMutation(saveDocument);
  const pendingSaveRef = useRef<Promise<boolean> | null>(null);
  const savedJsonRef = useRef(JSON.stringify(unchangedDraft));

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          updateDraftStore(draftStore.getState(), values, savedJsonRef.current),
      }),
    [form, draftStore],
  );

  async function saveValidDraft(draft: DocumentDraft, request: SaveDocumentRequest): Promise<true> {
    const { clientId } = await saveRequest(request);
    const savedFields = {
      clientId,
      offeredNumber: null,
      createsClient: false,
      refreshesBusiness: false,
    };
    savedJsonRef.current = JSON.stringify({ ...draft, ...savedFields });
    setDraftFields(form, savedFields);
    updateDraftStore(draftStore.getState(), form.getValues(), savedJsonRef.current);
    if (!storedDocument) resetDocumentFilter(documentFilterStore, draft.kind);
    return true;
  }

  function reportDuplicateNumber(error: unknown): false {
    if (!(error instanceof DuplicateNumberError)) throw error;
    form.setError('number', {
      message: `Another ${unchangedDraft.kind} already has this number. The next free one is ${error.nextNumber}.`,
    });
    return false;
  }

  async function validateAndSave(): Promise<boolean> {
    removeBlankLines(form);
    // A copy, so that text typed while the save runs still counts as unsaved.
    const draft = structuredClone(form.getValues());
    const isUnchanged = !(draft.id in draftStore.getState().drafts);
    // A snapshot without a name takes the current profile at each save, so it is never skipped.
    if (isUnchanged && storedDocument?.businessSnapshot.name) return true;

    let isSaved = false;
    await form.handleSubmit(async (request) => {
      isSaved = await saveValidDraft(draft, request).catch(reportDuplicateNumber);
    })();
    return isSaved;
  }

  // Buttons that are tapped together share one save.
  return () => {
    if (!pendingSaveRef.current) {
      pendingSaveRef.current = validateAndSave().finally(() => {
        pendingSaveRef.current = null;
      });
    }
    return pendingSaveRef.current;
  };
}
