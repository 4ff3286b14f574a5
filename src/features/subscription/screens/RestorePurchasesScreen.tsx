import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { Notice } from '@/components/feedback/Notice';
import { showSuccessToast } from '@/components/feedback/ToastOverlay';
import { FormScrollView } from '@/components/form/FormScrollView';
import { TextField } from '@/components/form/TextField';
import { emailSchema } from '@/components/form/textSchemas';
import { Card } from '@/components/layout/Card';

import { StoreErrorNotice } from '../components/StoreErrorNotice';
import { useSubscriptionActions } from '../hooks/useSubscriptionActions';

const restoreSchema = z.object({
  email: emailSchema.min(1, 'Enter the email address you bought Premium with.'),
});

function closeWhenRestored(isRestored: boolean): void {
  if (!isRestored) return;
  showSuccessToast('Purchase restored');
  router.back();
}

export function RestorePurchasesScreen(): ReactNode {
  const { restoreSubscription } = useSubscriptionActions();
  const { mutateAsync, data: isRestored, error } = useMutation({ mutationFn: restoreSubscription });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(restoreSchema),
    defaultValues: { email: '' },
  });

  // A rejection shows through `error`. `onSuccess` runs only while this screen is mounted.
  const submitEmail = handleSubmit(({ email }) =>
    Promise.allSettled([mutateAsync(email, { onSuccess: closeWhenRestored })]),
  );

  return (
    <FormScrollView control={control}>
      <Card>
        <TextField
          control={control}
          name="email"
          label="Purchase email"
          content="email"
          hint="The address you used when you bought Premium."
        />
        <Button label="Restore" tone="premium" onPress={submitEmail} />
      </Card>
      {isRestored === false && (
        <Notice
          tone="warning"
          message="Nothing to restore. No active subscription was bought with this email address."
        />
      )}
      {error && <StoreErrorNotice error={error} onRetry={submitEmail} />}
    </FormScrollView>
  );
}
