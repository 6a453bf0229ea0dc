// Record paths are relative to the workspace, such as `tickets/t1/messages/m1`.

/** The record path of the workspace document itself. */
export const WORKSPACE_PATH = 'workspace/current';

export function toFirestorePath(workspaceId, path) {
  return path === WORKSPACE_PATH ? `workspaces/${workspaceId}` : `workspaces/${workspaceId}/${path}`;
}

export function splitPath(path) {
  const separatorIndex = path.lastIndexOf('/');
  return { collection: path.slice(0, separatorIndex), id: path.slice(separatorIndex + 1) };
}
