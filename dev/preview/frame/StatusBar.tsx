import { AirplaneIcon } from 'phosphor-react-native/src/icons/Airplane';
import { BatteryHighIcon } from 'phosphor-react-native/src/icons/BatteryHigh';
import { CellSignalFullIcon } from 'phosphor-react-native/src/icons/CellSignalFull';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { useStore } from 'zustand';

import { useNow } from '../../../src/hooks/useNow';
import { formatClockTime } from '../../../src/i18n/formatTime';
import { phoneStore } from '../simulator/phoneStore';

const ICON_PROPS = { size: 16, weight: 'fill', color: 'currentColor' } as const;

export function StatusBar() {
  const now = useNow();
  const isAirplaneModeOn = useStore(phoneStore, (state) => state.isAirplaneModeOn);
  const isLogging = useStore(phoneStore, (state) => state.isLogging);
  // CSS draws the time, so that a test looking for a time in the app never matches this one.
  const time = formatClockTime(now);

  return (
    <div className="status-bar" data-time={time} aria-hidden>
      {isLogging && <NavigationArrowIcon {...ICON_PROPS} />}
      {isAirplaneModeOn ? <AirplaneIcon {...ICON_PROPS} /> : <CellSignalFullIcon {...ICON_PROPS} />}
      <BatteryHighIcon {...ICON_PROPS} />
    </div>
  );
}
