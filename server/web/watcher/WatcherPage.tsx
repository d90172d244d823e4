import type { WatchedClimb } from '../../src/modules/share/shareSchemas';
import { ElevationProfile } from '../common/ElevationProfile';
import { Icon } from '../common/Icon';
import { PageHeader } from '../common/PageHeader';
import { Statistics } from '../common/Statistics';
import { ClimbMap, hasMapContent } from './ClimbMap';
import { ClimbNotes } from './ClimbNotes';
import type { Wording } from './createWording';
import { describeStatus } from './describeStatus';
import { listStatistics } from './listStatistics';
import { PageFooter } from './PageFooter';
import { OverdueCard, RescueDisclosure } from './RescueCard';
import { RouteTimeline } from './RouteTimeline';
import { StatusHeader } from './StatusHeader';
import { getWatcherStatus, isPositionStale, type WatcherStatus } from './watcherStatus';

/** In these, the details for the police come before the route's. */
const UNCERTAIN_STATUSES: WatcherStatus[] = [
  'sharingOff',
  'arrived',
  'runningLate',
  'waiting',
  'overnight',
  'paused',
  'stale',
  'offRoute',
];

interface WatcherPageProps {
  climb: WatchedClimb | null;
  wording: Wording;
  /** The server's time when the page last heard from it; null while it is connected. */
  disconnectedAt: number | null;
}

function ConnectionBanner({ wording, disconnectedAt }: Omit<WatcherPageProps, 'climb'>) {
  if (disconnectedAt === null) return null;
  const { title, body } = wording.text.connection;
  return (
    <div class="card connection" role="alert">
      <h2>
        <Icon name="noSignal" />
        {title}
      </h2>
      <p>{body(wording.formatTime(disconnectedAt))}</p>
    </div>
  );
}

function NothingSharedPage({ wording, disconnectedAt }: Omit<WatcherPageProps, 'climb'>) {
  const { headline, body } = wording.text.nothing;
  return (
    <main class="page" data-status="nothing">
      <PageHeader />
      <ConnectionBanner wording={wording} disconnectedAt={disconnectedAt} />
      <div class="nothing">
        <svg viewBox="0 0 240 110" aria-hidden="true">
          <circle cx="186" cy="26" r="12" />
          <path d="M0 110l42-52 20 20 44-66 38 54 18-16 78 60z" />
          <path d="M0 110l64-34 30 14 48-26 98 46z" />
        </svg>
        <h1>{headline}</h1>
        <p>{body}</p>
      </div>
      <PageFooter climb={null} wording={wording} />
    </main>
  );
}

/** The whole page, as the server and the browser both render it. */
export function WatcherPage({ climb, wording, disconnectedAt }: WatcherPageProps) {
  if (!climb) return <NothingSharedPage wording={wording} disconnectedAt={disconnectedAt} />;

  const { text, now } = wording;
  const { position, route } = climb;
  const status = getWatcherStatus(climb, now);
  const description = describeStatus(status, climb, wording);
  const hasMap = hasMapContent(climb);
  const profileProgress = position?.progress && {
    distanceM: position.progress.distanceM,
    isStale: isPositionStale(position, now),
  };

  return (
    <main class={hasMap ? 'page has-map' : 'page'} data-status={status}>
      <StatusHeader
        climb={climb}
        status={status}
        description={description}
        isConnected={disconnectedAt === null}
        wording={wording}
      />
      <ConnectionBanner wording={wording} disconnectedAt={disconnectedAt} />
      <ClimbNotes climb={climb} status={status} wording={wording} />
      {hasMap && <ClimbMap climb={climb} wording={wording} />}
      {status === 'overdue' && <OverdueCard climb={climb} wording={wording} />}
      {description.advice && (
        <section class="card">
          <h2>{description.advice.title}</h2>
          {description.advice.paragraphs.map((paragraph) => paragraph && <p>{paragraph}</p>)}
        </section>
      )}
      <Statistics statistics={listStatistics(climb, status, wording)} />
      {UNCERTAIN_STATUSES.includes(status) && <RescueDisclosure climb={climb} wording={wording} />}
      {route && (
        <ElevationProfile
          points={route.path}
          label={text.profileLabel}
          progress={profileProgress}
        />
      )}
      <RouteTimeline climb={climb} status={status} wording={wording} />
      {status === 'live' && <RescueDisclosure climb={climb} wording={wording} />}
      <p class="caption without-script">{text.mapNeedsScript}</p>
      <PageFooter climb={climb} wording={wording} />
    </main>
  );
}
