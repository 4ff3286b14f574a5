import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { Button } from '../Button';
import { FormScrollView } from './FormScrollView';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';
import { useDialogs } from '../feedback/dialogContext';
import { showSuccessToast } from '../feedback/ToastOverlay';
import { BottomBar } from '../layout/BottomBar';
import { layoutStyles } from '../layout/layoutStyles';
import { Row } from '../layout/Row';

interface Deletion {
  title: string;
  message: string;
  deleteRecord: () => Promise<void>;
}

interface EditorFormProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** The noun in the toasts "… saved" and "… deleted". */
  subject: string;
  onSave: (output: Output) => Promise<void>;
  /** Adds a Delete button, which requests this confirmation first. */
  deletion?: Deletion | null;
  /** Replaces the default of closing the screen. */
  afterSave?: () => Promise<unknown>;
  children: ReactNode;
}

/** A full-screen form with Save and Delete below it, guarded against losing unsaved changes. */
export function EditorForm<Values extends FieldValues, Output>({
  form,
  subject,
  onSave,
  deletion,
  afterSave,
  children,
}: EditorFormProps<Values, Output>): ReactNode {
  const { isDirty } = useFormState({ control: form.control });
  const leaveScreen = useUnsavedChangesGuard(isDirty);
  const { requestConfirmation } = useDialogs();

  async function saveRecord(output: Output): Promise<void> {
    await onSave(output);
    showSuccessToast(`${subject} saved`);
    if (afterSave) await afterSave();
    else leaveScreen();
  }

  async function confirmDeletion({ deleteRecord, ...confirmation }: Deletion): Promise<void> {
    if (!(await requestConfirmation({ ...confirmation, confirmLabel: 'Delete', tone: 'danger' })))
      return;
    await deleteRecord();
    showSuccessToast(`${subject} deleted`);
    leaveScreen();
  }

  return (
    <>
      <FormScrollView control={form.control}>{children}</FormScrollView>
      <BottomBar>
        <Row wraps>
          {deletion && (
            <Button
              label="Delete"
              variant="tinted"
              tone="danger"
              failureTitle="Couldn’t delete"
              onPress={() => confirmDeletion(deletion)}
            />
          )}
          <Button
            label="Save"
            failureTitle="Couldn’t save"
            onPress={form.handleSubmit(saveRecord)}
            style={layoutStyles.grow}
          />
        </Row>
      </BottomBar>
    </>
  );
}
