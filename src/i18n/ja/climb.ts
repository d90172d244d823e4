import type { climb as english } from '../en/climb';

export const climb: typeof english = {};
