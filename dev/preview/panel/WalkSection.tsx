import { router } from 'expo-router';
import { useStore } from 'zustand';

import { getRouteTotals } from '../../../src/domain/route/routeLegs';
import { useRuntime } from '../../../src/hooks/useRuntime';
import { phoneStore } from '../simulator/phoneStore';
import type { Walker } from '../simulator/walker';
import { ActionButton, Choice, Section } from './controls';
import { usePhoneState, useSimulator } from './simulatorContext';
import { useFollowedRoute } from './useFollowedRoute';

const TIME_SCALES = [1, 10, 30, 60, 120];
const PACE_FACTORS = [0.8, 1, 1.1, 1.5, 2];
const SKIP_DURATION_MIN = 30;

function describeWalker({ detour, direction }: Walker, isWalking: boolean): string {
  if (detour) return `${Math.round(detour.distanceM)} m from the route`;
  if (!isWalking) return 'Standing';
  return direction === 1 ? 'Walking' : 'Walking back';
}

export function WalkSection() {
  const { climb, plans } = useRuntime();
  const simulator = useSimulator();
  const { walker, isWalking, timeScale } = usePhoneState();
  const hasOpenClimb = useStore(climb.store, (state) => state.climb !== null);
  const followed = useFollowedRoute();

  if (!followed) {
    return (
      <Section title="Walk">
        <p>Open a plan or start a climb, and the phone can walk its route.</p>
      </Section>
    );
  }

  async function openStartCheck() {
    const planId = await plans.getActivePlanId();
    if (planId === null) throw new Error('No plan is active: open one first');
    router.push({ pathname: '/climb/ready', params: { planId } });
  }

  async function walkAfter(changeCourse: () => Promise<void>) {
    await changeCourse();
    phoneStore.setState({ isWalking: true });
  }

  const isLeaving = walker.detour !== null && walker.detour.targetDistanceM > 0;
  const totalMin = getRouteTotals(followed.route).standardMin;

  return (
    <Section title="Walk">
      <div className="summary">
        <strong>{followed.title || 'Untitled plan'}</strong>
        <span>{describeWalker(walker, isWalking)}</span>
      </div>
      <progress aria-label="Progress along the route" value={walker.standardMin} max={totalMin} />
      {!hasOpenClimb && <p>Start the climb in the app, then press Walk.</p>}
      <div className="actions">
        {!hasOpenClimb && (
          <ActionButton label="Open start check" isPrimary onClick={openStartCheck} />
        )}
        <ActionButton
          label={isWalking ? 'Stop' : 'Walk'}
          isPrimary={hasOpenClimb}
          onClick={() => phoneStore.setState({ isWalking: !isWalking })}
        />
      </div>
      <Choice
        label="Speed"
        options={TIME_SCALES}
        value={timeScale}
        formatOption={(scale) => `${scale}×`}
        onChange={(scale) => phoneStore.setState({ timeScale: scale })}
      />
      <Choice
        label="Pace"
        options={PACE_FACTORS}
        value={walker.paceFactor}
        formatOption={(factor) => factor.toFixed(1)}
        onChange={simulator.setPaceFactor}
      />
      <div className="actions">
        <ActionButton label="Next point" onClick={() => simulator.walkToPoint()} />
        <ActionButton
          label={`Skip ${SKIP_DURATION_MIN} min`}
          onClick={() => simulator.walk(SKIP_DURATION_MIN)}
        />
        <ActionButton label="Turn round" onClick={() => walkAfter(simulator.turnRound)} />
      </div>
      <div className="actions">
        <ActionButton
          label={isLeaving ? 'Return to the route' : 'Leave the route'}
          onClick={() => walkAfter(isLeaving ? simulator.returnToRoute : simulator.leaveRoute)}
        />
        <ActionButton label="Drive away" onClick={() => walkAfter(simulator.driveAway)} />
      </div>
    </Section>
  );
}
