export const CREATE_RECORDS = '';
