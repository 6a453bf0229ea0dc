import { emailSchema } from '@rovedesk/backend/domain/schemas.js';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { Column, Pill, Row, Text } from '../../components';
import { useInputStyles } from '../../components/Input';
import { TOUCH_TARGET } from '../../config/theme';
import { useAppTheme } from '../../context/theme';
import { joinAddresses, splitAddresses } from '../../services/replyDrafts';
import { RecipientSuggestions } from './RecipientSuggestions';

// A separator, or a space after an address, ends an entry. Other spaces belong to a name being looked up.
const ENTRY_END_PATTERN = /[,;\n>]|@\S+ $/;

/** Addresses as removable chips. The value is comma-separated, and ends with the entry being typed. */
export function RecipientField({ form, name, label, ticketId, autoFocus }) {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  const { colors, isDark } = useAppTheme();
  const { field, fieldState } = useController({ control: form.control, name });
  const addresses = field.value.split(',');
  const partialAddress = addresses.pop();

  function addAddresses(text) {
    field.onChange(joinAddresses(splitAddresses(joinAddresses(addresses, text))));
  }

  function removeAddress(address) {
    const remainingAddresses = addresses.filter((other) => other !== address);
    field.onChange(joinAddresses(remainingAddresses, partialAddress));
  }

  function handleChangeText(text) {
    if (ENTRY_END_PATTERN.test(text)) addAddresses(text);
    else field.onChange(joinAddresses(addresses, text));
  }

  return (
    <Column style={styles.field}>
      <Row align="flex-start">
        <Text
          aria-hidden
          variant="overline"
          color={fieldState.invalid ? 'danger' : 'textSecondary'}
          style={styles.label}
        >
          {label}
        </Text>
        <Row grow wrap style={{ rowGap: 0 }}>
          {addresses.map((address) => (
            <Pill
              key={address}
              label={address}
              icon={emailSchema.safeParse(address).success ? undefined : 'alert-circle'}
              trailingIcon="close"
              aria-label={t('composer.removeItem', { name: address })}
              onPress={() => removeAddress(address)}
            />
          ))}
          <TextInput
            ref={field.ref}
            aria-label={label}
            aria-invalid={fieldState.invalid}
            autoFocus={autoFocus}
            autoCapitalize="none"
            autoCorrect={false}
            inputMode="email"
            submitBehavior="submit"
            keyboardAppearance={isDark ? 'dark' : 'light'}
            placeholder={t(addresses.length === 0 ? 'composer.recipientPlaceholder' : 'common.add')}
            placeholderTextColor={colors.textMuted}
            value={partialAddress}
            onChangeText={handleChangeText}
            onSubmitEditing={() => addAddresses(partialAddress)}
            style={[inputStyles.input, styles.input, Boolean(partialAddress) && styles.activeInput]}
          />
        </Row>
      </Row>
      {fieldState.error && (
        <Text role="alert" variant="small" color="danger" style={styles.footer}>
          {fieldState.error.message}
        </Text>
      )}
      {Boolean(partialAddress.trim()) && (
        <Column style={styles.footer}>
          <RecipientSuggestions
            ticketId={ticketId}
            filter={partialAddress}
            excludedAddresses={form.getValues(['to', 'cc']).flatMap(splitAddresses)}
            onSelect={addAddresses}
          />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: 14, paddingVertical: 2 },
  label: { minWidth: 24, paddingTop: 14 },
  input: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, paddingRight: 0 },
  activeInput: { minWidth: 180 },
  footer: { paddingBottom: 8 },
});
