import type { EntityManager } from 'typeorm';

import { createNotFoundError } from '../../http/httpError';
import { DeletedPlan } from './deletedPlan.entity';
import { Plan } from './plan.entity';
import type { PlanIndex } from './planSchemas';

export interface PlanKey {
  id: string;
  userId: string;
}

/** True when the notification system holds, or may hold, a filing that awaits a descent report. */
export function hasOpenFiling(plan: Plan): boolean {
  return plan.noticeState === 'filed' || plan.hasUnconfirmedFiling;
}

/** Returns the plan without its `route`. */
export async function getPlan(manager: EntityManager, key: PlanKey): Promise<Plan> {
  const plan = await manager.findOneBy(Plan, key);
  if (!plan) throw createNotFoundError('Plan');
  return plan;
}

export async function getPlanWithRoute(manager: EntityManager, key: PlanKey): Promise<Plan> {
  const plan = await manager
    .createQueryBuilder(Plan, 'plan')
    .addSelect('plan.route')
    .where(key)
    .getOne();
  if (!plan) throw createNotFoundError('Plan');
  return plan;
}

export async function getPlanIndex(manager: EntityManager, userId: string): Promise<PlanIndex> {
  const plans = await manager.find(Plan, {
    select: {
      id: true,
      editedAt: true,
      noticeState: true,
      noticeRef: true,
      noticeRefusalReason: true,
      filedEditedAt: true,
      hasUnconfirmedFiling: true,
      noticeRevision: true,
    },
    where: { userId },
    order: { startAt: 'DESC' },
  });
  const deletedPlans = await manager.findBy(DeletedPlan, { userId });
  return { plans, deletedPlanIds: deletedPlans.map((plan) => plan.id) };
}
