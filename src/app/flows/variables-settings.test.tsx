import type { TestSetup } from '../../../dev/testing/test-context';
import { fireEvent, screen } from '@testing-library/react-native';
import { FAKE_SERVER, FAKE_VARIABLE_IDS } from '../../../dev/fakes/fake-indigo';
import { setField, submitField } from '../../../dev/testing/form-actions';
import { openSettings, pressButton, renderKiosk, runAndSettle } from '../../../dev/testing/render-app';
import { createServerWithValues, INPUT_BINDINGS } from '../../../dev/testing/variables-panel';

const HOUSE_STATUS = { id: 345633244, name: 'house_status', value: 'home', readOnly: false };
const BOUND_SETUP = { settings: { variables: INPUT_BINDINGS } };

async function openSection(setup: TestSetup = {}) {
  const server = setup.server ?? createServerWithValues({});
  server.addVariable({ ...HOUSE_STATUS });
  const app = await renderKiosk({ ...setup, server });
  await openSettings('Server variables');
  return app;
}

describe('typing an ID', () => {
  it.each(['submitEditing', 'blur'] as const)('binds the variable on %s', async (commitEvent) => {
    const app = await openSection();
    await submitField('Page variable ID', ` ${FAKE_VARIABLE_IDS.page} `, commitEvent);
    expect(app.readSettings().variables.pageVarId).toBe(FAKE_VARIABLE_IDS.page);
    expect(screen.getByText('panel_page')).toBeOnTheScreen();
  });

  it('explains text that is not an ID and keeps the binding', async () => {
    const app = await openSection(BOUND_SETUP);
    await submitField('Sound variable ID', 'doorbell');
    expect(screen.getByText('Enter an ID of up to 10 digits.')).toBeOnTheScreen();
    expect(app.readSettings().variables.soundVarId).toBe(FAKE_VARIABLE_IDS.sound);
  });

  it('refuses a variable that has another role', async () => {
    const app = await openSection(BOUND_SETUP);
    await submitField('Battery variable ID', String(FAKE_VARIABLE_IDS.brightness));
    expect(screen.getByText('This is already the brightness variable. Choose another one.')).toBeOnTheScreen();
    expect(app.readSettings().statusVariables.batteryVarId).toBeNull();
  });

  it('unbinds when the field is emptied', async () => {
    const app = await openSection(BOUND_SETUP);
    await submitField('Brightness variable ID', '');
    expect(app.readSettings().variables.brightnessVarId).toBeNull();
  });
});

describe('binding a variable that holds a value', () => {
  it('leaves it untouched when the question is cancelled', async () => {
    const app = await openSection();
    await submitField('Battery variable ID', String(HOUSE_STATUS.id));
    expect(screen.getByText(/It holds “home”/)).toBeOnTheScreen();
    await pressButton('Cancel');
    expect(app.readSettings().statusVariables.batteryVarId).toBeNull();
    expect(app.server.variableWrites).toEqual([]);
  });

  it('writes to it once confirmed', async () => {
    const app = await openSection();
    await submitField('Battery variable ID', String(HOUSE_STATUS.id));
    await pressButton('Use this variable');
    expect(app.server.variableWrites).toEqual([{ variableId: HOUSE_STATUS.id, value: '80' }]);
  });

  it('says that nothing changed when the section closes before the question', async () => {
    await openSection();
    fireEvent.changeText(screen.getByLabelText('Page variable ID'), String(HOUSE_STATUS.id));
    await pressButton('Back');
    expect(screen.getByText(/The page variable wasn’t changed/)).toBeOnTheScreen();
  });
});

