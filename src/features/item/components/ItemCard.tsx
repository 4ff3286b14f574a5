import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/IconTile';
import { CatalogCard } from '@/components/layout/CatalogCard';
import type { Item } from '@/domain/item';
import { useFormatters } from '@/hooks/useFormatters';

import { useItemPriceFormatter } from '../hooks/useItemPriceFormatter';

export function ItemCard({ item }: { item: Item }): ReactNode {
  const { formatRate } = useFormatters();
  const formatItemPrice = useItemPriceFormatter();
  const taxText = `${item.priceIncludesTax ? 'includes' : 'plus'} ${formatRate(item.taxRate)} tax`;
  const details = `${formatItemPrice(item)} · ${item.taxRate === '0' ? 'no tax' : taxText}`;
  return (
    <CatalogCard
      graphic={<IconTile name="pricetag-outline" size={44} />}
      name={item.name}
      detail={details}
      detailLineCount={2}
      onPress={() => router.navigate(`/items/${item.id}`)}
    />
  );
}
