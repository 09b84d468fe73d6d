import { onlyThisOne } from '../src/engine';
import { strings } from '../src/i18n/strings';
import { calendarsPaused, goneRoles } from '../src/store/selectors';
import { allDay, timed } from './march';
import { addRota, failing, holdUp, onboarded, relaunch, titlesOf } from './onboardedApp';

const settingsOf = (app) => app.state().records.settings;
const withBoth = () => onboarded([timed('Pikett', '03T18:00', '03T19:00')], [allDay('Feast', '04')]);
const codesOf = (app) => app.state().findings.map(({ code }) => code);
const resynced = (calendar, suffix = '+') => ({ ...calendar, id: calendar.id + suffix, idSuffix: suffix });

test('a deleted calendar is named in a notice that outlasts a restart, and counts again on its return', async () => {
  const { app, work, feasts } = await withBoth();
  app.calendar.system.calendars = [work];
  await app.open();
  await relaunch(app);
  expect(settingsOf(app)).toMatchObject({
    holidayCalendarId: null,
    calendarNames: { holiday: { title: 'Feasts' } },
  });
  expect([goneRoles(settingsOf(app)), titlesOf(app), app.state().calendarRead]).toEqual([
    ['holiday'],
    ['Pikett'],
    'done',
  ]);

  await app.act('dismissGoneCalendar', 'holiday');
  await relaunch(app);
  expect(goneRoles(settingsOf(app))).toEqual([]);

  app.calendar.system.calendars = [work, resynced(feasts)];
  await app.open();
  expect([settingsOf(app).holidayCalendarId, titlesOf(app)]).toEqual(['feasts+', ['Pikett', 'Feast']]);

  app.calendar.system.calendars = [work];
  await app.open();
  expect(goneRoles(settingsOf(app))).toEqual(['holiday']);
});

test('choosing None for a deleted calendar ends its notice, and it is not taken up again', async () => {
  const { app, work, feasts } = await withBoth();
  app.calendar.system.calendars = [work];
  await app.open();
  await app.act('chooseCalendar', 'holiday', null);
  expect(goneRoles(settingsOf(app))).toEqual([]);
  app.calendar.system.calendars = [work, feasts];
  await app.open();
  expect(settingsOf(app).holidayCalendarId).toBeNull();
});

test.each([
  ['two namesakes', (work) => [resynced(work), resynced(work, '++')]],
  ['a namesake in another account', (work) => [{ ...resynced(work), account: 'Private' }]],
  ['another calendar of its account', (work) => [{ ...resynced(work), title: 'Birthdays' }]],
])('a calendar that is gone is not replaced by %s', async (_, others) => {
  const { app, work, feasts } = await withBoth();
  app.calendar.system.calendars = [feasts, ...others(work)];
  await app.open();
  expect([settingsOf(app).workCalendarId, goneRoles(settingsOf(app))]).toEqual([null, ['work']]);
});

test('a namesake that has another role is no replacement', async () => {
  const { app, work, feasts } = await withBoth();
  Object.assign(feasts, { title: work.title, account: work.account });
  app.calendar.system.calendars = [feasts];
  await app.open();
  expect(settingsOf(app)).toMatchObject({ workCalendarId: null, holidayCalendarId: 'feasts' });
});

test('a calendar that drops out of a listing is not replaced by its twin, and returns to its role', async () => {
  const { app, work, feasts } = await withBoth();
  const twin = { ...work, id: 'twin', events: [] };
  for (const [calendars, id] of [
    [[work, twin], 'work'],
    [[twin], null],
    [[twin], null],
    [[twin, work], 'work'],
  ]) {
    app.calendar.system.calendars = [feasts, ...calendars];
    await relaunch(app);
    expect(settingsOf(app).workCalendarId).toBe(id);
  }
});

test('twins that are the work and the on-call calendar never swap', async () => {
  const { app, work, feasts } = await withBoth();
  const rota = await addRota(app, [], { title: work.title, account: work.account });
  for (const calendars of [[], [rota], [rota, work]]) {
    app.calendar.system.calendars = [feasts, ...calendars];
    await app.open();
  }
  expect(settingsOf(app)).toMatchObject({ workCalendarId: 'work', oncallCalendarId: 'rota' });
});

test('a renamed calendar is found again by its new name, and keeps its findings until it can be read', async () => {
  const { app, work, feasts } = await withBoth();
  work.title = 'Office';
  await app.open();
  app.calendar.system.calendars = [resynced(work), feasts];
  app.beforeCall = failing(/getEvents/);
  await app.open();
  expect([settingsOf(app).workCalendarId, codesOf(app)]).toEqual(['work+', ['holiday', 'shift']]);
});

test("a calendar deleted just after the listing does not take the others' events for holidays", async () => {
  const { app, work } = await withBoth();
  app.beforeCall = (name) => name === 'getEventsAsync' && (app.calendar.system.calendars = [work]);
  await app.open();
  expect(app.state().entries.map(({ kind, title }) => `${kind} ${title}`)).toEqual([
    'oncall Pikett',
    'holiday Feast',
  ]);
});

