import { onlyThisOne, previewOverrides } from '../src/engine';
import { march, span, timed } from './march';
import { onboarded, relaunch } from './onboardedApp';

const ALL_OFF = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, enabled: false }));
const ALWAYS_ON = ALL_OFF.map((day) => ({ ...day, enabled: true, startMin: 0, endMin: 0 }));
const overrideOf = (app) => app.state().records.override;
const previewOf = (app, now = app.state().moment.at) =>
  previewOverrides(app.state().schedule, overrideOf(app), now);

// It is Tuesday 2 March, 16:00.
test.each([
  ['in work hours', {}, '03T09:00'],
  ['before a late meeting', { events: [timed('Sync', '02T19:05', '02T20:00')] }, '02T19:00'],
  [
    'before a shift that follows work',
    { shifts: [span('02T23:00', '03T01:00'), span('02T17:00', '02T22:00')] },
    '02T17:00',
  ],
  ['in an on-call week', { shifts: [span('01T09:00', '08T09:00')] }, '03T09:00'],
  ['as a shift starts', { shifts: [span('02T16:00', '08T09:00')] }, '03T09:00'],
  [
    'on call before a morning off',
    { shifts: [span('01T09:00', '08T09:00')], events: [timed('OOO', '03T09:00', '03T12:00')] },
    '03T09:00',
  ],
  [
    'on call before days off',
    { shifts: [span('01T09:00', '08T09:00')], events: [timed('OOO', '03T00:00', '06T00:00')] },
    '03T09:00',
  ],
  [
    'in a shift that ends as days off would begin',
    { shifts: [span('01T09:00', '03T09:00')], events: [timed('OOO', '03T00:00', '06T00:00')] },
    '08T09:00',
  ],
  ['on call, with no workday', { shifts: [span('01T09:00', '04T09:00')], days: ALL_OFF }, '04T09:00'],
  ['with work hours that never end', { days: ALWAYS_ON }, '03T00:00'],
])('Block now %s ends as its button said', async (_, { events, shifts = [], days = [] }, end) => {
  const { app } = await onboarded(events);
  await app.act('changeWorkDays', days);
  for (const shift of shifts) await app.act('saveShift', shift);
  expect(previewOf(app).block.until).toBe(march(end));
  await app.act('blockNow');
  expect([overrideOf(app).until, app.state().moment.blocked]).toEqual([march(end), true]);
});

test('a block shrinks for a new shift, and does not grow back', async () => {
  const { app, screen } = await onboarded();
  await app.act('blockNow');
  await app.act('saveShift', span('02T22:00', '02T23:00'));
  expect(screen().next).toBe('2027-03-02T22:00');
  await app.act('removeShift', app.state().records.shifts[0].id);
  expect(overrideOf(app).until).toBe(march('02T22:00'));
});

test.each([
  ['blockNow', null],
  ['allowForAnHour', { kind: 'allow' }],
])('after %s, saving a shift that covers the present leaves the override %j', async (action, expected) => {
  const { app } = await onboarded();
  await app.act(action);
  await app.act('saveShift', span('02T16:00', '02T23:00'));
  expect(overrideOf(app)).toEqual(expected && expect.objectContaining(expected));
});

test('an allow runs from the full minute for 60 of them, whatever starts meanwhile', async () => {
  const { app, clock } = await onboarded();
  clock.now = march('03T08:30:45');
  await app.act('allowForAnHour');
  await app.act('saveShift', span('03T08:40', '03T08:50'));
  expect(overrideOf(app)).toEqual({ kind: 'allow', start: march('03T08:30'), until: march('03T09:30') });
});

test.each([
  ['02T15:59', false],
  ['02T16:59', true],
  ['02T17:00', false],
])('an allow from 16:00 is still there at %s: %s', async (time, isThere) => {
  const { app, clock } = await onboarded();
  await app.act('allowForAnHour');
  clock.now = march(time);
  await app.open();
  expect(overrideOf(app) !== null).toBe(isThere);
});

