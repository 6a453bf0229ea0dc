import { useState } from 'react';
import { StateScreen } from '../../../components';
import { useEditedOutboxItem } from '../../../hooks/useEditedOutboxItem';
import { useRecord } from '../../../hooks/useRecord';

/**
 * Renders `renderForm(source)` once the record at `path` has loaded; a `path` of `null` needs none. `source`
 * never changes afterwards, so the form stays open when someone else deletes the record.
 */
export function SourceRecordLoader({ path, title, renderForm }) {
  const result = useRecord(path);
  const item = useEditedOutboxItem();
  const [source, setSource] = useState(result.record ?? item?.input ?? null);
  if (!source && result.record) setSource(result.record);
  return path && !source ? <StateScreen title={title} result={result} /> : renderForm(source);
}
