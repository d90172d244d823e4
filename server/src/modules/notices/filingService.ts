import type { Context } from '../../context';
import { createNotFoundError, HttpError } from '../../http/httpError';
import type { Filing, FilingResult } from '../../providers/notice/noticeProvider';
import { requireProvider } from '../../providers/requireProvider';
import type { Plan } from '../plans/plan.entity';
import { getPlan, hasOpenFiling, type PlanKey } from '../plans/planQueries';
import type { PlanNotice } from '../plans/planSchemas';
import { closeFiling } from './cancelOpenFilings';
import { NoticeAccount } from './noticeAccount.entity';
import { updateNotice, type NoticeChanges } from './updateNotice';

function listUnmetRequirements(plan: Plan, account: NoticeAccount | null): string[] {
  const unmet: string[] = [];
  if (plan.itinerary.route.points.length === 0) unmet.push('routePoint');
  if (plan.startAt >= plan.plannedDescentAt) unmet.push('startBeforeDescent');
  if (plan.members.length === 0) unmet.push('member');
  if (!account) unmet.push('linkedAccount');
  return unmet;
}

function buildFiling(plan: Plan, accountId: string): Filing {
  const { title, members, leaderPhone, leaderAddress, gear, escapeNote } = plan;
  const { route, plannedTimes } = plan.itinerary;
  const startAt = plan.startAt.toISOString();
  return {
    accountId,
    title,
    startAt,
    plannedDescentAt: plan.plannedDescentAt.toISOString(),
    members,
    leaderPhone,
    leaderAddress,
    gear,
    escapeNote,
    points: route.points.map(({ name, lat, lon, elevationM, isOvernightStop }, index) => ({
      name,
      lat,
      lon,
      elevationM,
      plannedAt: plannedTimes[index] ?? startAt,
      isOvernightStop,
    })),
    path: route.path.map(({ lat, lon }) => ({ lat, lon })),
  };
}

function getNoticeChanges(plan: Plan, result: FilingResult): NoticeChanges {
  if (result.status === 'refused') {
    const noticeState = plan.noticeState === 'filed' ? 'filed' : 'failed';
    return { noticeState, noticeRefusalReason: result.reason };
  }
  return {
    noticeState: 'filed',
    noticeRef: result.reference,
    noticeRefusalReason: null,
    filedEditedAt: plan.editedAt,
  };
}

/** A user who is told "not filed" reports no descent, so an unanswered attempt must not survive. */
async function cancelUnconfirmedFiling(context: Context, plan: Plan): Promise<void> {
  if (plan.hasUnconfirmedFiling) await closeFiling(context, plan);
}

/**
 * Files the backed-up plan, or updates its filing. A refusal is a result: it makes a first filing
 * `failed`, and leaves an earlier one `filed`.
 */
export async function filePlan(context: Context, key: PlanKey): Promise<PlanNotice> {
  const { manager } = context.dataSource;
  const plan = await getPlan(manager, key);
  const isUpToDate =
    plan.noticeState === 'filed' && plan.filedEditedAt?.getTime() === plan.editedAt.getTime();
  if (isUpToDate) return plan;

  const provider = requireProvider(context.providers, 'notice');
  if (plan.descendedAt) {
    // The report can have reached the system before an earlier attempt, which then stayed open.
    await provider.reportDescent(plan.id, plan.descendedAt);
    return plan;
  }
  const account = await manager.findOneBy(NoticeAccount, { userId: key.userId });
  const unmet = listUnmetRequirements(plan, account);
  if (!account || unmet.length > 0) {
    await cancelUnconfirmedFiling(context, plan);
    throw new HttpError(422, 'notice_incomplete', `Unmet requirements: ${unmet.join(', ')}`, {
      details: { unmet },
    });
  }

  // No transaction spans the call: a slow system must not hold database connections.
  if (!hasOpenFiling(plan)) await updateNotice(context, key, { hasUnconfirmedFiling: true });
  const result = await provider.putFiling(plan.id, buildFiling(plan, account.accountId));

  if (result.status === 'refused') await cancelUnconfirmedFiling(context, plan);
  const updatedPlan = await updateNotice(context, key, {
    ...getNoticeChanges(plan, result),
    hasUnconfirmedFiling: false,
  });

  // A deletion or a descent report during the call can have reached the system before the filing.
  if (!updatedPlan) {
    await provider.cancelFiling(plan.id);
    throw createNotFoundError('Plan');
  }
  if (updatedPlan.descendedAt) await provider.reportDescent(plan.id, updatedPlan.descendedAt);
  return updatedPlan;
}
