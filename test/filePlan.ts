import { buildPlan } from './builders/buildPlan';
import { buildPlanNotice } from './builders/buildPlanNotice';
import { buildUser } from './builders/buildUser';
import { startRuntime } from './startRuntime';

/** Scripts the fake Api to accept every backup, filing, descent report and deletion. */
export function acceptPlanRequests({ services: { api } }) {
  const getLastEditedAt = () => api.getRequests('put /plans/{id}').at(-1).body.editedAt;
  const buildNotice = (noticeState) =>
    buildPlanNotice({
      noticeState,
      noticeRef: 'N-1',
      filedEditedAt: getLastEditedAt(),
      noticeRevision: api.getRequests().length,
    });
  api.respond('put /plans/{id}', buildPlanNotice());
  api.respond('delete /plans/{id}');
  api.respond('post /plans/{id}/notice', () => buildNotice('filed'));
  api.respond('post /plans/{id}/descent', () => buildNotice('descended'));
}

/** Starts the app signed in with a linked notice account, on a server that accepts plans. */
export async function startPlanRuntime() {
  const runtime = await startRuntime({ user: buildUser({ noticeAccountLinked: true }) });
  acceptPlanRequests(runtime);
  return runtime;
}

/** Creates a plan for the signed-in user, files it with the reference N-1, and returns it. */
export async function fileNewPlan(runtime, fields = {}) {
  acceptPlanRequests(runtime);
  const { id } = await runtime.plans.createPlan(buildPlan(fields));
  await runtime.notices.filePlan(id);
  await runtime.uploads.flushAll();
  return runtime.plans.getPlan(id);
}
