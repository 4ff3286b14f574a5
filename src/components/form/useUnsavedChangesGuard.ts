import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useDialogs } from '../feedback/dialogContext';

export const DISCARD_CONFIRMATION = {
  title: 'Discard your changes?',
  message: 'What you changed hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  tone: 'danger',
} as const;

/** Runs `navigate`, which by default goes back, without asking. A repeated call does nothing. */
export type LeaveScreen = (navigate?: () => void) => void;

/** Asks before the screen closes with unsaved changes, whether by button, swipe or Android back. */
export function useUnsavedChangesGuard(
  hasUnsavedChanges: boolean,
  onDiscard?: () => void,
): LeaveScreen {
  const navigation = useNavigation();
  const { requestConfirmation } = useDialogs();
  // After a save, `hasUnsavedChanges` is still true until the next render.
  const isLeavingRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (!isLeavingRef.current) {
      if (!(await requestConfirmation(DISCARD_CONFIRMATION))) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return (navigate) => {
    if (isLeavingRef.current || !navigation.isFocused()) return;
    isLeavingRef.current = true;
    if (navigate) navigate();
    else router.back();
  };
}
