import { damageSettings, lived, storedText } from './livedApp';
import { march } from './march';
import { failing, relaunch } from './onboardedApp';

function expectErased(app, standIn) {
  expect(app.state()).toMatchObject({ loadProblem: null, entries: [], records: { shifts: [] } });
  expect(app.state().records.settings).toMatchObject({
    onboarded: false,
    hoursLost: false,
    selectionToken: null,
  });
  expect(app.state().records.workDays[2].startMin).toBe(9 * 60);
  expect(standIn.system).toMatchObject({ shieldedIds: [], hasActivities: false });
  expect(storedText(app)).not.toContain(String(march('02T22:00')));
}

test.each([/^clear$/, /cache.db delete/, /blocker.db delete/, /clearStorage/])(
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

test('a reset, or setting up again, gets past a manifest that AsyncStorage cannot read', async () => {
  for (const action of ['reset', 'discardUnreadable']) {
    const { app } = await lived();
    // By its source, every call but `clear` needs the manifest.
    app.beforeCall = (name) => app.values.size > 0 && failing(/^(get|set|remove)Item/)(name);
    await relaunch(app);
    expect(app.state().loadProblem).toBe('settingsUnreadable');
    await app.act(action);
    expect([action, app.state().loadProblem]).toEqual([action, null]);
  }
});
