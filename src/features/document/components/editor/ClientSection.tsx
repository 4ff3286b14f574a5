import { useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { TypeAheadField } from '@/components/form/TypeAheadField';
import { Card } from '@/components/layout/Card';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { Row } from '@/components/layout/Row';
import { Section } from '@/components/layout/Section';
import type { Client } from '@/domain/client';
import { LIMITS } from '@/domain/limits';
import { ClientSuggestions } from '@/features/client/components/ClientSuggestions';

import { ClientSummary } from './ClientSummary';
import { toClientFields } from '../../documentDraft';
import {
  setDraftFields,
  updateDefaultDeadline,
  type DocumentForm,
} from '../../hooks/useDocumentForm';
import type { EditorData } from '../../hooks/useEditorData';

const CLIENT_FIELD_NAMES = ['clientName', 'clientEmail', 'clientAddress', 'clientTaxId'] as const;
const NAME_FIELD_PROPS = {
  name: 'clientName',
  label: 'Client name',
  content: 'name',
  lengthLimit: LIMITS.nameLength,
} as const;

interface ClientFieldsProps {
  form: DocumentForm;
  data: EditorData;
}

function setClient({ form, data: { profile } }: ClientFieldsProps, client: Client | null): void {
  setDraftFields(form, {
    ...toClientFields(client),
    clientId: client?.id ?? null,
    clientTermsDays: client?.defaultTermsDays ?? null,
    createsClient: false,
    language: client?.language ?? profile.defaultLanguage,
  });
  // The reference is the previous client's, and it is out of sight under "More options".
  if (client === null) form.setValue('clientReference', '');
  updateDefaultDeadline(form, profile);
}

export function ClientSection(props: ClientFieldsProps): ReactNode {
  const clientId = useWatch({ control: props.form.control, name: 'clientId' });
  return (
    <Section title="Client">
      <Card>{clientId === null ? <TypedClient {...props} /> : <SavedClient {...props} />}</Card>
    </Section>
  );
}

function TypedClient(props: ClientFieldsProps): ReactNode {
  const { form } = props;
  const hasText = useWatch({
    control: form.control,
    name: CLIENT_FIELD_NAMES,
    compute: (values) => values.some(Boolean),
  });
  return (
    <>
      <TypeAheadField
        {...NAME_FIELD_PROPS}
        control={form.control}
        placeholder="Pick or type a name"
        renderSuggestions={(text) => (
          <ClientSuggestions
            text={text}
            onPick={(client) => setClient(props, client)}
            onCreate={() => form.setValue('createsClient', true)}
          />
        )}
      />
      {hasText && (
        <>
          <ClientDetailFields form={form} />
          <SwitchField control={form.control} name="createsClient" label="Save to my clients" />
        </>
      )}
    </>
  );
}

function SavedClient(props: ClientFieldsProps): ReactNode {
  const { form, data } = props;
  const [isEditing, setIsEditing] = useState(false);
  const { errors } = useFormState({ control: form.control, name: CLIENT_FIELD_NAMES });
  if (!isEditing && CLIENT_FIELD_NAMES.some((name) => errors[name])) setIsEditing(true);
  return (
    <>
      {isEditing ? (
        <>
          <TextField
            {...NAME_FIELD_PROPS}
            control={form.control}
            hint={`Changes apply to this ${data.unchangedDraft.kind} only.`}
          />
          <ClientDetailFields form={form} />
        </>
      ) : (
        <ClientSummary form={form} currentClient={data.client} />
      )}
      <Row wraps gap="sm">
        {!isEditing && (
          <Button
            label="Edit"
            variant="tinted"
            onPress={() => setIsEditing(true)}
            style={layoutStyles.grow}
          />
        )}
        <Button
          label="Change client"
          variant="tinted"
          onPress={() => setClient(props, null)}
          style={layoutStyles.grow}
        />
      </Row>
    </>
  );
}

function ClientDetailFields({ form: { control } }: { form: DocumentForm }): ReactNode {
  return (
    <>
      <TextField
        control={control}
        name="clientEmail"
        label="Email"
        content="email"
        lengthLimit={LIMITS.emailLength}
      />
      <TextField
        control={control}
        name="clientAddress"
        label="Address"
        content="address"
        lengthLimit={LIMITS.addressLength}
      />
      <TextField
        control={control}
        name="clientTaxId"
        label="Tax ID"
        content="code"
        lengthLimit={LIMITS.identifierLength}
      />
    </>
  );
}
