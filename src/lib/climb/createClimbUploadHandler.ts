import { findClimb } from '../../db/climbRepository';
import type { Database } from '../../db/database';
import { findLiveShare } from '../../db/liveShareRepository';
import type { Climb } from '../../domain/climb/climb';
import type { Instant } from '../../domain/time/instant';
import type { Session } from '../auth/createSession';
import type { UploadHandler } from '../uploads/uploadHandler';
import { buildClimbUpload } from './buildClimbUpload';

/** `onFinishedRemotely` is called when the server reports that another phone finished the climb. */
export function createClimbUploadHandler(
  { database, session }: { database: Database; session: Session },
  onFinishedRemotely: (climbId: string, endedAt: Instant) => void,
): UploadHandler {
  async function isClimbShared(climb: Climb): Promise<boolean> {
    const { user } = session.store.getState();
    if (user?.id !== climb.userId || !user.shareEnabled) return false;
    // Today's switch says nothing about a past climb, such as one that was recorded signed out.
    return climb.state !== 'finished' || (await findLiveShare(database, climb.id)) !== null;
  }

  return {
    async send({ subjectId, api }) {
      const climb = await findClimb(database, subjectId);
      if (!climb) return undefined;

      const { endedAt } = await api.request('put', '/climbs/{id}', {
        path: { id: climb.id },
        body: buildClimbUpload(climb, await isClimbShared(climb)),
      });
      if (endedAt !== null && climb.state !== 'finished') {
        onFinishedRemotely(climb.id, Date.parse(endedAt));
      }
      return undefined;
    },
  };
}
