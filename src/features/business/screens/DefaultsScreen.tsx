import type { ReactNode } from 'react';

import { CurrencyField } from '@/components/form/CurrencyField';
import { LANGUAGE_OPTIONS } from '@/components/form/languageOptions';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { Card } from '@/components/layout/Card';
import { LIMITS } from '@/domain/limits';

import { ProfileForm } from '../components/ProfileForm';
import { createDefaultsSchema } from '../validation/profileSchemas';

const PAPER_OPTIONS = [
  { value: 'a4', label: 'A4' },
  { value: 'letter', label: 'US Letter' },
];

export function DefaultsScreen(): ReactNode {
  return (
    <ProfileForm subject="Defaults" createSchema={createDefaultsSchema}>
      {(control) => (
        <>
          <Card>
            <CurrencyField control={control} name="defaultCurrency" label="Currency" />
            <TextField
              control={control}
              name="defaultTermsDays"
              label="Payment terms (days)"
              content="integer"
              hint="0 means due on the issue date."
            />
            <SelectField
              control={control}
              name="defaultLanguage"
              label="Document language"
              options={LANGUAGE_OPTIONS}
            />
            <TextField
              control={control}
              name="defaultNotes"
              label="Notes"
              content="paragraph"
              lengthLimit={LIMITS.notesLength}
              hint="Each new invoice and estimate starts with these."
            />
          </Card>
          <Card>
            <SelectField
              control={control}
              name="paperSize"
              label="Paper size"
              options={PAPER_OPTIONS}
              hint="Applies to every PDF, old and new."
            />
          </Card>
        </>
      )}
    </ProfileForm>
  );
}
