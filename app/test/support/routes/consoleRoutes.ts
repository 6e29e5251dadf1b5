export const consoleRoutes = {};
