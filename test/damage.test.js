import { strings } from '../src/i18n/strings';
import { onboardingStep } from '../src/store/selectors';
import { damageDatabase, damageSettings, DATABASE, hasOwnEntries, lived, SETTINGS } from './livedApp';
import { march } from './march';
import { failing, relaunch } from './onboardedApp';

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

test('an empty pick lifts the shield also while the hours are lost', async () => {
  const { app, prompts, isShielded } = await lived();
  app.databases.delete(DATABASE);
  await relaunch(app);
  prompts.pick = () => [];
  await app.act('pickApps');
  expect(isShielded()).toBe(false);
});

test('while the records cannot be read, an action is refused with the cause', async () => {
  const { app } = await lived();
  damageSettings('{')(app);
  await relaunch(app);
  await app.act('allowForAnHour');
  await app.act('saveDayOff', { startDate: '2027-03-09' });
  app.beforeCall = failing(/clearStorage/);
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
