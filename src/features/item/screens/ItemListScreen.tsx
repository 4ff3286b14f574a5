import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { CatalogList } from '@/components/layout/CatalogList';
import { searchItems } from '@/storage/repositories/itemRepository';

import { ItemCard } from '../components/ItemCard';

export function ItemListScreen(): ReactNode {
  return (
    <CatalogList
      noun="item"
      icon="pricetags-outline"
      emptyMessage="Save the products and services you sell, then add them to a bill in one tap."
      searchRows={searchItems}
      renderRow={(item) => <ItemCard item={item} />}
      onAdd={() => router.navigate('/items/new')}
      onImport={() => router.navigate('/import/items')}
    />
  );
}
