import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Notice } from '@/components/feedback/Notice';
import { BottomBar } from '@/components/layout/BottomBar';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { Row } from '@/components/layout/Row';
import { TEMPLATE_NAMES } from '@/domain/document';
import { describeExportsLeft } from '@/features/subscription/subscriptionText';

import { usePdfExport } from '../hooks/usePdfExport';
import type { Preview } from '../loadPreview';

const FAILURE_TITLE = 'Couldn’t make the PDF';

export function ExportBar({
  preview: { document, access, templateId },
}: {
  preview: Preview;
}): ReactNode {
  const exportPdf = usePdfExport(document.id);
  return (
    <BottomBar>
      {templateId !== document.templateId && (
        <Notice
          icon="lock-closed-outline"
          tone="premium"
          message={`${TEMPLATE_NAMES[document.templateId]} is a Premium template, so this ${document.kind} uses ${TEMPLATE_NAMES[templateId]} for now.`}
          actions={[{ label: 'Get Premium', onPress: () => router.navigate('/premium') }]}
        />
      )}
      <AppText variant="small" color="secondaryText" style={layoutStyles.centerText}>
        {describeExportsLeft(access)}
      </AppText>
      <Row wraps gap="sm">
        <Button
          label="Save to Files"
          icon="download-outline"
          variant="tinted"
          failureTitle={FAILURE_TITLE}
          onPress={() => exportPdf('saveFile')}
          style={layoutStyles.grow}
        />
        <Button
          label="Share"
          icon="share-outline"
          failureTitle={FAILURE_TITLE}
          onPress={() => exportPdf('shareFile')}
          style={layoutStyles.grow}
        />
      </Row>
    </BottomBar>
  );
}
