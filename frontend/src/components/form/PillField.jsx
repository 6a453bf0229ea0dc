import { useController } from 'react-hook-form';
import { Pill } from '../Pills';
import { Row } from '../Stack';
import { FieldFrame } from './FieldFrame';

/** A single choice that takes one tap. `options` are `{ value, label }`. */
export function PillField({ form, name, label, options }) {
  const { field } = useController({ control: form.control, name });
  return (
    <FieldFrame label={label}>
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Pill
            key={option.label}
            role="radio"
            aria-checked={option.value === field.value}
            isSelected={option.value === field.value}
            label={option.label}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
