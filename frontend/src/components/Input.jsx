import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View } from 'react-native';
import { defineStyles, useAppTheme } from '../context/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

/** A filled text box. `label` is its accessible name; forms use TextField, which also shows the label. */
export function Input({
  label,
  icon,
  trailing,
  hasError = false,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...props
}) {
  const styles = useInputStyles();
  const { colors, isDark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid, style]}>
      {icon && <Icon name={icon} size={18} color="textMuted" />}
      <TextInput
        {...props}
        aria-label={label}
        aria-invalid={hasError}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.textMuted}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[styles.input, props.multiline && styles.multiline, inputStyle]}
      />
      {trailing}
    </View>
  );
}

export function SearchInput({ label, value, onChangeText, ...props }) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      variant="plain"
      icon="close-circle"
      label={t('common.clear')}
      onPress={() => onChangeText('')}
    />
  );
  return (
    <Input
      icon="search"
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={value ? clearButton : null}
      {...props}
    />
  );
}

export const useInputStyles = defineStyles(({ colors }) => ({
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    borderRadius: 12,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 12,
    paddingRight: 12,
    fontSize: 15,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 112,
    textAlignVertical: 'top',
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
}));
