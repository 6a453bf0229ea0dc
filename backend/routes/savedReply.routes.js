export const savedReplyRoutes = [];
