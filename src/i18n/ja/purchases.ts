import type { purchases as english } from '../en/purchases';

export const purchases: typeof english = {};
