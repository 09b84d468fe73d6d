import { seededRandom } from '../simulator/lives/seededRandom';
import { HOUR, localDate, MINUTE } from '../src/engine';
import { hasUsableSelection } from '../src/store/selectors';
import { setUpModelPhone } from './modelPhoneSetup';
import { relaunch } from './onboardedApp';

const { onboarded, phone, shielded, status } = setUpModelPhone();

const PHONES = [
  {},
  { statusNeverSettles: true },
  { staleStatusAfterRevoke: true },
  { startSucceedsWhenRevoked: true },
];
const FAILING_CALLS = [
  /setItem/,
  /getItem/,
  /COMMIT/,
  /setItem|INSERT/,
  /findings/,
  /blocker\.db/,
  /registerIntervals/,
];
const SEEDS = Number(process.env.SEEDS ?? 8);
const STEPS = 60;

/** One of the user's taps, as `[action, ...input]`. */
function someTap({ between, oneOf }, { records }) {
  const { now } = phone();
  const start = now + between(-120, 240) * MINUTE;
  return oneOf([
    ['allowForAnHour'],
    ['blockNow'],
    ['cancelOverride'],
    ['saveShift', { start, end: start + between(1, 12) * HOUR }],
    ['removeShift', records.shifts[0]?.id],
    ['saveDayOff', { startDate: localDate(now) }],
    ['removeDayOff', records.daysOff[0]?.id],
    ['changeWorkDays', [{ weekday: between(1, 7), enabled: true, startMin: between(0, 12) * 60 }]],
  ]);
}

/** What can happen between two visits. */
const troubles = (random, switches, faults) => [
  () => phone().send('revoke'),
  () =>
    phone()
      .send('revoke')
      .then(() => phone().send('approve')),
  () =>
    phone()
      .app.quit()
      .then(() => phone().send('restore')),
  () => phone().app.quit(),
  () => (faults.calls = random.oneOf(FAILING_CALLS)),
  () =>
    phone()
      .app.quit()
      .then(() => (faults.calls = random.oneOf(FAILING_CALLS))),
  () => (faults.callsUntilKill = random.between(0, 25)),
  () => phone().send('setSwitches', { switches: { ...switches, appGroupReadOnly: true } }),
];

/** The user does what Home asks for, if anything. */
async function followHome(app, random) {
  if (status() === 'Not active') await app.act('grantScreenTime');
  if (!hasUsableSelection(app.state()) && random.chance(80))
    await phone().pick({ apps: random.between(1, 3) });
}

/** The screen's one way out lifts the shield, and leaves what the user entered. */
async function expectAWayOut(app, place) {
  const entered = () =>
    app.databases.get('work-blocker.db').exec('SELECT * FROM shifts; SELECT * FROM workDays');
  const before = entered();
  if (app.state().loadProblem) await app.act('unblock');
  else if (['Blocked', 'Not confirmed'].includes(status())) await app.act('allowForAnHour');
  expect([place, await shielded(), entered()]).toEqual([place, false, before]);
}

async function liveThroughTrouble(seed, seen) {
  const random = seededRandom(seed);
  const switches = PHONES[seed % PHONES.length];
  const app = await onboarded('01T10:00', switches);
  let faults = {};
  app.beforeCall = (name) => {
    if (faults.callsUntilKill-- === 0) app.kill();
    return faults.calls?.test(name) && Promise.reject(new Error('injected'));
  };

  for (let step = 0; step < STEPS; step += 1) {
    const place = `seed ${seed}, step ${step}`;
    if (random.chance(40)) {
      faults = {};
      await phone().send('setSwitches', { switches });
    }
    await phone().pickUp(phone().now + random.between(0, 6 * 60) * MINUTE);
    if (random.chance(45)) await random.oneOf(troubles(random, switches, faults))();

    await app.open();
    if (!app.state().loadProblem) {
      if (random.chance(75)) await followHome(app, random);
      const taps = random.listOf(random.between(0, 3), () => someTap(random, app.state()));
      await Promise.all(taps.map((tap) => app.act(...tap)));
    }
    const wasKilled = faults.callsUntilKill < 0;
    faults.callsUntilKill = undefined;
    if (wasKilled) await relaunch(app);

    const home = app.state().loadProblem ?? status();
    seen.add(home);
    if (home === 'Blocked' || home === 'Available') {
      // Against the token in the app's memory, which may not have reached storage.
      const observed = await phone().send('observe', { token: app.state().records.settings.selectionToken });
      expect([place, home, observed.shielded]).toEqual([place, home, home === 'Blocked']);
    }
    if (random.chance(30)) await expectAWayOut(app, place);
  }
  expect((await phone().observe()).faults).toEqual([]);
}

test('through edits, revocations, restores, kills and failing stores, Home’s word holds and one tap unblocks', async () => {
  const seen = new Set();
  for (let seed = 0; seed < SEEDS; seed += 1) await liveThroughTrouble(seed, seen);
  expect([...seen].sort()).toEqual([
    'Available',
    'Blocked',
    'Choose work apps',
    'Not active',
    'Not confirmed',
    'databaseUnreadable',
    'settingsUnreadable',
  ]);
});
