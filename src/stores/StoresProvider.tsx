import { createContext, useState, type PropsWithChildren, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand';

import type { TemplateId } from '@/domain/document';
import { useRequiredContext, useServices } from '@/services/ServicesContext';

import { createDocumentFilterStore, type DocumentFilterState } from './documentFilterStore';
import { createDraftStore, type DraftState } from './draftStore';
import { createPreferenceStore, type PreferenceState } from './preferenceStore';

interface Stores {
  documentFilterStore: StoreApi<DocumentFilterState>;
  draftStore: StoreApi<DraftState>;
  /** The template of the draft that is open. The template picker writes it for the editor. */
  draftTemplateStore: StoreApi<{ templateId: TemplateId }>;
  preferenceStore: StoreApi<PreferenceState>;
}

const StoresContext = createContext<Stores | null>(null);

export function StoresProvider({ children }: PropsWithChildren): ReactNode {
  const { keyValueStore } = useServices();
  const [stores] = useState<Stores>(() => ({
    documentFilterStore: createDocumentFilterStore(),
    draftStore: createDraftStore(keyValueStore),
    draftTemplateStore: createStore<{ templateId: TemplateId }>(() => ({ templateId: 1 })),
    preferenceStore: createPreferenceStore(keyValueStore),
  }));
  return <StoresContext value={stores}>{children}</StoresContext>;
}

export function useStores(): Stores {
  return useRequiredContext(StoresContext, 'StoresContext');
}
