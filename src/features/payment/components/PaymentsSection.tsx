import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { DocumentStatusBadge } from '@/components/DocumentStatusBadge';
import { Notice } from '@/components/feedback/Notice';
import { QueryContent } from '@/components/feedback/QueryContent';
import { Card } from '@/components/layout/Card';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { Row } from '@/components/layout/Row';
import { Section } from '@/components/layout/Section';
import { formatCount } from '@/domain/countText';
import type { Payment } from '@/domain/payment';
import { useToday } from '@/hooks/TodayProvider';
import { useFormatters } from '@/hooks/useFormatters';
import { useStorage } from '@/services/ServicesContext';
import { requireDocument } from '@/storage/repositories/documentRepository';
import { getRequestedDeposit } from '@/storage/repositories/paymentRepository';

import { PaymentRow } from './PaymentRow';
import { RecordPaymentSheet, type PaymentEdit } from './RecordPaymentSheet';
import { ReminderButton } from './ReminderButton';
import { useInvoicePayments } from '../hooks/useInvoicePayments';

interface PaymentsSectionProps {
  invoiceId: string;
  /** Saves the invoice that is being edited. False means that it is invalid. */
  saveInvoice: () => Promise<boolean>;
}

export function PaymentsSection({ invoiceId, saveInvoice }: PaymentsSectionProps): ReactNode {
  const { database, generateId } = useStorage();
  const { formatAmount } = useFormatters();
  const queryClient = useQueryClient();
  const today = useToday();
  const paymentsQuery = useInvoicePayments(invoiceId);
  const [paymentEdit, setPaymentEdit] = useState<PaymentEdit | null>(null);

  async function openSheet(subject: Payment | 'balance' | 'deposit'): Promise<void> {
    Keyboard.dismiss();
    if (!(await saveInvoice())) return;
    // On Android, a sheet that opens while the save's refetches are rendering can stay invisible.
    await queryClient.refetchQueries({ fetchStatus: 'fetching' }, { cancelRefetch: false });

    const invoice = await requireDocument(database, invoiceId);
    if (typeof subject === 'object')
      return setPaymentEdit({ invoice, payment: subject, isStored: true });
    const isDeposit = subject === 'deposit';
    const payment: Payment = {
      id: generateId(),
      invoiceId,
      date: today,
      amount: isDeposit ? await getRequestedDeposit(database, invoiceId) : invoice.balance,
      method: 'bankTransfer',
      note: isDeposit ? 'Deposit' : null,
    };
    setPaymentEdit({ invoice, payment, isStored: false });
  }

  return (
    <Section title="Payments">
      <QueryContent query={paymentsQuery}>
        {({ invoice, payments, requestedDeposit }) => (
          <Card>
            <Row>
              <AppText color="secondaryText" style={layoutStyles.fill}>
                {payments.length === 0
                  ? 'No payments yet'
                  : formatCount(payments.length, 'payment')}
              </AppText>
              {invoice && <DocumentStatusBadge status={invoice.status} />}
            </Row>
            {invoice &&
              payments.map((payment) => (
                <PaymentRow
                  key={payment.id}
                  payment={payment}
                  currency={invoice.currency}
                  onPress={() => openSheet(payment)}
                />
              ))}
            {invoice && payments.length === 0 && requestedDeposit > 0 && (
              <Notice
                message={`The estimate asked for a deposit of ${formatAmount(requestedDeposit, invoice.currency)}.`}
                actions={[
                  {
                    label: 'Record deposit',
                    onPress: () => openSheet('deposit'),
                  },
                ]}
              />
            )}
            <Button
              label="Add payment"
              icon="add"
              variant="tinted"
              failureTitle="Couldn’t save"
              onPress={() => openSheet('balance')}
            />
            {invoice && invoice.balance > 0 && (
              <ReminderButton invoiceId={invoiceId} saveInvoice={saveInvoice} />
            )}
          </Card>
        )}
      </QueryContent>
      {paymentEdit && (
        <RecordPaymentSheet
          key={paymentEdit.payment.id}
          {...paymentEdit}
          onDismiss={() => setPaymentEdit(null)}
        />
      )}
    </Section>
  );
}
