import { listUploads } from '../src/db/uploadRepository';
import { getNoticeStatus } from '../src/domain/plan/noticeStatus';
import { buildPlan } from './builders/buildPlan';
import { buildPlanNotice } from './builders/buildPlanNotice';
import { startClimb } from './startClimb';

export const POST_NOTICE = 'post /plans/{id}/notice';
export const POST_DESCENT = 'post /plans/{id}/descent';
export const REFUSED_NOTICE = buildPlanNotice({
  noticeState: 'failed',
  noticeRefusalReason: 'Closed area',
  noticeRevision: 1,
});

export async function readNoticeStatus({ database, plans, session }, { id }) {
  return getNoticeStatus(
    await plans.getPlan(id),
    await listUploads(database, session.getOwnerId()),
  );
}

export function setOnlineAndFlush({ services, uploads }, isOnline) {
  services.connectivity.setOnline(isOnline);
  return uploads.flushAll();
}

export async function queueFilingOffline(runtime) {
  await setOnlineAndFlush(runtime, false);
  const plan = await runtime.plans.createPlan(buildPlan());
  await runtime.notices.filePlan(plan.id);
  return plan;
}

export async function climbAndFinish(runtime, plan) {
  await startClimb(runtime, { plan });
  await runtime.climb.finish();
  await runtime.uploads.flushAll();
}
