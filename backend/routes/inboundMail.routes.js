export const inboundMailRoutes = [];
