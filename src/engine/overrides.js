import { nextFlipTo } from './flatten';
import { HOUR, MINUTE, nextMidnight } from './time';

const YEAR = 366 * 24 * HOUR;

function endOfBlock(schedule, start) {
  // A block must not swallow a shift that follows work hours without a gap.
  const nextShift = schedule.shifts.reduce(
    (soonest, shift) => (shift.start > start ? Math.min(soonest, shift.start) : soonest),
    Infinity,
  );
  const end = Math.min(nextShift, nextFlipTo(false, schedule, start) ?? Infinity);
  return end <= start + YEAR ? end : (nextFlipTo(true, schedule, start) ?? nextMidnight(start));
}

/** `kind` is 'allow' or 'block'. */
export function newOverride(kind, schedule, now) {
  const start = now - (now % MINUTE);
  return { kind, start, until: kind === 'allow' ? start + HOUR : endOfBlock(schedule, start) };
}

/** The override under today's schedule: a block can only shrink. Null once it no longer covers `now`. */
export function reviseOverride(override, schedule, now) {
  if (!override) return null;
  const { kind, start } = override;
  const until = kind === 'block' ? Math.min(override.until, endOfBlock(schedule, start)) : override.until;
  if (now < start || now >= until) return null;
  return until === override.until ? override : { kind, start, until };
}
