import type { Database } from '../../db/database';
import { listUnsentTrackPoints, markTrackPointsUploaded } from '../../db/trackPointRepository';
import { formatIsoInstant } from '../../domain/time/instant';
import type { UploadQueue } from '../uploads/createUploadQueue';
import type { UploadHandler } from '../uploads/uploadHandler';
import { enqueueTrackUpload } from './enqueueClimbUploads';

const MAX_UPLOAD_POINT_COUNT = 2000;

/** Sends a climb's oldest unsent points, and stays in the queue while a request was full. */
export function createTrackUploadHandler(database: Database, uploads: UploadQueue): UploadHandler {
  return {
    async send({ subjectId: climbId, userId, api }) {
      const points = await listUnsentTrackPoints(database, climbId, MAX_UPLOAD_POINT_COUNT);
      const lastPoint = points.at(-1);
      if (!lastPoint) return undefined;

      await api.request('post', '/climbs/{id}/track-points', {
        path: { id: climbId },
        body: { points: points.map((point) => ({ ...point, t: formatIsoInstant(point.t) })) },
      });
      return async (transaction) => {
        await markTrackPointsUploaded(transaction, climbId, lastPoint.t);
        if (points.length === MAX_UPLOAD_POINT_COUNT) {
          await enqueueTrackUpload(uploads, transaction, { id: climbId, userId });
        }
      };
    },
  };
}
