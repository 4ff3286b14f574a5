import type { Item } from '@/domain/item';
import { useFormatters } from '@/hooks/useFormatters';

/** Returns a function that formats an item's price per unit, such as "$45.00 / hour". */
export function useItemPriceFormatter(): (item: Omit<Item, 'id'>) => string {
  const { formatPrice } = useFormatters();
  return ({ unitPrice, currency, unit }) => {
    const price = formatPrice(unitPrice, currency);
    return unit ? `${price} / ${unit}` : price;
  };
}
