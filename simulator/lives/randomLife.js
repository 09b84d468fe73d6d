import { DAY, localDate, MINUTE } from '../../src/engine';
import { setZone } from '../phone/zone';
import { seededRandom } from './seededRandom';

/** Clock changes at midnight and of half an hour, odd offsets, and none at all. */
export const ZONES = [
  'Europe/Zurich',
  'America/Santiago',
  'Australia/Lord_Howe',
  'America/New_York',
  'Asia/Kathmandu',
  'Pacific/Chatham',
  'America/Havana',
];

const SHIFT_MINUTES = [
  [5, 15],
  [15, 180],
  [180, 16 * 60],
  [16 * 60, 7 * 24 * 60],
];

function randomWorkDays({ between, chance, listOf }) {
  return listOf(7, (index) => {
    const startMin = between(6 * 4, 11 * 4) * 15;
    const endMin = Math.min(24 * 60, startMin + between(4 * 4, 13 * 4) * 15);
    return { weekday: index + 1, enabled: chance(index < 5 ? 90 : 15), startMin, endMin };
  });
}

/** Someone's rules, all entered on the first day, and the times at which they use their phone. Sets the zone. */
export function randomLife(seed, days) {
  const random = seededRandom(seed);
  const { between, chance, listOf, oneOf } = random;
  const zone = ZONES[seed % ZONES.length];
  setZone(zone);
  const start = Date.UTC(2027, 0, between(1, 365), between(0, 23));
  const someMinute = () => start + between(0, days * 24 * 60) * MINUTE;

  const shifts = listOf(Math.ceil(days / 7), () => {
    const from = someMinute();
    return { start: from, end: from + between(...oneOf(SHIFT_MINUTES)) * MINUTE };
  });
  const daysOff = listOf(Math.ceil(days / 30), () => {
    const from = someMinute();
    return { startDate: localDate(from), endDate: localDate(from + (chance(60) ? 0 : between(1, 20)) * DAY) };
  });
  const pickUps = listOf(days, (day) =>
    listOf(chance(8) ? 0 : between(15, 60), () => start + day * DAY + between(1, 86_400) * 1000),
  )
    .flat()
    .sort((first, second) => first - second);

  const rules = {
    workDays: randomWorkDays(random),
    shifts,
    daysOff,
    meetings: [],
    holidays: [],
    override: null,
  };
  return { zone, start, rules, pickUps, random };
}
