import type { MockStatus } from '../control-protocol';
import type { SendCommand } from './use-server';
import { mdiDoorbell, mdiRestart, mdiStop } from '@mdi/js';
import { useId, useState } from 'react';
import { PAGE_IDS, VARIABLE_IDS } from '../../mock-server/demo-ids';
import { Icon, Section } from './panel-parts';

const DOORBELL_SOUND_ID = 11;
const CHIME_SOUND_ID = 9;

type Variable = { id: number; label: string; presets: Record<string, string | number> };

const VARIABLES: Variable[] = [
  { id: VARIABLE_IDS.page, label: 'Page', presets: { 'Hallway': PAGE_IDS.hallway, 'Living room': PAGE_IDS.livingRoom, 'Garage': PAGE_IDS.garage, 'Pocket': PAGE_IDS.phone } },
  { id: VARIABLE_IDS.brightness, label: 'Brightness', presets: { Night: 0.1, Evening: 0.4, Day: 1 } },
  { id: VARIABLE_IDS.sound, label: 'Sound', presets: { 'Chime': CHIME_SOUND_ID, 'Say “Door open”': 'SPEECH: Door open' } },
];

type VariableFormProps = { variable: Variable; value: string; onSet: (value: string) => void };

function VariableForm({ variable, value, onSet }: VariableFormProps) {
  const inputId = useId();
  const [draft, setDraft] = useState<string | null>(null);

  function setValue(newValue: string): void {
    setDraft(null);
    onSet(newValue);
  }

  return (
    <form
      onSubmit={(event) => {
        event.preventDefault();
        setValue(draft ?? value);
      }}
    >
      <div className="row">
        <label htmlFor={inputId}>
          {`${variable.label} `}
          <small>{variable.id}</small>
        </label>
        <input id={inputId} type="text" placeholder="Empty" autoComplete="off" value={draft ?? value} onChange={event => setDraft(event.target.value)} />
        <button type="submit" aria-label={`Set ${variable.label.toLowerCase()}`}>Set</button>
      </div>
      <div className="buttons">
        {Object.entries(variable.presets).map(([label, preset]) => (
          <button key={label} type="button" aria-pressed={value === String(preset)} onClick={() => setValue(String(preset))}>{label}</button>
        ))}
      </div>
    </form>
  );
}

export function ServerSection({ mock, sendCommand }: { mock: MockStatus; sendCommand: SendCommand }) {
  const setVariable = (variableId: number, value: string) => sendCommand({ type: 'setVariable', variableId, value });

  function ringDoorbell(): void {
    setVariable(VARIABLE_IDS.page, String(PAGE_IDS.frontDoor));
    setVariable(VARIABLE_IDS.sound, String(DOORBELL_SOUND_ID));
  }

  return (
    <Section title="Mock server" badge={<span role="status" className={mock.isRunning ? 'badge' : 'badge danger'}>{mock.isRunning ? 'Running' : 'Stopped'}</span>}>
      <div className="buttons">
        <button type="button" onClick={ringDoorbell}>
          <Icon path={mdiDoorbell} />
          Ring doorbell
        </button>
        <button type="button" aria-label="Stop server" disabled={!mock.isRunning} onClick={() => sendCommand({ type: 'stop' })}>
          <Icon path={mdiStop} />
          Stop
        </button>
        <button type="button" aria-label="Restart server" onClick={() => sendCommand({ type: 'restart' })}>
          <Icon path={mdiRestart} />
          Restart
        </button>
      </div>
      {VARIABLES.map(variable => (
        <VariableForm key={variable.id} variable={variable} value={mock.variableValues[variable.id] ?? ''} onSet={value => setVariable(variable.id, value)} />
      ))}
    </Section>
  );
}
