import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { PickerButton } from '@/components/form/PickerButton';
import { TEMPLATE_NAMES } from '@/domain/document';
import { useStores } from '@/stores/StoresProvider';

import type { DocumentForm } from '../../hooks/useDocumentForm';

export function TemplateField({ form }: { form: DocumentForm }): ReactNode {
  const { draftTemplateStore } = useStores();
  const templateId = useWatch({ control: form.control, name: 'templateId' });

  useEffect(
    () => draftTemplateStore.subscribe((state) => form.setValue('templateId', state.templateId)),
    [draftTemplateStore, form],
  );

  function openTemplatePicker(): void {
    draftTemplateStore.setState({ templateId });
    router.navigate('/templates');
  }

  return (
    <PickerButton
      label="Template"
      valueText={TEMPLATE_NAMES[templateId]}
      icon="chevron-forward"
      onPress={openTemplatePicker}
    />
  );
}
