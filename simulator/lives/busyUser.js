import { addDays } from 'date-fns/addDays';
import { localDate, MINUTE } from '../../src/engine';
import { seededRandom } from './seededRandom';

const TOPICS = [
  'Stand-up',
  'Design review',
  '1:1',
  'Réunion d’équipe',
  'Übergabe – Zürich',
  '週次ミーティング',
  '🚀 Launch',
];

/** Manual shifts and holidays over a year, and a work calendar whose events fill the 90 days in which meetings count. Half are invitations. */
export function busyUser({ now, shiftCount, eventCount, seed = 1 }) {
  const { between, chance, listOf, oneOf } = seededRandom(seed);

  const dateOn = (day) => localDate(addDays(now, day).getTime());

  function spanOn(day, firstHour, lastHour, quarters) {
    const start = addDays(now, day).setHours(between(firstHour, lastHour), between(0, 3) * 15, 0, 0);
    return { start, end: start + between(1, quarters) * 15 * MINUTE };
  }

  function event(index) {
    const day = between(1, 88);
    if (index % 300 === 7) return { title: 'OOO', allDay: true, start: dateOn(day) };
    if (index % 100 === 3) return { title: `On Call - Team ${index}`, ...spanOn(day, 17, 20, 48) };
    const span = chance(20) ? spanOn(day, 5, 22, 4) : spanOn(day, 9, 15, 4);
    const invited = index % 2 === 0;
    return { title: `${oneOf(TOPICS)} ${index}`, invited, declined: chance(20) && invited, ...span };
  }

  const holiday = (index) => ({ title: `Feast ${index}`, allDay: true, start: dateOn(10 + index * 30) });

  return {
    shifts: listOf(shiftCount, (index) => ({
      note: `Shift ${index}`,
      ...spanOn(between(1, 365), 17, 22, 48),
    })),
    calendars: [
      { id: 'work', title: 'Office', account: 'Sample', events: listOf(eventCount, event) },
      { id: 'feasts', title: 'Feasts', account: 'Sample', events: listOf(12, holiday) },
    ],
  };
}
