import type { Context } from '../../context';
import { requireProvider } from '../../providers/requireProvider';
import { Plan } from '../plans/plan.entity';
import { hasOpenFiling } from '../plans/planQueries';
import { forwardDescentReport } from './descentService';
import { updateNotice } from './updateNotice';

/**
 * Leaves the notification system with no open filing for `plan`: cancels it, or forwards a descent
 * report that is still waiting. Throws a 503 error when the system cannot be reached.
 */
export async function closeFiling(context: Context, plan: Plan): Promise<void> {
  if (!hasOpenFiling(plan)) return;
  if (plan.descendedAt) {
    await forwardDescentReport(context, plan, plan.descendedAt);
    return;
  }
  await requireProvider(context.providers, 'notice').cancelFiling(plan.id);
  await updateNotice(context, plan, {
    noticeState: 'draft',
    noticeRef: null,
    noticeRefusalReason: null,
    filedEditedAt: null,
    hasUnconfirmedFiling: false,
  });
}

export async function cancelOpenFilings(context: Context, userId: string): Promise<void> {
  const plans = await context.dataSource.manager.findBy(Plan, [
    { userId, noticeState: 'filed' },
    { userId, hasUnconfirmedFiling: true },
  ]);
  for (const plan of plans) await closeFiling(context, plan);
}
