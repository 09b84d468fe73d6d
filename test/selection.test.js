import { strings } from '../src/i18n/strings';
import { onboardingStep } from '../src/store/selectors';
import { march } from './march';
import { failing, installed, onboarded } from './onboardedApp';

const apps = (count) => Array.from({ length: count }, (_, id) => ({ id, kind: 'app' }));

test.each([
  ...['noPasscode', 'noAccount', 'restricted', 'noConnection', 'conflict'].map((code) => [code, code]),
  ['failed', 'accessFailed'],
])('a request for access that fails with %s is explained as %s', async (code, problem) => {
  const { app, prompts } = installed();
  await app.open();
  prompts.authorize = () => Promise.reject(Object.assign(new Error(), { code }));
  expect(await app.act('grantScreenTime')).toMatchObject({ ok: false, message: strings.problems[problem] });
});

test('onboarding asks for access, then a pick, and blocks nothing until hours are confirmed', async () => {
  const { app, prompts, standIn, clock } = installed();
  clock.now = march('02T20:00');
  await app.open();
  prompts.authorize = () => false;
  expect((await app.act('grantScreenTime')).message).toBe(strings.problems.accessDenied);
  expect((await app.act('pickApps')).message).toBe(strings.problems.accessNeeded);
  expect(onboardingStep(app.state())).toBe('access');

  prompts.authorize = () => true;
  expect([(await app.act('grantScreenTime')).ok, onboardingStep(app.state())]).toEqual([true, 'pick']);
  await app.act('pickApps');
  expect([onboardingStep(app.state()), standIn.system.shieldedIds, app.state().stale]).toEqual([
    'hours',
    [],
    false,
  ]);
  await app.act('finishOnboarding');
  expect(standIn.system.shieldedIds).toHaveLength(6);
});

test('the answer to a request counts even if the status cannot be read', async () => {
  const { app, prompts } = installed();
  app.beforeCall = failing(/getAuthorizationStatus/);
  await app.open();
  for (const isGranted of [false, true]) {
    prompts.authorize = () => isGranted;
    await app.act('grantScreenTime');
    expect(app.state().records.settings.screenTimeAuthorized).toBe(isGranted);
  }
});

test('a grant resolves only once it is known that the earlier pick is void', async () => {
  const { app, standIn } = await onboarded();
  standIn.revoke();
  // The system's prompt brings the app to the foreground again.
  app.afterCall = (name) => {
    if (name !== 'registerIntervals') return;
    app.afterCall = null;
    app.store.actions.beginVisit();
  };
  await app.store.actions.grantScreenTime();
  expect(app.state().records.settings.selectionTrouble).toBe('doubted');
  await app.settled();
});

test.each([
  ['cancelled', null, { ok: true }, '3 apps, 1 category, 2 websites'],
  ['of 51 apps', apps(51), { message: strings.problems.tooManyPicked }, '3 apps, 1 category, 2 websites'],
  ['of 50 apps', apps(50), { ok: true }, '50 apps'],
  ['of nothing', [], { ok: true }, 'Nothing chosen'],
])('a pick %s', async (_, picked, result, selection) => {
  const { app, prompts, screen } = await onboarded();
  prompts.pick = () => picked;
  expect(await app.act('pickApps')).toMatchObject(result);
  expect([screen().selection, app.state().records.settings.selectionTrouble]).toEqual([selection, null]);
});

test('a picker that fails to open keeps the selection', async () => {
  const { app, screen } = await onboarded();
  app.beforeCall = failing(/presentPicker/);
  expect((await app.act('pickApps')).message).toBe(strings.problems.pickerFailed);
  expect(screen().status).toBe('Available');
});

test('where iOS reads the plan otherwise and sets the other state, Home claims neither', async () => {
  const { app, standIn, screen } = await onboarded();
  standIn.screenTime.applyShield = async (_, blocked) => !blocked;
  await app.open();
  expect([screen().status, app.state().enforcement.problem]).toEqual(['Not confirmed', 'clockDiffers']);
});

test('a status that stays approved after Screen Time refused for lack of access does not undo Not active', async () => {
  const { app, standIn, screen } = await onboarded();
  standIn.revoke();
  standIn.screenTime.getAuthorizationStatus = async () => 'approved';
  await app.open();
  await app.open();
  expect(screen().status).toBe('Not active');
});

test('the log gives an error’s kind, code and place, and never its message', async () => {
  const { app } = await onboarded();
  app.beforeCall = (name) => name === 'setItem' && Promise.reject(new TypeError('Secret\n    at secret'));
  await app.act('changeMeetings', { meetingLeadMin: 9 });
  expect(app.logs).toEqual([expect.stringMatching(/^Error saveFailed\n( +at .*\n)+TypeError\n +at /)]);
  expect(app.logs[0]).not.toMatch(/secret/i);
});
