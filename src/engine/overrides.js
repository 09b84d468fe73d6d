import { nextFlipTo } from './flatten';
import { describeMoment } from './plan';
import { touchesShift, withoutShiftsAndMeetings } from './schedule';
import { HOUR, MINUTE, nextMidnight, startOfMinute, YEAR } from './time';

const NEAR_BLOCK = 30 * MINUTE;

function endOfBlock(schedule, start) {
  // A block swallows neither a shift that follows work hours without a gap, nor the rest of an on-call week.
  const end = Math.min(
    nextFlipTo(false, schedule, start) ?? Infinity,
    nextFlipTo(false, withoutShiftsAndMeetings(schedule), start) ?? Infinity,
    schedule.shiftStarts.reduce((soonest, at) => (at > start ? Math.min(soonest, at) : soonest), Infinity),
  );
  return end <= start + YEAR ? end : (nextFlipTo(true, schedule, start) ?? nextMidnight(start));
}

/** `kind` is 'allow' or 'block'. */
export function newOverride(kind, schedule, now) {
  const start = startOfMinute(now);
  return { kind, start, until: kind === 'allow' ? start + HOUR : endOfBlock(schedule, start) };
}

/** The override under today's schedule, if that is known: a block can only shrink. Null once it no longer covers `now`. */
export function reviseOverride(override, schedule, now) {
  if (!override) return null;
  const { kind, start } = override;
  const until =
    kind === 'block' && schedule ? Math.min(override.until, endOfBlock(schedule, start)) : override.until;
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
