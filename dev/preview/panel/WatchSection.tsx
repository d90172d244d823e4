import { useStore } from 'zustand';

import type { WatchStatus } from '../../../src/domain/watch/watchMessages';
import { formatClockTime } from '../../../src/i18n/formatTime';
import { watchStore } from '../services/previewWearable';
import { Section, Toggle } from './controls';

const MAX_LISTED_COUNT = 3;

function describeStatus({ phase, position, offRoute, nextPoint, hasArrived }: WatchStatus): string {
  if (phase !== 'active') return phase === 'paused' ? 'Paused' : 'Finished';
  if (!position) return 'Waiting for GPS';
  if (offRoute) return `Off route, ${offRoute.distanceM} m (vibrates once)`;
  if (nextPoint) return `${nextPoint.name} at ${formatClockTime(nextPoint.eta)}`;
  return hasArrived ? 'End of the route' : 'Position only';
}

export function WatchSection() {
  const { connection, statuses, dataItemPaths } = useStore(watchStore);
  const latestFirst = statuses.slice(-MAX_LISTED_COUNT).reverse();
  const tileCount = dataItemPaths.filter((path) => path.includes('/tiles/')).length;

  return (
    <Section title="Watch">
      <Toggle
        label="Watch in reach"
        isOn={connection === 'connected'}
        onChange={(isOn) => watchStore.setState({ connection: isOn ? 'connected' : 'outOfReach' })}
      />
      {latestFirst.length === 0 && <p>Messages sent to the watch appear here.</p>}
      {latestFirst.map((status, index) => (
        <p key={index}>
          {formatClockTime(status.sentAt)} {describeStatus(status)}
        </p>
      ))}
      {tileCount > 0 && <p>Map tiles sent: {tileCount}</p>}
    </Section>
  );
}
