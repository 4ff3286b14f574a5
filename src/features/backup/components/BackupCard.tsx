import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { Card } from '@/components/layout/Card';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { Row } from '@/components/layout/Row';
import { Section } from '@/components/layout/Section';

import { useBackupExport } from '../hooks/useBackupExport';
import { useLastBackupText } from '../hooks/useLastBackupText';

const FAILURE_TITLE = 'Couldn’t make the backup';

export function BackupCard(): ReactNode {
  const exportBackup = useBackupExport();
  const lastBackupText = useLastBackupText();
  return (
    <Section title="Back up">
      <Card>
        <Row>
          <IconTile name="shield-checkmark-outline" size={44} />
          <AppText variant="bodyStrong" style={layoutStyles.fill}>
            {lastBackupText}
          </AppText>
        </Row>
        <AppText color="secondaryText">
          One file holds all your records and logos. Keep it somewhere other than this phone, such
          as your email or a cloud drive.
        </AppText>
        <Button
          label="Share backup"
          icon="share-outline"
          failureTitle={FAILURE_TITLE}
          onPress={() => exportBackup('shareFile')}
        />
        <Button
          label="Save to Files"
          icon="download-outline"
          variant="tinted"
          failureTitle={FAILURE_TITLE}
          onPress={() => exportBackup('saveFile')}
        />
      </Card>
    </Section>
  );
}
