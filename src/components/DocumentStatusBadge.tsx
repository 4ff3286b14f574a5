import type { ReactNode } from 'react';

import { DOCUMENT_STATUS_NAMES, type DocumentStatus } from '@/domain/document';
import type { Tone } from '@/theme/colors';

import { Badge } from './Badge';

const STATUS_TONES: Record<DocumentStatus, Tone> = {
  unpaid: 'neutral',
  partPaid: 'warning',
  paid: 'success',
  overdue: 'danger',
  open: 'neutral',
  expired: 'warning',
  converted: 'success',
};

export function DocumentStatusBadge({ status }: { status: DocumentStatus }): ReactNode {
  return <Badge label={DOCUMENT_STATUS_NAMES[status]} tone={STATUS_TONES[status]} />;
}
