import { BottomSheetTextInput, type BottomSheetModal } from '@gorhom/bottom-sheet';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, type ReactNode } from 'react';
import { Controller, useForm, useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { useDialogs } from '@/components/feedback/dialogContext';
import { Sheet } from '@/components/feedback/Sheet';
import { showSuccessToast } from '@/components/feedback/ToastOverlay';
import { ChipGroup } from '@/components/form/ChipGroup';
import { DATE_INPUT_WIDTH, DateInput } from '@/components/form/DateInput';
import { FieldFrame } from '@/components/form/FieldFrame';
import { FieldRow } from '@/components/form/FieldRow';
import { TextField } from '@/components/form/TextField';
import { DISCARD_CONFIRMATION } from '@/components/form/useUnsavedChangesGuard';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { Row } from '@/components/layout/Row';
import type { BillingDocument } from '@/domain/document';
import { LIMITS } from '@/domain/limits';
import { PAYMENT_METHOD_NAMES, PAYMENT_METHODS, type Payment } from '@/domain/payment';
import { useToday } from '@/hooks/TodayProvider';
import { useFormatters } from '@/hooks/useFormatters';
import { useStorageMutation } from '@/hooks/useStorageMutation';
import { useServices } from '@/services/ServicesContext';
import { deletePayment, savePayment } from '@/storage/repositories/paymentRepository';

import { BalanceRow } from './BalanceRow';
import { createPaymentSchema, toPaymentFormValues } from '../validation/paymentSchema';

const METHOD_OPTIONS = PAYMENT_METHODS.map((value) => ({
  value,
  label: PAYMENT_METHOD_NAMES[value],
}));

const FUTURE_DATE_CONFIRMATION = {
  title: 'This date is in the future',
  message: 'The invoice will count this payment as received from now on.',
  confirmLabel: 'Record anyway',
};

export interface PaymentEdit {
  invoice: Pick<BillingDocument, 'currency' | 'balance'>;
  payment: Payment;
  isStored: boolean;
}

export function RecordPaymentSheet({
  invoice,
  payment,
  isStored,
  onDismiss,
}: PaymentEdit & { onDismiss: () => void }): ReactNode {
  const { currency, balance } = invoice;
  const { decimalSeparator } = useServices().locale;
  const today = useToday();
  const { formatAmount } = useFormatters();
  const { requestConfirmation } = useDialogs();
  const saveRecord = useStorageMutation(savePayment);
  const deleteRecord = useStorageMutation(deletePayment);
  const sheetRef = useRef<BottomSheetModal>(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createPaymentSchema(decimalSeparator, currency)),
    defaultValues: toPaymentFormValues(payment, decimalSeparator, currency),
  });
  const { isDirty } = useFormState({ control });

  function closeSheet(): void {
    Keyboard.dismiss();
    sheetRef.current?.dismiss();
  }

  async function requestClose(): Promise<void> {
    if (!isDirty || (await requestConfirmation(DISCARD_CONFIRMATION))) closeSheet();
  }

  async function confirmAndSave(editedPayment: Payment): Promise<void> {
    const isPostdated = editedPayment.date > today && editedPayment.date !== payment.date;
    if (isPostdated && !(await requestConfirmation(FUTURE_DATE_CONFIRMATION))) return;

    const increase = editedPayment.amount - (isStored ? payment.amount : 0);
    if (increase > 0 && increase > balance) {
      const isConfirmed = await requestConfirmation({
        title: 'Record an overpayment?',
        message: `This takes the payments ${formatAmount(increase - balance, currency)} above the invoice total.`,
        confirmLabel: 'Record anyway',
      });
      if (!isConfirmed) return;
    }
    await saveRecord(editedPayment);
    showSuccessToast('Payment saved');
    closeSheet();
  }

  async function confirmAndDelete(): Promise<void> {
    const title = `Delete this ${formatAmount(payment.amount, currency)} payment?`;
    if (!(await requestConfirmation({ title, confirmLabel: 'Delete', tone: 'danger' }))) return;
    await deleteRecord(payment.id);
    showSuccessToast('Payment deleted');
    closeSheet();
  }

  return (
    <Sheet
      sheetRef={sheetRef}
      title={isStored ? 'Edit payment' : 'Record payment'}
      closesOnSwipe={!isDirty}
      onRequestClose={requestClose}
      onDismiss={onDismiss}
    >
      <BalanceRow balance={balance} currency={currency} />
      <FieldRow minimumFieldWidth={DATE_INPUT_WIDTH}>
        <TextField
          control={control}
          name="amount"
          label="Amount"
          content="decimal"
          InputComponent={BottomSheetTextInput}
        />
        <Controller
          control={control}
          name="date"
          render={({ field }) => (
            <DateInput label="Date" value={field.value} onChange={field.onChange} />
          )}
        />
      </FieldRow>
      <FieldFrame label="Method">
        <Controller
          control={control}
          name="method"
          render={({ field }) => (
            <ChipGroup
              label="Method"
              options={METHOD_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </FieldFrame>
      <TextField
        control={control}
        name="note"
        label="Note"
        lengthLimit={LIMITS.sentenceLength}
        InputComponent={BottomSheetTextInput}
      />
      <Row wraps>
        {isStored && (
          <Button
            label="Delete"
            variant="tinted"
            tone="danger"
            failureTitle="Couldn’t delete"
            onPress={confirmAndDelete}
          />
        )}
        <Button
          label="Save payment"
          failureTitle="Couldn’t save"
          onPress={() => handleSubmit(confirmAndSave)()}
          style={layoutStyles.grow}
        />
      </Row>
    </Sheet>
  );
}
