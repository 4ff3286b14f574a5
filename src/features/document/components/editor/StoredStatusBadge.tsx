import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DocumentStatusBadge } from '@/components/DocumentStatusBadge';
import { DOCUMENT_STATUS_NAMES } from '@/domain/document';
import { useToday } from '@/hooks/TodayProvider';
import { useStorageQuery } from '@/hooks/useStorageQuery';
import { getDocumentSummary } from '@/storage/repositories/documentListRepository';
import { spacing } from '@/theme/tokens';

export function StoredStatusBadge({ documentId }: { documentId: string }): ReactNode {
  const today = useToday();
  const { data: summary } = useStorageQuery(['documentSummary', documentId, today], (database) =>
    getDocumentSummary(database, documentId, today),
  );
  if (!summary) return null;
  return (
    <View
      accessible
      aria-label={`Status ${DOCUMENT_STATUS_NAMES[summary.status]}`}
      style={styles.container}
    >
      <DocumentStatusBadge status={summary.status} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: spacing.sm } });
