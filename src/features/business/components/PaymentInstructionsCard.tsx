import type { ReactNode } from 'react';

import { TextField } from '@/components/form/TextField';
import { Card } from '@/components/layout/Card';
import { LIMITS } from '@/domain/limits';

import type { ProfileControl } from './ProfileForm';

export function PaymentInstructionsCard({ control }: { control: ProfileControl }): ReactNode {
  return (
    <Card>
      <TextField
        control={control}
        name="paymentInstructions"
        label="Payment instructions"
        content="paragraph"
        lengthLimit={LIMITS.instructionsLength}
        hint="Your bank details, or how else to pay you. They print on your invoices and go into reminders."
      />
    </Card>
  );
}
