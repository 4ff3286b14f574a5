import { createContext, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useRequiredContext, useServices } from '@/services/ServicesContext';

import { createDraftTotalsCalculator, type DraftTotals } from '../../draftTotals';
import type { DocumentForm } from '../../hooks/useDocumentForm';

const DraftTotalsContext = createContext<DraftTotals | null>(null);

/** Recalculates the totals on each form change, and re-renders only the context's consumers. */
export function DraftTotalsProvider({
  form,
  children,
}: {
  form: DocumentForm;
  children: ReactNode;
}): ReactNode {
  const { decimalSeparator } = useServices().locale;
  const [calculateTotals] = useState(() => createDraftTotalsCalculator(decimalSeparator));
  const totals = useWatch({ control: form.control, compute: calculateTotals });
  return <DraftTotalsContext value={totals}>{children}</DraftTotalsContext>;
}

export function useDraftTotals(): DraftTotals {
  return useRequiredContext(DraftTotalsContext, 'DraftTotalsContext');
}
