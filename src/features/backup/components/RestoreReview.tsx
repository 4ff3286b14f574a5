import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Notice } from '@/components/feedback/Notice';
import { BottomBar } from '@/components/layout/BottomBar';
import { Card } from '@/components/layout/Card';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Section } from '@/components/layout/Section';
import { ValueRow } from '@/components/layout/ValueRow';
import { useFormatters } from '@/hooks/useFormatters';
import type { RecordCounts } from '@/storage/repositories/backupRepository';
import { useStores } from '@/stores/StoresProvider';

import type { RestoreProposal } from '../hooks/useRestoreFlow';

function RecordSummary({ title, counts }: { title: string; counts: RecordCounts }): ReactNode {
  const { formatTimestamp } = useFormatters();
  return (
    <Section title={title}>
      <Card>
        <AppText variant="bodyStrong">{counts.businessName || 'No business name'}</AppText>
        <View>
          {counts.lastChangedAt ? (
            <ValueRow label="Last change" value={formatTimestamp(counts.lastChangedAt)} />
          ) : null}
          <ValueRow label="Invoices" value={String(counts.invoiceCount)} />
          <ValueRow label="Estimates" value={String(counts.estimateCount)} />
          <ValueRow label="Payments" value={String(counts.paymentCount)} />
          <ValueRow label="Clients" value={String(counts.clientCount)} />
          <ValueRow label="Items" value={String(counts.itemCount)} />
        </View>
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
  const hasDrafts = useStore(
    useStores().draftStore,
    ({ drafts }) => Object.keys(drafts).length > 0,
  );
  return (
    <>
      <ScrollContent>
        {hasDrafts && (
          <Notice
            tone="warning"
            icon="warning-outline"
            message="You have unsaved changes to an invoice or estimate. Restoring discards them."
          />
        )}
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
