import { useQuery } from '@tanstack/react-query';

import { findLiveShare } from '../../db/liveShareRepository';
import { LIVE_SHARE_QUERY_KEY } from '../../lib/sharing/liveShareQuery';
import { useOpenClimb } from '../climb/useOpenClimb';
import { useRuntime } from '../useRuntime';
import { useSession } from '../useSession';
import { useUpload } from '../useUploads';

export function useSharingSummary() {
  const { database } = useRuntime();
  const { user } = useSession();
  const climb = useOpenClimb();
  const climbId = climb?.id ?? '';
  const { data: share } = useQuery({
    queryKey: [LIVE_SHARE_QUERY_KEY, climbId],
    queryFn: () => findLiveShare(database, climbId),
  });
  const positionUpload = useUpload('livePosition', climbId);

  const isClimbOfOtherAccount = Boolean(user && climb?.userId && climb.userId !== user.id);
  const isEnabled = user?.shareEnabled ?? false;
  return {
    isEnabled,
    intervalMin: user?.shareIntervalMin ?? null,
    isClimbOfOtherAccount,
    /** True while there is an open climb whose positions go to the link. */
    isClimbShared: isEnabled && climb !== null && !isClimbOfOtherAccount,
    sentAt: share?.sentAt ?? null,
    sentFixAt: share?.sentFixAt ?? null,
    waitingCount: share?.waitingCount ?? 0,
    /** The upload that the server has refused, if any. */
    failedUpload: positionUpload?.state === 'failed' ? positionUpload : null,
  };
}
