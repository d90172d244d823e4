import { Not } from 'typeorm';

import type { Context } from '../../context';
import { finishClimbsOfPlan } from '../climbs/climbService';
import { Plan } from '../plans/plan.entity';
import type { PlanKey } from '../plans/planQueries';
import type { PlanNotice } from '../plans/planSchemas';
import { notifyShareChanged } from '../share/shareChannel';

export type NoticeChanges = Partial<Omit<PlanNotice, 'noticeRevision'> & Pick<Plan, 'descendedAt'>>;

/** Returns the updated plan, or null when it has been deleted. `descended` is final. */
export function updateNotice(
  { dataSource }: Context,
  { id, userId }: PlanKey,
  changes: NoticeChanges,
): Promise<Plan | null> {
  return dataSource.transaction(async (manager) => {
    await manager.update(
      Plan,
      { id, userId, noticeState: Not('descended') },
      { ...changes, noticeRevision: () => 'notice_revision + 1' },
    );
    if (changes.descendedAt) await finishClimbsOfPlan(manager, { id, userId }, changes.descendedAt);
    await notifyShareChanged(manager, userId);
    return manager.findOneBy(Plan, { id, userId });
  });
}
