import type { ReactNode } from 'react';

import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { Card } from '@/components/layout/Card';
import { LIMITS } from '@/domain/limits';

import { listRegionOptions } from '../regionOptions';
import { ImageField } from './ImageField';
import type { ProfileControl } from './ProfileForm';

export function BusinessDetailsFields({ control }: { control: ProfileControl }): ReactNode {
  return (
    <>
      <Card>
        <TextField
          control={control}
          name="name"
          label="Business name"
          content="name"
          lengthLimit={LIMITS.nameLength}
        />
        <TextField
          control={control}
          name="address"
          label="Address"
          content="address"
          lengthLimit={LIMITS.addressLength}
        />
        <SelectField
          control={control}
          name="regionCode"
          label="Country"
          options={listRegionOptions()}
          hint="Sets how dates and numbers print."
        />
        <TextField
          control={control}
          name="email"
          label="Email"
          content="email"
          lengthLimit={LIMITS.emailLength}
        />
        <TextField
          control={control}
          name="phone"
          label="Phone"
          content="phone"
          lengthLimit={LIMITS.identifierLength}
        />
        <TextField
          control={control}
          name="taxId"
          label="Tax ID"
          content="code"
          lengthLimit={LIMITS.identifierLength}
        />
      </Card>
      <Card>
        <ImageField
          control={control}
          name="logoPath"
          label="Logo"
          hint="Prints at the top of the first page."
        />
        <ImageField
          control={control}
          name="signaturePath"
          label="Signature"
          hint="Prints at the end. Dark ink on white works best."
        />
      </Card>
    </>
  );
}
