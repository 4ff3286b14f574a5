import type { ReactNode } from 'react';

import { MenuCard, MenuRow } from '@/components/layout/MenuCard';
import { Section } from '@/components/layout/Section';
import { useFormatters } from '@/hooks/useFormatters';
import { useStorageQuery } from '@/hooks/useStorageQuery';
import type { PickedFile } from '@/services/filePicker';
import { useServices } from '@/services/ServicesContext';
import { listRestorePoints } from '@/storage/repositories/backupRepository';

export function RestoreMenu({
  onFile,
}: {
  onFile: (file: PickedFile) => Promise<void>;
}): ReactNode {
  const { filePicker, restorePointStore } = useServices();
  const { formatTimestamp } = useFormatters();
  const { data: restorePoints } = useStorageQuery(['restorePoints'], listRestorePoints);

  async function pickBackup(): Promise<void> {
    // Mail apps and cloud drives give a .billwren file any MIME type.
    const file = await filePicker.pickFile(['*/*']);
    if (file) await onFile(file);
  }

  return (
    <Section title="Restore">
      <MenuCard>
        <MenuRow
          icon="folder-open-outline"
          label="Restore from a backup"
          value="You see what it holds first"
          onPress={pickBackup}
        />
        {restorePoints?.map((restorePoint, index) => (
          <MenuRow
            icon="arrow-undo-outline"
            key={restorePoint.id}
            label={index === 0 ? 'Undo last restore' : `Undo last ${index + 1} restores`}
            value={`Back to your records of ${formatTimestamp(restorePoint.createdAt)}`}
            onPress={() => restorePointStore.copyFile(restorePoint.id).then(onFile)}
          />
        ))}
      </MenuCard>
    </Section>
  );
}
