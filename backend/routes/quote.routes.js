export const quoteRoutes = [];
