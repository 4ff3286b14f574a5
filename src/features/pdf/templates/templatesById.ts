import type { TemplateId } from '@/domain/document';

import { BANNER_TEMPLATE } from './banner';
import { COMPACT_TEMPLATE } from './compact';
import { EDITORIAL_TEMPLATE } from './editorial';
import { LEDGER_TEMPLATE } from './ledger';
import { LETTERHEAD_TEMPLATE } from './letterhead';
import { SIDEBAR_TEMPLATE } from './sidebar';
import { STANDARD_TEMPLATE } from './standard';
import { TRADE_TEMPLATE } from './trade';
import type { Template } from '../html/template';

export const TEMPLATES_BY_ID: Record<TemplateId, Template> = {
  1: STANDARD_TEMPLATE,
  2: COMPACT_TEMPLATE,
  3: BANNER_TEMPLATE,
  4: SIDEBAR_TEMPLATE,
  5: LETTERHEAD_TEMPLATE,
  6: LEDGER_TEMPLATE,
  7: EDITORIAL_TEMPLATE,
  8: TRADE_TEMPLATE,
};
