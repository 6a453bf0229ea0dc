import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';
import { Input } from '../Input';
import { FieldFrame } from './FieldFrame';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };
const PROPS_BY_TYPE = {
  email: { ...VERBATIM, inputMode: 'email', icon: 'mail-outline' },
  password: { ...VERBATIM, icon: 'lock-closed-outline' },
  url: { ...VERBATIM, inputMode: 'url', icon: 'link-outline' },
  phone: { inputMode: 'tel', icon: 'call-outline' },
  decimal: { inputMode: 'decimal' },
  verbatim: VERBATIM,
};

/** `type` is `email`, `password`, `url`, `phone`, `decimal` or `verbatim`. Other props reach the Input. */
export function TextField({ form, name, label, hint, type, grow, ...props }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const [isRevealed, setIsRevealed] = useState(false);
  const revealButton = (
    <IconButton
      variant="plain"
      icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
      label={t(isRevealed ? 'common.hideTyping' : 'common.showTyping')}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message} grow={grow}>
      <Input
        {...PROPS_BY_TYPE[type]}
        ref={field.ref}
        label={label}
        value={field.value ?? ''}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        hasError={fieldState.invalid}
        secureTextEntry={type === 'password' && !isRevealed}
        trailing={type === 'password' ? revealButton : null}
        {...props}
      />
    </FieldFrame>
  );
}
