import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SAMPLE_MEMBER_ID } from '../../backend/domain/queries/defineQuery.js';
import { hasPermission, ROLES } from '../../backend/domain/roles.js';
import { loadSampleQueries } from '../../dev/indexes/queryCatalogue.js';
import { createFirestoreSource } from '../../frontend/src/services/firestoreSource.js';
import { isAllowed, startRulesEnvironment, WORKSPACE_ID } from './environment.js';

const { members, outsiders } = await startRulesEnvironment('queries');

function runQuery(db, queryJson, memberId) {
  const query = JSON.parse(queryJson.replaceAll(SAMPLE_MEMBER_ID, memberId));
  return new Promise((resolve, reject) => {
    function handleUpdate({ fromCache }) {
      if (!fromCache) resolve(unsubscribe());
    }
    const unsubscribe = createFirestoreSource(db, WORKSPACE_ID).listen(query, handleUpdate, reject);
  });
}

const appQueries = (await loadSampleQueries()).filter(({ query }) => query.permission);

for (const [index, { name, query }] of appQueries.entries()) {
  test(`the rules agree that ${name} (sample ${index}) needs ${query.permission}`, async () => {
    const queryJson = JSON.stringify(query);
    // A member who loses a permission may still read their own past records.
    const roles = ROLES.filter(
      (role) => hasPermission(role, query.permission) || !queryJson.includes(SAMPLE_MEMBER_ID),
    );
    const results = await Promise.all(
      roles.map((role) => isAllowed(runQuery(members[role], queryJson, role))),
    );

    assert.deepEqual(
      roles.filter((role, roleIndex) => results[roleIndex]),
      roles.filter((role) => hasPermission(role, query.permission)),
    );
    assert.equal(await isAllowed(runQuery(outsiders['a removed member'], queryJson, 'removed')), false);
  });
}
