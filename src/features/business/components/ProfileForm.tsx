import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { QueryContent } from '@/components/feedback/QueryContent';
import { EditorForm } from '@/components/form/EditorForm';
import type { FormControl } from '@/components/form/fieldProps';
import type { BusinessProfile } from '@/domain/business';
import type { DecimalSeparator } from '@/domain/decimal';
import { useStorageMutation } from '@/hooks/useStorageMutation';
import { useServices } from '@/services/ServicesContext';
import { updateProfile } from '@/storage/repositories/profileRepository';

import { useProfile } from '../hooks/useProfile';
import {
  toProfileFormValues,
  type ProfileFormValues,
  type ProfileSchema,
} from '../validation/profileSchemas';

export type ProfileControl = FormControl<Partial<ProfileFormValues>>;

interface ProfileFormProps {
  subject: string;
  createSchema: (separator: DecimalSeparator) => ProfileSchema;
  afterSave?: () => Promise<unknown>;
  children: (control: ProfileControl) => ReactNode;
}

/** Edits the part of the business profile that `createSchema` covers. */
export function ProfileForm(props: ProfileFormProps): ReactNode {
  const profileQuery = useProfile();
  return (
    <QueryContent query={profileQuery}>
      {(profile) => <LoadedProfileForm {...props} profile={profile} />}
    </QueryContent>
  );
}

function LoadedProfileForm({
  profile,
  createSchema,
  children,
  ...editorProps
}: ProfileFormProps & { profile: BusinessProfile }): ReactNode {
  const { decimalSeparator } = useServices().locale;
  const saveChanges = useStorageMutation(updateProfile);
  const form = useForm({
    resolver: zodResolver(createSchema(decimalSeparator)),
    defaultValues: toProfileFormValues(profile, decimalSeparator),
  });
  return (
    <EditorForm {...editorProps} form={form} onSave={saveChanges}>
      {children(form.control)}
    </EditorForm>
  );
}
