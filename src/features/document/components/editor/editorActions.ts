import type { LeaveScreen } from '@/components/form/useUnsavedChangesGuard';

import type { SaveDraft } from '../../hooks/useDraftSaving';

/** The props of a control that saves the open document or leaves the editor. */
export interface EditorActions {
  saveDraft: SaveDraft;
  leaveScreen: LeaveScreen;
}
