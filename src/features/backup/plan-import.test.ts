import { i18n } from '@/lib/i18n';
import { createBackupText, CUSTOM_SETTINGS } from '../../../dev/testing/create-backup';
import { createTestContext } from '../../../dev/testing/test-context';
import { describeChanges } from './describe-changes';
import { planImport } from './plan-import';

const loadSettings = async settings => (await createTestContext({ settings })).stores.settings.getState();

async function planSettings(localSettings, options = {}) {
  const backup = JSON.parse(await createBackupText());
  return planImport(await loadSettings(localSettings), backup, { includesStatusVariables: false, keepsServerAddress: false, ...options }).settings;
}

describe('planImport', () => {
  it('restores every setting on the panel that exported it', async () => {
    const settings = await planSettings({ sounds: { imported: CUSTOM_SETTINGS.sounds.imported } }, { includesStatusVariables: true });

    expect(settings).toEqual(await loadSettings(CUSTOM_SETTINGS));
  });

  it('keeps the status variables of this panel by default', async () => {
    expect((await planSettings({ statusVariables: { batteryVarId: 9 } })).statusVariables).toEqual({ batteryVarId: 9, currentPageVarId: null });
  });

  it('unbinds a status variable that the backup binds as an input', async () => {
    expect((await planSettings({ statusVariables: { batteryVarId: 2001 } })).statusVariables.batteryVarId).toBeNull();
  });

  it('unbinds the status variables of another server', async () => {
    expect((await planSettings({ server: { host: 'other.test' }, statusVariables: { batteryVarId: 9 } })).statusVariables.batteryVarId).toBeNull();
  });

  it('keeps the server address on request, and still imports the default page', async () => {
    const { server } = await planSettings({ server: { host: 'other.test' } }, { keepsServerAddress: true });

    expect(server).toMatchObject({ host: 'other.test', defaultPageId: 102 });
  });
});

describe('describeChanges', () => {
  const formatters = { t: i18n.t, getPageName: String, getVariableName: String, getSoundName: String, formatTimeOfDay: String };
  const visibleChanges = Object.entries(CUSTOM_SETTINGS)
    .flatMap(([group, values]) => Object.entries(values).map(([key, value]) => [group, key, value]))
    .filter(([, key]) => key !== 'nextSoundId');

  it.each([...visibleChanges, ['server', 'host', 'other.test'], ['server', 'port', 80], ['server', 'useHttps', true]])(
    'reports a change of %s.%s',
    async (group, key, value) => {
      const changes = describeChanges(await loadSettings({}), await loadSettings({ [group]: { [key]: value } }), formatters);

      expect(changes).toHaveLength(1);
    },
  );

  it('gives the previous and the next value in words', async () => {
    const changes = describeChanges(await loadSettings({}), await loadSettings({ dimming: { dimLevel: 0.25 } }), formatters);

    expect(changes).toEqual([{ label: 'Dim level', previousText: '10%', nextText: '25%' }]);
  });
});
