import { useState, type ReactNode } from 'react';

import { QueryContent } from '@/components/feedback/QueryContent';
import { useProfile } from '@/features/business/hooks/useProfile';
import { useStorageQuery } from '@/hooks/useStorageQuery';
import { useServices } from '@/services/ServicesContext';
import { getItem } from '@/storage/repositories/itemRepository';

import { ItemForm } from '../components/ItemForm';
import { createNewItemValues, toItemFormValues } from '../validation/itemSchema';

export function ItemEditorScreen({ itemId }: { itemId: string }): ReactNode {
  const { decimalSeparator } = useServices().locale;
  const itemQuery = useStorageQuery(['item', itemId], (database) => getItem(database, itemId));
  return (
    <QueryContent query={itemQuery} subject="Item">
      {(item) => (
        <ItemForm key={item.id} isStored defaultValues={toItemFormValues(item, decimalSeparator)} />
      )}
    </QueryContent>
  );
}

export function NewItemScreen(): ReactNode {
  const { generateId, locale } = useServices();
  const [itemId] = useState(generateId);
  const profileQuery = useProfile();
  return (
    <QueryContent query={profileQuery}>
      {(profile) => (
        <ItemForm
          isStored={false}
          defaultValues={createNewItemValues(itemId, profile, locale.decimalSeparator)}
        />
      )}
    </QueryContent>
  );
}
