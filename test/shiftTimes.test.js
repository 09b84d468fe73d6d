import { seededRandom } from '../simulator/lives/seededRandom';
import { ZONES } from '../simulator/lives/randomLife';
import { setZone } from '../simulator/phone/zone';
import { DAY, HOUR, MINUTE, setByTurningStart, timesOfNewShift, timesOfSavedShift } from '../src/engine';
import { allDay, march, span, timed } from './march';
import { onboarded } from './onboardedApp';
import { randomRules, scheduleOf } from './randomRules';

const week = (hours) => [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, ...hours }));
const vacation = (first, last) => ({ events: [allDay('OOO', first, { end: `2027-03-${last}` })] });

async function scheduleFor({ events, days = [] }) {
  const { app } = await onboarded(events);
  await app.act('changeWorkDays', days);
  return app.state().schedule;
}

test.each([
  ['at night', '03T03:05:30', {}, span('03T03:05', '03T09:00')],
  ['in work hours', '03T10:00', {}, span('03T17:00', '04T09:00')],
  ['on Friday', '05T10:00', {}, span('05T17:00', '08T09:00')],
  [
    'on call',
    '03T18:00',
    { events: [timed('Pikett', '03T17:00', '03T22:00')] },
    span('03T18:00', '04T09:00'),
  ],
  [
    'in time off',
    '03T14:00',
    { events: [timed('OOO', '03T13:00', '03T17:00')] },
    span('03T14:00', '04T09:00'),
  ],
  ['four days before work', '04T09:00', vacation('04', '05'), span('04T09:00', '08T09:00')],
  ['a minute earlier', '04T08:59', vacation('04', '05'), span('04T08:59', '04T09:00')],
  ['before a vacation', '03T10:00', vacation('04', '12'), span('03T17:00', '04T09:00')],
  ['with no workday', '03T10:00', { days: week({ enabled: false }) }, span('03T10:00', '04T09:00')],
  [
    'with no block',
    '03T10:00',
    { days: week({ enabled: true, startMin: 0, endMin: 0 }) },
    span('03T23:59', '04T09:00'),
  ],
])('a new shift %s', async (_, time, rules, expected) => {
  expect(timesOfNewShift(await scheduleFor(rules), march(time), {})).toEqual(expected);
});

test.each([
  ['a late meeting', { events: [timed('Sync', '10T19:00', '10T20:00')] }, span('10T17:00', '11T09:00')],
  ['a week on call', { events: [timed('Pikett', '08T09:00', '15T09:00')] }, span('10T17:00', '11T09:00')],
  ['one day off', vacation('10', '10'), span('10T09:00', '11T09:00')],
  ['a long vacation', vacation('08', '19'), span('10T09:00', '11T09:00')],
  ['work until midnight', { days: [{ weekday: 3, endMin: 0 }] }, span('10T23:59', '11T09:00')],
])('a new shift on another date, which has %s', async (_, rules, expected) => {
  const schedule = await scheduleFor(rules);
  expect(timesOfNewShift(schedule, march('02T20:13'), { date: march('10T20:13') })).toEqual(expected);
});

const [NIGHT, WEEK] = [span('12T18:00', '13T08:00'), span('22T09:00', '29T08:00')];

// The clocks go forward on the 28th, and `march` keeps winter time.
test.each([
  ['a night', 'the week before', NIGHT, '05T20:00', '06T08:00'],
  ['a night', 'six days before', NIGHT, '06T18:00', '13T08:00'],
  ['a night', 'a later hour', NIGHT, '12T22:00', '13T08:00'],
  ['a night', 'its small hours', NIGHT, '13T02:00', '13T08:00'],
  ['a night', 'its end', NIGHT, '13T08:00', '14T08:00'],
  ['a night', 'the one on which the clocks go forward', NIGHT, '27T18:00', '28T07:00'],
  ['a week of 167 hours', 'the week before', WEEK, '15T09:00', '29T08:00'],
])('%s whose start is turned to %s', (_, __, saved, to, end) => {
  setZone('Europe/Zurich');
  expect(timesOfSavedShift(saved, setByTurningStart(saved.start, march(to)))).toEqual(span(to, end));
});

/** A shift form with its wheels. Like a real one, a wheel reports only a value that it does not show. */
function openForm(timesOf) {
  let set = {};
  function turnStart(turn) {
    const { start } = timesOf(set);
    const turned = turn(new Date(start));
    if (turned !== start) set = { ...set, ...setByTurningStart(start, turned) };
  }
  return {
    times: () => timesOf(set),
    date: (to) => turnStart((start) => start.setFullYear(to.getFullYear(), to.getMonth(), to.getDate())),
    time: (to) => turnStart((start) => start.setHours(to.getHours(), to.getMinutes())),
    end: (to) => (set = { ...set, end: to.getTime() }),
  };
}

test.each(ZONES)(
  'the same final entries, in any order and past any values, give the same shift in %s',
  (zone) => {
    for (let seed = 0; seed < 10; seed += 1) {
      const random = randomRules(zone, seed);
      const [{ now }, schedule] = [random, scheduleOf(random)];
      const { between, chance, listOf, oneOf } = seededRandom(seed);
      const someTime = () => new Date(now + between(-9, 14) * DAY + between(0, 1439) * MINUTE);
      const saved = { start: now + between(0, 200) * HOUR };
      saved.end = saved.start + between(1, 200) * HOUR;

      for (let round = 0; round < 10; round += 1) {
        const timesOf = oneOf([
          (set) => timesOfNewShift(schedule, now, set),
          (set) => timesOfSavedShift(saved, set),
        ]);
        const final = { date: someTime(), time: someTime(), end: someTime() };
        // A time in the small hours may not exist on the date that its wheel is turned on.
        final.time.setHours(between(4, 22));
        const wheels = Object.keys(final).filter(() => chance(70));

        function enterInSomeOrder() {
          const form = openForm(timesOf);
          const turns = wheels.map((wheel) => [...listOf(between(1, 4), someTime), final[wheel]]);
          while (turns.flat().length > 0) {
            const index = between(0, wheels.length - 1);
            if (turns[index].length > 0) form[wheels[index]](turns[index].shift());
          }
          return form.times();
        }

        const expected = timesOf(Object.fromEntries(wheels.map((wheel) => [wheel, final[wheel].getTime()])));
        expect(listOf(3, enterInSomeOrder)).toEqual([expected, expected, expected]);
      }
    }
  },
);
