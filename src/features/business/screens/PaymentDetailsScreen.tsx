import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { TextField } from '@/components/form/TextField';
import { Card } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { LIMITS } from '@/domain/limits';

import { PaymentInstructionsCard } from '../components/PaymentInstructionsCard';
import { ProfileForm } from '../components/ProfileForm';
import { createPaymentDetailsSchema } from '../validation/paymentDetailsSchema';

export function PaymentDetailsScreen(): ReactNode {
  return (
    <ProfileForm subject="Payment details" createSchema={createPaymentDetailsSchema}>
      {(control) => (
        <>
          <PaymentInstructionsCard control={control} />
          <Section title="Payment QR code">
            <Card>
              <AppText variant="small" color="secondaryText">
                An unpaid invoice can carry a code that your client scans to pay. Which code depends
                on its currency.
              </AppText>
              <TextField
                control={control}
                name="iban"
                label="IBAN"
                content="code"
                hint="For invoices in euros."
              />
              <TextField
                control={control}
                name="bic"
                label="BIC"
                content="code"
                hint="Optional, with an IBAN."
              />
              <TextField
                control={control}
                name="upiId"
                label="UPI ID"
                content="email"
                lengthLimit={LIMITS.identifierLength}
                hint="For invoices in Indian rupees."
              />
              <TextField
                control={control}
                name="accountHolder"
                label="Account holder"
                content="name"
                lengthLimit={LIMITS.nameLength}
                hint="Only if it differs from your business name."
              />
              <TextField
                control={control}
                name="paymentLink"
                label="Payment link"
                content="url"
                lengthLimit={LIMITS.sentenceLength}
                placeholder="https://"
                hint="For all other invoices."
              />
            </Card>
          </Section>
        </>
      )}
    </ProfileForm>
  );
}
