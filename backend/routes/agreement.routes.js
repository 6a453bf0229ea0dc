export const agreementRoutes = [];
