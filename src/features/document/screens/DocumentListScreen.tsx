import { router, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { StateMessage } from '@/components/feedback/StateMessage';
import { FloatingAddButton } from '@/components/FloatingAddButton';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { PagedList } from '@/components/layout/PagedList';
import { useToday } from '@/hooks/TodayProvider';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { listDocuments, type DocumentFilter } from '@/storage/repositories/documentListRepository';
import { resetDocumentFilter } from '@/stores/documentFilterStore';
import { useStores } from '@/stores/StoresProvider';

import { DocumentFilters } from '../components/DocumentFilters';
import { DocumentRow } from '../components/DocumentRow';
import { RecoveredDraftNotices } from '../components/RecoveredDraftNotices';
import { useDocumentMenu } from '../hooks/useDocumentMenu';

const EMPTY_MESSAGES = {
  invoice: 'Write your first invoice and send it as a PDF.',
  estimate: 'Quote a job, then turn it into an invoice in one tap.',
};

export function DocumentListScreen({ backupReminder }: { backupReminder: ReactNode }): ReactNode {
  const { documentFilterStore } = useStores();
  const filterState = useStore(documentFilterStore);
  const today = useToday();
  const isFocused = useIsFocused();
  const showMenu = useDocumentMenu();

  const { kind, query } = filterState;
  const filter: DocumentFilter = {
    kind,
    query,
    today,
    status: kind === 'invoice' ? filterState.status : 'all',
  };
  const documentQuery = usePagedQuery(['documents', filter], (database, page) =>
    listDocuments(database, filter, page),
  );

  function openNewDocument(): void {
    router.navigate(`/documents/new?kind=${kind}`);
  }

  const emptyState =
    query.trim() === '' && filter.status === 'all' ? (
      <StateMessage
        icon="document-text-outline"
        title={`No ${kind}s yet`}
        message={EMPTY_MESSAGES[kind]}
      >
        <Button label={`New ${kind}`} icon="add" onPress={openNewDocument} />
      </StateMessage>
    ) : (
      <StateMessage
        icon="search-outline"
        tone="neutral"
        title={`No matching ${kind}s`}
        message="Try another search or filter."
      >
        <Button
          label="Show all"
          variant="tinted"
          onPress={() => resetDocumentFilter(documentFilterStore, kind)}
        />
      </StateMessage>
    );

  return (
    <View style={layoutStyles.fill}>
      <DocumentFilters />
      <PagedList
        query={documentQuery}
        filter={filterState}
        renderRow={(document) => <DocumentRow document={document} onShowMenu={showMenu} />}
        header={
          <>
            {/* While an editor covers this screen, its own draft changes on every keystroke. */}
            {isFocused && <RecoveredDraftNotices />}
            {backupReminder}
          </>
        }
        emptyState={emptyState}
      />
      <FloatingAddButton label={`Add ${kind}`} onPress={openNewDocument} />
    </View>
  );
}
