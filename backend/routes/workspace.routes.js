export const workspaceRoutes = [];
