import { router } from 'expo-router';
import { ListRow } from '../../components';

/** A row that opens the client that `record` belongs to. */
export function ClientLinkRow({ record: { clientId, clientName }, hint }) {
  return (
    <ListRow
      icon="business"
      tone="blue"
      label={clientName}
      hint={hint}
      onPress={() => router.push(`/client/${clientId}`)}
    />
  );
}
