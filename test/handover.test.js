import { setZone } from '../simulator/phone/zone';
import { bareFlips, buildOutlook, DAY, HOUR, MINUTE } from '../src/engine';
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
  const fixed = hourly(5000, NOW, (index) => index % 7 === 3);
  const capped = outlookOf({ fixed }).fixed;
  expect(capped).toHaveLength(600);
  expect(capped.slice(0, 550)).toEqual(fixed.slice(0, 550));
  expect(capped.slice(550).filter(({ blocked }) => blocked)).toEqual([]);
  expect(capped.filter((span, index) => span.start < capped[index - 1]?.end)).toEqual([]);

  const isOpen = ({ start, end }) => stateAt(capped, start) === false && stateAt(capped, end - 1) === false;
  expect(fixed.filter((span) => !span.blocked && !isOpen(span))).toEqual([]);
});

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
