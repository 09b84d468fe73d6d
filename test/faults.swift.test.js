import { march } from './march';
import { setUpModelPhone } from './modelPhoneSetup';

const { onboarded, phone, shielded, shieldedAt, status } = setUpModelPhone();

const loseCallbacks = (lose) => phone().send('setSwitches', { switches: { dropCallbacks: Number(lose) } });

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

test('rapid edits end in the newest state, and an idle foreground makes no center call', async () => {
  const app = await onboarded();
  await Promise.all(
    ['allowForAnHour', 'blockNow', 'cancelOverride', 'allowForAnHour'].map((name) => app.act(name)),
  );
  const { centerCalls } = await phone().observe();
  await phone().pickUp(march('01T20:10'));
  await app.open();
  expect(await phone().observe()).toMatchObject({ shielded: false, centerCalls });
});

test('a kill before any call of a rebuild loses nothing that was reported saved', async () => {
  for (let step = 0, calls = 1; step < calls; step += 1) {
    const app = await onboarded();
    calls = 0;
    app.beforeCall = () => calls++ === step && app.kill();
    await app.act('allowForAnHour');
    const saved = app.state().unsaved !== 'override';
    calls += calls > step ? 1 : 0;
    app.beforeCall = null;
    await app.quit();
    await app.open();
    expect([step, status(), await shielded()]).toEqual([step, saved ? 'Available' : 'Blocked', !saved]);
  }
});

const RACES = [
  ['allowForAnHour', undefined, 19],
  ['saveShift', { start: march('01T19:00'), end: march('02T23:00') }, 19],
  ['reset', undefined, 0],
];

async function expectIntact(step, activities) {
  const seen = await phone().observe();
  expect({ step, ...seen }).toMatchObject({ step, shielded: false, faults: [] });
  expect([step, seen.activities.length]).toEqual([step, activities]);
}

test.each(RACES)(
  'a callback between any two steps of %s changes nothing',
  async (action, input, activities) => {
    for (let step = 0, unreached = false; !unreached; step += 1) {
      const app = await onboarded();
      await phone().pickUp(march('01T20:05'));
      await phone().send('interrupt', { afterSteps: step, with: 'callback' });
      await app.act(action, input);
      unreached = await phone().send('cancelInterruption');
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
      await phone().send('interrupt', { afterSteps: step, with: 'pause' });
      if ((await phone().pickUp(march('02T20:00'))) !== 'paused') break;
      await app.act(action, input);
      await phone().send('resume');
      await expectIntact(step, activities);
    }
  },
);
