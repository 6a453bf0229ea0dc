// A patch is a JSON description of one write. The app overlays patches on cached records, and the
// server commits them to Firestore.

/** Creates a record. The server rejects the command if `path` exists. */
export function createRecord(path, fields) {
  return { operation: 'create', path, fields };
}

/** Creates or replaces a record. */
export function setRecord(path, fields) {
  return { operation: 'set', path, fields };
}

/**
 * Changes an existing record. Keys of `fields` may be dotted paths. `addTo` and `removeFrom` map an
 * array field to values; one patch may name a field in only one of the three.
 */
export function updateRecord(path, fields, { addTo = {}, removeFrom = {} } = {}) {
  return { operation: 'update', path, fields, addTo, removeFrom };
}

export function deleteRecord(path) {
  return { operation: 'delete', path };
}

/** Mutates `object`, and copies each nested object that it changes. */
function setNestedField(object, [key, ...remainingKeys], value) {
  object[key] = remainingKeys.length > 0 ? setNestedField({ ...object[key] }, remainingKeys, value) : value;
  return object;
}

function applyUpdate(record, { fields, addTo, removeFrom }) {
  const updated = { ...record };
  for (const [fieldPath, value] of Object.entries(fields)) {
    if (value !== undefined) setNestedField(updated, fieldPath.split('.'), value);
  }
  for (const [field, values] of Object.entries(addTo)) {
    updated[field] = [...new Set([...(updated[field] ?? []), ...values])];
  }
  for (const [field, values] of Object.entries(removeFrom)) {
    updated[field] = (updated[field] ?? []).filter((value) => !values.includes(value));
  }
  return updated;
}

/** Returns `record` after `patch`. `null` stands for a record that does not exist. */
export function applyPatch(record, patch) {
  if (patch.operation === 'delete') return null;
  if (patch.operation === 'update') return record ? applyUpdate(record, patch) : null;
  return { ...patch.fields, id: patch.path.split('/').pop() };
}
