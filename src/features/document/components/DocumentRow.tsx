import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { DocumentStatusBadge } from '@/components/DocumentStatusBadge';
import { useAsyncAction } from '@/components/feedback/useAsyncAction';
import { DocumentCard } from '@/components/layout/DocumentCard';
import { DOCUMENT_STATUS_NAMES, type DocumentSummary } from '@/domain/document';
import { useFormatters } from '@/hooks/useFormatters';

const MENU_ACTIONS = [{ name: 'longpress', label: 'Duplicate or delete' }];

interface DocumentRowProps {
  document: DocumentSummary;
  onShowMenu: (document: DocumentSummary) => Promise<void>;
}

export function DocumentRow({ document, onShowMenu }: DocumentRowProps): ReactNode {
  const { formatAmount, formatDate } = useFormatters();
  const { runAction: showMenu } = useAsyncAction(() => onShowMenu(document));
  return (
    <DocumentCard
      clientName={document.clientName}
      details={[document.number, formatDate(document.issueDate)]}
      amount={formatAmount(document.total, document.currency)}
      statusText={DOCUMENT_STATUS_NAMES[document.status]}
      badge={<DocumentStatusBadge status={document.status} />}
      onPress={() => router.navigate(`/documents/${document.id}`)}
      onLongPress={showMenu}
      accessibilityActions={MENU_ACTIONS}
      onAccessibilityAction={showMenu}
    />
  );
}
