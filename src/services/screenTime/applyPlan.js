import { NO_SELECTION } from '../../constants/initialRecords';
import { bareFlips, blockedAt, buildOutlook } from '../../engine';
import { withDeadline } from '../deadline';

export const hasWorkApps = (settings) => settings.onboarded && settings.selectionToken !== null;

// Only the code is kept: an error's text could hold the token.
const outcomeOf = (call) =>
  withDeadline(call).then(
    (value) => ({ value }),
    (error) => ({ failure: error?.code ?? 'failed' }),
  );

/**
 * Gives Screen Time a plan, then sets the shield. Never rejects.
 * `enforcement` is 'applied', 'unscheduled' (the shield is right, but may not switch) or 'failed'.
 * `learned` holds the settings that Screen Time's answers have shown to be out of date.
 */
export async function applyPlan({ screenTime, clock }, { records, schedule, plan }) {
  const { settings, overrides } = records;
  if (!hasWorkApps(settings)) {
    const { failure } = await outcomeOf(screenTime.clear());
    return { enforcement: failure ? 'failed' : 'applied' };
  }
  // Nothing is cleared either, in case the status was only slow to settle.
  if (!settings.screenTimeAuthorized) return { enforcement: 'applied' };

  const accessLost = { enforcement: 'failed', learned: { screenTimeAuthorized: false } };
  const outlook = buildOutlook(schedule, overrides[0], plan[0].at);
  const intervals = await outcomeOf(
    screenTime.registerIntervals(bareFlips(plan), outlook, { fromNothing: true }),
  );
  if (intervals.failure === 'unauthorized') return accessLost;

  // Registering can take seconds, and a transition may have passed meanwhile.
  const shield = await outcomeOf(
    screenTime.applyShield(settings.selectionToken, blockedAt(plan, clock.now())),
  );
  if (shield.failure === 'unauthorized') return accessLost;
  if (shield.failure === 'voidToken') return { enforcement: 'failed', learned: NO_SELECTION };

  const doubtsSelection = intervals.value?.vanished && !settings.selectionNeedsCheck;
  const learned = doubtsSelection ? { selectionNeedsCheck: true } : undefined;
  if (shield.failure) return { enforcement: 'failed', learned };
  return { enforcement: intervals.failure ? 'unscheduled' : 'applied', learned };
}
