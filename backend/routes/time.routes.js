export const timeRoutes = [];
