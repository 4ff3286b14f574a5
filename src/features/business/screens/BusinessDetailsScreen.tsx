import type { ReactNode } from 'react';

import { BusinessDetailsFields } from '../components/BusinessDetailsFields';
import { ProfileForm } from '../components/ProfileForm';
import { createBusinessDetailsSchema } from '../validation/profileSchemas';

export function BusinessDetailsScreen(): ReactNode {
  return (
    <ProfileForm subject="Business profile" createSchema={createBusinessDetailsSchema}>
      {(control) => <BusinessDetailsFields control={control} />}
    </ProfileForm>
  );
}
