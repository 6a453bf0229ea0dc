export const noteRoutes = [];
