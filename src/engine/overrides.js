import { nextFlipTo } from './flatten';
import { withoutShiftsAndMeetings } from './schedule';
import { HOUR, MINUTE, nextMidnight } from './time';

const YEAR = 366 * 24 * HOUR;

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
  const start = now - (now % MINUTE);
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
