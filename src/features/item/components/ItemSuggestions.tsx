import type { ReactNode } from 'react';

import { Suggestion } from '@/components/form/TypeAheadField';
import type { Item } from '@/domain/item';
import { useStorageQuery } from '@/hooks/useStorageQuery';
import { suggestItems } from '@/storage/repositories/itemRepository';

import { useItemPriceFormatter } from '../hooks/useItemPriceFormatter';

interface ItemSuggestionsProps {
  text: string;
  onPick: (item: Item) => void;
}

export function ItemSuggestions({ text, onPick }: ItemSuggestionsProps): ReactNode {
  const formatItemPrice = useItemPriceFormatter();
  const { data: items } = useStorageQuery(
    ['itemSuggestions', text],
    (database) => suggestItems(database, text),
    {
      keepsPreviousData: true,
    },
  );
  return items?.map((item) => (
    <Suggestion
      key={item.id}
      icon="pricetag-outline"
      label={item.name}
      detail={formatItemPrice(item)}
      onPress={() => onPick(item)}
    />
  ));
}
