import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Notice } from '@/components/feedback/Notice';
import { FieldRow } from '@/components/form/FieldRow';
import { TextField } from '@/components/form/TextField';
import { Card } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { ValueRow } from '@/components/layout/ValueRow';
import { DOCUMENT_KIND_NAMES, type DocumentKind } from '@/domain/document';
import { LIMITS } from '@/domain/limits';
import { formatDocumentNumber, NUMBERING_FIELDS } from '@/domain/numbering';

import { ProfileForm, type ProfileControl } from '../components/ProfileForm';
import { createNumberingSchema } from '../validation/profileSchemas';

export function NumberingScreen(): ReactNode {
  return (
    <ProfileForm subject="Numbering" createSchema={createNumberingSchema}>
      {(control) => (
        <>
          <SequenceFields control={control} kind="invoice" />
          <SequenceFields control={control} kind="estimate" />
          <Notice message="Numbers that are already in use are skipped." />
        </>
      )}
    </ProfileForm>
  );
}

function SequenceFields({
  control,
  kind,
}: {
  control: ProfileControl;
  kind: DocumentKind;
}): ReactNode {
  const fields = NUMBERING_FIELDS[kind];
  const [prefix = '', sequence = ''] = useWatch({
    control,
    name: [fields.prefix, fields.sequence],
  });
  const kindName = DOCUMENT_KIND_NAMES[kind];
  return (
    <Section title={`${kindName}s`}>
      <Card>
        <FieldRow minimumFieldWidth={150}>
          <TextField
            control={control}
            name={fields.prefix}
            label={`${kindName} prefix`}
            content="code"
            lengthLimit={LIMITS.numberPrefixLength}
          />
          <TextField
            control={control}
            name={fields.sequence}
            label={`Next ${kind} number`}
            content="integer"
          />
        </FieldRow>
        {/^\d{1,9}$/.test(sequence) && (
          <ValueRow label="Looks like" value={formatDocumentNumber(prefix, Number(sequence))} />
        )}
      </Card>
    </Section>
  );
}
