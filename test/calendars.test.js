import { setZone } from '../simulator/phone/zone';
import { march, span } from './march';
import { onboarded } from './onboardedApp';

const kindsOf = (app) => app.state().entries.map(({ kind }) => kind);
const allDay = (title, start, end) => ({ title, allDay: true, start, end });

test.each([
  ['ON\u00A0 CALL - Primary', 'oncall'],
  ['On\u2011Call (GoAlert: Ops)', 'oncall'],
  ['ＯＯＯ', 'vacation'],
  ['Conge\u0301 paye\u0301', 'vacation'],
  ['Congés', 'meeting'],
  ['Salon call', 'meeting'],
  [undefined, 'meeting'],
])('the title %j is classed as %s', async (title, kind) => {
  const { app } = await onboarded([{ title, ...span('03T18:00', '03T19:00') }]);
  await app.act('addKeyword', { kind: 'vacation', text: 'congé' });
  expect(kindsOf(app)).toEqual([kind]);
});

test('a declined meeting in work hours is asked about only once a day off exposes it', async () => {
  const { app } = await onboarded([{ id: 'review', declined: true, ...span('05T11:00', '05T12:00') }]);
  expect(app.calendar.attendeeQueries).toEqual([]);
  await app.act('saveDayOff', { startDate: '2027-03-05' });
  expect([app.calendar.attendeeQueries, app.state().entries[0].kind]).toEqual([['review'], 'ignored']);
});

test.each([
  ['both kinds of keyword', { title: 'Holiday Pikett', ...span('03T18:00', '03T19:00') }, 'oncall'],
  ['status cancelled', { title: 'Pikett', status: 'cancelled', ...span('03T18:00', '03T19:00') }, 'ignored'],
  ['status canceled', { title: 'OOO', status: 'canceled', ...span('03T18:00', '03T19:00') }, 'ignored'],
  ['no keyword, all day', allDay('Offsite', '2027-03-03'), 'ignored'],
  ['a length of 24 hours', { title: 'Summit', ...span('03T10:00', '04T10:00') }, 'ignored'],
  ['a length just short of it', { title: 'Summit', ...span('03T10:00', '04T09:59') }, 'meeting'],
  ['the 23 hours of a short day', { title: 'Out of office', ...span('28T00:00', '28T23:00') }, 'ignored'],
  ['a decline', { title: 'Town hall', declined: true, ...span('03T18:00', '03T19:00') }, 'ignored'],
])('an event with %s', async (_, event, kind) => {
  expect(kindsOf((await onboarded([event])).app)).toEqual([kind]);
});

test.each([
  ['all day', allDay('OOO', '2027-03-03', '2027-03-04')],
  ['from midnight to midnight', { title: 'OOO', ...span('03T00:00', '05T00:00') }],
  ['from noon to noon', { title: 'OOO', ...span('03T12:00', '04T12:00') }],
])('a vacation entered %s blocks both of its days and no more', async (_, event) => {
  const { clock, app, screen } = await onboarded([event]);
  clock.now = march('03T09:30');
  await app.open();
  expect(screen()).toMatchObject({ reason: 'Day off', next: '2027-03-05T09:00' });
});

test.each(['Pacific/Auckland', 'America/Los_Angeles'])(
  'all-day events and their hide marks keep their dates in %s',
  async (zone) => {
    const { app } = await onboarded([allDay('Pikett', '2027-03-06'), allDay('OOO', '2027-03-09')]);
    await app.act('setHidden', app.state().entries[1].mark, true);
    setZone(zone);
    await app.open();
    expect(app.state().entries).toMatchObject([
      { start: Date.parse('2027-03-06T00:00'), end: Date.parse('2027-03-07T00:00'), hidden: false },
      { startDate: '2027-03-09', endDate: '2027-03-09', hidden: true },
    ]);
  },
);

test('hiding takes one occurrence of a series, and follows it when it is moved', async () => {
  const events = ['03', '10'].map((day) => ({
    id: 'rota',
    title: 'Pikett',
    ...span(`${day}T18:00`, `${day}T22:00`),
  }));
  const { app } = await onboarded(events);
  await app.act('setHidden', app.state().entries[0].mark, true);
  Object.assign(events[0], { originalStart: events[0].start, ...span('04T18:00', '04T22:00') });
  await app.open();
  expect(app.state().entries).toMatchObject([
    { start: march('04T18:00'), hidden: true },
    { start: march('10T18:00'), hidden: false },
  ]);
});

