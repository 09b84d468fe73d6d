import { addDays } from 'date-fns/addDays';
import { flatten, flipsOf, nextFlipTo } from './flatten';
import { newOverride } from './overrides';
import { withOverride } from './schedule';
import { nextMidnight } from './time';

export const PLAN_DAYS = 14;

/** The state now, then every change of state or reason for 14 local days. */
export const buildPlan = (schedule, override, now) =>
  flatten(withOverride(schedule, override), now, addDays(now, PLAN_DAYS).getTime());

export const blockedAt = (plan, instant) => (plan.findLast(({ at }) => at <= instant) ?? plan[0]).blocked;

/** What Home says now, and in `validUntil` when that stops being true. */
export function describeMoment(schedule, override, now) {
  const overridden = withOverride(schedule, override);
  const midnight = nextMidnight(now);
  const [{ blocked, reason }, following] = flatten(overridden, now, midnight);
  const blockWouldEnd = blocked ? null : newOverride('block', schedule, now).until;
  const boundaries = [midnight, following?.at, blockWouldEnd].filter((instant) => instant > now);
  return {
    at: now,
    blocked,
    reason,
    nextChange: nextFlipTo(!blocked, overridden, now),
    blockWouldEnd,
    validUntil: Math.min(...boundaries),
  };
}

/** Those of the spans, sorted by start, that reach into time which the schedule blocks. */
export function reachingIntoBlockedTime(schedule, spans) {
  if (spans.length === 0) return [];
  const lastEnd = spans.reduce((latest, span) => Math.max(latest, span.end), 0);
  const flips = flipsOf(flatten(schedule, spans[0].start, lastEnd + 1));
  let index = 0;
  return spans.filter(({ start, end }) => {
    while (flips[index + 1]?.at <= start) index += 1;
    return flips[index].blocked || flips[index + 1]?.at < end;
  });
}
