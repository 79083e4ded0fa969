export const rankingsRoutes = [];
