export const CREATE_LIVE_POSITIONS = '';
