import { Column } from '../Stack';
import { Text } from '../Text';

/** A field's label above its control, and its `error` or `hint` beneath. */
export function FieldFrame({ label, hint, error, grow, children }) {
  return (
    <Column gap={6} grow={grow}>
      <Text aria-hidden variant="overline" color="textSecondary">
        {label}
      </Text>
      {children}
      {Boolean(error || hint) && (
        <Text role={error ? 'alert' : undefined} variant="small" color={error ? 'danger' : 'textMuted'}>
          {error || hint}
        </Text>
      )}
    </Column>
  );
}
