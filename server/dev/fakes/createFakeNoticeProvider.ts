import type { ProviderDependencies } from '../../src/context';
import type { NoticeProvider } from '../../src/providers/notice/noticeProvider';

export const createFakeNoticeProvider: (
  dependencies: ProviderDependencies,
) => NoticeProvider = () => ({});
