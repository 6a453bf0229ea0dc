import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useDialogs } from '../../context/DialogProvider';
import { getDiscardPrompt } from '../../hooks/useSchemaForm';
import { navigateBack } from '../../utils/navigation';
import { Screen } from '../Screen';
import { SubmitButton } from './SubmitButton';

/**
 * A Screen for a form, which asks before it loses what was typed. After `onSubmit(values)` resolves, it
 * calls `onSaved(result)`, which by default goes back. `footer` sits above the main button, which also
 * receives `submitProps`. A form that `isAutosaved` keeps a draft, so leaving it asks nothing.
 */
export function FormScreen({
  form,
  submitLabel,
  onSubmit,
  onSaved = navigateBack,
  isAutosaved = false,
  footer,
  submitProps,
  ...screenProps
}) {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const { isDirty } = useFormState({ control: form.control });
  const [saved, setSaved] = useState(null);
  const handleSaved = useEffectEvent(onSaved);

  usePreventRemove(isDirty && !saved && !isAutosaved, async ({ data }) => {
    if (await dialogs.confirm(getDiscardPrompt())) navigation.dispatch(data.action);
  });

  // Navigation waits for the render in which the guard above is off.
  useEffect(() => {
    if (saved) handleSaved(saved.result);
  }, [saved]);

  async function handleSubmit(values) {
    if (!saved) setSaved({ result: await onSubmit(values) });
  }

  return (
    <Screen
      {...screenProps}
      footer={
        <>
          {footer}
          <SubmitButton
            hasFieldSummary
            form={form}
            label={submitLabel}
            onSubmit={handleSubmit}
            {...submitProps}
          />
        </>
      }
    />
  );
}
