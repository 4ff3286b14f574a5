import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { StateMessage } from '@/components/feedback/StateMessage';
import { DISK_FULL_MESSAGE } from '@/components/feedback/useFailureDialog';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { NewerSchemaError } from '@/storage/migrations/migrateDatabase';
import { isDiskFullError } from '@/storage/storageErrors';
import { useTheme } from '@/theme/ThemeProvider';

import { useDataCopy } from '../hooks/useDataCopy';

function describeStartupError(error: unknown): string {
  if (error instanceof NewerSchemaError)
    return 'They were saved by a newer version of Billwren. Update the app to open them.';
  if (isDiskFullError(error)) return DISK_FULL_MESSAGE;
  return 'Nothing has been deleted. Try again, and save a copy of your data before you reinstall the app.';
}

export function StartupFailureScreen({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => Promise<unknown>;
}): ReactNode {
  const { colors } = useTheme();
  const saveDataCopy = useDataCopy();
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
