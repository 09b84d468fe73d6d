import { busyUser } from '../simulator/lives/busyUser';
import { allDay, march, timed } from './march';
import { failing, onboarded, relaunch, titlesOf, watchShields } from './onboardedApp';

const whysOf = (app) => app.state().entries.map(({ why }) => why);
const declinedTwo = () => [
  allDay('Vacation', '02', { declined: true }),
  timed('Town hall', '02T19:00', '02T20:00', { declined: true }),
];

test('declined events stay declined while iOS lists no calendar', async () => {
  const { app, screen } = await onboarded(declinedTwo());
  app.calendar.system.listsNothing = true;
  await relaunch(app);
  expect([screen().reason, app.state().findings]).toEqual(['Work hours', []]);
});

test('declined events never count while an account syncs anew', async () => {
  const { app, work, standIn } = await onboarded(declinedTwo());
  const shields = watchShields(standIn);
  Object.assign(work, { id: 'work+', idSuffix: '+' });
  await app.open();
  expect([app.state().records.settings.workCalendarId, shields()]).toEqual([
    'work+',
    expect.not.arrayContaining([true]),
  ]);
});

test('a declined event that arrives during Block now does not shorten it', async () => {
  const { app, work, screen } = await onboarded();
  await app.act('blockNow');
  work.events.push(timed('Town hall', '02T19:00', '02T20:00', { declined: true }));
  await app.open();
  expect(screen().next).toBe('2027-03-03T09:00');
});

test('a calendar whose replies cannot be read keeps its last good events, and the others are read', async () => {
  const { app, work, feasts } = await onboarded(declinedTwo());
  work.events.push(timed('Sync', '04T18:00', '04T19:00', { declined: true }));
  feasts.events.push(allDay('Feast', '05'));
  app.beforeCall = (name, id) => id === 'work' && failing(/getReplies/)(name);
  await app.open();
  expect([titlesOf(app), app.state().calendarRead]).toEqual([['Vacation', 'Town hall', 'Feast'], 'failed']);
});

test('a reply goes to its own occurrence of a series, also one that was moved or is all-day', async () => {
  const series = { id: 'series', repeats: true, invited: true };
  const { app } = await onboarded([
    timed('Sync', '03T18:00', '03T19:00', series),
    timed('Sync', '05T18:00', '05T19:00', { ...series, originalStart: march('04T18:00'), declined: true }),
    allDay('Pikett', '06', { id: 'days', declined: true }),
    allDay('Pikett', '07', { id: 'days', invited: true }),
  ]);
  expect(whysOf(app)).toEqual(['routine', 'declined', 'declined', 'keyword']);
});

test('a change of reply counts at the next read, however far ahead the event is', async () => {
  const call = timed('Call', '25T10:00', '25T11:00', { unanswered: true });
  const { app } = await onboarded([allDay('OOO', '25'), call]);
  expect(whysOf(app)[1]).toBe('onLeave');
  for (const [reply, why] of [
    [{ unanswered: false, invited: true }, 'single'],
    [{ declined: true }, 'declined'],
  ]) {
    Object.assign(call, reply);
    await app.open();
    expect(whysOf(app)[1]).toBe(why);
  }
});

test('a read makes as many calls for 1,000 events as for 20, and an edit makes none', async () => {
  const calls = [];
  for (const eventCount of [20, 1000]) {
    const { app, work } = await onboarded();
    const made = [];
    work.events = busyUser({ now: march('02T16:00'), shiftCount: 0, eventCount }).calendars[0].events;
    app.beforeCall = (name) => void made.push(name);
    await app.open();
    calls.push(made.splice(0).sort());
    await app.act('saveDayOff', { startDate: '2027-03-25' });
    expect(made.filter((name) => /^get(Calendar|Events|Replies|Attendees)/.test(name))).toEqual([]);
  }
  expect(calls[1]).toEqual(calls[0]);
});
