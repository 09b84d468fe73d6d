import { allDay, march, timed } from '../march';
import { expect, test } from './fixtures';

const NOW = march('02T20:00');
const office = (events) => ({ calendars: [{ id: 'office', title: 'Office', account: 'Exchange', events }] });

async function withWorkCalendar(app, events) {
  await app.launchOnboarded(NOW, office(events));
  await app.grantCalendars();
  await app.chooseCalendar('Work', 'Office');
}

async function previewed(app, title) {
  await app.scrollDownTo(app.text(title));
  return app.text(title).locator('..');
}

test('the sample rota, which has no keyword, gives shifts as the on-call calendar', async ({ app, page }) => {
  await app.launchOnboarded(NOW);
  await app.grantCalendars();
  await expect(app.text(/must first be added to iOS Calendar/)).toBeVisible();
  await app.chooseCalendar('On-call', 'Rota');
  await app.tap(/^Work calendar/);
  await page.getByRole('radio', { name: 'Rota, Sample · Already your on-call calendar' }).click();
  await expect(page.getByText(/^That calendar already has another role/)).toBeVisible();
  await app.tap('Cancel');

  await app.tab('Home');
  await app.waitUntil(march('14T23:00'));
  await expect(app.text('On call until Wed 09:00')).toBeVisible();
  await expect(app.shield).toHaveText('Picked apps: not shielded');
});

test('the preview says in words why an event does not count, with a timed event’s times', async ({ app }) => {
  await withWorkCalendar(app, [
    timed('Town hall', '03T11:00', '03T12:00', { declined: true }),
    timed('OOO dentist', '03T15:00', '03T16:00'),
    allDay('Lead OOO', '04', { invited: true, free: true }),
    timed('OOO afternoon', '05T13:00', '05T17:00'),
    timed('Retro', '05T14:00', '05T15:00', { repeats: true }),
  ]);
  for (const [title, rest] of Object.entries({
    'Town hall': 'Wed 3 Mar 11:00 – 12:00IgnoredDeclined',
    'OOO dentist': 'Wed 3 Mar 15:00 – 16:00IgnoredToo short for time off',
    'Lead OOO': 'Thu 4 MarVacationSent as an invitationHidden',
    'OOO afternoon': 'Fri 5 Mar 13:00 – 17:00Time off',
    Retro: 'Fri 5 Mar 14:00 – 15:00IgnoredOn a day off',
  })) {
    await expect(await previewed(app, title)).toHaveText(title + rest);
    await expect(app.button(new RegExp(`^(Hide|Unhide) ${title}`))).toHaveCount(
      title === 'Town hall' ? 0 : 1,
    );
  }
});

test('a title that occurs more than once is hidden as this one, or as all', async ({ app, page }) => {
  const days = ['03', '05', '08'];
  await withWorkCalendar(
    app,
    days.map((day) => timed('Handover', `${day}T18:00`, `${day}T19:00`, { id: 'series', repeats: true })),
  );
  const buttons = page.getByRole('button', { name: /^(Hide|Unhide) Handover/ });
  await app.scrollDownTo(buttons.nth(2));

  await buttons.nth(1).click();
  await app.tap('This one, Fri 5 Mar 18:00 – 19:00');
  await expect(buttons).toHaveText(['Hide', 'Unhide', 'Hide']);
  await buttons.nth(0).click();
  await app.tap(/^All with this title, 3 so far/);
  await expect(buttons).toHaveText(['Unhide', 'Unhide', 'Unhide']);
  await buttons.nth(2).click();
  await app.tap(/^This one/);
  await expect(buttons).toHaveText(['Unhide', 'Unhide', 'Hide']);
});

test('a deleted calendar is named, also after a restart, and counts again when it returns', async ({
  app,
  page,
}) => {
  await withWorkCalendar(app, [timed('Pikett', '02T18:00', '03T08:00')]);
  const notice = page
    .getByRole('alert')
    .filter({ hasText: 'Your work calendar “Office” is no longer on this iPhone' });
  await app.tap('Remove the calendar account');
  await expect(notice).toBeVisible();
  await expect(app.button('Work calendar, None')).toBeVisible();
  await page.reload();
  await expect(notice).toBeVisible();
  await expect(app.text('Blocked')).toBeVisible();

  await app.tap('Restore the calendar account');
  await expect(app.text('On call until Wed 08:00')).toBeVisible();
  await expect(notice).toHaveCount(0);

  await app.tap('Remove the calendar account');
  await app.tap('Dismiss');
  await expect(notice).toHaveCount(0);
  await page.reload();
  await expect(app.text('Blocked')).toBeVisible();
  await expect(notice).toHaveCount(0);
});

test('without calendar access, Home offers Settings, or to stop using calendars', async ({ app, page }) => {
  await withWorkCalendar(app, []);
  await app.tab('Home');
  await app.tap('Turn calendars off');
  const notice = page.getByRole('alert').filter({ hasText: 'Calendar access is off' });
  await expect(notice.getByRole('button')).toHaveText(['Open Settings', 'Stop using calendars']);
  await app.tap('Stop using calendars');
  await expect(notice).toHaveCount(0);
  await app.tap('Undo');
  await expect(notice).toBeVisible();
});

test('Meetings comes before the keywords, and while it is off the preview says so', async ({ app, page }) => {
  await withWorkCalendar(app, [timed('Sync', '03T19:00', '03T20:00')]);
  await expect(page.getByRole('heading', { name: /^Meetings|keywords$/ })).toHaveText([
    'Meetings',
    /On-call/,
    /Vacation/,
  ]);
  await expect(await previewed(app, 'Sync')).toContainText('Opens nothing while meetings are off');
  await page.getByRole('switch', { name: 'Meetings open work apps' }).click();
  await expect(await previewed(app, 'Sync')).toHaveText('SyncWed 3 Mar 19:00 – 20:00Meeting');
});

test('a hidden monthly meeting is found beyond the preview, and brought back', async ({ app }) => {
  const monthly = (start, end) => timed('Board', start, end, { id: 'series', repeats: true });
  await withWorkCalendar(app, [monthly('03T19:00', '03T20:00'), monthly('25T19:00', '25T20:00')]);
  await app.scrollDownTo(app.button(/^Hide Board/));
  await app.tap(/^Hide Board/);
  await app.tap('All with this title, 2 so far in your work calendar, and any that are added later');
  await app.waitUntil(march('05T10:00'));
  await expect(app.button(/^Unhide Board/)).toHaveCount(0);

  await app.tap('Hidden events');
  await app.tap('Unhide Board, All with this title');
  await expect(app.text('You have hidden no event that is still to come')).toBeVisible();
  await app.tap('Back');
  await app.waitUntil(march('20T10:00'));
  await app.scrollDownTo(app.button(/^Hide Board/));
  await expect(app.button(/^Hide Board, Thu 25 Mar/)).toBeVisible();
});
