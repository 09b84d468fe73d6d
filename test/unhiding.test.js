import { allWithTitle, onlyThisOne } from '../src/engine';
import { hiddenByUser, needsQuestion, ownScope } from '../src/store/hidingSelectors';
import { allDay, march, timed } from './march';
import { hiddenOf, onboarded, relaunch } from './onboardedApp';

const NOTHING = { titles: [], single: [] };
const listedAsHidden = (app) => hiddenByUser(app.state().records, app.state().entries, app.state().moment.at);

function tap(app, action, scopeOf, index) {
  const entry = app.state().entries[index];
  return app.act(action, scopeOf(entry, app.state()), entry);
}

test.each([
  ['colleagues’ leave', 'work', { invited: true }],
  ['half days', 'work', { notes: 'Half Day - Morning' }],
  ['regional holidays', 'feasts', { notes: 'Public holiday in Bavaria' }],
])('Unhide in Hidden Events leaves %s as before the hide, later ones too', async (_, calendar, flags) => {
  const phone = await onboarded();
  const [{ app }, { events }] = [phone, phone[calendar]];
  events.push(allDay('Vacation', '03', flags), allDay('Vacation', '04', flags));
  await app.open();
  await tap(app, 'unhide', onlyThisOne, 0);
  await tap(app, 'hide', allWithTitle, 0);
  await relaunch(app);
  await app.act('stopHidingTitle', listedAsHidden(app).titles[0]);
  events.push(allDay('Vacation', '05', flags));
  await app.open();
  expect([hiddenOf(app), listedAsHidden(app)]).toEqual([[false, true, true], NOTHING]);
});

test('a title that was hidden twice is listed once, and Unhide there ends both', async () => {
  const { app } = await onboarded([allDay('Pikett', '03'), allDay('Pikett', '05')]);
  await tap(app, 'hide', allWithTitle, 0);
  await tap(app, 'unhide', onlyThisOne, 0);
  await tap(app, 'hide', allWithTitle, 0);
  expect(listedAsHidden(app).titles).toHaveLength(1);
  await app.act('stopHidingTitle', listedAsHidden(app).titles[0]);
  expect([hiddenOf(app), listedAsHidden(app)]).toEqual([[false, false], NOTHING]);
});

test('taking back a hide of all lets the tapped entry count, even if it started hidden', async () => {
  const { app } = await onboarded(['03', '04', '05'].map((day) => allDay('OOO', day, { invited: true })));
  await tap(app, 'unhide', onlyThisOne, 0);
  await tap(app, 'hide', allWithTitle, 0);
  await tap(app, 'unhide', allWithTitle, 1);
  expect(hiddenOf(app)).toEqual([false, false, true]);
  await tap(app, 'unhide', allWithTitle, 2);
  expect(hiddenOf(app)).toEqual([false, false, false]);
});

test('Unhide of all takes back every hide of all', async () => {
  const { app } = await onboarded(['03', '05', '08'].map((day) => allDay('Pikett', day)));
  await tap(app, 'hide', allWithTitle, 0);
  await tap(app, 'unhide', onlyThisOne, 0);
  await tap(app, 'hide', allWithTitle, 0);
  await tap(app, 'unhide', allWithTitle, 1);
  expect([hiddenOf(app), listedAsHidden(app)]).toEqual([[false, false, false], NOTHING]);
});

test('Unhide in Hidden Events keeps an earlier Unhide of all with that title', async () => {
  const { app } = await onboarded(['03', '04'].map((day) => allDay('OOO', day, { invited: true })));
  await tap(app, 'unhide', allWithTitle, 0);
  await tap(app, 'hide', allWithTitle, 0);
  await app.act('stopHidingTitle', listedAsHidden(app).titles[0]);
  expect(hiddenOf(app)).toEqual([false, false]);
});

const evening = (title) => timed(title, '03T18:00', '03T22:00');

