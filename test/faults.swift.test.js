import { bootPhone } from '../simulator/phone/modelPhone';
import { startSwift } from '../simulator/phone/swiftProcess';
import { screenOf } from '../simulator/runner/runScenario';
import { march } from './march';

let swift;
let phone;
beforeAll(() => {
  swift = startSwift();
});
afterEach(() => {
  phone.discard();
  phone = null;
});
afterAll(() => swift.stop());

async function onboarded(time = '01T20:00', switches) {
  phone?.discard();
  phone = await bootPhone(swift, { zone: 'Europe/Zurich', now: march(time), switches });
  await phone.onboard();
  return phone.app;
}
const status = () => screenOf(phone.app.state()).status;
const shielded = async () => (await phone.observe()).shielded;
const shieldedAt = async (time) => (await phone.pickUp(march(time)))[0].shielded;
const loseCallbacks = (lose) => phone.send('setSwitches', { switches: { dropCallbacks: Number(lose) } });
const failing = (pattern) => (name) => pattern.test(name) && Promise.reject(new Error('injected'));

test('Allow opens apps with no start callback, and opening the app re-blocks with no end callback', async () => {
  const app = await onboarded('01T20:00', { dropCallbacks: 1 });
  await app.act('allowForAnHour');
  expect(await shieldedAt('01T21:05')).toBe(false);
  await app.open();
  expect(await shielded()).toBe(true);
});

test("the overlap re-blocks when the callback at an override's end is lost", async () => {
  await (await onboarded()).act('allowForAnHour');
  await loseCallbacks(true);
  expect(await shieldedAt('01T21:00')).toBe(false);
  await loseCallbacks(false);
  expect(await shieldedAt('01T21:03')).toBe(true);
});

// The model phone has no usage thresholds, so this also shows that re-blocking needs none.
test('an override that ends while the phone is in use shields at that second', async () => {
  await (await onboarded()).act('allowForAnHour');
  expect([await shieldedAt('01T20:59:59'), await shieldedAt('01T21:00:00')]).toEqual([false, true]);
});

test('the daily floor corrects a lost morning, and the evening block still comes', async () => {
  await onboarded();
  await loseCallbacks(true);
  expect(await shieldedAt('02T09:05')).toBe(true);
  await loseCallbacks(false);
  expect([await shieldedAt('02T12:01'), await shieldedAt('02T17:00')]).toEqual([false, true]);
});

test.each([{}, { staleStatusAfterRevoke: true }, { startSucceedsWhenRevoked: true }])(
  'data that outlived its access leads through a new grant and a new pick: %j',
  async (switches) => {
    const app = await onboarded('01T20:00', switches);
    await phone.send('revoke');
    await app.open();
    expect(status()).toBe('Not active');
    await app.act('grantScreenTime');
    expect(status()).toBe('Choose work apps');
    await phone.pick({ apps: 1 });
    expect(await shielded()).toBe(true);
  },
);

test('a void token is dropped and leads to the picker', async () => {
  const app = await onboarded();
  await app.quit();
  app.values.forEach((text, key) => app.values.set(key, text.replace(app.savedToken(), 'void')));
  await app.open();
  expect([status(), app.state().selectionLost, await shielded()]).toEqual(['Choose work apps', true, false]);
});

test('unreadable settings keep the shield, and Reset still clears everything', async () => {
  const app = await onboarded();
  await app.quit();
  const savedToken = app.savedToken();
  app.beforeCall = failing(/getItem/);
  await app.open();
  expect([app.state().loadProblem, app.savedToken(), await shielded()]).toEqual([
    'loadFailed',
    savedToken,
    true,
  ]);
  await app.act('reset');
  expect(await phone.observe()).toMatchObject({ shielded: false, activities: [] });
});

test.each([
  ['fails', failing(/applyShield/)],
  ['hangs', (name) => name === 'applyShield' && new Promise(() => {})],
])('when Screen Time %s, Home claims nothing and the next foreground retries', async (_, fault) => {
  const app = await onboarded();
  app.beforeCall = fault;
  await app.act('allowForAnHour');
  expect(status()).toBe('Not confirmed');
  app.beforeCall = null;
  await app.open();
  expect([status(), await shielded()]).toEqual(['Available', false]);
});

test('a storage failure shows a toast and leaves the last good plan in force', async () => {
  const app = await onboarded();
  app.beforeCall = failing(/COMMIT/);
  expect((await app.act('allowForAnHour')).ok).toBe(false);
  expect([app.toasts.length, status(), await shielded()]).toEqual([1, 'Blocked', true]);
});

test('rapid edits end in the newest state, and an idle foreground makes no center call', async () => {
  const app = await onboarded();
  await Promise.all(
    ['allowForAnHour', 'blockNow', 'cancelOverride', 'allowForAnHour'].map((name) => app.act(name)),
  );
  const { centerCalls } = await phone.observe();
  await phone.pickUp(march('01T20:10'));
  await app.open();
  expect(await phone.observe()).toMatchObject({ shielded: false, centerCalls });
});

test('a kill before any call of a rebuild loses nothing that was reported saved', async () => {
  for (let step = 0, calls = 1; step < calls; step += 1) {
    const app = await onboarded();
    calls = 0;
    app.beforeCall = () => calls++ === step && app.kill();
    const { ok } = await app.act('allowForAnHour');
    calls += calls > step ? 1 : 0;
    app.beforeCall = null;
    await app.quit();
    await app.open();
    expect([step, status(), await shielded()]).toEqual([step, ok ? 'Available' : 'Blocked', !ok]);
  }
});

const RACES = [
  ['allowForAnHour', undefined, 19],
  ['saveShift', { start: march('01T19:00'), end: march('02T23:00') }, 19],
  ['reset', undefined, 0],
];

async function expectIntact(step, activities) {
  const seen = await phone.observe();
  expect({ step, ...seen }).toMatchObject({ step, shielded: false, faults: [] });
  expect([step, seen.activities.length]).toEqual([step, activities]);
}

test.each(RACES)(
  'a callback between any two steps of %s changes nothing',
  async (action, input, activities) => {
    for (let step = 0, unreached = false; !unreached; step += 1) {
      const app = await onboarded();
      await phone.pickUp(march('01T20:05'));
      await phone.send('interrupt', { afterSteps: step, with: 'callback' });
      await app.act(action, input);
      unreached = await phone.send('cancelInterruption');
      await expectIntact(step, activities);
    }
  },
);

test.each(RACES)(
  '%s between any two steps of a callback is not undone',
  async (action, input, activities) => {
    let step = 0;
    for (; ; step += 1) {
      const app = await onboarded();
      await phone.send('interrupt', { afterSteps: step, with: 'pause' });
      if ((await phone.pickUp(march('02T20:00'))) !== 'paused') break;
      await app.act(action, input);
      await phone.send('resume');
      await expectIntact(step, activities);
    }
  },
);
