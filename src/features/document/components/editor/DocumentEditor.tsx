import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { FormScrollView } from '@/components/form/FormScrollView';
import { TextField } from '@/components/form/TextField';
import { useUnsavedChangesGuard } from '@/components/form/useUnsavedChangesGuard';
import { Card } from '@/components/layout/Card';
import { LIMITS } from '@/domain/limits';
import { PaymentsSection } from '@/features/payment/components/PaymentsSection';
import { useStores } from '@/stores/StoresProvider';

import { ClientSection } from './ClientSection';
import { ConversionControls } from './ConversionControls';
import { DepositSection } from './DepositSection';
import { DetailsSection } from './DetailsSection';
import { DraftTotalsProvider } from './DraftTotalsProvider';
import { EditorBottomBar } from './EditorBottomBar';
import { LinesSection } from './LinesSection';
import { OutdatedBusinessNotice } from './OutdatedBusinessNotice';
import { RecoveredChangesNotice } from './RecoveredChangesNotice';
import { StoredDocumentActions } from './StoredDocumentActions';
import { StoredStatusBadge } from './StoredStatusBadge';
import { TotalsCard } from './TotalsCard';
import { useDocumentForm } from '../../hooks/useDocumentForm';
import { useDraftSaving } from '../../hooks/useDraftSaving';
import type { EditorData } from '../../hooks/useEditorData';

export function DocumentEditor({ data }: { data: EditorData }): ReactNode {
  const { profile, storedDocument, unchangedDraft } = data;
  const { id, kind } = unchangedDraft;
  const paid = storedDocument?.paid ?? 0;
  const { draftStore } = useStores();
  const form = useDocumentForm(unchangedDraft);
  const saveDraft = useDraftSaving(form, data);
  const hasUnsavedChanges = useStore(draftStore, (state) => id in state.drafts);
  const leaveScreen = useUnsavedChangesGuard(hasUnsavedChanges, () =>
    draftStore.getState().discardDraft(id),
  );

  return (
    <DraftTotalsProvider form={form}>
      <Stack.Screen
        options={{
          title: storedDocument?.number ?? `New ${kind}`,
          headerRight: storedDocument ? () => <StoredStatusBadge documentId={id} /> : undefined,
        }}
      />
      <FormScrollView control={form.control}>
        <RecoveredChangesNotice hasUnsavedChanges={hasUnsavedChanges} />
        <ConversionControls data={data} saveDraft={saveDraft} leaveScreen={leaveScreen} />
        {storedDocument && (
          <OutdatedBusinessNotice form={form} document={storedDocument} profile={profile} />
        )}
        <ClientSection form={form} data={data} />
        <DetailsSection form={form} profile={profile} isCurrencyLocked={paid > 0} />
        <LinesSection form={form} profile={profile} />
        {kind === 'estimate' && <DepositSection form={form} />}
        <TotalsCard paid={paid} taxName={(storedDocument?.businessSnapshot ?? profile).taxName} />
        {kind === 'invoice' && <PaymentsSection invoiceId={id} saveInvoice={saveDraft} />}
        <Card>
          <TextField
            control={form.control}
            name="notes"
            label="Notes"
            content="paragraph"
            lengthLimit={LIMITS.notesLength}
            hint="Your client sees these on the PDF."
          />
        </Card>
        {storedDocument && (
          <StoredDocumentActions
            document={storedDocument}
            saveDraft={saveDraft}
            leaveScreen={leaveScreen}
          />
        )}
      </FormScrollView>
      <EditorBottomBar
        documentId={id}
        kind={kind}
        saveDraft={saveDraft}
        leaveScreen={leaveScreen}
      />
    </DraftTotalsProvider>
  );
}
