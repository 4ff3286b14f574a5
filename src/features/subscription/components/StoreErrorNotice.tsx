import type { ReactNode } from 'react';

import { Notice } from '@/components/feedback/Notice';
import type { Action } from '@/components/feedback/useAsyncAction';
import { PurchasesUnavailableError } from '@/services/subscriptionService';

import { describeStoreError } from '../subscriptionText';

export function StoreErrorNotice({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: Action;
}): ReactNode {
  const message = describeStoreError(error);
  if (error instanceof PurchasesUnavailableError) return <Notice message={message} />;
  return (
    <Notice
      icon="cloud-offline-outline"
      tone="danger"
      message={message}
      actions={[{ label: 'Retry', onPress: onRetry }]}
    />
  );
}
