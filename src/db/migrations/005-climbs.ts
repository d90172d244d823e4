export const CREATE_CLIMBS = '';
