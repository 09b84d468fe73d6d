import { createScreenTimeStandIn } from '../modules/screen-time/standIn';
import { PICKER_ITEMS } from '../simulator/browser/sampleData';
import { createAppHost } from '../simulator/phone/appHost';
import { setZone } from '../simulator/phone/zone';
import { screenOf } from '../simulator/runner/runScenario';
import { march } from './march';

const span = (start, end) => ({ start: march(start), end: march(end) });

/** An onboarded app on the stand-in, on Tuesday 2 March at 16:00, with the events in its work calendar. */
async function onboarded(events = []) {
  setZone('Europe/Zurich');
  const clock = { now: march('02T16:00') };
  const standIn = createScreenTimeStandIn({ prompts: { authorize: () => true, pick: () => PICKER_ITEMS } });
  const app = createAppHost({ screenTime: standIn.screenTime, now: () => clock.now });
  app.calendar.system.calendars = [{ id: 'work', title: 'Work', events }];
  await app.open();
  for (const action of ['grantScreenTime', 'pickApps', 'finishOnboarding', 'grantCalendar'])
    await app.act(action);
  await app.act('changeCalendarSettings', { workCalendarId: 'work', meetingsOpen: true });
  return { app, standIn, clock, screen: () => screenOf(app.state()) };
}

test('Screen Time gets the plan, then the shield, and neither it nor storage gets a name', async () => {
  const { app, standIn } = await onboarded([{ title: 'Pikett Sydney', ...span('03T18:00', '03T22:00') }]);
  expect(standIn.calls.slice(-2).map(({ name }) => name)).toEqual(['registerIntervals', 'applyShield']);
  expect(JSON.stringify(standIn.calls)).not.toMatch(/quokka|Sydney/i);
  const [database] = app.databases.values();
  expect(new TextDecoder().decode(database.export()) + [...app.values.values()]).not.toMatch(/quokka/i);
});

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
  expect(app.state().entries.map((entry) => entry.kind)).toEqual([kind]);
});

test('a declined meeting in work hours is asked about only once a day off exposes it', async () => {
  const { app } = await onboarded([{ id: 'review', declined: true, ...span('05T11:00', '05T12:00') }]);
  expect(app.calendar.attendeeQueries).toEqual([]);
  await app.act('saveDayOff', { startDate: '2027-03-05' });
  expect([app.calendar.attendeeQueries, app.state().entries[0].kind]).toEqual([['review'], 'ignored']);
});

test('a block shrinks for a new shift, and does not grow back', async () => {
  const { app, screen } = await onboarded();
  await app.act('blockNow');
  await app.act('saveShift', span('02T22:00', '02T23:00'));
  expect(screen().next).toBe('2027-03-02T22:00');
  await app.act('removeShift', app.state().records.shifts[0].id);
  expect(app.state().records.overrides[0].until).toBe(march('02T22:00'));
});

test('one timer moves an open Home on, also where only the reason changes', async () => {
  const { app, clock, screen } = await onboarded([span('02T16:35', '02T16:45')]);
  const [timer, ...others] = app.timers;
  expect([timer.at, others]).toEqual([march('02T16:30'), []]);
  clock.now = timer.at;
  timer.fire();
  await app.settled();
  expect(screen().reason).toBe('Meeting until 16:45');
});

test('the stale banner shows for the one visit after more than a week away', async () => {
  const { app, clock } = await onboarded();
  clock.now = march('10T16:00');
  await app.open();
  await app.act('allowForAnHour');
  expect(app.state().stale).toBe(true);
  await app.open();
  expect(app.state().stale).toBe(false);
});

test.each(["'); DROP TABLE shifts; --", '007', '{"a": null}', '📟'.repeat(80)])(
  'the note %s survives a relaunch',
  async (note) => {
    const { app } = await onboarded();
    await app.act('saveShift', { ...span('03T18:00', '03T19:00'), note });
    await app.quit();
    await app.open();
    expect(app.state().records.shifts.map((shift) => shift.note)).toEqual([note]);
  },
);
