import { DOCUMENT_LANGUAGES, LANGUAGE_NAMES, type DocumentLanguage } from '@/domain/language';

import type { Option } from './fieldProps';

export const LANGUAGE_OPTIONS: Option<DocumentLanguage>[] = DOCUMENT_LANGUAGES.map((value) => ({
  value,
  label: LANGUAGE_NAMES[value],
}));
