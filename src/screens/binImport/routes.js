export const binImportRoutes = [];
