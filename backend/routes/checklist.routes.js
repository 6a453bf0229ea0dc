export const checklistRoutes = [];
