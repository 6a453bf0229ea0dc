import { t } from 'i18next';
import { get, set, useForm } from 'react-hook-form';
import { getErrorMessage } from '../utils/errorMessage';

// Holds an issue that names no field. react-hook-form ignores a resolver's `root` error, and would submit.
export const FORM_ERROR_NAME = 'wholeForm';

// @hookform/resolvers is not used: its CommonJS build puts a second react-hook-form in the bundle.
function validateValues(schema, values) {
  const result = schema.safeParse(values);
  if (result.success) return { values: result.data, errors: {} };
  const errors = {};
  for (const { path, code, message } of result.error.issues) {
    const fieldName = path.join('.') || FORM_ERROR_NAME;
    if (!get(errors, fieldName)) set(errors, fieldName, { type: code, message });
  }
  return { values: {}, errors };
}

/** A react-hook-form validated by a zod `schema`, normally that of the command it submits. */
export function useSchemaForm(schema, defaultValues) {
  return useForm({ resolver: (values) => validateValues(schema, values), defaultValues });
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
