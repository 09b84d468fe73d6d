import { strings } from '../src/i18n/strings';
import { onboardingStep } from '../src/store/selectors';
import { march, span, timed } from './march';
import { failing, holdUp, onboarded, relaunch, until } from './onboardedApp';

const [DATABASE, CACHE, SETTINGS] = ['work-blocker.db', 'work-blocker-cache.db', 'work-blocker.settings'];
const FULL_DISK = /setItem|INSERT|DELETE/;

/** In the evening, blocked, with own hours, a shift of the user's own and one from a calendar. */
async function lived() {
  const phone = await onboarded([timed('Pikett', '02T22:00', '02T23:00')]);
  const { app, clock, standIn } = phone;
  clock.now = march('02T20:00');
  await app.act('changeWorkDays', [{ weekday: 3, startMin: 7 * 60 }]);
  await app.act('saveShift', span('05T18:00', '06T08:00'));
  return { ...phone, isShielded: () => standIn.system.shieldedIds.length > 0 };
}

const hasOwnEntries = ({ records }) => records.shifts.length === 1 && records.workDays[2].startMin === 7 * 60;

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

const damageSettings = (text) => (app) => app.values.set(SETTINGS, text);
const damageDatabase = (sql) => (app) => app.databases.get(DATABASE).run(sql);
const DAMAGED_SETTINGS = [
  '{',
  'null',
  '{"version":2,"settings":{}}',
  '{"version":2,"settings":{"onboarded":true,"meetingLeadMin":"5"}}',
  '{"version":2,"settings":{"onboarded":true,"calendarNames":null}}',
  '{"settings":{"onboarded":true}}',
];

test.each([
  ...DAMAGED_SETTINGS.map((text) => ['settingsUnreadable', text, damageSettings(text)]),
  ...['DROP TABLE shifts', 'DELETE FROM workDays'].map((sql) => [
    'databaseUnreadable',
    sql,
    damageDatabase(sql),
  ]),
])('%s after %s keeps the shield, and Unblock lifts it and erases nothing', async (problem, _, damage) => {
  const { app, standIn, isShielded } = await lived();
  damage(app);
  const stored = () => [app.databases.get(DATABASE).export(), app.values.get(SETTINGS)];
  const before = stored();
  await relaunch(app);
  expect([app.state().loadProblem, isShielded()]).toEqual([problem, true]);

  expect(await app.act('unblock')).toEqual({ ok: true });
  expect([isShielded(), stored()]).toEqual([false, before]);
  expect(standIn.system.transitions).toEqual([{ at: march('02T20:00'), blocked: false }]);
});

test('after Unblock, data that can be read again blocks again, with the same work apps', async () => {
  const { app, screen, isShielded } = await lived();
  app.beforeCall = failing(/getItem/);
  await relaunch(app);
  await app.act('unblock');
  app.beforeCall = null;
  await app.act('refresh');
  expect([app.state().loadProblem, screen().status, isShielded()]).toEqual([null, 'Blocked', true]);
});

test('Unblock does not wipe out the sign that the selection is void', async () => {
  const { app, standIn, screen } = await lived();
  standIn.revoke();
  standIn.approve();
  app.beforeCall = failing(/getItem/);
  await relaunch(app);
  await app.act('unblock');
  app.beforeCall = null;
  await app.act('refresh');
  expect(screen().status).toBe('Not confirmed');
});

test('an Unblock that Screen Time does not confirm says so', async () => {
  const { app } = await lived();
  app.beforeCall = failing(/getItem|registerIntervals/);
  await relaunch(app);
  expect(await app.act('unblock')).toMatchObject({ ok: false, message: strings.problems.unblockUnconfirmed });
});

test('giving up damaged settings keeps hours and shifts', async () => {
  const { app, isShielded } = await lived();
  damageSettings('{')(app);
  await relaunch(app);
  await app.act('discardUnreadable');
  expect([app.state().loadProblem, hasOwnEntries(app.state()), isShielded()]).toEqual([null, true, false]);
  expect(app.state().records.settings.onboarded).toBe(false);
});

test.each([
  ['is missing', (app) => app.databases.delete(DATABASE)],
  [
    'was damaged and given up',
    async (app) => {
      damageDatabase('DROP TABLE shifts')(app);
      await relaunch(app);
      await app.act('discardUnreadable');
    },
  ],
])('when the database %s, the good handover stays until the user confirms hours', async (_, lose) => {
  const { app, standIn, screen } = await lived();
  const { transitions } = standIn.system;
  await lose(app);
  await relaunch(app);
  await app.act('changeWorkDays', [{ weekday: 3, startMin: 8 * 60 }]);
  await relaunch(app);
  expect([app.state().records.settings.hoursLost, onboardingStep(app.state())]).toEqual([true, 'hours']);
  expect([app.state().records.settings.onboarded, standIn.system.transitions]).toEqual([false, transitions]);

  await app.act('finishOnboarding');
  expect(screen().status).toBe('Blocked');
  expect(standIn.system.transitions).toEqual(
    expect.arrayContaining([march('02T22:00'), march('03T08:00')].map((at) => ({ at, blocked: false }))),
  );
});

