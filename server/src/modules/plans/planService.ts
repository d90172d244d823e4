import type { EntityManager } from 'typeorm';

import type { Context } from '../../context';
import { createNotFoundError, HttpError } from '../../http/httpError';
import { closeFiling } from '../notices/cancelOpenFilings';
import { notifyShareChanged } from '../share/shareChannel';
import { DeletedPlan } from './deletedPlan.entity';
import { Plan } from './plan.entity';
import { getPlan, type PlanKey } from './planQueries';
import type { PlanNotice, PlanUpload } from './planSchemas';

/** Serialises saving and deleting one plan. A row lock cannot: the row may not exist yet. */
async function lockPlanId(manager: EntityManager, planId: string): Promise<void> {
  await manager.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [planId]);
}

/** Creates or updates the backup. Of two versions, the one edited later wins. */
export function savePlan(
  { dataSource, clock }: Context,
  key: PlanKey,
  upload: PlanUpload,
): Promise<PlanNotice> {
  return dataSource.transaction(async (manager) => {
    await lockPlanId(manager, key.id);
    if (await manager.existsBy(DeletedPlan, key)) {
      throw new HttpError(410, 'plan_deleted', 'The plan has been deleted');
    }
    const stored = await manager.findOneBy(Plan, { id: key.id });
    if (stored && stored.userId !== key.userId) throw createNotFoundError('Plan');
    if (stored && stored.editedAt > upload.editedAt) return stored;

    const fields = { ...upload, updatedAt: clock.now() };
    if (stored) await manager.update(Plan, key, fields);
    else await manager.insert(Plan, { ...key, ...fields });
    if (stored?.noticeState === 'filed') await notifyShareChanged(manager, key.userId);
    return getPlan(manager, key);
  });
}

/** Cancels the filing first, so the plan remains, and the request can be repeated, if that fails. */
export async function deletePlan(context: Context, key: PlanKey): Promise<void> {
  const { dataSource } = context;
  const plan = await dataSource.manager.findOneBy(Plan, key);
  if (plan) await closeFiling(context, plan);

  const deletedPlan = await dataSource.transaction(async (manager) => {
    await lockPlanId(manager, key.id);
    const current = await manager.findOne(Plan, {
      where: key,
      lock: { mode: 'pessimistic_write' },
    });
    await manager.createQueryBuilder().insert().into(DeletedPlan).values(key).orIgnore().execute();
    await manager.delete(Plan, key);
    if (current?.noticeState === 'filed') await notifyShareChanged(manager, key.userId);
    return current;
  });
  const wasFiledMeanwhile = deletedPlan && deletedPlan.noticeRevision !== plan?.noticeRevision;
  if (wasFiledMeanwhile) await closeFiling(context, deletedPlan);
}
