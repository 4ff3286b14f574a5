import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Notice } from '@/components/feedback/Notice';
import { SegmentedTabs } from '@/components/form/SegmentedTabs';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { ListControls } from '@/components/layout/ListControls';
import { Separator } from '@/components/layout/Separator';
import { formatCount } from '@/domain/countText';
import { useItemPriceFormatter } from '@/features/item/hooks/useItemPriceFormatter';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme/tokens';

import type { CsvError } from '../csvError';
import type { ClientRecord, ItemRecord } from '../importing/importPlan';
import type { PreparedImport } from '../importing/prepareImport';

type ReviewEntry = ClientRecord | ItemRecord | CsvError;

const LISTS = {
  newRecords: { label: 'New', emptyMessage: 'This file has nothing new to add.' },
  existingRecords: { label: 'Existing', emptyMessage: 'None of these rows is saved already.' },
  errors: { label: 'Problems', emptyMessage: 'Every row could be read.' },
};

const LIST_KEYS = ['newRecords', 'existingRecords', 'errors'] as const;

export function ImportReview({ preparedImport }: { preparedImport: PreparedImport }): ReactNode {
  const errorCount = preparedImport.errors.length;
  const hasOnlyErrors = errorCount > 0 && preparedImport.newRecords.length === 0;
  const [listKey, setListKey] = useState<keyof typeof LISTS>(
    hasOnlyErrors ? 'errors' : 'newRecords',
  );
  const options = LIST_KEYS.map((key) => ({
    value: key,
    label: `${LISTS[key].label} (${preparedImport[key].length})`,
  }));
  return (
    <View style={layoutStyles.fill}>
      <ListControls>
        <SegmentedTabs label="Rows" options={options} value={listKey} onChange={setListKey} />
        {errorCount > 0 && (
          <Notice
            tone="warning"
            icon="warning-outline"
            message={`${formatCount(errorCount, 'row')} will be left out. Tap Problems to see why.`}
          />
        )}
      </ListControls>
      <FlashList<ReviewEntry>
        key={listKey}
        data={preparedImport[listKey]}
        renderItem={({ item }) => <ReviewRow entry={item} />}
        ItemSeparatorComponent={Separator}
        ListEmptyComponent={
          <AppText color="secondaryText" style={[layoutStyles.centerText, styles.row]}>
            {LISTS[listKey].emptyMessage}
          </AppText>
        }
      />
    </View>
  );
}

function ReviewRow({ entry }: { entry: ReviewEntry }): ReactNode {
  const formatItemPrice = useItemPriceFormatter();
  const { formatRate } = useFormatters();
  if ('message' in entry) return <AppText style={styles.row}>{entry.message}</AppText>;

  const details =
    'unitPrice' in entry
      ? [formatItemPrice(entry), `${formatRate(entry.taxRate)} tax`]
      : [entry.email, entry.address?.replaceAll('\n', ', '), entry.taxId].filter(Boolean);
  return (
    <View accessible style={styles.row}>
      <AppText variant="bodyStrong">{entry.name}</AppText>
      {details.length > 0 && (
        <AppText variant="small" color="secondaryText">
          {details.join(' · ')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
});
