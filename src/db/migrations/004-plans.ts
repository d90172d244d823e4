export const CREATE_PLANS = '';
