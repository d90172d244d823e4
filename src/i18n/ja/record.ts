import type { record as english } from '../en/record';

export const record: typeof english = {};