describe('a bound variable', () => {
  it('shows its live value', async () => {
    const { server } = await openSection(BOUND_SETUP);
    await runAndSettle(() => server.pushVariable({ variableId: FAKE_VARIABLE_IDS.brightness, value: '30%' }));
    expect(screen.getByText('Value: 30%')).toBeOnTheScreen();
  });

  it('shows an ignored value with the secret masked', async () => {
    await openSection({ ...BOUND_SETUP, server: createServerWithValues({ page: `key ${FAKE_SERVER.secret}` }) });
    expect(screen.getByText(/Sconce ignores the value “key ••••”/)).toBeOnTheScreen();
  });

  it('shows the Remote Display hint from its deletion until it is added again', async () => {
    const { server } = await openSection(BOUND_SETUP);
    await runAndSettle(() => server.deleteVariable(FAKE_VARIABLE_IDS.page));
    expect(screen.getByText(/^Not found.*Remote Display/)).toBeOnTheScreen();

    await runAndSettle(() => server.addVariable({ id: FAKE_VARIABLE_IDS.page, name: 'panel_page', value: '', readOnly: false }));
    expect(screen.queryByText(/^Not found/)).toBeNull();
  });

  it('shows that a read-only variable cannot be written', async () => {
    const server = createServerWithValues({});
    server.addVariable({ id: 3001, name: 'isDaylight', value: 'true', readOnly: true });
    await openSection({ server, settings: { statusVariables: { batteryVarId: 3001 } } });
    expect(screen.getByText(/Read-only, so Sconce can’t write to it/)).toBeOnTheScreen();
  });

  it('keeps its name after a relaunch without the server', async () => {
    const app = await renderKiosk(BOUND_SETUP);
    await app.relaunch(() => app.server.stop());
    await openSettings('Server variables');
    expect(screen.getByText('panel_sound')).toBeOnTheScreen();
    expect(screen.getAllByText('No value until Indigo is connected')).toHaveLength(3);
  });

  it('is unbound after confirmation', async () => {
    const app = await openSection(BOUND_SETUP);
    await pressButton('Unlink sound variable');
    expect(app.readSettings().variables.soundVarId).toBe(FAKE_VARIABLE_IDS.sound);
    await pressButton('Unlink');
    expect(app.readSettings().variables.soundVarId).toBeNull();
  });

  it('has its own Clear after use switch', async () => {
    const app = await openSection(BOUND_SETUP);
    fireEvent.press(screen.getByRole('switch', { name: 'Clear sound variable after use' }));
    expect(app.readSettings().variables).toMatchObject({ clearPageAfterUse: true, clearSoundAfterUse: false });
  });
});

describe('variable picker', () => {
  it('binds a variable that is found by name among 5,000', async () => {
    const server = createServerWithValues({});
    for (let index = 0; index < 5000; index++)
      server.addVariable({ id: 10_000 + index, name: `alarm_zone_${index}`, value: '', readOnly: false });
    const app = await openSection({ server });
    await pressButton('Choose sound variable');
    await setField('Search', 'Panel sound');
    await pressButton('panel_sound');
    expect(app.readSettings().variables.soundVarId).toBe(FAKE_VARIABLE_IDS.sound);
    expect(screen.queryByLabelText('Search')).toBeNull();
  });

  it('lists values with the secret masked', async () => {
    await openSection({ server: createServerWithValues({ battery: `key ${FAKE_SERVER.secret}` }) });
    await pressButton('Choose page variable');
    expect(screen.getByText('key ••••')).toBeOnTheScreen();
  });

  it('refuses a variable that has another role and stays open', async () => {
    await openSection(BOUND_SETUP);
    await pressButton('Choose battery variable');
    await pressButton('panel_page');
    expect(screen.getByText('This is already the page variable. Choose another one.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Search')).toBeOnTheScreen();
  });

  it('asks before binding a variable that holds a value', async () => {
    await openSection();
    await pressButton('Choose page variable');
    await pressButton('house_status');
    expect(screen.getByText('Use “house_status”?')).toBeOnTheScreen();
  });

  it('explains an unreachable server and lists the variables on a retry', async () => {
    const { server } = await openSection();
    await runAndSettle(() => server.stop());
    await pressButton('Choose page variable');
    expect(screen.getByText('Server unreachable')).toBeOnTheScreen();

    server.start();
    await pressButton('Try again');
    expect(screen.getByRole('button', { name: 'house_status' })).toBeOnTheScreen();
  });

  it('says how to create a variable when the server has none', async () => {
    const { server } = await openSection();
    server.variables.clear();
    await pressButton('Choose page variable');
    expect(screen.getByText('No variables yet')).toBeOnTheScreen();
  });
});
