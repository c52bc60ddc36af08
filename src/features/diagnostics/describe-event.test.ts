import type { EventCode, EventDetails } from '@/stores/event-log';
import { i18n } from '@/lib/i18n';
import { EVENT_KINDS } from '@/stores/event-log';
import { describeEvent } from './describe-event';

function describeDetails(details: EventDetails) {
  return describeEvent({ ...details, at: 0, firstAt: 0, count: 1 }, { t: i18n.t, getPageName: () => 'Garage', getVariableName: () => 'panel_page' });
}

describe('describeEvent', () => {
  it.each(Object.keys(EVENT_KINDS) as EventCode[])('describes %s without an untranslated key or placeholder', (code) => {
    const { title, description } = describeDetails({ code, pageId: 103, variableId: 2001, value: '7' });

    expect(`${title} ${description}`).not.toMatch(/diagnostics\.|\{\{/);
  });

  it('names the page', () => {
    expect(describeDetails({ code: 'pageLinkBlocked', pageId: 103 }).title).toBe('Link to Garage blocked');
  });

  it('names the variable and its value', () => {
    expect(describeDetails({ code: 'variableUpdate', variableId: 2001, value: '102' })).toEqual({ title: 'panel_page changed', description: 'It is now “102”.' });
  });

  it('says that a cleared variable is empty', () => {
    expect(describeDetails({ code: 'variableUpdate', variableId: 2001, value: '' }).description).toBe('It is now empty.');
  });

  it('distinguishes an HTTP error from an unreachable server', () => {
    expect(describeDetails({ code: 'pageLoadFailed', pageId: 103, value: '503' }).description).toContain('error 503');
    expect(describeDetails({ code: 'pageLoadFailed', pageId: 103 }).description).toContain('couldn’t be reached');
  });

  it.each(['{{page}}', '$t(common.back)', '$& <b>'])('shows the value %s literally', (value) => {
    expect(describeDetails({ code: 'variableUpdate', variableId: 2001, value }).description).toBe(`It is now “${value}”.`);
  });
});
