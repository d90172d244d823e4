import type { WatchedClimb } from '../../src/modules/share/shareSchemas';
import { Icon } from '../common/Icon';
import type { IconName } from '../common/iconPaths';
import { PageHeader } from '../common/PageHeader';
import type { Wording } from './createWording';
import type { StatusDescription } from './describeStatus';
import { isPositionStale, type WatcherStatus } from './watcherStatus';

type Tone = 'good' | 'warning' | 'neutral';

const BADGE_STYLES: Record<WatcherStatus | 'reconnecting', [IconName, Tone]> = {
  descended: ['check', 'good'],
  sharingOff: ['hidden', 'neutral'],
  arrived: ['check', 'neutral'],
  overdue: ['warning', 'warning'],
  runningLate: ['clock', 'warning'],
  waiting: ['clock', 'neutral'],
  overnight: ['moon', 'good'],
  paused: ['pause', 'neutral'],
  stale: ['noSignal', 'neutral'],
  offRoute: ['detour', 'warning'],
  live: ['broadcast', 'good'],
  reconnecting: ['noSignal', 'neutral'],
};

interface StatusHeaderProps {
  climb: WatchedClimb;
  status: WatcherStatus;
  description: StatusDescription;
  isConnected: boolean;
  wording: Wording;
}

export function StatusHeader(props: StatusHeaderProps) {
  const { climb, status, description, isConnected, wording } = props;
  const { text, now } = wording;
  const { position } = climb;
  // Without a connection the page cannot vouch for "Live", or blame the climber for the silence.
  const dependsOnConnection = status === 'live' || status === 'stale';
  const badge = dependsOnConnection && !isConnected ? 'reconnecting' : status;
  const [icon, tone] = BADGE_STYLES[badge];

  return (
    <>
      <PageHeader>
        <span class={`badge badge-${tone}`}>
          <Icon name={icon} />
          {text.badges[badge]}
        </span>
      </PageHeader>
      <div class="status">
        <h1 aria-live="polite">{description.headline}</h1>
        {description.detail && <p>{description.detail}</p>}
        {position && (
          <p>
            {text.position.summary(wording.formatTime(position.at), wording.formatAge(position.at))}{' '}
            {isPositionStale(position, now) && <span class="tag">{text.position.stale}</span>}
          </p>
        )}
      </div>
    </>
  );
}
