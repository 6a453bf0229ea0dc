import { useEffect } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Button, Column, FieldFrame } from '../../../components';
import { LIST_GAP } from '../../../config/theme';

/** Frames the items of the array field `name` with its label, its own error and a button that adds one. */
export function FieldArrayFrame({ form, name, label, addLabel, maxCount, limitMessage, onAdd, children }) {
  const error = useFormState({ control: form.control, name }).errors[name];
  const itemsJson = useWatch({ control: form.control, name, compute: (items) => JSON.stringify(items) });

  // react-hook-form revalidates only the edited input, but an error such as a repeated address spans items.
  useEffect(() => {
    if (form.getFieldState(name).invalid) form.trigger(name);
  }, [form, name, itemsJson]);

  function handleAdd() {
    const itemCount = form.getValues(name).length;
    if (itemCount === 0) form.clearErrors(name);
    if (itemCount < maxCount) onAdd();
    else form.setError(`${name}.root`, { message: limitMessage });
  }

  return (
    <FieldFrame label={label} error={error?.root?.message ?? error?.message}>
      <Column gap={LIST_GAP}>
        {children}
        <Button variant="secondary" icon="add" label={addLabel} onPress={handleAdd} />
      </Column>
    </FieldFrame>
  );
}
