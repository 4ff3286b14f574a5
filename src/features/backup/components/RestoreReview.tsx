import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Notice } from '@/components/feedback/Notice';
import { BottomBar } from '@/components/layout/BottomBar';
import { Card } from '@/components/layout/Card';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Section } from '@/components/layout/Section';
import { formatCount } from '@/domain/countText';
import type { RecordCounts } from '@/storage/repositories/backupRepository';

import type { RestoreProposal } from '../hooks/useRestoreFlow';

function RecordSummary({ title, counts }: { title: string; counts: RecordCounts }): ReactNode {
  const countTexts = [
    formatCount(counts.invoiceCount, 'invoice'),
    formatCount(counts.estimateCount, 'estimate'),
    formatCount(counts.paymentCount, 'payment'),
    formatCount(counts.clientCount, 'client'),
    formatCount(counts.itemCount, 'item'),
  ];
  return (
    <Section title={title}>
      <Card accessible>
        <AppText variant="bodyStrong">{counts.businessName || 'No business name'}</AppText>
        <AppText color="secondaryText">{countTexts.join(', ')}</AppText>
      </Card>
    </Section>
  );
}

interface RestoreReviewProps {
  proposal: RestoreProposal;
  onConfirm: () => Promise<void>;
  onCancel: () => void;
}

export function RestoreReview({ proposal, onConfirm, onCancel }: RestoreReviewProps): ReactNode {
  return (
    <>
      <ScrollContent>
        <RecordSummary title="You will get" counts={proposal.backupCounts} />
        <RecordSummary title="It replaces" counts={proposal.currentCounts} />
        <Notice message="Billwren keeps a copy of what is replaced, so you can undo this." />
      </ScrollContent>
      <BottomBar>
        <Button
          label="Replace my records"
          tone="danger"
          failureTitle="Nothing was restored"
          onPress={onConfirm}
        />
        <Button label="Cancel" variant="ghost" onPress={onCancel} />
      </BottomBar>
    </>
  );
}
