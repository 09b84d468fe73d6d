import { DAY, MINUTE } from '../../src/engine';
import { bootPhone } from '../phone/modelPhone';
import { naiveStateAt } from './naiveRules';
import { randomLife, ZONES } from './randomLife';

const PADDED_STRETCH = 16 * MINUTE;
const FLIGHT_EVERY = 9 * DAY;

function flipsByMinute(rules, from, to) {
  const flips = [];
  let blocked = naiveStateAt(from, rules).blocked;
  for (let instant = from; instant < to; instant += MINUTE) {
    if (naiveStateAt(instant, rules).blocked === blocked) continue;
    flips.push(instant);
    blocked = !blocked;
  }
  return flips;
}

// Random use rarely falls on a flip, so add a look just before each one and several after it.
const aroundFlips = (flips, { between }) =>
  flips.flatMap((flip) =>
    [-between(1, 59), between(1, 119), 181, 961].map((seconds) => flip + seconds * 1000),
  );

/** How late a wrong shield was, and whether the stretch before it was short enough to be padded. */
function latenessAt(instant, flips) {
  const index = flips.findLastIndex((flip) => flip <= instant);
  return {
    minutes: (instant - flips[index]) / MINUTE,
    padded: flips[index] - flips[index - 1] < PADDED_STRETCH,
  };
}

async function enterRules(phone, { workDays, shifts, daysOff }) {
  await phone.app.open();
  await phone.app.act('changeWorkDays', workDays);
  for (const shift of shifts) await phone.app.act('saveShift', shift);
  for (const dayOff of daysOff) await phone.app.act('saveDayOff', dayOff);
  await phone.onboard();
  await phone.app.quit();
}

/**
 * Sets the app up, closes it for good, and compares the shield with the six rules at each pick-up.
 * With `flies`, the zone changes every nine days, and pick-ups before the first callback there are counted apart.
 * With `usedAtFlips`, the phone is also in use around each change between blocked and available.
 */
export async function liveALife(swift, seed, { days, switches = {}, flies = false, usedAtFlips = false }) {
  const { zone, start, rules, pickUps: ordinary, random } = randomLife(seed, days);
  const flips = usedAtFlips ? flipsByMinute(rules, start, start + (days + 1) * DAY) : [];
  const pickUps = [...ordinary, ...aroundFlips(flips, random)]
    .filter((instant) => instant > start && instant <= start + days * DAY)
    .sort((first, second) => first - second);

  const phone = await bootPhone(swift, { zone, now: start, switches: { ...switches, seed } });
  await enterRules(phone, rules);

  const tally = { pickUps: pickUps.length, wrong: 0, wrongBeforeCallback: 0, latest: 0, latestPadded: 0 };
  const legLength = flies ? FLIGHT_EVERY : days * DAY;
  let callbacksAtLanding = -1;
  for (let leg = start; leg < start + days * DAY; leg += legLength) {
    const times = pickUps.filter((instant) => instant > leg && instant <= leg + legLength);
    if (times.length === 0) continue;
    const seen = await phone.pickUp(...times);
    seen.forEach(({ shielded, callbacks }, index) => {
      if (shielded === naiveStateAt(times[index], rules).blocked) return;
      tally[callbacks === callbacksAtLanding ? 'wrongBeforeCallback' : 'wrong'] += 1;
      if (flips.length === 0) return;
      const { minutes, padded } = latenessAt(times[index], flips);
      const record = padded ? 'latestPadded' : 'latest';
      tally[record] = Math.max(tally[record], minutes);
    });
    if (flies) await phone.travel(random.oneOf(ZONES));
    callbacksAtLanding = seen.at(-1).callbacks;
  }

  const { faults } = await phone.observe();
  phone.discard();
  return { ...tally, faults: faults.length };
}
