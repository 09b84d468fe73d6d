import { ALWAYS_AVAILABLE, bareFlips, buildOutlook, buildPlan } from '../../engine';
import { withDeadline } from '../deadline';

// With these, the plan was handed over and other activities are live.
const REFUSED_INTERVAL = [
  'tooManyActivities',
  'intervalTooLong',
  'intervalTooShort',
  'invalidInterval',
  'intervalRefused',
];

/** It blocks nothing, yet keeps activities registered as evidence of access. */
export const NEVER_BLOCKED = { override: null, schedule: ALWAYS_AVAILABLE };

// Only the code is kept: an error's text could hold the token.
const outcomeOf = (call) =>
  withDeadline(call).then(
    (value) => ({ value }),
    (error) => ({ failure: error?.code ?? 'failed' }),
  );

function activitiesAfter({ value, failure }) {
  if (failure) return REFUSED_INTERVAL.includes(failure) ? 'live' : 'unknown';
  return value.vanished ? 'gone' : 'live';
}

// Both calls below never reject. They give `confirmed`, the `failures` as codes, and what is known of our `activities`.

/** Hands over the plan from `now`, and sets the shield. Without `fromNothing`, activities that are gone stay gone. */
export async function applyPlan(screenTime, { schedule, override, token, now, fromNothing }) {
  const flips = bareFlips(buildPlan(schedule, override, now));
  const { blocked } = flips[0];
  // The module keeps this order, and the shield does not wait for a registration that may take seconds.
  const [intervals, shield] = await Promise.all([
    outcomeOf(screenTime.registerIntervals(flips, buildOutlook(schedule, override, now), { fromNothing })),
    outcomeOf(screenTime.applyShield(token, blocked)),
  ]);

  const shieldFailure = shield.failure ?? (shield.value === blocked ? undefined : 'clockDiffers');
  const activities = activitiesAfter(intervals);
  return {
    confirmed: activities === 'live' && !shieldFailure,
    failures: [intervals.failure, shieldFailure].filter(Boolean),
    activities,
  };
}

export async function clearPlan(screenTime) {
  const { failure } = await outcomeOf(screenTime.clear());
  return { confirmed: !failure, failures: failure ? [failure] : [], activities: 'gone' };
}
