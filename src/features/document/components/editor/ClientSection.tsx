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
import { LIMITS } from '@/domain/limits';
import { ClientSuggestions } from '@/features/client/components/ClientSuggestions';

import { ClientSummary } from './ClientSummary';
import { useClientSelection, type ClientSelection } from '../../hooks/useClientSelection';
import type { DocumentForm } from '../../hooks/useDocumentForm';
import type { EditorData } from '../../hooks/useEditorData';

const CLIENT_FIELD_NAMES = ['clientName', 'clientEmail', 'clientAddress', 'clientTaxId'] as const;
const NAME_FIELD_PROPS = {
  name: 'clientName',
  label: 'Client name',
  content: 'name',
  lengthLimit: LIMITS.nameLength,
} as const;

interface ClientSectionProps {
  form: DocumentForm;
  data: EditorData;
}

interface ClientFieldsProps extends ClientSectionProps {
  selection: ClientSelection;
}

export function ClientSection({ form, data }: ClientSectionProps): ReactNode {
  const clientId = useWatch({ control: form.control, name: 'clientId' });
  const selection = useClientSelection(form, data.profile);
  const ClientFields = clientId === null ? TypedClient : SavedClient;
  return (
    <Section title="Client">
      <Card>
        <ClientFields form={form} data={data} selection={selection} />
      </Card>
    </Section>
  );
}

function TypedClient({ form, selection }: ClientFieldsProps): ReactNode {
  const { clearedClientName } = selection;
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
        autoFocus={clearedClientName !== undefined}
        onLeave={selection.selectClientByTypedName}
        renderSuggestions={(text) => (
          <ClientSuggestions
            text={text}
            onPick={selection.selectClient}
            onCreate={() => form.setValue('createsClient', true)}
          />
        )}
      />
      {clearedClientName ? (
        <Button
          label={`Keep ${clearedClientName}`}
          variant="ghost"
          onPress={selection.restoreClearedClient}
        />
      ) : null}
      {hasText && (
        <>
          <ClientDetailFields form={form} />
          <SwitchField control={form.control} name="createsClient" label="Save to my clients" />
        </>
      )}
    </>
  );
}

function SavedClient({ form, data, selection }: ClientFieldsProps): ReactNode {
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
          onPress={selection.clearClient}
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
