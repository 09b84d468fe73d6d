import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';
import { nextFlipTo, stretchesOf } from './flatten';
import { withoutShiftsAndMeetings } from './schedule';
import { isOpen, spanAt } from './spans';
import { DAY, MINUTE, nextMidnight, startOfDate, startOfDayAt, startOfMinute } from './time';

const LONGEST_PROPOSAL = 4 * DAY;

// When duty usually changes hands.
const morningOf = (day) => new Date(day).setHours(9, 0, 0, 0);

const nextMorning = (instant) => morningOf(instant < morningOf(instant) ? instant : addDays(instant, 1));

/** A rota that gives only dates hands over in the morning. */
export const spanOfAllDayShift = ({ startDate, endDate }) => ({
  start: startOfDate(startDate),
  end: morningOf(addDays(startOfDate(endDate), 1)),
});

// The shift form holds only what the user has set: the start's `date`, its `time`, and the `end`.
// Each is an instant, or undefined while it follows from the others.

const onDateOf = (day, instant) => addDays(instant, differenceInCalendarDays(day, instant)).getTime();

/** What the user sets by turning the start from `shown` to `turned`. One wheel has both the date and the time. */
export const setByTurningStart = (shown, turned) =>
  turned === startOfMinute(onDateOf(turned, shown)) ? { date: turned } : { date: turned, time: turned };

function proposedStart(schedule, date, now) {
  const midnight = nextMidnight(date);
  const work = stretchesOf(schedule, startOfDayAt(date), midnight).filter(isOpen);
  if (isSameDay(date, now) && !spanAt(work, now)) return startOfMinute(now);
  return work.length > 0 ? Math.min(work.at(-1).end, midnight - MINUTE) : morningOf(date);
}

function proposedEnd(schedule, start) {
  const workBegins = nextFlipTo(false, schedule, start) ?? Infinity;
  return workBegins - start <= LONGEST_PROPOSAL ? workBegins : nextMorning(start);
}

/** The times of a new shift, in a form that was opened at `now`. */
export function timesOfNewShift(schedule, now, { date = now, time, end }) {
  const usual = withoutShiftsAndMeetings(schedule);
  const start = time === undefined ? proposedStart(usual, date, now) : onDateOf(date, time);
  return { start, end: end ?? proposedEnd(usual, start) };
}

/** The times of a saved shift. It keeps its end, unless the new start can only mean that all of it has moved. */
export function timesOfSavedShift(saved, { date = saved.start, time = saved.start, end }) {
  const start = onDateOf(date, time);
  const days = differenceInCalendarDays(start, saved.start);
  const hasMovedWhole = start >= saved.end || (days <= -7 && saved.end < addDays(saved.start, 7));
  return { start, end: end ?? addDays(saved.end, hasMovedWhole ? days : 0).getTime() };
}
