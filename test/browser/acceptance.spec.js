// The specification's acceptance checks. Check 10 needs the extension, so it is in acceptance.swift.test.js.
import { march } from '../march';
import { expect, test } from './fixtures';

const calendarWith = (title, event) => ({ calendars: [{ id: 'chosen', title, events: [event] }] });

async function expectHome(app, status, reason, nextChange) {
  for (const text of [status, reason, nextChange]) await expect(app.text(text)).toBeVisible();
  await expect(app.shield).toHaveText(`Picked apps: ${status === 'Blocked' ? 'shielded' : 'not shielded'}`);
}

test('1. Weekday block', async ({ app }) => {
  await app.launchOnboarded(march('02T10:00'));
  await expectHome(app, 'Available', 'Work hours', 'Today 17:00');
  await app.waitUntil(march('02T18:00'));
  await expectHome(app, 'Blocked', 'Outside work hours', 'Wed 09:00');
});

test('2. Weekend block', async ({ app }) => {
  await app.launchOnboarded(march('02T10:00'));
  await app.waitUntil(march('06T10:00'));
  await expectHome(app, 'Blocked', 'Outside work hours', 'Mon 09:00');
});

test('3. Overnight on-call', async ({ app }) => {
  await app.launchOnboarded(march('02T20:00'));
  await app.tab('Schedule');
  await app.submit('Add shift', { Start: '2027-03-05T18:00', End: '2027-03-06T08:00' });
  await app.tab('Home');
  await app.waitUntil(march('05T23:00'));
  await expectHome(app, 'Available', 'On call until Sat 08:00', 'Sat 08:00');
});

test('4. Vacation', async ({ app }) => {
  await app.launchOnboarded(march('02T10:00'));
  await app.tab('Schedule');
  await app.submit('Add day off', {
    'Several days': true,
    'First day': '2027-03-03',
    'Last day': '2027-03-04',
  });
  await app.tab('Home');
  for (const time of ['03T10:00', '03T16:30', '04T10:00']) {
    await app.waitUntil(march(time));
    await expectHome(app, 'Blocked', 'Day off', 'Fri 09:00');
  }
});

test('5. Holiday calendar', async ({ app }) => {
  await app.launchOnboarded(
    march('02T10:00'),
    calendarWith('Feasts', { title: 'National Day', allDay: true, start: '2027-03-08' }),
  );
  await app.grantCalendars();
  await app.chooseCalendar('Holidays', 'Feasts');
  await app.tab('Home');
  await app.waitUntil(march('08T10:00'));
  await expectHome(app, 'Blocked', 'Holiday: National Day', 'Tue 09:00');
});

test('6. Keyword detection', async ({ app }) => {
  const event = { title: 'Pikett weekend', start: march('05T18:00'), end: march('08T08:00') };
  const card = app.text('Pikett weekend').locator('..');
  await app.launchOnboarded(march('02T10:00'), calendarWith('Office', event));
  await app.grantCalendars();
  await app.chooseCalendar('Work', 'Office');
  await expect(card).toHaveText('Pikett weekendFri 5 Mar 18:00 – Mon 8 Mar 08:00On-call');
  await app.tab('Schedule');
  await expect(card).toHaveText('Pikett weekendFri 5 Mar 18:00 – Mon 8 Mar 08:00Calendar');
});

test('7. Meeting window', async ({ app, page }) => {
  const event = { title: 'Sync', start: march('02T19:00'), end: march('02T19:30') };
  await app.launchOnboarded(march('02T18:00'), calendarWith('Office', event));
  await app.grantCalendars();
  await app.chooseCalendar('Work', 'Office');
  await page.getByRole('switch', { name: 'Meetings open work apps' }).click();
  await expect(app.text('5 min before the start')).toBeVisible();
  await app.tab('Home');
  await expectHome(app, 'Blocked', 'Outside work hours', 'Today 18:55');
  await app.waitUntil(march('02T18:56'));
  await expectHome(app, 'Available', 'Meeting until 19:30', 'Today 19:30');
  await app.waitUntil(march('02T19:30'));
  await expectHome(app, 'Blocked', 'Outside work hours', 'Wed 09:00');
});

test('8. Allow for an hour', async ({ app }) => {
  await app.launchOnboarded(march('02T19:00'));
  await app.waitUntil(march('02T20:00'));
  await app.tap('Allow for 1 hour');
  await expectHome(app, 'Available', 'Allowed for 1 hour', 'Today 21:00');
  await app.waitUntil(march('02T21:01'));
  await expectHome(app, 'Blocked', 'Outside work hours', 'Wed 09:00');
  await expect(app.button('Cancel override')).toHaveCount(0);
});

test('9. Block early', async ({ app }) => {
  await app.launchOnboarded(march('02T16:00'));
  await app.tap('Block now');
  await expectHome(app, 'Blocked', 'Blocked early', 'Wed 09:00');
  await app.waitUntil(march('03T09:00'));
  await expectHome(app, 'Available', 'Work hours', 'Today 17:00');
});

test('11. Denied calendar access', async ({ app, page }) => {
  await app.launchOnboarded(march('02T20:00'), { calendarStatus: 'denied' });
  await app.tab('Calendars');
  await expect(app.text(/^Calendar access is off, so calendar features are disabled/)).toBeVisible();
  await app.tap('Open Settings');
  await expect(page.getByText('An iPhone opens its Settings app now')).toBeVisible();
  await app.tap('OK');
  await app.tab('Schedule');
  await app.submit('Add shift', { Start: '2027-03-02T19:00', End: '2027-03-02T23:00' });
  await app.tab('Home');
  await expectHome(app, 'Available', 'On call until Tue 23:00', 'Today 23:00');
});

test('12. Revoked Screen Time access', async ({ app, page }) => {
  await app.launchOnboarded(march('02T20:00'));
  await app.tap('Revoke Screen Time');
  await page.reload();
  const banner = page.getByRole('alert');
  await expect(banner).toContainText('Screen Time access is off');
  await expect(banner.getByRole('button', { name: 'Re-grant Screen Time' })).toBeVisible();
  await expect(app.text('Not active')).toBeVisible();
});
