import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { flatten, flipsOf, nextFlipTo } from './flatten';
import { hasLength, overlaps } from './spans';
import { DAY, nextMidnight, startOfDate, startOfDayAt, startOfMinute } from './time';

const LONGEST_PROPOSAL = 4 * DAY;
// When duty usually changes hands.
const [MORNING, EVENING] = [9, 18];

const atHour = (hour, day) => new Date(day).setHours(hour, 0, 0, 0);

const morningAfter = (day) => atHour(MORNING, addDays(day, 1));

const nextMorning = (instant) =>
  instant < atHour(MORNING, instant) ? atHour(MORNING, instant) : morningAfter(instant);

const nightOf = (day) => ({ start: atHour(EVENING, day), end: morningAfter(day) });

const isBlockedAt = (schedule, instant) => flatten(schedule, instant, instant + 1)[0].blocked;

/** A rota that gives only dates hands over in the morning. */
export const spanOfAllDayShift = ({ startDate, endDate }) => ({
  start: startOfDate(startDate),
  end: morningAfter(startOfDate(endDate)),
});

function restOfBlock(schedule, start) {
  const end = nextFlipTo(false, schedule, start) ?? Infinity;
  return { start, end: end - start <= LONGEST_PROPOSAL ? end : nextMorning(start) };
}

/** The blocked stretch that is under way, from now, or else the next one. Failing that, the coming night. */
export function proposeShift(schedule, now) {
  const start = isBlockedAt(schedule, now) ? startOfMinute(now) : nextFlipTo(true, schedule, now);
  return start === null ? nightOf(now) : restOfBlock(schedule, start);
}

/** The last blocked stretch that begins on a day, or else the one under way that morning. Failing that, its night. */
export function proposeShiftOn(schedule, day) {
  const [, ...flips] = flipsOf(flatten(schedule, startOfDayAt(day) - 1, nextMidnight(day)));
  const lastBlock = flips.findLast(({ blocked }) => blocked);
  if (lastBlock) return restOfBlock(schedule, lastBlock.at);
  const morning = atHour(MORNING, day);
  return isBlockedAt(schedule, morning) ? restOfBlock(schedule, morning) : nightOf(day);
}

/**
 * Where a shift ends once its start has moved to `to`. The end stays, unless the shift, moved whole, would be
 * clear of its old self: then it moves by as many days. A start that still passes the end keeps the length.
 */
export function endAfterMove(shift, to) {
  const { start, end } = shift;
  // An end that was set before the start is waiting for the start to follow it.
  if (!hasLength(shift)) return end;
  const days = differenceInCalendarDays(to, start);
  const [movedStart, movedEnd] = [start, end].map((instant) => addDays(instant, days).getTime());
  const movedWhole = { start: to, end: to + (movedEnd - movedStart) };
  if (overlaps(movedWhole, shift)) return end;
  return [movedEnd, end].find((instant) => instant > to) ?? movedWhole.end;
}
