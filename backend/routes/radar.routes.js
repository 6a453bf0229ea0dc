export const radarRoutes = [];
