import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Notice } from '@/components/feedback/Notice';
import { hasSameBusinessDetails, type BusinessProfile } from '@/domain/business';
import type { BillingDocument } from '@/domain/document';

import type { DocumentForm } from '../../hooks/useDocumentForm';

interface OutdatedBusinessNoticeProps {
  form: DocumentForm;
  document: BillingDocument;
  profile: BusinessProfile;
}

export function OutdatedBusinessNotice({
  form,
  document,
  profile,
}: OutdatedBusinessNoticeProps): ReactNode {
  const { value: refreshesBusiness, onChange } = useController({
    control: form.control,
    name: 'refreshesBusiness',
  }).field;
  const { kind, businessSnapshot } = document;
  // A snapshot without a name takes the current profile without being asked.
  if (businessSnapshot.name === '' || hasSameBusinessDetails(businessSnapshot, profile))
    return null;

  return refreshesBusiness ? (
    <Notice
      message={`This ${kind} takes your current business details when you save it.`}
      actions={[{ label: 'Keep the old details', onPress: () => onChange(false) }]}
    />
  ) : (
    <Notice
      message={`Your business details have changed since this ${kind} was made.`}
      actions={[{ label: 'Use current details', onPress: () => onChange(true) }]}
    />
  );
}
