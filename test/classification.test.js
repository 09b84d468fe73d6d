import { setZone } from '../simulator/phone/zone';
import { onlyThisOne } from '../src/engine';
import { allDay, march, span, timed } from './march';
import { onboarded } from './onboardedApp';

const classesOf = (app) => app.state().entries.map(({ kind, why }) => `${kind} ${why}`);
const evening = (title, more) => timed(title, '03T18:00', '03T19:00', more);

test.each([
  ['ON\u00A0 CALL - Primary', 'oncall'],
  ['On\u2011Call (GoAlert: Ops)', 'oncall'],
  ['Storage oncall', 'oncall'],
  ['Pikettdienst', 'oncall'],
  ['on_call_primary: Pikett_2', 'oncall'],
  ['当番oncall週', 'oncall'],
  ['📟Team', 'oncall'],
  ['Holiday Pikett', 'oncall'],
  ['ＯＯＯ', 'vacation'],
  ['Out-of-office', 'vacation'],
  ['Dana (Time off - 2 days)', 'vacation'],
  ['Annual\u2013leave', 'vacation'],
  ['Conge\u0301 paye\u0301', 'vacation'],
  ['有給休暇中', 'vacation'],
  ['PTO申請', 'vacation'],
  ['วันลาพักร้อน', 'vacation'],
  ['GROSSE PAUSE', 'vacation'],
  ['Congés', 'ignored'],
  ['Salon call', 'ignored'],
  ['Moon calls', 'ignored'],
  ['Sign on - call the vendor', 'ignored'],
  ['Laptop swap', 'ignored'],
  ['OOO2', 'ignored'],
  [undefined, 'ignored'],
])('an all-day event titled %j is classed as %s', async (title, kind) => {
  const { app } = await onboarded([allDay(title, '03')]);
  for (const text of ['congé', '休暇', 'ลาพัก', 'große Pause'])
    await app.act('addKeyword', { kind: 'vacation', text });
  await app.act('addKeyword', { kind: 'oncall', text: '📟' });
  expect(app.state().entries.map((entry) => entry.kind)).toEqual([kind]);
});

test('with every keyword removed, no title matches', async () => {
  const { app } = await onboarded([evening('Pikett')]);
  for (const { id } of app.state().records.keywords) await app.act('removeKeyword', id);
  expect(classesOf(app)).toEqual(['meeting single']);
});

test.each([
  ['status cancelled', evening('Pikett', { status: 'cancelled' }), 'ignored cancelled'],
  ['status canceled', allDay('OOO', '03', { status: 'canceled' }), 'ignored cancelled'],
  ['no keyword, all day', allDay('Offsite', '03'), 'ignored dayLong'],
  ['a length of 24 hours', timed('Summit', '03T10:00', '04T10:00'), 'ignored dayLong'],
  ['a length just short of it', timed('Summit', '03T10:00', '04T09:58'), 'meeting single'],
  ['23 hours from midnight', timed('Summit', '03T00:00', '03T23:00'), 'meeting single'],
  ['23 hours to midnight', timed('Summit', '03T01:00', '04T00:00'), 'meeting single'],
  ['the 23 hours of a short day', timed('Summit', '28T00:00', '28T23:00'), 'ignored dayLong'],
  ['a declined meeting', evening('Town hall', { declined: true }), 'ignored declined'],
  [
    'a meeting that its organiser declined',
    evening('1:1', { organised: true, declined: true }),
    'ignored declined',
  ],
  ['a declined shift', evening('Pikett', { declined: true }), 'ignored declined'],
  ['a declined vacation', allDay('OOO', '30', { declined: true }), 'ignored declined'],
  ['an hour of leave', timed('OOO dentist', '03T15:00', '03T16:00'), 'ignored tooShort'],
  ['leave of no length', timed('OOO', '03T00:00', '03T00:00'), 'ignored tooShort'],
  ['leave sent as free', allDay('OOO', '03', { invited: true, free: true }), 'vacation invitation'],
  ['leave sent as busy', allDay('OOO', '03', { invited: true }), 'vacation invitation'],
  ['own leave marked free', allDay('OOO', '03', { organised: true, free: true }), 'vacation keyword'],
  ['a shift sent as free', evening('Pikett', { invited: true, free: true }), 'oncall keyword'],
])('a work event with %s', async (_, event, expected) => {
  expect(classesOf((await onboarded([event])).app)).toEqual([expected]);
});

test('in a read-only work calendar, leave that is sent as free is the user’s own', async () => {
  const { app, work } = await onboarded([allDay('Time off', '02', { invited: true, free: true })]);
  expect(app.state().moment.reason.code).toBe('workHours');
  work.readOnly = true;
  await app.open();
  expect(app.state().moment.reason.code).toBe('dayOff');
});

test('declined and cancelled events count in no calendar, and any other on-call event is a shift', async () => {
  const { app } = await onboarded([], [allDay('Feast', '03', { declined: true })]);
  const events = [
    allDay('OOO cover', '04'),
    timed(undefined, '05T18:00', '05T19:00', { declined: true }),
    timed('Primary', '06T18:00', '06T19:00', { status: 'cancelled' }),
  ];
  const rota = { id: 'rota', title: 'Rota', events };
  app.calendar.system.calendars.push(rota);
  await app.act('chooseCalendar', 'oncall', rota);
  expect(classesOf(app)).toEqual([
    'ignored declined',
    'oncall calendar',
    'ignored declined',
    'ignored cancelled',
  ]);
});

const dates = (first, last = first) => ({ startDate: `2027-03-${first}`, endDate: `2027-03-${last}` });

