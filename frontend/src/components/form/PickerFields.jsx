import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDate, formatTime } from '../../utils/format';
import { DatePicker, TimePicker } from '../DateTimePickers';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { useInputStyles } from '../Input';
import { RowGroup, SwitchRow } from '../ListRow';
import { OptionSheet } from '../OptionSheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame } from './FieldFrame';

/**
 * A field whose value comes from `renderPicker({ title, value, onSelect, onClose })`. `isClearable` adds
 * a button that sets it to `null`.
 */
export function PickerField({
  form,
  name,
  label,
  hint,
  icon,
  placeholder,
  grow,
  disabled,
  isClearable,
  formatValue,
  renderPicker,
  onChange,
}) {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  const { field, fieldState } = useController({ control: form.control, name });
  const [isOpen, setIsOpen] = useState(false);
  const valueText = formatValue(field.value);
  const shownText = valueText || (placeholder ?? t('common.choose'));

  function handleSelect(value) {
    field.onChange(value);
    onChange?.(value);
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message} grow={grow}>
      <View style={[inputStyles.box, fieldState.invalid && inputStyles.invalid]}>
        <Touchable
          aria-label={`${label}: ${shownText}`}
          disabled={disabled}
          onPress={() => setIsOpen(true)}
          style={styles.button}
        >
          {icon && <Icon name={icon} size={18} color="textMuted" />}
          <Text color={valueText ? 'text' : 'textMuted'} numberOfLines={2} style={styles.value}>
            {shownText}
          </Text>
          <Icon name="chevron-down" size={16} color="textMuted" />
        </Touchable>
        {isClearable && Boolean(valueText) && (
          <IconButton
            variant="plain"
            icon="close-circle"
            label={t('common.clearField', { label })}
            onPress={() => handleSelect(null)}
          />
        )}
      </View>
      {isOpen &&
        renderPicker({
          title: label,
          value: field.value,
          onSelect: handleSelect,
          onClose: () => setIsOpen(false),
        })}
    </FieldFrame>
  );
}

export function SelectField({ options, isMultiple = false, ...props }) {
  function formatValue(value) {
    const values = isMultiple ? value : [value];
    return options
      .filter((option) => values.includes(option.value))
      .map(({ label }) => label)
      .join(', ');
  }

  return (
    <PickerField
      {...props}
      formatValue={formatValue}
      renderPicker={(picker) => <OptionSheet {...picker} options={options} isMultiple={isMultiple} />}
    />
  );
}

export function DateField({ minDate, maxDate, ...props }) {
  return (
    <PickerField
      icon="calendar-outline"
      {...props}
      formatValue={(date) => date && formatDate(date)}
      renderPicker={(picker) => <DatePicker {...picker} minDate={minDate} maxDate={maxDate} />}
    />
  );
}

export function TimeField(props) {
  return (
    <PickerField
      icon="time-outline"
      {...props}
      formatValue={(clockTime) => clockTime && formatTime(clockTime)}
      renderPicker={(picker) => <TimePicker {...picker} />}
    />
  );
}

export function SwitchField({ form, name, ...props }) {
  const { field } = useController({ control: form.control, name });
  return (
    <RowGroup>
      <SwitchRow {...props} value={field.value} onChange={field.onChange} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: 45, flexDirection: 'row', alignItems: 'center', gap: 8, paddingRight: 12 },
  value: { flex: 1 },
});
