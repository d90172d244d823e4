import { createNetworkError } from '../../src/api/apiError';
import { buildPlanNotice } from '../builders/buildPlanNotice';
import { createApiError } from '../fakes/createFakeApi';
import { acknowledgeChunk, readChunkRequest } from '../recordClimb';

/**
 * Scripts `api` as an idempotent server that keeps what it receives by id, so a resend is harmless
 * and a copy under a new id shows. Each queued fault hits the next request.
 */
export function createFaultyServer(api) {
  const server = {
    queuedFaults: [],
    appliedFaultCount: 0,
    climbStates: new Map(),
    trackPoints: new Map(),
    notes: new Map(),
    photoKeys: new Set(),
    descentReports: new Set(),
    recordIds: new Set(),
  };
  let notice = buildPlanNotice();
  let planEditedAt = null;

  function requireClimb(climbId) {
    if (!server.climbStates.has(climbId)) throw createApiError(404, 'not_found');
  }

  function setNoticeState(noticeState) {
    const noticeRevision = notice.noticeRevision + 1;
    notice = {
      ...notice,
      noticeState,
      noticeRef: 'N-1',
      filedEditedAt: planEditedAt,
      noticeRevision,
    };
    return notice;
  }

  const handlers = {
    'put /plans/{id}': ({ body }) => {
      planEditedAt = body.editedAt;
      return notice;
    },
    'post /plans/{id}/notice': () => setNoticeState('filed'),
    'post /plans/{id}/descent': ({ path, body }) => {
      if (notice.noticeRef === null) throw createApiError(409, 'notice_not_filed');
      server.descentReports.add(`${path.id} ${body.descendedAt}`);
      return setNoticeState('descended');
    },
    'put /climbs/{id}': ({ path, body }) => {
      server.climbStates.set(path.id, body.state);
      return body;
    },
    'put /live': () => ({ isStored: true, shareEnabled: true }),
    'post /climbs/{id}/track-points': ({ path, body }) => {
      requireClimb(path.id);
      body.points.forEach((point) => server.trackPoints.set(Date.parse(point.t), point));
    },
    'put /notes/{id}': ({ path, body }) => {
      requireClimb(body.climbId);
      server.notes.set(path.id, body.text);
    },
    'post /media': (request) => {
      const { climbId, remoteKey } = readChunkRequest(request);
      requireClimb(climbId);
      server.photoKeys.add(remoteKey);
      return acknowledgeChunk(request);
    },
    'put /records/{id}': ({ path }) => {
      requireClimb(path.id);
      server.recordIds.add(path.id);
    },
  };

  for (const [operation, handleRequest] of Object.entries(handlers)) {
    api.respond(operation, (request) => {
      const fault = server.queuedFaults.shift();
      if (!fault) return handleRequest(request);
      server.appliedFaultCount += 1;
      if (fault === 'serverError') throw createApiError(500, 'internal_error');
      if (fault === 'unauthorized') throw createApiError(401, 'unauthorized');
      handleRequest(request);
      throw createNetworkError('The response was dropped');
    });
  }
  return server;
}
