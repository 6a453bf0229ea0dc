import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { useDialogs } from '../../context/DialogProvider';
import { getDiscardPrompt } from '../../hooks/useSchemaForm';
import { navigateBack } from '../../utils/navigation';
import { Screen } from '../Screen';
import { SubmitButton } from './SubmitButton';

/** Calls `callback` now, or when the screen of `navigation` next has focus. */
function runWhenFocused(navigation, callback) {
  if (navigation.isFocused()) {
    callback();
    return;
  }
  const removeListener = navigation.addListener('focus', () => {
    removeListener();
    callback();
  });
}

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
  // A ref, so that leaving needs no further render of the form.
  const isSavedRef = useRef(false);

  usePreventRemove(isDirty && !isAutosaved, async ({ data }) => {
    if (isSavedRef.current || (await dialogs.confirm(getDiscardPrompt()))) navigation.dispatch(data.action);
  });

  async function handleSubmit(values) {
    if (isSavedRef.current) return;
    const result = await onSubmit(values);
    isSavedRef.current = true;
    // A tapped alert can cover the form during a slow save, and `onSaved` would then close that screen.
    runWhenFocused(navigation, () => onSaved(result));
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
