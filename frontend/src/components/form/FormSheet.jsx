import { useFormState } from 'react-hook-form';
import { useDialogs } from '../../context/DialogProvider';
import { getDiscardPrompt } from '../../hooks/useSchemaForm';
import { Sheet } from '../Sheet';
import { SubmitButton } from './SubmitButton';

/** A Sheet for a short form. It closes after `onSubmit(values)` resolves, and asks before it loses input. */
export function FormSheet({ form, submitLabel, onSubmit, onClose, ...sheetProps }) {
  const dialogs = useDialogs();
  const { isDirty } = useFormState({ control: form.control });

  async function handleClose() {
    if (!isDirty || (await dialogs.confirm(getDiscardPrompt()))) onClose();
  }

  async function handleSubmit(values) {
    await onSubmit(values);
    onClose();
  }

  return (
    <Sheet
      {...sheetProps}
      onClose={handleClose}
      footer={<SubmitButton form={form} label={submitLabel} onSubmit={handleSubmit} />}
    />
  );
}
