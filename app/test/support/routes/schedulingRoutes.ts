export const schedulingRoutes = {};
