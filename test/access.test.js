import { judgeAccess } from '../src/services/screenTime/access';
import { march, span, timed } from './march';
import { addRota, failing, holdUp, onboarded, relaunch, until } from './onboardedApp';

const KEPT = { screenTimeAuthorized: true };
const DOUBTED = { screenTimeAuthorized: true, selectionTrouble: 'doubted' };
const DROPPED = {
  selectionToken: null,
  selectionCounts: { apps: 0, categories: 0, websites: 0 },
  selectionTrouble: 'lost',
};
const REVOKED = { screenTimeAuthorized: false, ...DROPPED };

test.each([
  ['approved', 'live', [], KEPT],
  ['undetermined', 'live', [], KEPT],
  [null, 'live', ['intervalRefused'], KEPT],
  ['approved', 'gone', [], DOUBTED],
  ['undetermined', 'gone', [], REVOKED],
  [null, 'gone', [], {}],
  ['denied', 'live', [], REVOKED],
  ['approved', 'unknown', ['unauthorized'], REVOKED],
  ['approved', 'unknown', ['noAnswer'], KEPT],
  ['undetermined', 'unknown', ['cannotWrite'], {}],
  ['approved', 'live', ['voidToken'], DROPPED],
])('the status %s with activities %s and the failures %j', (status, activities, failures, expected) => {
  expect(judgeAccess({ selectionToken: 'token' }, { status, activities, failures })).toEqual(expected);
});

test.each([
  ['approved', true],
  ['undetermined', false],
])('without a token, the status %s alone decides, and nothing is lost', (status, screenTimeAuthorized) => {
  const evidence = { status, activities: 'gone', failures: [] };
  expect(judgeAccess({ selectionToken: null }, evidence)).toEqual({ screenTimeAuthorized });
});

const rejecting = (call, code) => (name) =>
  name === call && Promise.reject(Object.assign(new Error(), { code }));

async function blocked() {
  const phone = await onboarded();
  phone.clock.now = march('02T20:00');
  await phone.app.open();
  return {
    ...phone,
    status: () => phone.screen().status,
  };
}

test.each([
  ['a launch', (app) => app.quit()],
  ['a return to the foreground', () => {}],
])('at %s Home claims nothing until Screen Time answers', async (_, leave) => {
  const { app, status } = await blocked();
  await leave(app);
  const slow = holdUp(app, /registerIntervals/);
  const opened = app.open();
  await slow.arrived;
  expect(status()).toBe('Checking…');
  slow.release();
  await opened;
  expect(status()).toBe('Blocked');
});

test('a status that settles late costs no selection, and meanwhile Home claims nothing', async () => {
  const { app, standIn, status } = await blocked();
  standIn.revoke();
  const shown = [];
  app.beforeCall = (name) =>
    name === 'getAuthorizationStatus' && shown.push(status()) === 11 && standIn.approve();
  await app.act('refresh');
  expect(new Set(shown.slice(1, 11))).toEqual(new Set(['Checking…']));
  expect(app.state().records.settings).toMatchObject({
    selectionTrouble: 'doubted',
    selectionToken: expect.any(String),
  });
});

test('Allow lifts the shield without waiting for a slow registration', async () => {
  const { app, status, isShielded } = await blocked();
  const slow = holdUp(app, /registerIntervals/, 'afterCall');
  await app.store.actions.allowForAnHour();
  await until(() => !isShielded());
  expect(status()).toBe('Checking…');
  slow.release();
  await app.settled();
  expect(status()).toBe('Available');
});

test('a slow answer about an older plan neither sets the shield nor speaks for the newer one', async () => {
  const { app, clock, status, isShielded } = await blocked();
  await app.act('allowForAnHour');
  const slow = holdUp(app, /registerIntervals/, 'afterCall');
  await app.store.actions.saveShift(span('04T18:00', '04T19:00'));
  await slow.arrived;
  clock.now = march('02T21:00');
  app.beforeCall = failing(/registerIntervals/);
  [...app.timers][0].fire();
  await until(() => status() === 'Not confirmed');
  slow.release();
  await app.settled();
  expect([status(), isShielded()]).toEqual(['Not confirmed', true]);
});

test('an older plan that found the activities gone does not undo a new pick', async () => {
  const { app, standIn, status } = await blocked();
  standIn.revoke();
  standIn.approve();
  const slow = holdUp(app, /registerIntervals/, 'afterCall');
  const opened = app.open();
  await slow.arrived;
  await app.store.actions.pickApps();
  await until(() => status() === 'Blocked');
  slow.release();
  await opened;
  expect(status()).toBe('Blocked');
});

test('nor does it if its answer comes while the pick is being saved', async () => {
  const { app, standIn, status } = await blocked();
  standIn.revoke();
  standIn.approve();
  const answer = holdUp(app, /registerIntervals/, 'afterCall');
  const opened = app.open();
  await answer.arrived;
  const saving = holdUp(app, /setItem/);
  const picked = app.store.actions.pickApps();
  await saving.arrived;
  answer.release();
  await new Promise(setImmediate);
  saving.release();
  await Promise.all([picked, opened]);
  expect(status()).toBe('Blocked');
});

