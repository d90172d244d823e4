export type AppleProvider = object;
