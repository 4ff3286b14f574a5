import { useState, type ReactNode } from 'react';

import { Notice } from '@/components/feedback/Notice';

/** Shows when the editor opens with unsaved changes, until they are saved or undone. */
export function RecoveredChangesNotice({
  hasUnsavedChanges,
}: {
  hasUnsavedChanges: boolean;
}): ReactNode {
  const [isRecovered, setIsRecovered] = useState(hasUnsavedChanges);
  if (isRecovered && !hasUnsavedChanges) setIsRecovered(false);
  if (!isRecovered) return null;
  return (
    <Notice
      icon="create-outline"
      message="These are the unsaved changes from last time. Save to keep them, or go back to discard them."
    />
  );
}
