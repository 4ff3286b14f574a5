import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useNavigation } from 'expo-router';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PagedQuery } from '@/hooks/usePagedQuery';
import { sizes, spacing } from '@/theme/tokens';

import { QueryContent } from '../feedback/QueryContent';

interface PagedListProps<Row> {
  query: PagedQuery<Row>;
  renderRow: (row: Row, previousRow: Row | undefined) => ReactNode;
  emptyState: ReactElement;
  header?: ReactElement;
  /** The list returns to its top when this value changes. */
  filter?: unknown;
}

export function PagedList<Row extends { id: string }>({
  query,
  renderRow,
  emptyState,
  header,
  filter,
}: PagedListProps<Row>): ReactNode {
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<Row>>(null);
  const paddingBottom = useSafeAreaInsets().bottom + sizes.floatingButton + spacing.xxl;

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [filter]);

  function loadNextPage(): void {
    if (!query.hasNextPage || !navigation.isFocused()) return;
    // Cancelling a running refetch would leave the earlier pages outdated.
    void query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <QueryContent query={query}>
      {(rows) => (
        <FlashList
          ref={listRef}
          data={rows}
          keyExtractor={(row) => row.id}
          renderItem={({ item, index }) => (
            <ListItemSpacing>{renderRow(item, rows[index - 1])}</ListItemSpacing>
          )}
          ListHeaderComponent={header}
          ListEmptyComponent={query.isPlaceholderData ? null : emptyState}
          onEndReached={loadNextPage}
          onEndReachedThreshold={1.5}
          // When enabled, a new first row can land above the viewport.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
        />
      )}
    </QueryContent>
  );
}

/** The gap below a row, which a list's header also puts below each of its notices. */
export function ListItemSpacing({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({ row: { paddingBottom: spacing.sm } });
