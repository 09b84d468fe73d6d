import { stretchesOf } from './flatten';
import { PLAN_DAYS } from './plan';
import { withOverride } from './schedule';
import { clip, runsOf } from './spans';
import { localDate, nextMidnight, startOfDayAt } from './time';

/** An override or a meeting does not change what kind of day it is. */
function kindOfDay(schedule, start, end) {
  if (clip(schedule.fixed, start, end).some(({ reason }) => reason.code === 'onCall')) return 'onCall';
  const codes = stretchesOf({ ...schedule, fixed: [] }, start, end).map(({ reason }) => reason.code);
  return ['holiday', 'dayOff', 'workHours'].find((code) => codes.includes(code)) ?? 'free';
}

/**
 * The plan as whole local days from today, each `{ date, start, end, kind, stretches, openings }`.
 * `kind` is 'onCall', 'holiday', 'dayOff', 'workHours' or 'free'. `openings` are the runs of available stretches.
 */
export function planDays(schedule, override, now) {
  const overridden = withOverride(schedule, override);
  const days = [];
  for (let start = startOfDayAt(now); days.length < PLAN_DAYS; start = days.at(-1).end) {
    const end = nextMidnight(start);
    const stretches = stretchesOf(overridden, start, end);
    const openings = runsOf(stretches.filter(({ blocked }) => !blocked));
    days.push({
      date: localDate(start),
      start,
      end,
      kind: kindOfDay(schedule, start, end),
      stretches,
      openings,
    });
  }
  return days;
}