test.each([
  'DROP TABLE cache',
  'DROP TABLE cache; CREATE TABLE cache (other)',
  "UPDATE cache SET json = '{'",
  "UPDATE cache SET json = '{}'",
  `UPDATE cache SET json = json_set(json, '$.schedule.fixed', 7) WHERE name = 'plan'`,
  `UPDATE cache SET json = json_set(json, '$.entries', 7) WHERE name = 'plan'`,
  `UPDATE cache SET json = json_set(json, '$.schedule.fixed', json('[]')) WHERE name = 'plan'`,
  `UPDATE cache SET json = json_set(json, '$.events.work', json('[7]')) WHERE name = 'read'`,
])('stored events and the stored plan are made again after: %s', async (sql) => {
  const { app, screen, standIn } = await lived();
  app.databases.get(CACHE).run(sql);
  await app.quit();
  const opened = app.open();
  await until(() => app.store?.getState().moment);
  expect(app.state().entries).toEqual(expect.any(Array));
  await opened;
  expect(standIn.system.transitions).toContainEqual({ at: march('02T22:00'), blocked: false });
  app.beforeCall = failing(/^getCalendar/);
  await relaunch(app);
  expect([screen().next, hasOwnEntries(app.state()), app.toasts]).toEqual(['2027-03-02T22:00', true, []]);
  expect((await app.act('saveDayOff', { startDate: '2027-03-04' })).ok).toBe(true);
});

function expectErased(app, standIn) {
  expect(app.state()).toMatchObject({ loadProblem: null, entries: [], records: { shifts: [] } });
  expect(app.state().records.settings).toMatchObject({
    onboarded: false,
    hoursLost: false,
    selectionToken: null,
  });
  expect(app.state().records.workDays[2].startMin).toBe(9 * 60);
  expect(standIn.system).toMatchObject({ shieldedIds: [], hasActivities: false });
  expect(
    [...app.databases.values()].map((file) => new TextDecoder().decode(file.export())).join(),
  ).not.toContain('"title":"Pikett"');
}

test.each([/^clear/, /cache.db delete/, /blocker.db delete/, /removeItem/])(
  'a reset that fails at %s says so, shows no old hours, and finishes at the next try or launch',
  async (fault) => {
    for (const nextChance of [(app) => app.act('refresh'), relaunch]) {
      const { app, standIn } = await lived();
      app.beforeCall = failing(fault);
      expect([(await app.act('reset')).ok, app.state().loadProblem]).toEqual([false, 'resetFailed']);
      app.beforeCall = null;
      await nextChance(app);
      expectErased(app, standIn);
    }
  },
);

test('a reset works on a full disk, and on unreadable settings', async () => {
  const { app, standIn } = await lived();
  damageSettings('{')(app);
  await relaunch(app);
  app.beforeCall = failing(/setItem/);
  await app.act('reset');
  expectErased(app, standIn);
});

test('once a reset is noted, a kill before any of its calls only delays it', async () => {
  for (let step = 1, calls = Infinity; step < calls; step += 1) {
    const { app, standIn } = await lived();
    calls = 0;
    app.beforeCall = () => calls++ === step && app.kill();
    await app.act('reset');
    calls += calls > step ? 1 : 0;
    app.beforeCall = null;
    await relaunch(app);
    expectErased(app, standIn);
  }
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

test('while the records cannot be read, an action is refused with the cause', async () => {
  const { app } = await lived();
  damageSettings('{')(app);
  await relaunch(app);
  await app.act('allowForAnHour');
  await app.act('saveDayOff', { startDate: '2027-03-09' });
  app.beforeCall = failing(/removeItem/);
  await app.act('discardUnreadable');
  const { notLoaded, discardFailed } = strings.problems;
  expect(app.toasts).toEqual([notLoaded, notLoaded, discardFailed]);
});

test('data that has opened after all is not given up', async () => {
  const { app } = await lived();
  app.beforeCall = failing(/blocker.db PRAGMA/);
  await relaunch(app);
  app.beforeCall = null;
  await Promise.all([app.act('refresh'), app.act('discardUnreadable')]);
  await relaunch(app);
  expect(hasOwnEntries(app.state())).toBe(true);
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
