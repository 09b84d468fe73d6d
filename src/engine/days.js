import { stretchesOf } from './flatten';
import { PLAN_DAYS } from './plan';
import { spanOfOverride, touchesShift, withoutShiftsAndMeetings } from './schedule';
import { clip, isOpen, overlay, resized, runsOf } from './spans';
import { localDate, nextMidnight, startOfDayAt } from './time';

/** A block shows only where it closes something, so that a vacation beneath it keeps its name. */
function underOverride(stretches, override, day) {
  if (!override) return stretches;
  const span = spanOfOverride(override);
  const reach = span.blocked ? runsOf(stretches.filter(isOpen)) : [day];
  const parts = clip(reach, span.start, span.end).map(({ start, end }) => resized(span, start, end));
  return overlay(parts, stretches);
}

function dayFrom(start, schedule, override) {
  const end = nextMidnight(start);
  const usual = stretchesOf(withoutShiftsAndMeetings(schedule), start, end);
  // A meeting within work hours decides nothing, and a day of them would be a long list that says "available".
  const fixed = clip(schedule.fixed, start, end).flatMap((span) =>
    span.reason.code === 'meeting' ? overlay(clip(usual.filter(isOpen), span.start, span.end), [span]) : span,
  );
  const stretches = underOverride(stretchesOf({ ...schedule, fixed }, start, end), override, { start, end });
  // An override does not change what kind of day it is.
  const isUsual = (code) => usual.some(({ reason }) => reason.code === code);
  const kind = touchesShift(schedule, { start, end })
    ? 'shift'
    : (['holiday', 'dayOff', 'workHours'].find(isUsual) ?? 'free');
  return { date: localDate(start), start, end, kind, stretches, openings: runsOf(stretches.filter(isOpen)) };
}

/**
 * The plan as whole local days from today, each `{ date, start, end, kind, stretches, openings }`.
 * `kind` is 'shift', 'holiday', 'dayOff', 'workHours' or 'free'. `openings` are the runs of available stretches.
 */
export function daysAhead(schedule, override, now) {
  const days = [dayFrom(startOfDayAt(now), schedule, override)];
  while (days.length < PLAN_DAYS) days.push(dayFrom(days.at(-1).end, schedule, override));
  return days;
}

/** A day's stretches from `now` on. Earlier ones would be wrong after an override that is over. */
export const stretchesFrom = (day, now) => clip(day.stretches, now, day.end);
