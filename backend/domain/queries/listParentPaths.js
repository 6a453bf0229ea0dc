const REFERENCE_FIELD_SUFFIX = /Ids?$/;

/**
 * Returns the paths of the records that every match of `query` belongs to: the owner of its subcollection,
 * and each record that a filter such as `clientId == …` names.
 */
export function listParentPaths({ collection, where }) {
  const referencedPaths = where
    .filter(
      ([field, operator, value]) =>
        REFERENCE_FIELD_SUFFIX.test(field) && ['==', 'array-contains'].includes(operator) && value,
    )
    .map(([field, , id]) => `${field.replace(REFERENCE_FIELD_SUFFIX, 's')}/${id}`);
  const ownerPath = collection.split('/').slice(0, -1).join('/');
  return ownerPath ? [ownerPath, ...referencedPaths] : referencedPaths;
}