test.each([
  ['midnight to midnight', '03T00:00', '05T00:00', [dates('03', '04')], []],
  ['a whole Saturday', '06T00:00', '07T00:00', [dates('06')], []],
  ['six of eight hours', '03T11:00', '03T17:00', [dates('03')], []],
  ['a minute less', '03T11:01', '03T19:00', [], [span('03T11:01', '03T19:00')]],
  ['three hours', '03T07:00', '03T12:00', [], [span('03T07:00', '03T12:00')]],
  ['noon to noon', '03T12:00', '04T12:00', [], [span('03T12:00', '04T00:00'), span('04T00:00', '04T12:00')]],
  [
    'Friday noon to Tuesday morning',
    '05T12:00',
    '09T10:00',
    [dates('06', '08')],
    [span('05T12:00', '06T00:00')],
  ],
])('timed leave from %s is judged date by date', async (_, start, end, daysOff, timeOff) => {
  const { app } = await onboarded([timed('OOO', start, end)], [timed('Feast', start, end)]);
  const leave = { daysOff, timeOff };
  expect(app.state().entries).toMatchObject([{ leave }, { leave }]);
});

test('timed leave follows a change of work hours', async () => {
  const { app, screen } = await onboarded([timed('OOO', '02T13:00', '02T17:00')]);
  expect(screen().reason).toBe('Time off');
  await app.act('changeWorkDays', [{ weekday: 2, startMin: 12 * 60 }]);
  expect(screen().reason).toBe('Day off');
});

test.each([
  ['a series', { repeats: true }, 'ignored onLeave'],
  ['a moved occurrence of one', { originalStart: march('03T12:00') }, 'ignored onLeave'],
  ['an unanswered invitation', { unanswered: true }, 'ignored onLeave'],
  ['an accepted invitation', { invited: true }, 'meeting single'],
  [
    'the user’s own meeting, on which they are pending',
    { organised: true, unanswered: true },
    'meeting single',
  ],
])('in time off, %s is classed as it should be', async (_, flags, expected) => {
  const { app } = await onboarded([
    timed('OOO', '03T13:00', '03T17:00'),
    timed('Sync', '03T14:00', '03T15:00', flags),
  ]);
  expect(classesOf(app)[1]).toBe(expected);
});

test('shifts and leave count a year ahead, and meetings 90 days', async () => {
  const on = (title, date) => ({
    title,
    start: Date.parse(`${date}T09:00`),
    end: Date.parse(`${date}T18:00`),
  });
  const { app } = await onboarded([
    on('Near meeting', '2027-05-30'),
    on('Far meeting', '2027-06-02'),
    on('Astreinte', '2027-12-01'),
    on('OOO', '2028-03-01'),
    on('Pikett', '2028-03-06'),
  ]);
  await app.act('addKeyword', { kind: 'oncall', text: 'astreinte' });
  expect(app.state().entries.map(({ title }) => title)).toEqual(['Near meeting', 'Astreinte', 'OOO']);
});

test.each(['Pacific/Auckland', 'America/Los_Angeles'])(
  'all-day events and their hide marks keep their dates in %s',
  async (zone) => {
    const { app } = await onboarded([allDay('Pikett', '06'), allDay('OOO', '09')]);
    await app.act('hide', onlyThisOne(app.state().entries[1]));
    await app.quit();
    setZone(zone);
    await app.open();
    expect(app.state().entries).toMatchObject([
      { end: Date.parse('2027-03-07T09:00'), hidden: false },
      { ...dates('09'), hidden: true },
    ]);
  },
);

test.each([
  ['03T23:59', '04T00:00'],
  ['03T23:59:59', '04T00:00'],
  ['04T07:29:59', '04T07:30'],
  ['03T23:58:59', '03T23:58:59'],
  ['03T23:09', '03T23:09'],
])('an end at %s means %s', async (written, meant) => {
  const { app } = await onboarded([timed('Pikett', '03T18:00', written)]);
  expect(app.state().entries[0].end).toBe(march(meant));
});

test('an event of no length keeps its end, also a minute short of a quarter hour', async () => {
  const { app } = await onboarded([timed('Pikett', '03T23:59', '03T23:59')]);
  expect(app.state().schedule.fixed).toEqual([]);
});

test.each([
  ['03T00:00', '03T23:59', '04T09:00'],
  ['03T00:00', '06T00:00', '06T09:00'],
  ['28T00:00', '28T23:00', '29T08:00'],
  ['03T00:00', '03T23:00', '03T23:00'],
  ['03T08:00', '05T00:00', '05T00:00'],
])('a shift from %s to %s lasts until %s', async (start, written, end) => {
  const { app } = await onboarded([timed('Pikett', start, written)]);
  const shift = span(start, end);
  expect([app.state().entries, app.state().schedule.fixed]).toMatchObject([[shift], [shift]]);
});

test('a shift of no length at midnight opens nothing', async () => {
  const { app } = await onboarded([timed('Pikett', '03T00:00', '03T00:00')]);
  expect(app.state().schedule.fixed).toEqual([]);
});

test.each([
  ['02', '03T09:00'],
  // The clocks go forward in this night, and `march` keeps winter time.
  ['27', '28T08:00'],
])('an all-day shift on day %s lasts until 09:00 on the wall clock of the next', async (day, end) => {
  const { app } = await onboarded([allDay('Pikett', day)]);
  const shift = span(`${day}T00:00`, end);
  expect([app.state().entries, app.state().schedule.fixed]).toMatchObject([[shift], [shift]]);
});
