import { setUpModelPhone } from './modelPhoneSetup';
import { march, span } from './march';
import { relaunch } from './onboardedApp';

const { boot, onboarded, phone, shielded, shieldedAt, status } = setUpModelPhone();

const VOIDING = [
  ['access goes off and on', ['revoke', 'approve']],
  ['a backup is restored', ['restore']],
];

test.each(VOIDING)(
  'after %s, Home says Not confirmed until a new pick, whenever the app is killed',
  async (_, events) => {
    for (let step = 0, calls = Infinity; step < calls; step += 1) {
      const app = await onboarded();
      await app.quit();
      for (const event of events) await phone().send(event);
      calls = 0;
      app.beforeCall = () => calls++ === step && app.kill();
      await app.open();
      calls += calls > step ? 1 : 0;
      app.beforeCall = null;
      await relaunch(app);
      await app.act('grantScreenTime');
      expect([step, status(), await shielded()]).toEqual([step, 'Not confirmed', false]);
      await phone().pick({ apps: 1 });
      expect([step, status(), await shielded()]).toEqual([step, 'Blocked', true]);
    }
  },
);

test.each([{}, { staleStatusAfterRevoke: true }, { startSucceedsWhenRevoked: true }])(
  'data that outlived its access leads through a new grant and a new pick: %j',
  async (switches) => {
    const app = await onboarded('01T20:00', switches);
    await phone().send('revoke');
    await app.open();
    expect(status()).toBe('Not active');
    await app.act('grantScreenTime');
    expect(status()).toBe('Choose work apps');
    await phone().pick({ apps: 1 });
    expect(await shielded()).toBe(true);
  },
);

test('access that comes back in Settings after Home said Not active needs a new pick', async () => {
  const app = await onboarded();
  await phone().send('revoke');
  await app.open();
  await phone().send('approve');
  await app.open();
  expect([status(), app.state().records.settings.selectionTrouble]).toEqual(['Choose work apps', 'lost']);
});

test('a pick that was revoked halfway through onboarding is not kept by a quick Grant', async () => {
  const { app } = await boot('01T20:00');
  await app.open();
  await app.act('grantScreenTime');
  await phone().pick({ apps: 1 });
  expect(await shieldedAt('02T03:00')).toBe(false);
  await app.quit();
  await phone().send('revoke');

  let granted;
  app.beforeCall = (name) =>
    name === 'getAuthorizationStatus' && void (granted ??= app.store.actions.grantScreenTime());
  await app.open();
  await granted;
  await app.act('finishOnboarding');
  expect([status(), await shielded()]).toEqual(['Not confirmed', false]);
});

test('a void token is dropped, with the reason', async () => {
  const app = await onboarded();
  await app.quit();
  app.values.forEach((text, key) => app.values.set(key, text.replace(app.savedToken(), 'void')));
  await app.open();
  const { selectionTrouble } = app.state().records.settings;
  expect([status(), selectionTrouble, await shielded()]).toEqual(['Choose work apps', 'lost', false]);
});

test('when only the handover cannot be written, a new shift is Not confirmed, and Allow still lifts', async () => {
  const app = await onboarded();
  await phone().send('setSwitches', { switches: { appGroupReadOnly: true } });
  await app.act('saveShift', span('01T22:00', '02T08:00'));
  expect([status(), app.state().enforcement.problem]).toEqual(['Not confirmed', 'cannotWrite']);
  await app.act('allowForAnHour');
  expect([status(), await shielded()]).toEqual(['Not confirmed', false]);

  await phone().send('setSwitches', { switches: {} });
  await app.open();
  expect([status(), await shieldedAt('02T00:01')]).toEqual(['Available', false]);
});

test('after Unblock on the failure screen, the extension does not block again', async () => {
  const app = await onboarded();
  app.values.forEach((_, key) => app.values.set(key, '{'));
  await relaunch(app);
  expect(await app.act('unblock')).toEqual({ ok: true });
  await app.quit();
  const pickUps = await phone().pickUp(...['01T20:01', '02T03:00', '06T12:00', '27T22:00'].map(march));
  expect(pickUps.map((seen) => seen.shielded)).toEqual([false, false, false, false]);
});
