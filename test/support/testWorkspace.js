import { randomUUID } from 'node:crypto';
import { buildWorkspace } from '../../backend/domain/workspace.js';
import { createWorkspaceDriver } from '../../dev/workspaceDriver.js';

const MEMBER_NAMES = {
  owner: 'Olive Owens',
  admin: 'Adam Archer',
  lead: 'Lena Lowe',
  tech: 'Tess Turner',
  tech2: 'Tom Tanaka',
  sales: 'Sam Silva',
  viewer: 'Vera Vance',
};

export const DESK_ADDRESS = 'desk@msp.example';

/** Creates an empty workspace with a member for each key of MEMBER_NAMES, and returns its driver. */
export function createTestWorkspace(services, workspaceFields = {}) {
  const workspaceId = `test-${randomUUID().slice(0, 8)}`;
  const members = Object.fromEntries(
    Object.entries(MEMBER_NAMES).map(([key, name]) => [
      key,
      {
        id: `${workspaceId}-${key}`,
        name,
        role: key.replace(/\d$/, ''),
        email: `${key}@${workspaceId}.example`,
        password: randomUUID(),
      },
    ]),
  );
  const fields = {
    ...buildWorkspace({ name: 'Test MSP', deskAddress: DESK_ADDRESS, timeZone: 'UTC' }),
    ...workspaceFields,
  };
  return createWorkspaceDriver({ services, workspaceId, fields, members });
}
