export function listMemberAlerts(workspace, memberKey) {
  return workspace.list(`members/${workspace.members[memberKey].id}/alerts`);
}

/** Oldest first. */
export async function listAlertTitles(workspace, memberKey = 'sales') {
  const alerts = await listMemberAlerts(workspace, memberKey);
  return alerts.toSorted((left, right) => left.createdAt - right.createdAt).map(({ title }) => title);
}
