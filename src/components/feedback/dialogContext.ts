import { createContext } from 'react';

import { useRequiredContext } from '@/services/ServicesContext';
import type { Tone } from '@/theme/colors';

import type { IconName } from '../Icon';

interface DialogText {
  title: string;
  message?: string;
}

export interface DialogRequest<Value> extends DialogText {
  actions: { value: Value; label: string; icon?: IconName; tone?: Tone }[];
  cancelLabel?: string;
}

interface ConfirmationRequest extends DialogText {
  confirmLabel: string;
  cancelLabel?: string;
  tone?: Tone;
}

/** Resolves with the value of the pressed action, or null when the dialog is dismissed. */
export type ShowDialog = <const Value>(request: DialogRequest<Value>) => Promise<Value | null>;

interface Dialogs {
  showDialog: ShowDialog;
  showMessage: (text: DialogText) => Promise<void>;
  requestConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
}

export const DialogContext = createContext<ShowDialog | null>(null);

export function useDialogs(): Dialogs {
  const showDialog = useRequiredContext(DialogContext, 'DialogContext');
  return {
    showDialog,
    showMessage: async (text) => {
      await showDialog({ ...text, actions: [], cancelLabel: 'OK' });
    },
    requestConfirmation: async ({ confirmLabel, tone, ...request }) => {
      const actions = [{ value: true, label: confirmLabel, tone }];
      return (await showDialog({ ...request, actions })) ?? false;
    },
  };
}
