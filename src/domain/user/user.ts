export const SHARE_INTERVALS_MIN = [5, 10, 15] as const;

export type ShareIntervalMin = (typeof SHARE_INTERVALS_MIN)[number];

export interface User {
  id: string;
  /** Empty until the user has chosen one. */
  displayName: string;
  email: string | null;
  authProvider: 'email' | 'apple';
  noticeAccountLinked: boolean;
  weatherEntitled: boolean;
  adsRemoved: boolean;
  shareEnabled: boolean;
  shareIntervalMin: ShareIntervalMin;
  shareUrl: string;
}
