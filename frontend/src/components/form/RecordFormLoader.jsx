import { useLocalSearchParams } from 'expo-router';
import { useRecord } from '../../hooks/useRecord';
import { RoleGate } from '../RoleGate';
import { StateScreen } from '../Screen';

/** Renders `Form` with the `record` that the route's `id` names, or with `null` on a route that has no id. */
export function RecordFormLoader({ title, permission, collection, Form }) {
  const { id } = useLocalSearchParams();
  const { record, ...result } = useRecord(id ? `${collection}/${id}` : null);
  return (
    <RoleGate permission={permission} title={title}>
      {id && !record ? <StateScreen title={title} result={result} /> : <Form record={record} />}
    </RoleGate>
  );
}
