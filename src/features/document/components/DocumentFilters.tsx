import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { ChipGroup } from '@/components/form/ChipGroup';
import { SearchField } from '@/components/form/SearchField';
import { SegmentedTabs } from '@/components/form/SegmentedTabs';
import { ListControls } from '@/components/layout/ListControls';
import { DOCUMENT_STATUS_NAMES } from '@/domain/document';
import { useStores } from '@/stores/StoresProvider';
import { spacing } from '@/theme/tokens';

const KIND_OPTIONS = [
  { value: 'invoice', label: 'Invoices' },
  { value: 'estimate', label: 'Estimates' },
] as const;

const STATUS_OPTIONS = (['all', 'unpaid', 'partPaid', 'paid', 'overdue'] as const).map((value) => ({
  value,
  label: value === 'all' ? 'All' : DOCUMENT_STATUS_NAMES[value],
}));

export function DocumentFilters(): ReactNode {
  const { documentFilterStore } = useStores();
  const filter = useStore(documentFilterStore);
  const { setState: setFilter } = documentFilterStore;
  return (
    <ListControls>
      <SegmentedTabs
        label="Document type"
        options={KIND_OPTIONS}
        value={filter.kind}
        onChange={(kind) => setFilter({ kind })}
      />
      <SearchField
        label="Search number or client"
        value={filter.query}
        onChange={(query) => setFilter({ query })}
      />
      {filter.kind === 'invoice' && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.chipScroll}
          contentContainerStyle={styles.chips}
        >
          <ChipGroup
            label="Status"
            options={STATUS_OPTIONS}
            value={filter.status}
            onChange={(status) => setFilter({ status })}
          />
        </ScrollView>
      )}
    </ListControls>
  );
}

const styles = StyleSheet.create({
  chipScroll: { marginHorizontal: -spacing.lg },
  chips: { paddingHorizontal: spacing.lg },
});
