import type { ApiSchema } from '../../api/api';
import { findClimb } from '../../db/climbRepository';
import type { Transaction } from '../../db/database';
import { saveDescentReport } from '../../db/noticeRepository';
import { findPlanDetails } from '../../db/planRepository';
import { listUploads } from '../../db/uploadRepository';
import type { ClimbEvent } from '../../domain/climb/climbEvent';
import {
  findNoticeUpload,
  getNoticeStatus,
  isAwaitingDescent,
} from '../../domain/plan/noticeStatus';
import type { Plan, PlanDetails } from '../../domain/plan/plan';
import type { Instant } from '../../domain/time/instant';
import type { UploadKey } from '../../domain/upload/upload';
import type { Session } from '../auth/createSession';
import type { ClimbRecorder } from '../climb/createClimbRecorder';
import type { PlanLibrary } from '../plans/createPlanLibrary';
import type { Core } from '../runtime/core';
import type { UploadQueue } from '../uploads/createUploadQueue';
import { renderNoticeForm } from './form/renderNoticeForm';
import { registerNoticeUploads } from './registerNoticeUploads';
import { watchDescentReports } from './watchDescentReports';

type NoticeDependencies = Core & {
  session: Session;
  uploads: UploadQueue;
  plans: PlanLibrary;
  climb: ClimbRecorder;
};

async function hasOpenFiling(transaction: Transaction, plan: PlanDetails): Promise<boolean> {
  return isAwaitingDescent(getNoticeStatus(plan, await listUploads(transaction, plan.userId)));
}

/** Files plans as climbing notifications, and keeps each filing in step with its climb. */
export function createNotices(dependencies: NoticeDependencies) {
  const { services, database, session, uploads, plans, climb } = dependencies;
  registerNoticeUploads(dependencies);
  watchDescentReports(dependencies);

  function enqueueFiling(transaction: Transaction, plan: PlanDetails): Promise<void> {
    return uploads.enqueue(transaction, {
      kind: 'notice',
      subjectId: plan.id,
      userId: plan.userId,
    });
  }

  /** Queues no report unless the plan is filed, or its filing is queued or unconfirmed. */
  async function enqueueDescentReport(
    transaction: Transaction,
    planId: string,
    descendedAt: Instant,
  ): Promise<void> {
    const plan = await findPlanDetails(transaction, planId);
    if (!plan) return;
    const filingKey: UploadKey = { kind: 'notice', subjectId: planId };
    const filing = findNoticeUpload(await listUploads(transaction, plan.userId), planId);
    // A later Retry of a failed filing would file a past climb, and an unsent update is obsolete.
    if (filing?.state === 'failed' || plan.noticeState === 'filed') {
      await uploads.discard(transaction, filingKey);
    }
    if (!(await hasOpenFiling(transaction, plan))) return;
    await saveDescentReport(transaction, { planId, userId: plan.userId, descendedAt });
    await uploads.enqueue(transaction, {
      kind: 'descentReport',
      subjectId: planId,
      userId: plan.userId,
      dependencies: [filingKey],
    });
  }

  /** Gives the plan, and its filing, the times of the climb when the descent times differ. */
  async function copyClimbTimes(transaction: Transaction, planId: string, event: ClimbEvent) {
    const { startedAt, plannedDescentAt } = event.climb;
    const plan = await findPlanDetails(transaction, planId);
    if (!plan || plan.noticeState === 'descended') return;
    if (plan.plannedDescentAt === plannedDescentAt) return;
    await plans.writeFields(transaction, planId, { startAt: startedAt, plannedDescentAt });
    if (await hasOpenFiling(transaction, plan)) await enqueueFiling(transaction, plan);
  }

  climb.addObserver({
    async onEvent(transaction, event) {
      const { planId } = event.climb;
      if (planId === null) return;
      if (event.type === 'started') await plans.writeActivation(transaction, planId);
      if (event.type === 'started' || event.type === 'descentTimeChanged') {
        await copyClimbTimes(transaction, planId, event);
      }
      if (event.type === 'finished') await enqueueDescentReport(transaction, planId, event.at);
    },
  });

  /** Queues the filing, or its update. The caller has checked `listUnmetRequirements`. */
  function filePlan(planId: string): Promise<void> {
    return database.runTransaction(async (transaction) => {
      const plan = await findPlanDetails(transaction, planId);
      if (!plan) throw new Error(`No plan has the id ${planId}`);
      await enqueueFiling(transaction, plan);
    });
  }

  function reportDescent(planId: string): Promise<void> {
    return database.runTransaction((transaction) =>
      enqueueDescentReport(transaction, planId, services.clock.now()),
    );
  }

  async function listRemoteClimbs(): Promise<ApiSchema<'OpenClimb'>[]> {
    const { api } = await session.requireAuthorization();
    const { climbs } = await api.request('get', '/climbs/open', {});
    const localClimbs = await Promise.all(climbs.map(({ id }) => findClimb(database, id)));
    return climbs.filter((_, index) => !localClimbs[index]);
  }

  /** Finishes a climb that another phone recorded, and reports descent for its plan. */
  async function finishRemoteClimb({ id, planId }: ApiSchema<'OpenClimb'>): Promise<void> {
    const { api } = await session.requireAuthorization();
    // The report is queued first: after the finish, nothing would offer to repeat this.
    if (planId !== null) {
      await plans.restorePlan(planId);
      await reportDescent(planId);
    }
    await api.request('post', '/climbs/{id}/finish', { path: { id } });
  }

  function storeAccountLink(userId: string, noticeAccountLinked: boolean): Promise<void> {
    return database.runTransaction((transaction) =>
      session.updateUser(transaction, userId, { noticeAccountLinked }),
    );
  }

  async function linkAccount(credentials: { email: string; password: string }): Promise<void> {
    const { api, userId } = await session.requireAuthorization();
    await api.request('put', '/notice-account', { body: credentials });
    await storeAccountLink(userId, true);
  }

  async function unlinkAccount(): Promise<void> {
    const { api, userId } = await session.requireAuthorization();
    await api.request('delete', '/notice-account', {});
    await storeAccountLink(userId, false);
  }

  return {
    filePlan,
    printNotice: (plan: Plan) =>
      services.printer.printHtml(renderNoticeForm(plan, services.clock.now())),
    reportDescent,
    listRemoteClimbs,
    finishRemoteClimb,
    linkAccount,
    unlinkAccount,
  };
}
