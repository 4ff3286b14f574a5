import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Badge } from '@/components/Badge';
import { DocumentCard } from '@/components/layout/DocumentCard';
import { countDaysBetween } from '@/domain/calendarDate';
import { formatCount } from '@/domain/countText';
import type { OutstandingInvoice } from '@/domain/outstanding';
import { useToday } from '@/hooks/TodayProvider';
import { useFormatters } from '@/hooks/useFormatters';

import { ReminderButton } from './ReminderButton';

function describeDueDate(daysUntilDue: number): string {
  if (daysUntilDue < 0) return `${formatCount(-daysUntilDue, 'day')} overdue`;
  if (daysUntilDue === 0) return 'Due today';
  return `Due in ${formatCount(daysUntilDue, 'day')}`;
}

export function OutstandingRow({ invoice }: { invoice: OutstandingInvoice }): ReactNode {
  const { formatAmount } = useFormatters();
  const today = useToday();
  const { id, number, currency, paid } = invoice;
  const isOverdue = invoice.status === 'overdue';
  const dueText = describeDueDate(countDaysBetween(today, invoice.dueDate));
  return (
    <DocumentCard
      clientName={invoice.clientName}
      details={paid > 0 ? [number, `${formatAmount(paid, currency)} paid`] : [number]}
      amount={formatAmount(invoice.balance, currency)}
      statusText={dueText}
      badge={<Badge label={dueText} tone={isOverdue ? 'danger' : 'neutral'} />}
      footer={isOverdue && <ReminderButton key={id} invoiceId={id} />}
      onPress={() => router.navigate(`/documents/${id}`)}
    />
  );
}
