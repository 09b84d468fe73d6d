// The guide's recipes, step by step as they are written there.
import { allDay, march, timed } from '../march';
import { expect, test } from './fixtures';

const [OPEN, BLOCKED] = ['Picked apps: not shielded', 'Picked apps: shielded'];

async function expectShields(app, shields) {
  for (const [time, shield] of shields) {
    await app.waitUntil(march(time));
    await expect(app.shield, time).toHaveText(shield);
  }
}

async function openSchedule(app, events) {
  await app.launchOnboarded(march('01T10:00'), { calendars: [{ id: 'office', title: 'Office', events }] });
  if (events) {
    await app.grantCalendars();
    await app.chooseCalendar('Work', 'Office');
  }
  await app.tab('Schedule');
}

async function turnMeetingsOn(app, page) {
  await app.tab('Calendars');
  await page.getByRole('switch', { name: 'Meetings open work apps' }).click();
}

test('a pause for a week, which ends early when its shift is deleted', async ({ app }) => {
  await openSchedule(app);
  await app.submit('Add shift', { End: '2027-03-08T09:00' });
  await expectShields(app, [
    ['01T17:00', OPEN],
    ['03T03:00', OPEN],
    ['06T12:00', OPEN],
  ]);
  await app.tap(/^Edit On-call shift/);
  await app.tap('Delete');
  await expect(app.shield).toHaveText(BLOCKED);
});

test('overtime', async ({ app }) => {
  await openSchedule(app);
  await app.submit('Add shift', { End: '2027-03-01T20:00' });
  await expectShields(app, [
    ['01T17:00', OPEN],
    ['01T20:00', BLOCKED],
  ]);
});

test('a swapped day', async ({ app }) => {
  await openSchedule(app);
  await app.submit('Add day off', { Date: '2027-03-03' });
  await app.submit('Add shift', { Start: '2027-03-06T08:00', End: '2027-03-06T16:00' });
  await expectShields(app, [
    ['03T10:00', BLOCKED],
    ['06T08:00', OPEN],
    ['06T16:00', BLOCKED],
  ]);
});

const series = (title, days, start, end) =>
  days.map((day) => timed(title, `${day}T${start}`, `${day}T${end}`, { id: title, repeats: true }));

test('a split day, which gives way to a day off', async ({ app, page }) => {
  await openSchedule(app, series('Late part', ['01', '02', '03'], '16:00', '20:00'));
  await app.submit(/^Monday hours/, { End: '12:00', 'Use for all workdays': true });
  await app.submit('Add day off', { Date: '2027-03-02' });
  await turnMeetingsOn(app, page);
  await expectShields(app, [
    ['01T13:00', BLOCKED],
    ['01T16:00', OPEN],
    ['01T20:00', BLOCKED],
    ['02T17:00', BLOCKED],
    ['03T17:00', OPEN],
  ]);
});

test('alternate weeks', async ({ app, page }) => {
  await openSchedule(app, series('Friday', ['05', '19'], '09:00', '17:00'));
  await page.getByRole('switch', { name: 'Friday' }).click();
  await turnMeetingsOn(app, page);
  await expectShields(app, [
    ['05T10:00', OPEN],
    ['12T10:00', BLOCKED],
    ['19T10:00', OPEN],
  ]);
});

test('a working trip that the calendar calls out of office', async ({ app }) => {
  await openSchedule(app, [allDay('OOO - team offsite', '02'), allDay('Out of office', '03')]);
  await app.scrollDownTo(app.button('Show 1 hidden, Days off'));
  await app.tap('Show 1 hidden, Days off');
  await expect(app.text('Sounds like work')).toBeVisible();
  await app.tab('Home');
  await expectShields(app, [
    ['02T10:00', OPEN],
    ['03T10:00', BLOCKED],
  ]);
  await app.tap(/^I’m working/);
  await expectShields(app, [
    ['03T10:05', OPEN],
    ['03T20:00', BLOCKED],
  ]);
});
