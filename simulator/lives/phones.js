import { liveALife } from './liveALife';

const shareAtMost = (percent) => ({
  target: percent === 0 ? '0 wrong' : `at most ${percent}%`,
  holds: ({ wrong, pickUps }) => (100 * wrong) / pickUps <= percent,
});

const exact = (name, switches, more) => ({ name, days: 120, switches, ...shareAtMost(0), ...more });

/** The phones that a closed app must survive, each with its target. */
export const PHONES = [
  exact('As documented', {}, { days: 365 }),
  { name: 'One callback in ten lost', days: 120, switches: { dropCallbacks: 0.1 }, ...shareAtMost(0.1) },
  {
    name: 'The extension cannot register',
    days: 120,
    switches: { monitorCannotRegister: true },
    ...shareAtMost(2),
  },
  { name: 'Far starts never fire', days: 120, switches: { farStartsNeverFire: true }, ...shareAtMost(2) },
  exact('A flight every 9 days', {}, { flies: true }),
  exact('The same, daily activities stay in their zone', { zoneFixed: true }, { flies: true }),
  exact('Callbacks doubled and reordered', { doubleCallbacks: 0.5, reorderCallbacks: true }),
  exact('Spent activities deleted', { spentActivitiesDeleted: true }),
  exact('Killed after the shield write in half of all callbacks', { killAfterShieldWrite: 0.5 }),
  exact('A call that calls the extension back hangs', { echoHangs: true }, { usedAtFlips: true }),
  exact('The same, with a flight every 9 days', { echoHangs: true }, { flies: true }),
  {
    name: 'Callbacks up to 60 s early',
    days: 120,
    usedAtFlips: true,
    switches: { earlySeconds: 60 },
    target: 'at most 3 min late, 16 after a padded stretch',
    holds: ({ latest, latestPadded }) => latest <= 3 && latestPadded <= 16,
  },
];

/** Adds up the lives with seeds 1 to `lives` on one of the phones. */
export async function measurePhone(swift, phone, lives) {
  const total = {};
  for (let seed = 1; seed <= lives; seed += 1) {
    for (const [name, value] of Object.entries(await liveALife(swift, seed, phone))) {
      total[name] = name.startsWith('latest')
        ? Math.max(total[name] ?? 0, value)
        : (total[name] ?? 0) + value;
    }
  }
  return total;
}
