import type { ReactNode } from 'react';

import { BackupReminder } from '@/features/backup/components/BackupReminder';
import { DocumentListScreen } from '@/features/document/screens/DocumentListScreen';

export default function DocumentsRoute(): ReactNode {
  return <DocumentListScreen backupReminder={<BackupReminder />} />;
}
