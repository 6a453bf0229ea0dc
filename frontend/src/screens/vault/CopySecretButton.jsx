import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components';
import { useCopySecret } from './useSecret';

/** `field` is `secret` or `totp`. */
export function CopySecretButton({ entry, field = 'secret' }) {
  const { t } = useTranslation();
  const { isBusy, copy } = useCopySecret(entry, field);
  return (
    <IconButton
      icon={isBusy ? 'hourglass-outline' : 'copy-outline'}
      label={t(`vault.copy.${field}`, { title: entry.title })}
      disabled={isBusy}
      onPress={copy}
    />
  );
}
