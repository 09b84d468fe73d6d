import { march, span } from './march';
import { onboarded } from './onboardedApp';

test('Screen Time gets the plan, then the shield, and neither it nor storage gets a name', async () => {
  const { app, standIn } = await onboarded([{ title: 'Pikett Sydney', ...span('03T18:00', '03T22:00') }]);
  expect(standIn.calls.slice(-3, -1).map(({ name }) => name)).toEqual(['registerIntervals', 'applyShield']);
  expect(JSON.stringify(standIn.calls)).not.toMatch(/quokka|Sydney/i);
  const [database] = app.databases.values();
  expect(new TextDecoder().decode(database.export()) + [...app.values.values()]).not.toMatch(/quokka/i);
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

test('while blocked, the timer waits for the next change or midnight', async () => {
  const { app, clock } = await onboarded();
  clock.now = march('02T20:00');
  await app.open();
  expect([...app.timers].map(({ at }) => at)).toEqual([march('03T00:00')]);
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

test.each([
  ['removeShift', 'shifts'],
  ['removeDayOff', 'daysOff'],
  ['removeKeyword', 'keywords'],
])('%s can be undone, once, and the item returns to its place', async (action, list) => {
  const { app } = await onboarded();
  for (const day of ['03', '04', '05']) {
    await app.act('saveShift', span(`${day}T18:00`, `${day}T19:00`));
    await app.act('saveDayOff', { startDate: `2027-03-${day}` });
  }
  const before = app.state().records[list];
  const { undo } = await app.act(action, before[1].id);
  expect(app.state().records[list]).toEqual([before[0], ...before.slice(2)]);
  expect(await Promise.all([undo(), undo()])).toEqual([{ ok: true }, { ok: true }]);
  expect(app.state().records[list]).toEqual(before);
});

test('a keyword that was added again is not doubled by Undo', async () => {
  const { app } = await onboarded();
  const { undo } = await app.act('removeKeyword', app.state().records.keywords[0].id);
  await app.act('addKeyword', { kind: 'vacation', text: 'On Call' });
  expect([(await undo()).ok, app.toasts.length]).toEqual([false, 1]);
});

test.each([
  ['saveShift', 'shifts', span('03T18:00', '03T19:00'), 'note'],
  ['saveDayOff', 'daysOff', { startDate: '2027-03-03' }, 'label'],
])('%s with an id changes that item alone', async (action, list, input, field) => {
  const { app } = await onboarded();
  for (const text of ['First', 'Second']) await app.act(action, { ...input, [field]: text });
  await app.act(action, { ...app.state().records[list][1], [field]: ' Two\n words ' });
  expect(app.state().records[list].map((item) => item[field])).toEqual(['First', 'Two words']);
});
