import type { Transaction } from '../../db/database';
import type { Climb } from '../../domain/climb/climb';
import type { UploadQueue } from '../uploads/createUploadQueue';

type OwnedClimb = Pick<Climb, 'id' | 'userId'>;

export function enqueueClimbUpload(
  uploads: Pick<UploadQueue, 'enqueue'>,
  transaction: Transaction,
  { id, userId }: OwnedClimb,
): Promise<void> {
  return uploads.enqueue(transaction, { kind: 'climb', subjectId: id, userId });
}

export function enqueueTrackUpload(
  uploads: Pick<UploadQueue, 'enqueue'>,
  transaction: Transaction,
  { id, userId }: OwnedClimb,
  delayMs = 0,
): Promise<void> {
  return uploads.enqueue(transaction, {
    kind: 'trackPoints',
    subjectId: id,
    userId,
    dependencies: [{ kind: 'climb', subjectId: id }],
    delayMs,
  });
}
