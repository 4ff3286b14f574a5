import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { CurrencyField } from '@/components/form/CurrencyField';
import { DATE_INPUT_WIDTH, DateInput } from '@/components/form/DateInput';
import { FieldRow } from '@/components/form/FieldRow';
import { TextField } from '@/components/form/TextField';
import { Card } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import type { BusinessProfile } from '@/domain/business';
import type { CalendarDate } from '@/domain/calendarDate';
import { LIMITS } from '@/domain/limits';

import { MoreOptions } from './MoreOptions';
import { TemplateField } from './TemplateField';
import {
  setDraftFields,
  updateDefaultDeadline,
  type DocumentForm,
} from '../../hooks/useDocumentForm';

interface DetailsSectionProps {
  form: DocumentForm;
  profile: BusinessProfile;
  isCurrencyLocked: boolean;
}

export function DetailsSection({
  form,
  profile,
  isCurrencyLocked,
}: DetailsSectionProps): ReactNode {
  const { control } = form;
  const [kind, issueDate] = useWatch({ control, name: ['kind', 'issueDate'] });
  const deadlineController = useController({ control, name: 'deadline' });

  function setIssueDate(date: CalendarDate): void {
    form.setValue('issueDate', date);
    updateDefaultDeadline(form, profile);
  }

  return (
    <Section title="Details">
      <Card>
        <TextField
          control={control}
          name="number"
          label="Number"
          content="code"
          lengthLimit={LIMITS.documentNumberLength}
        />
        <FieldRow minimumFieldWidth={DATE_INPUT_WIDTH}>
          <DateInput label="Issue date" value={issueDate} onChange={setIssueDate} />
          <DateInput
            label={kind === 'invoice' ? 'Due date' : 'Valid until'}
            value={deadlineController.field.value}
            minimumDate={issueDate}
            error={deadlineController.fieldState.error?.message}
            onChange={(deadline) => setDraftFields(form, { deadline, isDeadlineCustom: true })}
          />
        </FieldRow>
        <FieldRow minimumFieldWidth={130}>
          <CurrencyField
            control={control}
            name="currency"
            label="Currency"
            isDisabled={isCurrencyLocked}
            hint={isCurrencyLocked ? 'Locked by a payment.' : undefined}
          />
          <TemplateField form={form} />
        </FieldRow>
        <MoreOptions form={form} />
      </Card>
    </Section>
  );
}