test.each([
  ['the permission call fails', (app) => (app.beforeCall = failing(/getCalendarPermissions/))],
  ['the listing fails', (app) => (app.beforeCall = failing(/getCalendarsAsync/))],
  ['the listing is empty', (app) => (app.calendar.system.listsNothing = true)],
  ['the reads fail', (app) => (app.beforeCall = failing(/getEventsAsync/))],
])('if %s, the last read and the choices stay, and that is said', async (_, trouble) => {
  const { app } = await withBoth();
  trouble(app);
  await relaunch(app);
  expect([codesOf(app), app.state().calendarRead]).toEqual([['holiday', 'shift'], 'failed']);
  expect(settingsOf(app)).toMatchObject({
    workCalendarId: 'work',
    calendarNames: { work: { title: 'Work' } },
  });

  app.beforeCall = null;
  app.calendar.system.listsNothing = false;
  await app.open();
  expect(app.state().calendarRead).toBe('done');
});

test('one calendar that cannot be read keeps its events, and the other is read', async () => {
  const { app, work, feasts } = await withBoth();
  feasts.events = () => {
    throw new Error('injected');
  };
  work.events.push(timed('On call', '05T18:00', '05T19:00'));
  await app.open();
  expect([titlesOf(app), app.state().calendarRead]).toEqual([['Pikett', 'Feast', 'On call'], 'failed']);
});

test.each([
  ['another is chosen', ['chooseCalendar', 'work', null]],
  ['the app is reset', ['reset']],
])('a calendar’s events do not count if %s during its read', async (_, [action, ...input]) => {
  const { app, work } = await withBoth();
  work.events.push(timed('On call', '05T18:00', '05T19:00'));
  const slow = holdUp(app, /getEventsAsync work/, 'afterCall');
  const opened = app.open();
  await slow.arrived;
  await app.store.actions[action](...input);
  // No later read can put things right.
  app.beforeCall = failing(/getCalendarPermissions/);
  slow.release();
  await opened;
  expect(titlesOf(app)).not.toContain('Pikett');
  expect(codesOf(app)).not.toContain('shift');
});

test('without access entries stop counting, and with it they return, still hidden', async () => {
  const { app } = await onboarded([allDay('OOO', '02'), allDay('Pikett', '03')]);
  await app.act('hide', onlyThisOne(app.state().entries[1]));
  app.calendar.system.status = 'denied';
  await app.open();
  expect([titlesOf(app), app.state().moment.blocked, calendarsPaused(app.state())]).toEqual([
    [],
    false,
    true,
  ]);
  app.calendar.system.status = 'granted';
  await app.open();
  expect(app.state().entries.map(({ hidden }) => hidden)).toEqual([false, true]);
  expect([app.state().moment.blocked, calendarsPaused(app.state())]).toEqual([true, false]);
});

test('to stop using calendars ends the notice about access, and makes no other', async () => {
  const { app } = await withBoth();
  app.calendar.system.status = 'denied';
  await app.open();
  await app.act('stopUsingCalendars');
  expect([calendarsPaused(app.state()), goneRoles(settingsOf(app))]).toEqual([false, []]);
});

test('a launch with unchanged calendars, in any order, hands over one plan and writes no table', async () => {
  const sameStart = ['a', 'b', 'c'].map((id) => timed('Sync', '03T18:00', '03T19:00', { id, invited: true }));
  const { app } = await onboarded(sameStart);
  sameStart.reverse();
  const calls = [];
  app.beforeCall = (name) => void calls.push(name);
  await relaunch(app);
  expect(calls.filter((name) => /INSERT|DELETE|registerIntervals/.test(name))).toEqual(['registerIntervals']);
});

test('the pickers list the phone’s calendars, and keep that list through an empty one', async () => {
  const { app } = await withBoth();
  app.calendar.system.listsNothing = true;
  await app.open();
  expect(app.state().calendarListing).toEqual([
    { id: 'work', title: 'Work', account: 'Office', readOnly: false, nameIsShared: false },
    { id: 'feasts', title: 'Feasts', account: 'Feeds', readOnly: true, nameIsShared: false },
  ]);
});

test('a burst of calendar changes is read once more, and the preview waits for that read', async () => {
  const { app } = await withBoth();
  const slow = holdUp(app, /getCalendarsAsync/, 'afterCall');
  await app.store.actions.refresh();
  await slow.arrived;
  for (let change = 0; change < 5; change += 1) await app.store.actions.refresh();
  const readingAtEachRead = [];
  app.beforeCall = (name) => name === 'getCalendarsAsync' && readingAtEachRead.push(app.state().calendarRead);
  slow.release();
  await app.settled();
  expect([readingAtEachRead, app.state().calendarRead]).toEqual([['reading'], 'done']);
});

test('a request for calendar access that fails says so', async () => {
  const { app } = await withBoth();
  app.beforeCall = failing(/requestCalendar/);
  await app.act('grantCalendar');
  expect(app.toasts).toEqual([strings.problems.calendarAccessFailed]);
});

test('if iOS still says undetermined after the user allowed access, the app says to reopen it', async () => {
  const { app } = await withBoth();
  app.calendar.calendars.getCalendarPermissionsAsync = async () => ({ status: 'undetermined' });
  await app.act('grantCalendar');
  expect(app.toasts).toEqual([expect.stringMatching(/close Work Blocker .* open it again/)]);
});

test('to stop using calendars can be undone', async () => {
  const { app } = await withBoth();
  const { undo } = await app.act('stopUsingCalendars');
  expect(titlesOf(app)).toEqual([]);
  await undo();
  await app.settled();
  expect([titlesOf(app), settingsOf(app).calendarNames.work.title]).toEqual([['Pikett', 'Feast'], 'Work']);
});