test('a late answer that the activities are gone does not undo the choice of a calendar', async () => {
  const { app, standIn, isShielded } = await blocked();
  standIn.system.hasActivities = false;
  const answer = holdUp(app, /registerIntervals/, 'afterCall');
  await app.store.actions.saveDayOff({ startDate: '2027-03-09' });
  await answer.arrived;
  const read = holdUp(app, /getEventsAsync rota/);
  const chosen = addRota(app, [timed('Primary', '02T19:00', '03T08:00')]);
  await read.arrived;
  answer.release();
  await until(() => app.state().records.settings.selectionTrouble === 'doubted');
  read.release();
  await chosen;
  expect([app.state().records.settings.oncallCalendarId, isShielded()]).toEqual(['rota', false]);
});

test('a slow status does not confirm a plan that has since been replaced and failed', async () => {
  const { app, prompts, standIn } = await blocked();
  prompts.pick = () => [];
  await app.act('pickApps');
  let answer;
  const late = new Promise((resolve) => (answer = resolve));
  const readStatus = jest
    .fn(async () => 'approved')
    .mockResolvedValueOnce('undetermined')
    .mockReturnValueOnce(late);
  standIn.screenTime.getAuthorizationStatus = readStatus;
  await app.store.actions.refresh();
  await until(() => readStatus.mock.calls.length === 2);

  app.beforeCall = rejecting('clear', 'cannotWrite');
  await app.store.actions.refresh();
  await until(() => app.state().enforcement.state === 'failed');
  answer('approved');
  await app.settled();
  expect([app.state().enforcement, readStatus.mock.calls.length]).toEqual([
    { state: 'failed', problem: 'cannotWrite' },
    3,
  ]);
});

test('with live activities, an undetermined status is read once and not waited for', async () => {
  const { app, standIn, status } = await blocked();
  const readStatus = jest.fn(async () => 'undetermined');
  standIn.screenTime.getAuthorizationStatus = readStatus;
  await app.open();
  expect([status(), readStatus.mock.calls.length]).toEqual(['Blocked', 1]);
});

test('with nothing chosen, access going off and on in Settings is followed', async () => {
  const { app, prompts, standIn, status } = await blocked();
  prompts.pick = () => [];
  await app.act('pickApps');
  standIn.revoke();
  await app.open();
  expect(status()).toBe('Not active');
  standIn.approve();
  await app.open();
  expect(status()).toBe('Choose work apps');
});

test('a change that leaves the shield as it is does not take back Home’s claim, but a new pick does', async () => {
  const { app, standIn, status } = await blocked();
  const shown = new Set();
  app.store.subscribe(() => shown.add(status()));
  await app.act('saveShift', span('04T18:00', '04T19:00'));
  expect([...shown]).toEqual(['Blocked']);
  standIn.system.grant += 1;
  await app.act('pickApps');
  expect([...shown]).toEqual(['Blocked', 'Checking…']);
});

test.each([
  ['registerIntervals', 'failed', 'Not confirmed'],
  ['registerIntervals', 'noAppGroup', 'Not confirmed'],
  ['applyShield', 'cannotWrite', 'Not confirmed'],
  ...['tooManyActivities', 'intervalTooLong', 'intervalTooShort', 'invalidInterval', 'intervalRefused'].map(
    (code) => ['registerIntervals', code, 'Available'],
  ),
])(
  'when %s fails with %s, Home says %s with the cause, and the next visit tries again',
  async (call, code, expected) => {
    const { app, status } = await blocked();
    app.beforeCall = rejecting(call, code);
    await app.act('allowForAnHour');
    expect([status(), app.state().enforcement.problem]).toEqual([expected, code]);
    app.beforeCall = null;
    await app.open();
    expect([status(), app.state().enforcement.problem]).toEqual(['Available', null]);
  },
);

test('a call that has not answered in 10 seconds counts as failed', async () => {
  const { app, status } = await blocked();
  jest.useFakeTimers();
  holdUp(app, /applyShield/);
  await app.store.actions.allowForAnHour();
  await jest.advanceTimersByTimeAsync(9_999);
  expect(status()).toBe('Checking…');
  await jest.advanceTimersByTimeAsync(1);
  jest.useRealTimers();
  expect([status(), app.state().enforcement.problem]).toEqual(['Not confirmed', 'noAnswer']);
});

test('an empty pick whose clearing fails is reported, and tried again', async () => {
  const { app, prompts, isShielded } = await blocked();
  prompts.pick = () => [];
  app.beforeCall = failing(/^clear/);
  await app.act('pickApps');
  expect([app.state().enforcement.state, isShielded()]).toEqual(['failed', true]);
  app.beforeCall = null;
  await relaunch(app);
  expect([app.state().enforcement.state, isShielded()]).toEqual(['confirmed', false]);
});

test('the picker opens with the saved ticks, but empty while they are in doubt', async () => {
  const { app, standIn, status, isShielded } = await blocked();
  const openedWith = () => standIn.calls.findLast(({ name }) => name === 'presentPicker').args[0];
  await app.act('pickApps');
  expect(openedWith()).toBe(app.savedToken());

  standIn.system.hasActivities = false;
  await app.open();
  expect([status(), isShielded(), standIn.system.hasActivities]).toEqual(['Not confirmed', true, true]);
  await app.act('pickApps');
  expect([openedWith(), status()]).toEqual([null, 'Blocked']);
});

test('a doubt that cannot be saved leaves the activities gone, so a restart finds it again', async () => {
  const { app, standIn, status } = await blocked();
  standIn.revoke();
  standIn.approve();
  app.beforeCall = failing(/setItem/);
  await app.open();
  expect([status(), standIn.system.hasActivities]).toEqual(['Not confirmed', false]);
  app.beforeCall = null;
  await relaunch(app);
  expect(status()).toBe('Not confirmed');
});
