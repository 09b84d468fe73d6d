import { allWithTitle, onlyThisOne } from '../src/engine';
import { hiddenByUser, holidaysToReview, needsQuestion, ownScope } from '../src/store/hidingSelectors';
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

test.each([
  ['hide', allDay('Team lead vacation', '03'), '2027-03-04', true],
  ['hide', timed('Pikett', '03T18:00', '03T22:00'), march('03T20:00'), true],
  ['unhide', allDay('Annual leave', '03', { invited: true }), '2027-03-04', false],
])('after %s, the mark on %j outlives a new end', async (action, event, end, hidden) => {
  const { app } = await onboarded([event]);
  await tap(app, action, onlyThisOne, 0);
  event.end = end;
  await relaunch(app);
  expect(hiddenOf(app)).toEqual([hidden]);
});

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

test('Undo still takes a hide back after a read has brought a twin', async () => {
  const { app, work } = await onboarded([weekend]);
  const { undo } = await tap(app, 'hide', onlyThisOne, 0);
  work.events = [weekend, night];
  await app.open();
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

test.each([
  ['one is unticked', undefined, [0], [true, false], false],
  ['both are unticked', undefined, [0, 1], [true, true], true],
  ['one is ticked again', undefined, [0, 1, 0], [false, true], true],
  ['both are ticked again', undefined, [0, 1, 0, 1], [false, false], false],
  ['one regional one is ticked', 'Public holiday in Wales', [1], [true, false], true],
  ['both regional ones are ticked', 'Public holiday in Wales', [1, 0], [false, false], false],
])('in the review of two Bank Holidays, %s', async (_, notes, taps, hidden, isHiddenNextYear) => {
  const on = (start) => ({ title: 'Bank Holiday', allDay: true, start, notes });
  const { app, clock } = await onboarded([], ['2027-05-03', '2027-08-30', '2028-05-01'].map(on));
  for (const index of taps) {
    const rows = holidaysToReview(app.state().entries, app.state().records.workDays, clock.now);
    await app.act('toggleHoliday', rows[index], rows);
  }
  expect(hiddenOf(app)).toEqual(hidden);
  clock.now = Date.parse('2028-04-01T12:00');
  await relaunch(app);
  expect(hiddenOf(app)).toEqual([isHiddenNextYear]);
});
