import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { LoadingState } from '@/components/feedback/LoadingState';
import { StateMessage } from '@/components/feedback/StateMessage';
import { showSuccessToast } from '@/components/feedback/ToastOverlay';
import { BottomBar } from '@/components/layout/BottomBar';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { formatCount } from '@/domain/countText';
import { useCloseScreen } from '@/hooks/useCloseScreen';

import { ImportReview } from '../components/ImportReview';
import { SeparatorQuestion } from '../components/SeparatorQuestion';
import { useCsvImport, type ImportNoun } from '../hooks/useCsvImport';
import type { PreparedImport } from '../importing/prepareImport';

const INSTRUCTIONS: Record<ImportNoun, string> = {
  client:
    'Export your clients as CSV from a spreadsheet or another invoicing app. The file needs a name column. You review it before anything is added.',
  item: 'Export your price list as CSV from a spreadsheet or another invoicing app. The file needs a name and a price column. You review it before anything is added.',
};

export function CsvImportScreen({ noun }: { noun: ImportNoun }): ReactNode {
  const closeScreen = useCloseScreen();
  const { state, progressMessage, pickFile, prepareCsvImport, writeImport } = useCsvImport(noun);

  async function importAndClose(preparedImport: PreparedImport): Promise<void> {
    await writeImport(preparedImport);
    showSuccessToast(`${formatCount(preparedImport.newRecords.length, noun)} imported`);
    closeScreen();
  }

  if (progressMessage) return <LoadingState message={progressMessage} />;

  if (state.step === 'askingSeparator') {
    return (
      <SeparatorQuestion
        sampleText={state.sampleText}
        onAnswer={(separator) => prepareCsvImport(state.text, separator)}
      />
    );
  }

  if (state.step === 'reviewing') {
    const newCount = state.preparedImport.newRecords.length;
    return (
      <>
        <ImportReview preparedImport={state.preparedImport} />
        <BottomBar>
          {newCount > 0 && (
            <Button
              label={`Import ${formatCount(newCount, noun)}`}
              failureTitle="Nothing was imported"
              onPress={() => importAndClose(state.preparedImport)}
            />
          )}
          <Button label="Choose another file" variant="ghost" onPress={pickFile} />
        </BottomBar>
      </>
    );
  }

  const pickButton = (
    <Button label="Choose a CSV file" failureTitle="Couldn’t open this file" onPress={pickFile} />
  );
  return (
    <ScrollContent>
      {state.errorMessage ? (
        <StateMessage
          icon="alert-circle-outline"
          tone="danger"
          title="This file can’t be imported"
          message={state.errorMessage}
        >
          {pickButton}
        </StateMessage>
      ) : (
        <StateMessage
          icon="document-attach-outline"
          title={`Bring your ${noun}s with you`}
          message={INSTRUCTIONS[noun]}
        >
          {pickButton}
        </StateMessage>
      )}
    </ScrollContent>
  );
}
