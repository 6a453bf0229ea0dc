export const contractRoutes = [];
