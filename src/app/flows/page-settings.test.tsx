import { screen } from '@testing-library/react-native';
import { setField, submitField } from '../../../dev/testing/form-actions';
import { getMountedPageIds, pushPage, renderPages, requireVisiblePage, setPageFault, tapPageLink } from '../../../dev/testing/page-actions';
import { advanceTime, openSettings, pressButton } from '../../../dev/testing/render-app';

async function renderPagesSection() {
  const app = await renderPages();
  await openSettings('Pages');
  return app;
}

describe('current page', () => {
  it('is summarised in the section list', async () => {
    await renderPages();
    await openSettings();

    expect(screen.getByText('Hallway and 2 more')).toBeOnTheScreen();
  });

  it('shows a pushed page with its size', async () => {
    const app = await renderPagesSection();
    await pushPage(app, 104);

    expect(screen.getByText('Sent by Indigo')).toBeOnTheScreen();
    expect(screen.getByText('ID 104 · 1024 × 704')).toBeOnTheScreen();
  });

  it('reloads in a new view that revalidates the images', async () => {
    const app = await renderPagesSection();
    await pressButton('Reload page');

    expect(requireVisiblePage(app).scriptOptions).toMatchObject({ pageId: 101, revalidateImages: true });
    expect(screen.getByText('Page reloaded')).toBeOnTheScreen();
  });

  it('says when the reload fails, and keeps the page', async () => {
    const app = await renderPagesSection();
    setPageFault(app.server, 101, 503);
    await pressButton('Reload page');

    expect(screen.getByText(/A page didn’t load/)).toBeOnTheScreen();
    expect(screen.queryByText('Page reloaded')).toBeNull();
    expect(app.getVisiblePageId()).toBe(101);
  });
});

describe('default page', () => {
  it('shows a typed page at once and drops the previous one', async () => {
    const app = await renderPagesSection();
    await submitField('Default page ID', ' 103 ');

    expect(getMountedPageIds(app)).toEqual([103]);
  });

  it('is chosen by name', async () => {
    const app = await renderPagesSection();
    await pressButton('Choose the default page');
    await advanceTime();
    await pressButton('Garage');

    expect(app.readSettings().server.defaultPageId).toBe(103);
  });

  it('keeps the stored ID when the text is not an ID', async () => {
    const app = await renderPagesSection();
    await submitField('Default page ID', 'kitchen');

    expect(screen.getByText('Enter an ID of up to 10 digits.')).toBeOnTheScreen();
    expect(app.readSettings().server.defaultPageId).toBe(101);
  });

  it('says when the typed page does not exist, and no longer shows the previous one', async () => {
    const app = await renderPagesSection();
    await submitField('Default page ID', '999');

    expect(screen.getByText('Default page not found')).toBeOnTheScreen();
    expect(getMountedPageIds(app)).toEqual([]);
  });
});

describe('allowed pages', () => {
  it('adds a page by ID', async () => {
    const app = await renderPagesSection();
    await setField('Allowed page ID', '103');
    await pressButton('Add page');

    expect(app.readSettings().pages.allowedPageIds).toEqual([102, 105, 103]);
    expect(screen.getByLabelText('Allowed page ID')).toHaveDisplayValue('');
  });

  it.each([
    ['103abc', 'Enter an ID of up to 10 digits.'],
    ['102', 'Living room is already allowed.'],
    ['101', 'Hallway is the default page, so it is always allowed.'],
  ])('refuses %s and says why', async (text, expectedMessage) => {
    const app = await renderPagesSection();
    await setField('Allowed page ID', text);
    await pressButton('Add page');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(app.readSettings().pages.allowedPageIds).toEqual([102, 105]);
  });

  it('adds several pages by name', async () => {
    const app = await renderPagesSection();
    await pressButton('Add by name');
    await advanceTime();
    await pressButton('Garage');
    await pressButton('Front door');

    expect(app.readSettings().pages.allowedPageIds).toEqual([102, 105, 103, 104]);
  });

  it('asks before it removes a page', async () => {
    const app = await renderPagesSection();
    await pressButton('Remove Living room');
    await pressButton('Cancel');

    expect(app.readSettings().pages.allowedPageIds).toEqual([102, 105]);
  });

  it('leaves the displayed page when it is removed', async () => {
    const app = await renderPagesSection();
    await tapPageLink(app, 102);
    await pressButton('Remove Living room');
    await pressButton('Remove');

    expect(getMountedPageIds(app)).toEqual([101]);
    expect(app.getVisiblePageId()).toBe(101);
  });
});

describe('idle time', () => {
  it('is chosen from a list', async () => {
    const app = await renderPagesSection();
    await pressButton('Return to the default page');
    await pressButton('After 2 minutes');

    expect(app.readSettings().pages.idleReturnSeconds).toBe(120);
  });
});
