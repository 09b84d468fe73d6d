import { addDays } from 'date-fns/addDays';
import { flatten, nextFlipTo } from './flatten';
import { withOverride } from './schedule';
import { nextMidnight } from './time';

export const PLAN_DAYS = 14;

export const planEnd = (now) => addDays(now, PLAN_DAYS).getTime();

/** The state now, then every change of state or reason for 14 local days. */
export const buildPlan = (schedule, override, now) =>
  flatten(withOverride(schedule, override), now, planEnd(now));

/** What Home says now, and in `validUntil` when that stops being true. */
export function describeMoment(schedule, override, now) {
  const overridden = withOverride(schedule, override);
  const midnight = nextMidnight(now);
  const [{ blocked, reason }, following] = flatten(overridden, now, midnight);
  const nextChange = nextFlipTo(!blocked, overridden, now);
  return { at: now, blocked, reason, nextChange, validUntil: following?.at ?? midnight };
}
