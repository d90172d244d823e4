import type { Context } from '../../context';
import { createNotFoundError } from '../../http/httpError';
import { saveClimb } from '../climbs/climbService';
import type { LiveResult, LiveUpdate } from './liveSchemas';
import { publishClimb } from './publishClimb';
import { storePositions } from './storePositions';

export async function applyLiveUpdate(
  context: Context,
  userId: string,
  update: LiveUpdate,
): Promise<LiveResult> {
  if (update.climb) await saveClimb(context, { id: update.climbId, userId }, update.climb);

  let result = await storePositions(context, userId, update);
  if (result?.needsPublishing) {
    await publishClimb(context.dataSource.manager, update.climbId, update.at);
    result = await storePositions(context, userId, update);
  }
  if (!result) throw createNotFoundError('Climb');
  return result;
}
