import { naiveStateAt } from '../simulator/lives/naiveRules';
import { ZONES } from '../simulator/lives/randomLife';
import { bareFlips, buildPlan, DAY, HOUR, MINUTE, daysAhead } from '../src/engine';
import { withNaiveCalendar } from './naiveCalendar';
import { randomRules, scheduleOf } from './randomRules';

test.each(ZONES)('the plan equals the rules at every minute across both clock changes in %s', (zone) => {
  const reasonsSeen = new Set();
  for (let seed = 0; seed < 6; seed += 1) {
    const random = randomRules(zone, seed);
    const { now } = random;
    const plan = buildPlan(scheduleOf(random), random.rules.override, now);
    const rules = withNaiveCalendar(random.rules, random.calendar);
    const wrong = [];
    for (let instant = now; instant < now + 13 * DAY; instant += MINUTE) {
      const { blocked, reason } = plan.findLast(({ at }) => at <= instant);
      const naive = naiveStateAt(instant, rules);
      if (naive.blocked !== blocked || naive.code !== reason.code) wrong.push(instant);
      reasonsSeen.add(reason.code);
    }
    expect({ seed, wrong: wrong.slice(0, 3) }).toEqual({ seed, wrong: [] });
  }
  expect([...reasonsSeen]).toEqual(expect.arrayContaining(['timeOff', 'dayOff', 'holiday', 'meeting']));
});

/** Spans from `now` on, as flips. */
function flipsOf(spans, now) {
  const ahead = spans.filter(({ end }) => end > now);
  return bareFlips(ahead.map(({ start, blocked }) => ({ at: Math.max(start, now), blocked })));
}

/** What a tile's bar draws: its openings, and blocked time between them. */
const barOf = ({ start, end, openings }) =>
  [start, ...openings.flatMap((opening) => [opening.start, opening.end])]
    .map((edge, index, edges) => ({ start: edge, end: edges[index + 1] ?? end, blocked: index % 2 === 0 }))
    .filter((part) => part.start < part.end);

test.each(ZONES)(
  'Home’s days are whole local days, and show the plan that Screen Time gets in %s',
  (zone) => {
    const lengths = new Set();
    for (let seed = 0; seed < 40; seed += 1) {
      const random = randomRules(zone, seed);
      const inputs = [scheduleOf(random), random.rules.override, random.now];
      const days = daysAhead(...inputs);
      const handedOver = bareFlips(buildPlan(...inputs)).filter(({ at }) => at < days.at(-1).end);

      expect(new Set(days.map(({ date }) => date)).size).toBe(14);
      expect(flipsOf(days.flatMap(barOf), random.now)).toEqual(handedOver);
      expect(
        flipsOf(
          days.flatMap(({ stretches }) => stretches),
          random.now,
        ),
      ).toEqual(handedOver);
      for (const { start, end, stretches } of days) {
        expect([...stretches.map((stretch) => stretch.start), end]).toEqual([
          start,
          ...stretches.map((stretch) => stretch.end),
        ]);
        lengths.add((end - start) / HOUR);
      }
    }
    const expected = { 'Asia/Kathmandu': [24], 'Australia/Lord_Howe': [23.5, 24, 24.5] }[zone] ?? [
      23, 24, 25,
    ];
    expect([...lengths].sort()).toEqual(expected);
  },
);
