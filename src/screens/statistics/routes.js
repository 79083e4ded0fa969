export const statisticsRoutes = [];
