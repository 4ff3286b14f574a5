import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { SqlExecutor } from '@/storage/database';
import type { Page } from '@/storage/rows';

import { Button } from '../Button';
import { StateMessage } from '../feedback/StateMessage';
import { FloatingAddButton } from '../FloatingAddButton';
import { SearchField } from '../form/SearchField';
import type { IconName } from '../Icon';
import { layoutStyles } from './layoutStyles';
import { ListControls } from './ListControls';
import { PagedList } from './PagedList';

interface CatalogListProps<Row> {
  noun: 'client' | 'item';
  icon: IconName;
  emptyMessage: string;
  searchRows: (database: SqlExecutor, query: string, page: Page) => Promise<Row[]>;
  renderRow: (row: Row) => ReactNode;
  onAdd: () => void;
  onImport: () => void;
}

/** The searchable list that the Clients and Items screens share. */
export function CatalogList<Row extends { id: string }>({
  noun,
  icon,
  emptyMessage,
  searchRows,
  renderRow,
  onAdd,
  onImport,
}: CatalogListProps<Row>): ReactNode {
  const [searchText, setSearchText] = useState('');
  const rowQuery = usePagedQuery(['catalog', noun, searchText], (database, page) =>
    searchRows(database, searchText, page),
  );

  const emptyState =
    searchText.trim() === '' ? (
      <StateMessage icon={icon} title={`Add your first ${noun}`} message={emptyMessage}>
        <Button label={`New ${noun}`} icon="add" onPress={onAdd} />
        <Button label="Import from CSV" variant="ghost" onPress={onImport} />
      </StateMessage>
    ) : (
      <StateMessage
        icon="search-outline"
        tone="neutral"
        title={`No matching ${noun}s`}
        message="Check the spelling, or try fewer letters."
      />
    );

  return (
    <View style={layoutStyles.fill}>
      <ListControls>
        <SearchField label={`Search ${noun}s`} value={searchText} onChange={setSearchText} />
      </ListControls>
      <PagedList
        query={rowQuery}
        filter={searchText}
        renderRow={renderRow}
        emptyState={emptyState}
      />
      <FloatingAddButton label={`Add ${noun}`} onPress={onAdd} />
    </View>
  );
}
