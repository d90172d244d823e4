import type { WatchedClimb } from '../../src/modules/share/shareSchemas';
import { formatInteger } from '../common/format';
import { Icon } from '../common/Icon';
import type { IconName } from '../common/iconPaths';
import type { Wording } from './createWording';
import type { WatcherStatus } from './watcherStatus';

const LOW_BATTERY_PERCENT = 15;

interface ClimbNotesProps {
  climb: WatchedClimb;
  status: WatcherStatus;
  wording: Wording;
}

function listNotes({ climb, status, wording }: ClimbNotesProps): [IconName, string][] {
  const { text, formatTime } = wording;
  const { position, originalDescentAt, plannedDescentAt } = climb;
  const name = text.formatName(climb.displayName);
  const batteryPercent = position?.batteryPercent ?? 100;
  const notes: [IconName, string][] = [];

  if (climb.hasTurnedBack) notes.push(['turnBack', text.notes.turnedBack(name)]);
  else if (climb.hasChangedRoute) notes.push(['detour', text.notes.changedRoute(name)]);
  if (originalDescentAt && plannedDescentAt) {
    const times = [formatTime(originalDescentAt), formatTime(plannedDescentAt)] as const;
    notes.push(['clock', text.notes.newDescentTime(...times)]);
  }
  if (position?.isOffRoute && status !== 'offRoute') notes.push(['detour', text.notes.offRoute]);
  if (batteryPercent <= LOW_BATTERY_PERCENT) {
    notes.push(['battery', text.notes.lowBattery(formatInteger(batteryPercent))]);
  }
  return notes;
}

/** The facts that matter whatever the status is, until the climb is over. */
export function ClimbNotes(props: ClimbNotesProps) {
  const notes = props.status === 'descended' ? [] : listNotes(props);
  if (notes.length === 0) return null;
  return (
    <ul class="notes">
      {notes.map(([icon, note]) => (
        <li key={note}>
          <Icon name={icon} />
          {note}
        </li>
      ))}
    </ul>
  );
}
