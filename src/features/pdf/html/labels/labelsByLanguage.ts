import type { DocumentLanguage } from '@/domain/language';

import { DUTCH_LABELS } from './dutch';
import { ENGLISH_LABELS } from './english';
import { FRENCH_LABELS } from './french';
import { GERMAN_LABELS } from './german';
import { ITALIAN_LABELS } from './italian';
import type { Labels } from './labels';
import { PORTUGUESE_LABELS } from './portuguese';
import { SPANISH_LABELS } from './spanish';

/** Every language but English is model-translated. */
export const LABELS_BY_LANGUAGE: Record<DocumentLanguage, Labels> = {
  en: ENGLISH_LABELS,
  de: GERMAN_LABELS,
  fr: FRENCH_LABELS,
  es: SPANISH_LABELS,
  pt: PORTUGUESE_LABELS,
  it: ITALIAN_LABELS,
  nl: DUTCH_LABELS,
};
