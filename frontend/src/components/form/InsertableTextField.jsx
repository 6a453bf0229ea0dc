import { useImperativeHandle } from 'react';
import { useController } from 'react-hook-form';
import { TextField } from './TextField';
import { useTextInsertion } from '../../hooks/useTextInsertion';

/** A multiline TextField whose `ref` has `insertText(text)`, which inserts at the cursor. */
export function InsertableTextField({ ref, onEdit, ...props }) {
  const { field } = useController({ control: props.form.control, name: props.name });
  const { inputProps, insertText } = useTextInsertion(field.value, (text) => {
    field.onChange(text);
    onEdit?.();
  });
  useImperativeHandle(ref, () => ({ insertText }));
  return <TextField multiline scrollEnabled={false} {...props} {...inputProps} />;
}
