import type { DeviceConditions } from '../device-controls';
import type { Device } from './use-device';
import { Section, Segments } from './panel-parts';

const OPERATING_SYSTEMS: { value: DeviceConditions['operatingSystem']; label: string }[] = [
  { value: 'ios', label: 'iOS' },
  { value: 'android', label: 'Android' },
];

const SWITCHES = [
  { condition: 'isConnected', label: 'Wi-Fi is connected' },
  { condition: 'isActive', label: 'App is in the foreground' },
  { condition: 'uses24HourFormat', label: '24-hour time' },
] as const;

export function DeviceSection({ device, onRelaunch }: { device: Device | null; onRelaunch: () => void }) {
  if (!device)
    return <Section title="Device"><p className="muted">These controls appear when the app has started.</p></Section>;

  const { state, setConditions } = device;
  const batteryPercent = Math.round((state.batteryLevel ?? 0) * 100);

  return (
    <Section title="Device">
      <div className="row">
        <span className="label">System</span>
        <Segments
          label="System"
          options={OPERATING_SYSTEMS}
          value={state.operatingSystem}
          onChange={(operatingSystem) => {
            setConditions({ operatingSystem });
            onRelaunch();
          }}
        />
      </div>
      <div className="row">
        <label htmlFor="battery">
          {'Battery '}
          <small>{`${batteryPercent}%`}</small>
        </label>
        <input id="battery" type="range" value={batteryPercent} onChange={event => setConditions({ batteryLevel: event.target.valueAsNumber / 100 })} />
      </div>
      {SWITCHES.map(({ condition, label }) => (
        <div key={condition} className="row">
          <label htmlFor={condition}>{label}</label>
          <input id={condition} type="checkbox" checked={state[condition]} onChange={event => setConditions({ [condition]: event.target.checked })} />
        </div>
      ))}
      <div className="buttons">
        <button type="button" onClick={device.sendMemoryWarning}>Send memory warning</button>
        <button type="button" onClick={device.terminateWebViews}>Crash web views</button>
      </div>
    </Section>
  );
}
