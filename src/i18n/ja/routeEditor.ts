import type { routeEditor as english } from '../en/routeEditor';

export const routeEditor: typeof english = {};
