import type { WatchedClimb } from '../../src/modules/share/shareSchemas';
import { formatCoordinate, formatMeters } from '../common/format';
import { CopyButton } from './CopyButton';
import type { Wording } from './createWording';

export function PageFooter({ climb, wording }: { climb: WatchedClimb | null; wording: Wording }) {
  const { text } = wording;
  const { code, label } = text.otherLanguage;
  const position = climb?.position;
  const isSending = climb && !climb.endedAt && !climb.sharingOffAt;
  const facts = [
    climb?.plannedDescentAt &&
      text.footer.plannedDescent(wording.formatTime(climb.plannedDescentAt)),
    isSending && text.footer.interval(climb.shareIntervalMin),
    climb && text.footer.timeZone,
  ];

  return (
    <footer class="caption">
      {position && (
        <div>
          <p>
            <span class="selectable">{formatCoordinate(position)}</span>
            {typeof position.accuracyM === 'number' && ` · ±${formatMeters(position.accuracyM)}`}
          </p>
          <CopyButton
            class="text-button"
            value={formatCoordinate(position)}
            label={text.copy.label}
            text={text}
          >
            {text.copy.action}
          </CopyButton>
        </div>
      )}
      <div>
        <p>{facts.filter(Boolean).join(' · ')}</p>
        <a class="text-button" href={`?lang=${code}`} lang={code} hreflang={code}>
          {label}
        </a>
      </div>
    </footer>
  );
}
