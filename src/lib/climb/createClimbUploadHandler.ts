import { findClimb } from '../../db/climbRepository';
import type { Database } from '../../db/database';
import type { Instant } from '../../domain/time/instant';
import type { Session } from '../auth/createSession';
import type { UploadHandler } from '../uploads/uploadHandler';
import { buildClimbUpload } from './buildClimbUpload';

/** `onFinishedRemotely` is called when the server reports that another phone finished the climb. */
export function createClimbUploadHandler(
  { database, session }: { database: Database; session: Session },
  onFinishedRemotely: (climbId: string, endedAt: Instant) => void,
): UploadHandler {
  return {
    async send({ subjectId, userId, api }) {
      const climb = await findClimb(database, subjectId);
      if (!climb) return undefined;

      const { user } = session.store.getState();
      const isShared = user?.id === userId && user.shareEnabled;
      const { endedAt } = await api.request('put', '/climbs/{id}', {
        path: { id: climb.id },
        body: buildClimbUpload(climb, isShared),
      });
      if (endedAt !== null && climb.state !== 'finished') {
        onFinishedRemotely(climb.id, Date.parse(endedAt));
      }
      return undefined;
    },
  };
}
