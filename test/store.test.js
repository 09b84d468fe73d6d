import { march, span } from './march';
import { onboarded } from './onboardedApp';

test('Screen Time gets the plan, then the shield, and neither it nor storage gets a name', async () => {
  const { app, standIn } = await onboarded([{ title: 'Pikett Sydney', ...span('03T18:00', '03T22:00') }]);
  expect(standIn.calls.slice(-2).map(({ name }) => name)).toEqual(['registerIntervals', 'applyShield']);
  expect(JSON.stringify(standIn.calls)).not.toMatch(/quokka|Sydney/i);
  const [database] = app.databases.values();
  expect(new TextDecoder().decode(database.export()) + [...app.values.values()]).not.toMatch(/quokka/i);
});

test('a block shrinks for a new shift, and does not grow back', async () => {
  const { app, screen } = await onboarded();
  await app.act('blockNow');
  await app.act('saveShift', span('02T22:00', '02T23:00'));
  expect(screen().next).toBe('2027-03-02T22:00');
  await app.act('removeShift', app.state().records.shifts[0].id);
  expect(app.state().records.override.until).toBe(march('02T22:00'));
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
