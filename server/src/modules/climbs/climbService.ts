import { min } from 'date-fns/min';
import { type EntityManager, IsNull, LessThanOrEqual, MoreThanOrEqual } from 'typeorm';

import type { Context } from '../../context';
import { createNotFoundError } from '../../http/httpError';
import { publishClimb } from '../live/publishClimb';
import { Plan } from '../plans/plan.entity';
import type { PlanKey } from '../plans/planQueries';
import { notifyShareChanged } from '../share/shareChannel';
import { Climb } from './climb.entity';
import type { ClimbStatus, ClimbUpload, OpenClimb } from './climbSchemas';

export interface ClimbKey {
  id: string;
  userId: string;
}

async function lockClimb(manager: EntityManager, key: ClimbKey): Promise<Climb> {
  const climb = await manager.findOne(Climb, { where: key, lock: { mode: 'for_no_key_update' } });
  if (!climb) throw createNotFoundError('Climb');
  return climb;
}

function convertUpload(upload: ClimbUpload, receivedAt: Date): Omit<Climb, keyof ClimbKey> {
  const { revision, state, startedAt, endedAt, planId, isShared, ...otherFields } = upload;
  const { distanceM, ascentM, paceFactor, ...details } = otherFields;
  return {
    revision,
    state,
    startedAt: min([startedAt, receivedAt]),
    endedAt: endedAt && min([endedAt, receivedAt]),
    planId,
    distanceM,
    ascentM,
    paceFactor,
    details,
    isShared,
    receivedAt,
  };
}

/** Returns the time of a descent report that the climb's plan received after the climb started. */
async function findDescentTime(
  manager: EntityManager,
  { userId, planId, startedAt }: Pick<Climb, 'userId' | 'planId' | 'startedAt'>,
): Promise<Date | null> {
  if (planId === null) return null;
  const plan = await manager.findOne(Plan, {
    select: { id: true, descendedAt: true },
    where: { id: planId, userId, descendedAt: MoreThanOrEqual(startedAt) },
  });
  return plan?.descendedAt ?? null;
}

/** Creates or updates the climb. A finished climb stays finished, and its end never moves later. */
export function saveClimb(
  { dataSource, clock }: Context,
  key: ClimbKey,
  upload: ClimbUpload,
): Promise<ClimbStatus> {
  const fields = convertUpload(upload, clock.now());

  return dataSource.transaction(async (manager) => {
    const insertion = manager.createQueryBuilder().insert().into(Climb);
    await insertion
      .values({ ...key, ...fields })
      .orIgnore()
      .execute();
    const stored = await lockClimb(manager, key);
    if (upload.revision < stored.revision) return stored;

    // Descent can be reported from another phone while the one that holds the climb is dead.
    const knownEndedAt = stored.endedAt ?? (await findDescentTime(manager, { ...key, ...fields }));
    const status: ClimbStatus = knownEndedAt
      ? { state: 'finished', endedAt: min([knownEndedAt, fields.endedAt ?? knownEndedAt]) }
      : { state: fields.state, endedAt: fields.endedAt };
    await manager.update(Climb, key, { ...fields, ...status });
    if (upload.isShared) await publishClimb(manager, key.id);
    // The timing of an event would reveal an unshared change, so only the finish is announced.
    if (upload.isShared || status.endedAt) await notifyShareChanged(manager, key.userId);
    return status;
  });
}

/** Finishes a climb on behalf of the phone that recorded it, whose battery may be dead. */
export function finishClimb({ dataSource, clock }: Context, key: ClimbKey): Promise<ClimbStatus> {
  return dataSource.transaction(async (manager) => {
    const stored = await lockClimb(manager, key);
    const status: ClimbStatus = { state: 'finished', endedAt: stored.endedAt ?? clock.now() };
    await manager.update(Climb, key, status);
    await notifyShareChanged(manager, key.userId);
    return status;
  });
}

/** A descent report can arrive without the climb's finish, and must not leave it to go overdue. */
export async function finishClimbsOfPlan(
  manager: EntityManager,
  { id: planId, userId }: PlanKey,
  descendedAt: Date,
): Promise<void> {
  await manager.update(
    Climb,
    { userId, planId, endedAt: IsNull(), startedAt: LessThanOrEqual(descendedAt) },
    { state: 'finished', endedAt: descendedAt },
  );
}

export async function listOpenClimbs(
  { dataSource }: Context,
  userId: string,
): Promise<OpenClimb[]> {
  const climbs = await dataSource.manager.find(Climb, {
    where: { userId, endedAt: IsNull() },
    order: { startedAt: 'DESC' },
  });
  return climbs.map(({ id, planId, state, startedAt, details: { title, plannedDescentAt } }) => ({
    id,
    planId,
    state,
    startedAt,
    title,
    plannedDescentAt,
  }));
}
