export const contributionsRoutes = [];
