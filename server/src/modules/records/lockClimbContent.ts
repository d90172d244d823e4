import type { EntityManager } from 'typeorm';

import { createNotFoundError } from '../../http/httpError';
import { Climb } from '../climbs/climb.entity';
import type { ClimbKey } from '../climbs/climbService';
import { RecordDeletion } from './recordDeletion.entity';

/**
 * Serialises the writes to one climb's track, notes, media and record until the transaction ends.
 * Throws a 404 unless the user owns the climb and has not deleted its record.
 */
export async function lockClimbContent(manager: EntityManager, key: ClimbKey): Promise<void> {
  const climb = await manager.findOne(Climb, {
    select: { id: true },
    where: key,
    lock: { mode: 'for_no_key_update' },
  });
  if (!climb || (await manager.existsBy(RecordDeletion, { id: key.id }))) {
    throw createNotFoundError('Climb');
  }
}
