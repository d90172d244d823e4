import type { WatchedClimb } from '../../src/modules/share/shareSchemas';
import { Icon } from '../common/Icon';
import { CopyButton } from './CopyButton';
import type { Wording } from './createWording';
import { listRescueDetails } from './listRescueDetails';

interface RescueCardProps {
  climb: WatchedClimb;
  wording: Wording;
}

function RescueDetails({ climb, wording }: RescueCardProps) {
  const { text } = wording;
  const details = listRescueDetails(climb, wording);
  const copiedText = details.map(([label, value]) => `${label}: ${value}`).join('\n');

  return (
    <>
      <div class="rescue-actions">
        <a class="button button-danger" href="tel:110">
          <Icon name="phone" />
          {text.rescue.call}
        </a>
        <CopyButton class="button" value={copiedText} text={text}>
          <Icon name="copy" />
          {text.rescue.copy}
        </CopyButton>
      </div>
      <dl class="rescue-details">
        {details.map(([label, value]) => (
          <div key={label}>
            <dt>{label}</dt>
            <dd class="multiline">{value}</dd>
          </div>
        ))}
      </dl>
      <p class="caption">{text.rescue.callHint}</p>
    </>
  );
}

export function OverdueCard({ climb, wording }: RescueCardProps) {
  const { overdue, formatName } = wording.text;
  return (
    <section class="card card-warning">
      <h2>{overdue.title(formatName(climb.displayName))}</h2>
      <p>{overdue.body}</p>
      <RescueDetails climb={climb} wording={wording} />
    </section>
  );
}

/** The same details, folded away: a watcher may have reason to worry before the planned descent. */
export function RescueDisclosure({ climb, wording }: RescueCardProps) {
  const { rescue, formatName } = wording.text;
  return (
    <details class="card disclosure">
      <summary>
        {rescue.summary}
        <Icon name="chevron" />
      </summary>
      <div>
        <p>{rescue.advice(formatName(climb.displayName))}</p>
        <RescueDetails climb={climb} wording={wording} />
      </div>
    </details>
  );
}
