import type { UseQueryResult } from '@tanstack/react-query';

import type { DocumentSummary } from '@/domain/document';
import type { MinorUnits } from '@/domain/money';
import type { Payment } from '@/domain/payment';
import { useToday } from '@/hooks/TodayProvider';
import { useStorageQuery } from '@/hooks/useStorageQuery';
import { getDocumentSummary } from '@/storage/repositories/documentListRepository';
import { getRequestedDeposit, listPayments } from '@/storage/repositories/paymentRepository';

interface InvoicePayments {
  /** Null until the invoice is saved. */
  invoice: DocumentSummary | null;
  payments: Payment[];
  requestedDeposit: MinorUnits;
}

export function useInvoicePayments(invoiceId: string): UseQueryResult<InvoicePayments> {
  const today = useToday();
  return useStorageQuery(
    ['invoicePayments', invoiceId, today],
    async (database) => ({
      invoice: await getDocumentSummary(database, invoiceId, today),
      payments: await listPayments(database, invoiceId),
      requestedDeposit: await getRequestedDeposit(database, invoiceId),
    }),
    { keepsPreviousData: true },
  );
}
