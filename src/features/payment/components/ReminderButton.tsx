import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { useShareSheetWait } from '@/components/feedback/useShareSheetWait';
import { useToday } from '@/hooks/TodayProvider';
import { useServices, useStorage } from '@/services/ServicesContext';
import { requireDocument } from '@/storage/repositories/documentRepository';
import { getProfile } from '@/storage/repositories/profileRepository';

import { createReminderMessage } from '../reminderMessage';

interface ReminderButtonProps {
  invoiceId: string;
  /** Saves an invoice that is being edited. False means that it is invalid. */
  saveInvoice?: () => Promise<boolean>;
}

export function ReminderButton({ invoiceId, saveInvoice }: ReminderButtonProps): ReactNode {
  const { database } = useStorage();
  const { fileExporter } = useServices();
  const today = useToday();
  const waitForShareSheet = useShareSheetWait();

  async function sendReminder(): Promise<void> {
    if (saveInvoice && !(await saveInvoice())) return;
    const invoice = await requireDocument(database, invoiceId);
    // The save may have lowered the total to what is already paid.
    if (invoice.balance <= 0) return;
    const reminder = createReminderMessage(invoice, await getProfile(database), today);
    await waitForShareSheet(fileExporter.shareText(reminder));
  }

  return (
    <Button
      label="Send reminder"
      icon="paper-plane-outline"
      variant="ghost"
      onPress={sendReminder}
    />
  );
}
