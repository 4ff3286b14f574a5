import englishNames from 'i18n-iso-countries/langs/en.json';

import type { Option } from '@/components/form/fieldProps';
import { normalizeSearchText } from '@/domain/searchText';

/** Returns the ISO 3166-1 countries, ordered by name. */
export function listRegionOptions(): Option<string>[] {
  return Object.entries(englishNames.countries)
    .map(([value, names]) => {
      const [label = value] = [names].flat();
      return { value, label, sortKey: normalizeSearchText(label) };
    })
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));
}
