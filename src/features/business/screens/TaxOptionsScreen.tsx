import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { Card } from '@/components/layout/Card';
import { LIMITS } from '@/domain/limits';

import { ProfileForm, type ProfileControl } from '../components/ProfileForm';
import { createTaxSchema } from '../validation/profileSchemas';

export function TaxOptionsScreen(): ReactNode {
  return (
    <ProfileForm subject="Tax settings" createSchema={createTaxSchema}>
      {(control) => <TaxFields control={control} />}
    </ProfileForm>
  );
}

function TaxFields({ control }: { control: ProfileControl }): ReactNode {
  const isTaxExempt = useWatch({ control, name: 'isTaxExempt' });
  return (
    <>
      <Card>
        <SwitchField
          control={control}
          name="isTaxExempt"
          label="I don’t charge tax"
          hint="New invoices and estimates show no tax."
        />
        {isTaxExempt && (
          <TextField
            control={control}
            name="taxExemptionNote"
            label="Exemption sentence"
            content="paragraph"
            lengthLimit={LIMITS.sentenceLength}
            hint="Prints instead of the tax, such as “Not registered for VAT.”"
          />
        )}
      </Card>
      {!isTaxExempt && (
        <Card>
          <TextField
            control={control}
            name="defaultTaxRate"
            label="Default tax rate (%)"
            content="decimal"
          />
          <TextField
            control={control}
            name="taxName"
            label="Tax name"
            content="name"
            lengthLimit={LIMITS.labelLength}
            hint="Such as VAT, GST or Sales tax."
          />
          <SwitchField
            control={control}
            name="defaultPricesIncludeTax"
            label="My prices include tax"
            hint="You can change this on each document."
          />
          <SwitchField
            control={control}
            name="usesTaxInvoiceTitle"
            label="Use the title “Tax Invoice”"
          />
        </Card>
      )}
      <Card>
        <TextField
          control={control}
          name="taxIdLabel"
          label="Tax ID label"
          content="name"
          lengthLimit={LIMITS.labelLength}
          hint="Such as VAT No., ABN or GSTIN."
        />
      </Card>
    </>
  );
}
