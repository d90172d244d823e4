import { HOUR_MS } from '../../../src/domain/time/instant';
import { getNextJapanTimeOfDay } from '../../../src/domain/time/japanTime';
import { useNow } from '../../../src/hooks/useNow';
import { formatClockTime, formatDate } from '../../../src/i18n/formatTime';
import { ActionButton, Section } from './controls';
import { useSimulator } from './simulatorContext';

const MORNING_TIME_OF_DAY_MS = 5 * HOUR_MS;

export function TimeSection() {
  const simulator = useSimulator();
  const now = useNow();

  return (
    <Section title="Time">
      <div className="summary">
        <strong>{formatClockTime(now)}</strong>
        <span>{formatDate(now)}, Japan time</span>
      </div>
      <div className="actions">
        <ActionButton label="Rest 10 min" onClick={() => simulator.standStill(10)} />
        <ActionButton label="Rest 1 h" onClick={() => simulator.standStill(60)} />
        <ActionButton
          label="Next morning"
          onClick={() =>
            simulator.advanceTimeTo(getNextJapanTimeOfDay(now, MORNING_TIME_OF_DAY_MS))
          }
        />
      </div>
    </Section>
  );
}
