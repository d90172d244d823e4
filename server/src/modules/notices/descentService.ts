import { min } from 'date-fns/min';
import { IsNull, Not } from 'typeorm';

import type { Context } from '../../context';
import { createNotFoundError, HttpError } from '../../http/httpError';
import { requireProvider } from '../../providers/requireProvider';
import { Plan } from '../plans/plan.entity';
import { getPlan, hasOpenFiling, type PlanKey } from '../plans/planQueries';
import type { PlanNotice } from '../plans/planSchemas';
import { updateNotice } from './updateNotice';

export async function forwardDescentReport(
  context: Context,
  key: PlanKey,
  descendedAt: Date,
): Promise<Plan | null> {
  await requireProvider(context.providers, 'notice').reportDescent(key.id, descendedAt);
  return updateNotice(context, key, {
    noticeState: 'descended',
    noticeRefusalReason: null,
    hasUnconfirmedFiling: false,
  });
}

/** Stores the report before forwarding it, so watchers learn of it while the system is down. */
export async function reportDescent(
  context: Context,
  key: PlanKey,
  reportedAt: Date | undefined,
): Promise<PlanNotice> {
  const plan = await getPlan(context.dataSource.manager, key);
  if (plan.noticeState === 'descended') return plan;
  if (!hasOpenFiling(plan)) {
    const message = `noticeState must be filed, found ${plan.noticeState}`;
    throw new HttpError(409, 'notice_not_filed', message);
  }

  const now = context.clock.now();
  const descendedAt = plan.descendedAt ?? min([reportedAt ?? now, now]);
  if (!plan.descendedAt) await updateNotice(context, key, { descendedAt });
  const descendedPlan = await forwardDescentReport(context, key, descendedAt);
  if (!descendedPlan) throw createNotFoundError('Plan');
  return descendedPlan;
}

/** Retries on the phone's behalf, since its battery can die after the first attempt. */
export async function forwardWaitingDescentReports(context: Context): Promise<void> {
  const plans = await context.dataSource.manager.find(Plan, {
    select: { id: true, userId: true, descendedAt: true },
    where: { noticeState: Not('descended'), descendedAt: Not(IsNull()) },
    order: { descendedAt: 'ASC' },
  });
  for (const plan of plans) {
    try {
      if (plan.descendedAt) await forwardDescentReport(context, plan, plan.descendedAt);
    } catch (error) {
      context.logger.warn({ err: error, planId: plan.id }, 'Forwarding a descent report failed');
    }
  }
}
