export const assetRoutes = [];