test.each([
  ['a hidden vacation', 'follows', ['hide'], allDay('Team lead vacation', '03'), '2027-03-04', true],
  ['an unhidden shift', 'follows', ['hide all', 'unhide'], evening('Pikett'), march('04T08:00'), false],
  ['an unhidden meeting', 'follows', ['hide all', 'unhide'], evening('Sync'), march('03T23:00'), false],
  ['a hidden shift', 'does not follow', ['hide'], evening('Pikett'), march('10T08:00'), false],
  ['a hidden meeting', 'does not follow', ['hide'], evening('Sync'), march('03T20:00'), false],
  [
    'an unhidden vacation',
    'does not follow',
    ['unhide'],
    allDay('OOO', '03', { invited: true }),
    '2027-03-04',
    true,
  ],
])('the mark on %s %s it to a new end', async (_, __, taps, event, end, hidden) => {
  const { app } = await onboarded([event]);
  for (const [action, all] of taps.map((words) => words.split(' ')))
    await tap(app, action, all ? allWithTitle : onlyThisOne, 0);
  event.end = end;
  await relaunch(app);
  expect(hiddenOf(app)).toEqual([hidden]);
});

const leaveUntil = (day, more) => allDay('OOO', '03', { end: `2027-03-${day}`, ...more });

test.each([
  ['another of the user’s own', {}, [false, false]],
  ['an invitation', { invited: true }, [true, true]],
  ['a cancelled one', { status: 'cancelled' }, [true, false]],
])('a hidden vacation gets a new end, and %s shares its title and start', async (_, flags, expected) => {
  const { app, work } = await onboarded([leaveUntil('04')]);
  await tap(app, 'hide', onlyThisOne, 0);
  work.events = [leaveUntil('05'), leaveUntil('09', flags)];
  await relaunch(app);
  expect(hiddenOf(app)).toEqual(expected);
});

test.each([
  ['hide', (day) => timed('Pikett', '03T18:00', `${day}T08:00`)],
  ['unhide', (day) => leaveUntil(day, { invited: true })],
])(
  'after a tap on %s for the shorter twin, the longer leaves work apps open when it is extended',
  async (action, until) => {
    const { app, work, clock, isShielded } = await onboarded([until('04'), until('10')]);
    await tap(app, action, onlyThisOne, 0);
    clock.now = march(action === 'hide' ? '08T22:00' : '08T10:00');
    work.events = [until('04'), until('12')];
    await relaunch(app);
    expect(isShielded()).toBe(false);
  },
);

const [night, weekend] = [timed('Pikett', '05T18:00', '06T08:00'), timed('Pikett', '05T18:00', '08T08:00')];

test.each([
  ['is removed', [weekend, night], [night], [false]],
  ['gets a twin', [weekend], [weekend, night], [true, false]],
])('when a hidden shift %s, the other shift with its start counts', async (_, before, after, expected) => {
  const { app, work } = await onboarded(before);
  await tap(app, 'hide', onlyThisOne, 0);
  work.events = after;
  await relaunch(app);
  expect(hiddenOf(app)).toEqual(expected);
});

test('a read that brings a twin changes no mark, and Undo still takes the hide back', async () => {
  const { app, work } = await onboarded([weekend]);
  const { undo } = await tap(app, 'hide', onlyThisOne, 0);
  const { marks } = app.state().records;
  work.events = [weekend, night];
  await app.open();
  expect(app.state().records.marks).toBe(marks);
  await undo();
  expect(hiddenOf(app)).toEqual([false, false]);
});

test('Unhide asks nothing about a yearly holiday, and takes the hide back', async () => {
  const { app } = await onboarded([], [allDay('Lake Day', '03')]);
  await tap(app, 'hide', ownScope, 0);
  expect(needsQuestion(app.state().entries[0], app.state())).toBe(false);
  await tap(app, 'unhide', ownScope, 0);
  expect([hiddenOf(app), app.state().records.marks]).toEqual([[false], []]);
});

test('Unhide takes back the hide of a holiday whose namesake has passed since', async () => {
  const { app, clock } = await onboarded([], [allDay('Bank Holiday', '03'), allDay('Bank Holiday', '10')]);
  await tap(app, 'hide', onlyThisOne, 1);
  clock.now = march('08T10:00');
  await app.open();
  await tap(app, 'unhide', ownScope, 0);
  expect([hiddenOf(app), app.state().records.marks]).toEqual([[false], []]);
});
