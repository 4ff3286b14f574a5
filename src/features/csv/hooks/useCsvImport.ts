import { useState } from 'react';

import { formatCount } from '@/domain/countText';
import type { DecimalSeparator } from '@/domain/decimal';
import { LIMITS } from '@/domain/limits';
import { useStorageMutation } from '@/hooks/useStorageMutation';
import { useServices, useStorage } from '@/services/ServicesContext';

import { decodeCsvBytes } from '../decodeCsvBytes';
import {
  prepareClientImport,
  prepareItemImport,
  type PreparedImport,
} from '../importing/prepareImport';

export type ImportNoun = 'client' | 'item';

type ImportState =
  | { step: 'choosing'; errorMessage?: string }
  | { step: 'askingSeparator'; text: string; sampleText: string }
  | { step: 'reviewing'; preparedImport: PreparedImport };

interface CsvImport {
  state: ImportState;
  progressMessage: string | null;
  pickFile: () => Promise<void>;
  prepareCsvImport: (text: string, decimalSeparator?: DecimalSeparator) => Promise<void>;
  writeImport: (preparedImport: PreparedImport) => Promise<void>;
}

const OVERSIZED_MESSAGE = `This file is larger than ${LIMITS.csvByteCount / 1e6} MB. Split it into smaller files and import each one.`;

export function useCsvImport(noun: ImportNoun): CsvImport {
  const storage = useStorage();
  const { filePicker, temporaryFiles } = useServices();
  const [state, setState] = useState<ImportState>({ step: 'choosing' });
  const [progressMessage, setProgressMessage] = useState<string | null>(null);

  async function prepareCsvImport(
    text: string,
    decimalSeparator?: DecimalSeparator,
  ): Promise<void> {
    const prepareImport = noun === 'client' ? prepareClientImport : prepareItemImport;
    const preparedImport = await prepareImport(storage, text, decimalSeparator);
    const blockingError = preparedImport.errors.find((error) => error.kind !== 'row');
    if (!blockingError) setState({ step: 'reviewing', preparedImport });
    else if (blockingError.sampleText)
      setState({ step: 'askingSeparator', text, sampleText: blockingError.sampleText });
    else setState({ step: 'choosing', errorMessage: blockingError.message });
  }

  async function pickFile(): Promise<void> {
    // Android reports a CSV file under many MIME types, some of them Excel's.
    const file = await filePicker.pickFile(['*/*']);
    if (!file) return;
    if (file.byteCount > LIMITS.csvByteCount)
      return setState({ step: 'choosing', errorMessage: OVERSIZED_MESSAGE });

    const result = decodeCsvBytes(await temporaryFiles.readBytes(file.uri));
    if ('error' in result)
      return setState({ step: 'choosing', errorMessage: result.error.message });
    await prepareCsvImport(result.text);
  }

  const writeImport = useStorageMutation((_storage, { newRecords, writeRecords }: PreparedImport) =>
    writeRecords((writtenCount) =>
      setProgressMessage(`Importing… ${formatCount(newRecords.length - writtenCount, noun)} to go`),
    ).finally(() => setProgressMessage(null)),
  );

  return { state, progressMessage, pickFile, prepareCsvImport, writeImport };
}
