import { strings } from '../src/i18n/strings';
import { CACHE, lived } from './livedApp';
import { march, span, timed } from './march';
import { failing, holdUp, onboarded, relaunch, until } from './onboardedApp';

const FULL_DISK = /setItem|INSERT|DELETE/;

test('Home shows the stored plan, and Screen Time confirms it, before any event is loaded', async () => {
  const { app, screen } = await lived();
  await app.quit();
  const idle = holdUp(app, /whenIdle/);
  const opened = app.open();
  await idle.arrived;
  await app.store.actions.allowForAnHour();
  await app.store.actions.cancelOverride();
  await until(() => screen().status === 'Blocked');
  expect([screen().next, app.state().records.events]).toEqual(['2027-03-02T22:00', undefined]);
  expect(app.state().entries).toMatchObject([{ title: 'Pikett' }]);

  await app.store.actions.saveShift(span('02T23:00', '02T23:30'));
  expect(app.state().days[0].openings.at(-1)).toEqual(span('02T22:00', '02T23:30'));
  idle.release();
  await opened;
});

test('a stored plan that is older than the last edit is not used', async () => {
  const { app, standIn } = await lived();
  app.beforeCall = failing(/cache.db INSERT/);
  expect(await app.act('saveShift', span('02T19:00', '02T21:00'))).toEqual({ ok: true });
  standIn.calls.length = 0;
  await relaunch(app);
  const shields = standIn.calls.filter(({ name }) => name === 'applyShield').map(({ args }) => args[1]);
  expect(shields).toEqual([false]);
});

test.each(["'); DROP TABLE shifts; --", '007', '{"a": null}', '📟'.repeat(80)])(
  'the note %s survives a relaunch',
  async (note) => {
    const { app } = await onboarded();
    await app.act('saveShift', { ...span('03T18:00', '03T19:00'), note });
    await relaunch(app);
    expect(app.state().records.shifts.map((shift) => shift.note)).toEqual([note]);
  },
);

test.each([
  ['saveShift', span('02T19:00', '02T21:00'), /COMMIT/],
  ['changeMeetings', { meetingLeadMin: 9 }, /setItem/],
])('%s that cannot be written is refused with a toast, and nothing changes', async (action, input, fault) => {
  const { app, screen, isShielded } = await lived();
  const { records } = app.state();
  app.beforeCall = failing(fault);
  expect((await app.act(action, input)).ok).toBe(false);
  expect([app.toasts, screen().status, isShielded()]).toEqual([
    [strings.problems.saveFailed],
    'Blocked',
    true,
  ]);
  expect(app.state().records).toBe(records);
});

test('a shift is saved although the settings are not, and the time of the build stays', async () => {
  const { app, clock } = await lived();
  clock.now = march('02T20:30');
  app.beforeCall = failing(/setItem/);
  expect((await app.act('saveShift', span('03T19:00', '03T21:00'))).ok).toBe(true);
  expect(app.state()).toMatchObject({
    unsaved: 'other',
    records: { settings: { planBuiltAt: march('02T20:00') } },
  });
  await relaunch(app);
  expect(app.state().records.shifts).toHaveLength(2);
});

test('on a full disk Allow lifts the shield and says that it is not saved, until it is', async () => {
  const { app, isShielded } = await lived();
  app.beforeCall = failing(FULL_DISK);
  await app.act('allowForAnHour');
  expect([isShielded(), app.state().unsaved]).toEqual([false, 'override']);
  app.beforeCall = null;
  await app.open();
  expect(app.state().unsaved).toBeNull();
  await relaunch(app);
  expect(isShielded()).toBe(false);
});

test('on a full disk a new calendar shift still opens work apps', async () => {
  const { app, work, isShielded } = await lived();
  app.beforeCall = failing(FULL_DISK);
  work.events.push(timed('Pikett', '02T19:00', '02T21:00'));
  await app.open();
  expect(isShielded()).toBe(false);
});

test('a calendar read that met a full disk is stored once there is room', async () => {
  const { app, work, screen } = await lived();
  work.events.push(timed('Pikett', '02T21:00', '02T21:30'));
  app.beforeCall = failing(FULL_DISK);
  await app.open();
  app.beforeCall = null;
  await app.open();
  app.beforeCall = failing(/^getCalendar/);
  await relaunch(app);
  expect(screen().next).toBe('2027-03-02T21:00');
});

test('an override outlasts another edit and a restart', async () => {
  const { app, screen } = await lived();
  await app.act('allowForAnHour');
  await app.act('saveDayOff', { startDate: '2027-03-09' });
  await relaunch(app);
  expect(screen().reason).toBe('Allowed for 1 hour');
});

test('the stored plan holds only the entries that Home can name', async () => {
  const { app } = await onboarded([
    timed('Named', '15T18:00', '15T19:00'),
    timed('Cancelled', '15T18:00', '15T19:00', { status: 'cancelled' }),
    timed('Too far', '16T18:00', '16T19:00'),
  ]);
  const [[json]] = app.databases.get(CACHE).exec("SELECT json FROM cache WHERE name = 'plan'")[0].values;
  expect(JSON.parse(json).entries).toMatchObject([{ title: 'Named' }]);
});
