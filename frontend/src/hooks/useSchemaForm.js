import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useForm } from 'react-hook-form';
import { getErrorMessage } from '../utils/errorMessage';

/** A react-hook-form validated by a zod `schema`, normally that of the command it submits. */
export function useSchemaForm(schema, defaultValues) {
  return useForm({ resolver: zodResolver(schema), defaultValues });
}

/**
 * Returns a press handler that validates `form` and calls `onSubmit(values)`. What `onSubmit` throws is
 * shown on the field that it names, or else as the form's `root` error.
 */
export function createSubmitHandler(form, onSubmit) {
  async function submitValues(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      const isFieldError = error.field && form.getValues(error.field) !== undefined;
      form.setError(isFieldError ? error.field : 'root', { message: getErrorMessage(error) });
    }
  }
  return () => form.handleSubmit(submitValues)();
}

export function getDiscardPrompt() {
  return {
    title: t('form.discardTitle'),
    message: t('form.discardMessage'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('form.keepEditing'),
    isDestructive: true,
  };
}
