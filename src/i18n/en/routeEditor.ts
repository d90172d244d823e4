export const routeEditor = {};
