import { setZone } from '../simulator/phone/zone';
import { INITIAL_WORK_DAYS } from '../src/constants/initialRecords';
import { bareFlips, buildOutlook, compileSchedule, DAY, HOUR, MINUTE } from '../src/engine';
import { dayNumber } from '../src/engine/time';
import { march } from './march';

setZone('Europe/Zurich');
const NOW = march('01T20:00');
const TODAY = dayNumber('2027-03-01');

/** Spans of one unit, each `step` after the one before. */
const spaced = (count, from, { step, unit, blocked = () => false }) =>
  Array.from({ length: count }, (_, index) => {
    const start = from + index * step;
    return { start, end: start + unit, blocked: blocked(index) };
  });
const hourly = (count, from, blocked) => spaced(count, from, { step: HOUR, unit: 10 * MINUTE, blocked });
const outlookOf = (layers) => buildOutlook({ fixed: [], dates: [], week: [], ...layers }, null, NOW);
const stateAt = (layer, point) => layer.find(({ start, end }) => start <= point && point < end)?.blocked;

test('touching spans of one state are joined, and no others', () => {
  const fixed = spaced(3000, NOW, { step: MINUTE, unit: MINUTE, blocked: (index) => index >= 2000 });
  const dates = spaced(300, TODAY, { step: 1, unit: 1, blocked: () => true });
  expect(outlookOf({ fixed, dates })).toMatchObject({
    fixed: [
      { start: NOW, end: NOW + 2000 * MINUTE, blocked: false },
      { start: NOW + 2000 * MINUTE, end: NOW + 3000 * MINUTE, blocked: true },
    ],
    dates: [{ start: TODAY, end: TODAY + 300, blocked: true }],
  });
});

test('the past goes before the future, oldest first', () => {
  const past = hourly(500, NOW - 500 * HOUR);
  const future = hourly(590, NOW - MINUTE);
  expect(outlookOf({ fixed: [...past, ...future] }).fixed).toEqual([...past.slice(-10), ...future]);
  expect(outlookOf({ fixed: [...past, ...hourly(600, NOW)] }).fixed).toEqual(hourly(600, NOW));
});

test('the nearest spans stay exact, and no shift beyond them is blocked', () => {
  // The blocks fall in work hours, at half past, so that every span changes something.
  const week = spaced(7 * 24, 30, { step: 60, unit: 10 }).map((span) => ({
    ...span,
    reason: { code: 'workHours' },
  }));
  const fixed = hourly(5000, NOW, (index) => index % 7 === 3).map((span) =>
    span.blocked ? { ...span, start: span.start + 30 * MINUTE, end: span.end + 30 * MINUTE } : span,
  );
  const capped = outlookOf({ fixed, week }).fixed;
  expect(capped).toHaveLength(600);
  expect(capped.slice(0, 550)).toEqual(fixed.slice(0, 550));
  expect(capped.slice(550).filter(({ blocked }) => blocked)).toEqual([]);
  expect(capped.filter((span, index) => span.start < capped[index - 1]?.end)).toEqual([]);

  const isOpen = ({ start, end }) => stateAt(capped, start) === false && stateAt(capped, end - 1) === false;
  expect(fixed.filter((span) => !span.blocked && !isOpen(span))).toEqual([]);
});

test.each([20, 16])(
  'meetings within work hours give way, farthest first, to a year of shifts from %i:30',
  (hour) => {
    const at = (day, hour, minute = 0) => new Date(2027, 2, 2 + day, hour, minute).getTime();
    const count = (length) => Array.from({ length }, (_, index) => index);
    const meetings = count(90)
      .filter((day) => day % 7 !== 4 && day % 7 !== 5)
      .flatMap((day) =>
        count(11).map((slot) => ({ start: at(day, 9, 40 * slot), end: at(day, 9, 40 * slot + 30) })),
      );
    const shifts = count(120).map((turn) => ({ start: at(3 * turn, hour, 30), end: at(3 * turn + 1, 6) }));
    const schedule = compileSchedule({
      workDays: INITIAL_WORK_DAYS,
      shifts,
      meetings,
      holidays: [],
      daysOff: [],
    });

    const kept = [...shifts, ...meetings.slice(0, 480)].sort((first, second) => first.start - second.start);
    expect(buildOutlook(schedule, null, NOW).fixed).toEqual(
      kept.map((span) => ({ ...span, blocked: false })),
    );
  },
);

test('one far shift does not open the months before it', () => {
  const far = { start: NOW + 300 * DAY, end: NOW + 301 * DAY, blocked: false };
  const capped = outlookOf({ fixed: [...hourly(1000, NOW), far] }).fixed;
  expect([capped.length, capped.at(-1), stateAt(capped, NOW + 100 * DAY)]).toEqual([600, far, undefined]);
});

test('the farthest days off are dropped, which leaves them ordinary days', () => {
  const dates = spaced(1000, TODAY - 20, { step: 2, unit: 1, blocked: () => true });
  expect(outlookOf({ dates }).dates).toEqual(dates.slice(10, 210));
});

test('only the nearest transitions are handed over', () => {
  const plan = hourly(1000, NOW, (index) => index % 2 === 0).map(({ start, blocked }) => ({
    at: start,
    blocked,
  }));
  expect(bareFlips(plan)).toEqual(plan.slice(0, 100));
});
