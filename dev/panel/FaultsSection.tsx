import { restartApp } from '../device/appProcess';
import { useDeviceStore } from '../device/deviceStore';
import { runDeviceAction } from '../device/runDeviceAction';
import { useSessionStore } from '../device/sessionStore';
import { Section } from './Section';
import { Switch } from './Switch';

function setCanCall(canCall: boolean): void {
  useDeviceStore.setState({ canCall });
  runDeviceAction(restartApp);
}

/** Clearing the fault leaves the error screen in place, so that its Retry can be tried. */
function setDatabaseFailure(shouldFailDatabase: boolean): void {
  useDeviceStore.setState({ shouldFailDatabase });
  if (shouldFailDatabase) {
    runDeviceAction(restartApp);
  }
}

export const FaultsSection = () => {
  const { canCall, shouldFailRecognition, shouldFailDatabase } =
    useDeviceStore();
  const lastHaptic = useSessionStore(state => state.lastHaptic);

  return (
    <Section title="Hardware and faults" icon="hardware-chip-outline">
      <Switch label="Device can call" isOn={canCall} onChange={setCanCall} />
      <Switch
        label="Screenshot reads fail"
        isOn={shouldFailRecognition}
        onChange={isOn =>
          useDeviceStore.setState({ shouldFailRecognition: isOn })
        }
      />
      <Switch
        label="Database fails to open"
        isOn={shouldFailDatabase}
        onChange={setDatabaseFailure}
      />
      <p className="hint">Last haptic feedback: {lastHaptic}</p>
    </Section>
  );
};
