export const CREATE_MAP_AREAS = '';
