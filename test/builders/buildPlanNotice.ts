/** The server's `PlanNotice` for a plan that was never filed. */
export function buildPlanNotice(overrides = {}) {
  return {
    noticeState: 'draft',
    noticeRef: null,
    noticeRefusalReason: null,
    filedEditedAt: null,
    hasUnconfirmedFiling: false,
    noticeRevision: 0,
    ...overrides,
  };
}
