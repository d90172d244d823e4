import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { ClimbStatus } from '../../hooks/climb/useClimbStatus';
import { useDrawnTrack } from '../../hooks/climb/useDrawnTrack';
import { useRuntime } from '../../hooks/useRuntime';
import { formatClockTime } from '../../i18n/formatTime';
import { TrailMap } from '../map/TrailMap';
import { useClimbMediaMarkers } from '../record/useClimbMediaMarkers';

interface ClimbMapProps {
  status: ClimbStatus;
  insets: { top: number; bottom: number };
}

export function ClimbMap({ status: { climb, guidance }, insets }: ClimbMapProps) {
  const lastFix = useStore(useRuntime().climb.store, (state) => state.lastFix);
  const track = useDrawnTrack(climb.id, lastFix);
  const { markers, viewer } = useClimbMediaMarkers(climb.id);
  const nextPoint = guidance?.nextPoint;
  const seq = nextPoint?.routePoint.seq ?? guidance?.timeline.length ?? 1;
  const text = nextPoint ? formatClockTime(nextPoint.eta) : null;
  const arrivalTimes = useMemo(() => (text === null ? [] : [{ seq, text }]), [seq, text]);

  return (
    <>
      <TrailMap
        route={guidance?.route}
        completedLegCount={seq - 1}
        arrivalTimes={arrivalTimes}
        track={track}
        markers={markers}
        loggedFix={climb.navigation.lastFix}
        insets={insets}
        showsPlaces
        showsPosition
        startsFollowing
      />
      {viewer}
    </>
  );
}
