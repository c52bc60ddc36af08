import type { DeviceEvent } from '../device-controls';
import { mdiAccountVoice, mdiBrightness6, mdiMusicNote } from '@mdi/js';
import { Icon, Section } from './panel-parts';

const VISIBLE_EVENT_COUNT = 5;
const EVENT_ICONS = { brightness: mdiBrightness6, sound: mdiMusicNote, speech: mdiAccountVoice };

function describeEvent({ type, value }: DeviceEvent): string {
  if (type === 'brightness')
    return `Brightness ${Math.round(value * 100)}%`;
  return type === 'sound' ? `Played sound ${value}` : `Said “${value}”`;
}

export function EventsSection({ events }: { events: DeviceEvent[] }) {
  return (
    <Section title="Device events" badge={events.length > 1 && <span className="muted">Newest first</span>}>
      {events.length === 0
        ? <p className="muted">Brightness, sounds and speech appear here.</p>
        : (
            <ol>
              {events.slice(-VISIBLE_EVENT_COUNT).reverse().map((event, index) => (
                <li key={index} className="row">
                  <Icon path={EVENT_ICONS[event.type]} />
                  <span>{describeEvent(event)}</span>
                </li>
              ))}
            </ol>
          )}
    </Section>
  );
}
