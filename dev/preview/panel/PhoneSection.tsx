import { runInBackground } from '../../../src/lib/runtime/runInBackground';
import { DEFAULT_FREE_SPACE_BYTES } from '../simulator/phoneStore';
import { Section, Toggle } from './controls';
import { usePhoneState, useSimulator } from './simulatorContext';

const LOW_FREE_SPACE_BYTES = 300e6;

const PERMISSION_TOGGLES = [
  { label: 'Deny location', key: 'locationPermission' },
  { label: 'Deny notifications', key: 'notificationPermission' },
  { label: 'Deny camera', key: 'cameraPermission' },
] as const;

export function PhoneSection() {
  const { setAirplaneMode, setPhoneState } = useSimulator();
  const phone = usePhoneState();

  return (
    <Section title="Phone">
      <div className="toggles">
        <Toggle
          label="Airplane mode"
          isOn={phone.isAirplaneModeOn}
          onChange={(isOn) => runInBackground('Switching airplane mode', setAirplaneMode(isOn))}
        />
        <Toggle
          label="Lose GPS"
          isOn={!phone.hasGpsSignal}
          onChange={(isOn) => setPhoneState({ hasGpsSignal: !isOn })}
        />
        <Toggle
          label="Location off"
          isOn={!phone.isLocationEnabled}
          onChange={(isOn) => setPhoneState({ isLocationEnabled: !isOn })}
        />
        {PERMISSION_TOGGLES.map(({ label, key }) => (
          <Toggle
            key={key}
            label={label}
            isOn={phone[key] !== 'granted'}
            onChange={(isOn) => setPhoneState({ [key]: isOn ? 'blocked' : 'granted' })}
          />
        ))}
        <Toggle
          label="Low storage"
          isOn={phone.freeSpaceBytes < DEFAULT_FREE_SPACE_BYTES}
          onChange={(isOn) =>
            setPhoneState({
              freeSpaceBytes: isOn ? LOW_FREE_SPACE_BYTES : DEFAULT_FREE_SPACE_BYTES,
            })
          }
        />
        <Toggle
          label="Power saving"
          isOn={phone.battery.isPowerSavingOn}
          onChange={(isOn) =>
            setPhoneState({
              battery: {
                levelPercent: isOn ? 18 : 86,
                isPowerSavingOn: isOn,
                isOptimizationOn: isOn,
              },
            })
          }
        />
      </div>
    </Section>
  );
}
