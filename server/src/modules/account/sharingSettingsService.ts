import { min } from 'date-fns/min';
import { MoreThanOrEqual } from 'typeorm';

import type { Context } from '../../context';
import { Climb } from '../climbs/climb.entity';
import { publishClimb } from '../live/publishClimb';
import { copyWatchedPlans } from '../share/filedPlans';
import { notifyShareChanged } from '../share/shareChannel';
import type { SharingSettings } from './accountSchemas';
import { User } from './user.entity';
import { generateShareToken } from './userService';

/** Applies a given interval always, and the switch unless a later change is already stored. */
export async function updateSharingSettings(
  { dataSource, clock }: Context,
  userId: string,
  {
    shareEnabled,
    shareIntervalMin,
    changedAt,
  }: Omit<SharingSettings, 'shareIntervalMin'> & Partial<SharingSettings>,
): Promise<void> {
  const shareChangedAt = min([changedAt, clock.now()]);

  await dataSource.transaction(async (manager) => {
    const user = await manager.findOneOrFail(User, {
      where: { id: userId },
      lock: { mode: 'for_no_key_update' },
    });
    const isLatestChange = shareChangedAt >= user.shareChangedAt;
    const switchChanges = isLatestChange ? { shareEnabled, shareChangedAt } : {};
    if (isLatestChange && !shareEnabled) await copyWatchedPlans(manager, user, shareChangedAt);
    await manager.update(User, userId, {
      shareIntervalMin: shareIntervalMin ?? user.shareIntervalMin,
      ...switchChanges,
    });

    // A phone that reconnects can deliver a shared climb before the settings that allow it.
    const earlyClimbs = await manager.find(Climb, {
      select: { id: true },
      where: { userId, isShared: true, receivedAt: MoreThanOrEqual(shareChangedAt) },
    });
    for (const climb of earlyClimbs) await publishClimb(manager, climb.id);
    await notifyShareChanged(manager, userId);
  });
}

export async function resetShareLink({ dataSource }: Context, userId: string): Promise<void> {
  await dataSource.transaction(async (manager) => {
    await manager.update(User, userId, { shareToken: generateShareToken() });
    await notifyShareChanged(manager, userId);
  });
}
