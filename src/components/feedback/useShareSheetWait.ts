import { applyTimeout } from '@/services/timeout';

import { useFailureDialog } from './useFailureDialog';

const SHARE_SHEET_OPENING_MS = 2000;

/**
 * Returns a function that waits until `sharing` settles or the share sheet has had time to cover
 * the screen. On iOS `sharing` can stay pending forever, so a button must not wait for it alone.
 */
export function useShareSheetWait(): (sharing: Promise<unknown>) => Promise<void> {
  const showFailure = useFailureDialog();
  return async (sharing) => {
    const reportedSharing = sharing.catch((error: unknown) =>
      showFailure(error, 'That wasn’t shared or saved'),
    );
    await Promise.allSettled([applyTimeout(reportedSharing, SHARE_SHEET_OPENING_MS)]);
  };
}
