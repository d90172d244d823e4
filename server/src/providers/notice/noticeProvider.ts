export type NoticeProvider = object;
