import { router } from 'expo-router';
import { ActionRow } from '../../components';
import { CopySecretButton } from './CopySecretButton';

/** A vault entry on another record's screen: it opens the entry, and copies its password in place. */
export function PasswordRow({ entry }) {
  return (
    <ActionRow
      icon="key"
      tone="amber"
      label={entry.title}
      hint={entry.username}
      buttons={<CopySecretButton entry={entry} />}
      onPress={() => router.push(`/passwords/${entry.id}`)}
    />
  );
}