test('a hidden holiday stays hidden next year, and a hidden shift never becomes a meeting', async () => {
  const holidays = [allDay('Halloween', '2027-10-31'), allDay('HALLOWEEN', '2028-10-31')];
  const { app, clock } = await onboarded([{ title: 'Pikett', ...span('03T18:00', '03T19:00') }], holidays);
  for (const { mark } of app.state().entries) await app.act('setHidden', mark, true);
  await app.act('removeKeyword', app.state().records.keywords.find(({ text }) => text === 'Pikett').id);
  expect(kindsOf(app)).toEqual(['ignored', 'holiday']);
  clock.now = Date.parse('2028-10-01T12:00');
  await app.open();
  expect(app.state().entries).toMatchObject([{ startDate: '2028-10-31', hidden: true }]);
});

test('a deleted calendar clears its id with a notice, and the other one stays', async () => {
  const { app } = await onboarded(
    [{ title: 'Sync', ...span('03T18:00', '03T19:00') }],
    [allDay('Feast', '2027-03-04')],
  );
  app.calendar.system.calendars.pop();
  await app.open();
  expect(app.state()).toMatchObject({
    calendarDeleted: true,
    records: { settings: { workCalendarId: 'work', holidayCalendarId: null } },
  });
  expect(kindsOf(app)).toEqual(['meeting']);
});

test("a calendar deleted just after the listing does not take the others' events for holidays", async () => {
  const { app } = await onboarded([{ title: 'Sync', ...span('03T18:00', '03T19:00') }]);
  const { system } = app.calendar;
  app.beforeCall = (name) => name === 'getEventsAsync' && (system.calendars = system.calendars.slice(0, 1));
  await app.open();
  expect(kindsOf(app)).toEqual(['meeting']);
});

test.each(['getCalendarsAsync', 'getEventsAsync'])(
  'if %s fails, the last read stays in force',
  async (failing) => {
    const { app } = await onboarded([{ title: 'Pikett', ...span('03T18:00', '03T19:00') }]);
    await app.quit();
    app.beforeCall = (name) => name === failing && Promise.reject(new Error('injected'));
    await app.open();
    expect([kindsOf(app), app.state().calendarUnreadable]).toEqual([['oncall'], true]);
    expect(app.state().records.settings.workCalendarId).toBe('work');
  },
);

test('without access entries stop counting, and with it they return, still hidden', async () => {
  const { app } = await onboarded([allDay('OOO', '2027-03-02'), allDay('Pikett', '2027-03-03')]);
  await app.act('setHidden', app.state().entries[1].mark, true);
  app.calendar.system.status = 'denied';
  await app.open();
  expect([kindsOf(app), app.state().moment.blocked]).toEqual([[], false]);
  app.calendar.system.status = 'granted';
  await app.open();
  expect([app.state().entries.map(({ hidden }) => hidden), app.state().moment.blocked]).toEqual([
    [false, true],
    true,
  ]);
});

test('a meeting declined or accepted since the last read changes its class', async () => {
  const events = [span('03T18:00', '03T19:00'), { declined: true, ...span('30T18:00', '30T19:00') }];
  const { app } = await onboarded(events);
  events.forEach((event) => (event.declined = !event.declined));
  await app.open();
  expect(kindsOf(app)).toEqual(['ignored', 'meeting']);
});

test('a new shift is saved before known meetings are asked about again', async () => {
  const events = [span('03T18:00', '03T19:00')];
  const { app } = await onboarded(events);
  events.push({ title: 'Pikett', ...span('04T18:00', '04T22:00') });
  const kindsWhenAsked = [];
  app.beforeCall = (name) => name === 'getAttendeesForEventAsync' && kindsWhenAsked.push(kindsOf(app));
  await app.open();
  expect(kindsWhenAsked).toEqual([['meeting', 'oncall']]);
});
