import { stretchesOf } from './flatten';
import { PLAN_DAYS } from './plan';
import { withOverride, withoutShiftsAndMeetings } from './schedule';
import { clip, isOpen, overlay, runsOf } from './spans';
import { localDate, nextMidnight, startOfDayAt } from './time';

const hasReason = (spans, code) => spans.some(({ reason }) => reason.code === code);

function planDay(schedule, overridden, start) {
  const end = nextMidnight(start);
  const usual = stretchesOf(withoutShiftsAndMeetings(schedule), start, end);
  // A meeting within work hours decides nothing, and a day of them would be a long list that says "available".
  const fixed = clip(overridden.fixed, start, end).flatMap((span) =>
    span.reason.code === 'meeting' ? overlay(clip(usual.filter(isOpen), span.start, span.end), [span]) : span,
  );
  const stretches = stretchesOf({ ...schedule, fixed }, start, end);
  // An override does not change what kind of day it is.
  const kind = hasReason(clip(schedule.fixed, start, end), 'shift')
    ? 'shift'
    : (['holiday', 'dayOff', 'workHours'].find((code) => hasReason(usual, code)) ?? 'free');
  return { date: localDate(start), start, end, kind, stretches, openings: runsOf(stretches.filter(isOpen)) };
}

/**
 * The plan as whole local days from today, each `{ date, start, end, kind, stretches, openings }`.
 * `kind` is 'shift', 'holiday', 'dayOff', 'workHours' or 'free'. `openings` are the runs of available stretches.
 */
export function daysAhead(schedule, override, now) {
  const overridden = withOverride(schedule, override);
  const days = [planDay(schedule, overridden, startOfDayAt(now))];
  while (days.length < PLAN_DAYS) days.push(planDay(schedule, overridden, days.at(-1).end));
  return days;
}
