import type { ProviderDependencies } from '../../context';
import type { Environment } from '../../environment';
import type { NoticeProvider } from './noticeProvider';

/** Returns null when the provider is not configured. */
export const createNoticeProvider: (
  environment: Environment,
  dependencies: ProviderDependencies,
) => NoticeProvider | null = () => null;
