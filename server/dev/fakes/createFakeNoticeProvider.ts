import type { Filing, NoticeProvider } from '../../src/providers/notice/noticeProvider';
import { createProviderUnavailableError } from '../../src/providers/requireProvider';

/** `losingResponses` carries out each request and then reports a failure. */
export const FAKE_NOTICE_MODES = [
  'accepting',
  'refusing',
  'unavailable',
  'losingResponses',
] as const;

export type FakeNoticeMode = (typeof FAKE_NOTICE_MODES)[number];

/** Every other password links an account. */
export const REFUSED_NOTICE_PASSWORD = 'wrong';

export const FAKE_REFUSAL_REASON = '入山規制中の山域が含まれています（デモ）';

interface StoredFiling {
  filing: Filing;
  state: 'filed' | 'cancelled' | 'descended';
}

/** An in-memory notification system. Modes are per account, so parallel tests do not interfere. */
export function createFakeNoticeProvider() {
  const filings = new Map<string, StoredFiling>();
  const modes = new Map<string, FakeNoticeMode>();

  async function respond<Result>(accountId: string, operation: () => Result): Promise<Result> {
    const mode = modes.get(accountId);
    const error = createProviderUnavailableError('notice', `The fake's mode is ${mode}`);
    if (mode === 'unavailable') throw error;
    const result = operation();
    if (mode === 'losingResponses') throw error;
    return result;
  }

  async function closeFiling(filingId: string, state: StoredFiling['state']): Promise<void> {
    const stored = filings.get(filingId);
    if (stored) await respond(stored.filing.accountId, () => (stored.state = state));
  }

  const provider: NoticeProvider = {
    linkAccount: ({ email, password }) =>
      respond(email, () => (password === REFUSED_NOTICE_PASSWORD ? null : email)),
    putFiling: (filingId, filing) =>
      respond(filing.accountId, () => {
        if (modes.get(filing.accountId) === 'refusing') {
          return { status: 'refused', reason: FAKE_REFUSAL_REASON };
        }
        filings.set(filingId, { filing, state: 'filed' });
        return { status: 'accepted', reference: `DEMO-${filingId.slice(0, 6).toUpperCase()}` };
      }),
    cancelFiling: (filingId) => closeFiling(filingId, 'cancelled'),
    reportDescent: (filingId) => closeFiling(filingId, 'descended'),
  };

  return {
    ...provider,
    filings,
    /** An account's id is the e-mail address that linked it. */
    setMode: (accountId: string, mode: FakeNoticeMode) => void modes.set(accountId, mode),
  };
}
