import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { StateMessage } from '@/components/feedback/StateMessage';
import { useShareSheetWait } from '@/components/feedback/useShareSheetWait';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { useServices } from '@/services/ServicesContext';
import { NewerSchemaError } from '@/storage/migrations/migrateDatabase';
import { isDiskFullError } from '@/storage/storageErrors';
import { useTheme } from '@/theme/ThemeProvider';

import { BACKUP_MIME_TYPE, createBackupFileName } from '../createBackup';

function describeStartupError(error: unknown): string {
  if (error instanceof NewerSchemaError)
    return 'They were saved by a newer version of Billwren. Update the app to open them.';
  if (isDiskFullError(error))
    return 'Your phone is out of storage. Free up some space, then try again.';
  return 'Nothing has been deleted. Try again, and save a copy of your data before you reinstall the app.';
}

export function StartupFailureScreen({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => Promise<unknown>;
}): ReactNode {
  const { databaseFiles, fileExporter, clock } = useServices();
  const { colors } = useTheme();
  const waitForShareSheet = useShareSheetWait();

  async function saveFiles(uris: string[]): Promise<void> {
    for (const uri of uris) {
      const outcome = await fileExporter.saveFile({ uri, mimeType: BACKUP_MIME_TYPE });
      if (outcome === 'cancelled') return;
    }
  }

  async function saveDataCopy(): Promise<void> {
    const uris = await databaseFiles.copyAppDatabase(`Unopened-${createBackupFileName(clock)}`);
    await waitForShareSheet(saveFiles(uris));
  }

  return (
    <SafeAreaView
      edges={['top']}
      style={[layoutStyles.fill, { backgroundColor: colors.background }]}
    >
      <ScrollContent>
        <StateMessage
          icon="alert-circle-outline"
          tone="danger"
          title="Couldn’t open your records"
          message={describeStartupError(error)}
        >
          <Button label="Retry" onPress={onRetry} />
          <Button
            label="Save a copy of my data"
            variant="tinted"
            failureTitle="Couldn’t copy your data"
            onPress={saveDataCopy}
          />
        </StateMessage>
      </ScrollContent>
    </SafeAreaView>
  );
}
