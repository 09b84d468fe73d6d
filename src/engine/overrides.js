import { nextFlipTo } from './flatten';
import { describeMoment } from './plan';
import { touchesShift, withoutShiftsAndMeetings } from './schedule';
import { spanAt } from './spans';
import { HOUR, MINUTE, nextMidnight, startOfMinute, YEAR } from './time';

const NEAR_BLOCK = 30 * MINUTE;

/** The end of the run of shifts that covers an instant, or that instant if none does. */
function endOfDuty({ fixed }, instant) {
  const span = spanAt(fixed, instant);
  return span?.reason.code === 'shift' ? span.end : instant;
}

/** When work hours next start, if that is within the present shift. A day off does not overrule a shift. */
function nextHoursOnDuty(schedule, from) {
  const at = nextFlipTo(false, { ...schedule, fixed: [], dates: [] }, from) ?? Infinity;
  return at < endOfDuty(schedule, from) ? at : Infinity;
}

function endOfBlock(schedule, start) {
  // A block swallows neither a shift that follows work hours without a gap, nor the rest of an on-call week.
  const end = Math.min(
    nextFlipTo(false, schedule, start) ?? Infinity,
    nextFlipTo(false, withoutShiftsAndMeetings(schedule), start) ?? Infinity,
    nextHoursOnDuty(schedule, start),
    schedule.shiftStarts.reduce((soonest, at) => (at > start ? Math.min(soonest, at) : soonest), Infinity),
  );
  return end <= start + YEAR ? end : (nextFlipTo(true, schedule, start) ?? nextMidnight(start));
}

/** `kind` is 'allow' or 'block'. */
export function newOverride(kind, schedule, now) {
  const start = startOfMinute(now);
  return { kind, start, until: kind === 'allow' ? start + HOUR : endOfBlock(schedule, start) };
}

/** A block can only shrink. It takes in no duty that was unknown `before`, since its button did not warn of that. */
function revisedEndOfBlock({ start, until }, { before, schedule }, now) {
  const knownDuty = endOfDuty(before, now);
  const newDuty = endOfDuty(schedule, now) > knownDuty ? knownDuty : Infinity;
  return Math.min(until, endOfBlock(schedule, start), newDuty);
}

/** The override once the schedule `before` has become `schedule`. Null if it no longer covers `now`. */
export function reviseOverride(override, schedules, now) {
  if (!override) return null;
  const { kind, start } = override;
  const until = kind === 'block' ? revisedEndOfBlock(override, schedules, now) : override.until;
  if (now < start || now >= until) return null;
  return until === override.until ? override : { kind, start, until };
}

/**
 * What each of Home's buttons would do at `now`. `allow` and `cancel` are the moments that would follow.
 * `keepOpenUntil` is the end of the hour if a block is near, and else null.
 */
export function previewOverrides(schedule, override, now) {
  const [allow, block] = ['allow', 'block'].map((kind) => newOverride(kind, schedule, now));
  const { blocked, nextChange } = describeMoment(schedule, override, now);
  const isBlockNear = !blocked && nextChange !== null && nextChange - now <= NEAR_BLOCK;
  return {
    allow: describeMoment(schedule, allow, now),
    keepOpenUntil: isBlockNear ? allow.until : null,
    block: { until: block.until, takesShift: touchesShift(schedule, { start: now, end: block.until }) },
    cancel: describeMoment(schedule, null, now),
  };
}