test('the next change is looked for a year ahead, and no further', async () => {
  const { app, screen } = await onboarded();
  await app.act('changeWorkDays', ALL_OFF);
  await app.act('saveShift', { start: Date.parse('2028-06-01T18:00'), end: Date.parse('2028-06-02T08:00') });
  expect(screen().next).toBeNull();
  await app.act('saveShift', { start: Date.parse('2028-02-01T18:00'), end: Date.parse('2028-02-02T08:00') });
  expect(screen().next).toBe('2028-02-01T18:00');
});

test('a calendar shift of no length does not end a block', async () => {
  const { app } = await onboarded([timed('Pikett', '02T20:00', '02T20:00')]);
  expect(previewOf(app).block.until).toBe(march('03T09:00'));
});

test.each([
  ['02T16:29', null],
  ['02T16:30', '02T17:30'],
  ['02T16:59:59', '02T17:59'],
  ['02T17:00', null],
  ['02T19:10', '02T20:10'],
])('at %s, work apps can be kept open until %s', async (time, until) => {
  const { app } = await onboarded([timed('Sync', '02T19:00', '02T19:30')]);
  expect(previewOf(app, march(time)).keepOpenUntil).toBe(until && march(until));
});

test.each([
  ['ends as the block begins', span('02T08:00', '02T16:00'), false],
  ['begins as the block ends', span('02T17:00', '02T22:00'), false],
  ['has a minute left', span('02T08:00', '02T16:01'), true],
])('for a shift that %s, %j, the on-call warning of Block now is %s', async (_, shift, takesShift) => {
  const { app } = await onboarded([{ title: 'Pikett', ...shift }]);
  expect(previewOf(app).block.takesShift).toBe(takesShift);
});

const onCall = (start, end) => timed('Pikett', start, end);

test.each([
  ['a shift that is under way', [], [onCall('01T09:00', '08T09:00')], null],
  ['a shift that is over', [], [onCall('01T09:00', '02T16:00')], '03T09:00'],
  ['the known shift again', [onCall('01T09:00', '08T09:00')], [onCall('01T09:00', '08T09:00')], '03T09:00'],
  [
    'more duty after the block',
    [onCall('01T09:00', '08T09:00')],
    [onCall('01T09:00', '15T09:00')],
    '03T09:00',
  ],
  ['more duty within it', [onCall('02T09:00', '02T17:00')], [onCall('01T09:00', '08T09:00')], '02T17:00'],
])('when a read during Block now brings %s, the block ends as it should', async (_, known, read, end) => {
  const { app, work } = await onboarded(known);
  await app.act('blockNow');
  work.events = read;
  await relaunch(app);
  await relaunch(app);
  expect(overrideOf(app)?.until ?? null).toBe(end && march(end));
});

test.each(['Unhide', 'Undo'])('%s of a shift that is under way ends a block', async (button) => {
  const { app } = await onboarded([onCall('01T09:00', '08T09:00')]);
  const [entry] = app.state().entries;
  const { undo } = await app.act('hide', onlyThisOne(entry));
  await app.act('blockNow');
  await (button === 'Undo' ? undo() : app.act('unhide', onlyThisOne(entry), entry));
  expect(overrideOf(app)).toBeNull();
});

test.each([
  [[], '02T17:00'],
  [[onCall('02T09:00', '02T23:00')], '02T23:00'],
  [[onCall('01T09:00', '08T09:00')], '03T09:00'],
  [[onCall('02T09:00', '02T16:30')], '02T17:00'],
])('with the shifts %j, Screen Time gets a block only until %s', async (events, end) => {
  const { app, standIn } = await onboarded(events);
  await app.act('blockNow');
  const [, outlook] = standIn.calls.findLast(({ name }) => name === 'registerIntervals').args;
  expect(outlook.fixed.filter(({ blocked }) => blocked)).toMatchObject([span('02T16:00', end)]);
});
