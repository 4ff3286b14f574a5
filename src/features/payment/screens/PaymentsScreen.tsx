import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { QueryContent } from '@/components/feedback/QueryContent';
import { StateMessage } from '@/components/feedback/StateMessage';
import { PagedList } from '@/components/layout/PagedList';
import { Section } from '@/components/layout/Section';
import type { OutstandingInvoice } from '@/domain/outstanding';
import { useToday } from '@/hooks/TodayProvider';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { listOutstandingInvoices } from '@/storage/repositories/outstandingRepository';
import { spacing } from '@/theme/tokens';

import { OutstandingCard } from '../components/OutstandingCard';
import { OutstandingRow } from '../components/OutstandingRow';
import { useOutstandingTotals } from '../hooks/useOutstandingTotals';

function getGroupTitle(invoice: OutstandingInvoice): string {
  return invoice.status === 'overdue' ? 'Overdue' : 'Upcoming';
}

function renderInvoice(
  invoice: OutstandingInvoice,
  previousInvoice?: OutstandingInvoice,
): ReactNode {
  const title = getGroupTitle(invoice);
  const startsGroup = !previousInvoice || getGroupTitle(previousInvoice) !== title;
  return (
    <>
      {startsGroup && (
        <View style={styles.groupTitle}>
          <Section title={title} />
        </View>
      )}
      <OutstandingRow invoice={invoice} />
    </>
  );
}

export function PaymentsScreen(): ReactNode {
  const today = useToday();
  const totalsQuery = useOutstandingTotals();
  const invoiceQuery = usePagedQuery(['outstandingInvoices', today], (database, page) =>
    listOutstandingInvoices(database, today, page),
  );
  return (
    <QueryContent query={totalsQuery}>
      {(currencyTotals) => (
        <PagedList
          query={invoiceQuery}
          renderRow={renderInvoice}
          header={
            <View style={styles.cards}>
              {currencyTotals.map((totals) => (
                <OutstandingCard key={totals.currency} totals={totals} />
              ))}
            </View>
          }
          emptyState={
            <StateMessage
              icon="checkmark-done-outline"
              tone="success"
              title="Nothing outstanding"
              message="Invoices that are waiting to be paid will show here."
            >
              <Button
                label="New invoice"
                icon="add"
                onPress={() => router.navigate('/documents/new?kind=invoice')}
              />
            </StateMessage>
          }
        />
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm, paddingTop: spacing.sm },
  groupTitle: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
