import isEqual from 'fast-deep-equal';
import { withDeadline } from '../deadline';
import { Problem } from '../problem';
import { judgeAccess } from './access';
import { applyPlan, clearPlan, NEVER_BLOCKED } from './applyPlan';

// The status starts out undetermined at each launch, and usually settles within this many tries.
const SETTLE_POLLS = 10;
const SETTLE_INTERVAL = 250;

/** `state` is 'pending', 'confirmed' or 'failed'. A confirmed plan can still have a `problem`: a refused interval. */
export const PENDING = { state: 'pending', problem: null };

/**
 * Makes Screen Time follow the newest plan, and publishes as `enforcement` whether it does.
 * Calls do not wait for each other, since the module keeps their order. Only the newest one's outcome counts.
 */
export function createEnforcer({ screenTime, clock }, publish) {
  let attempts = 0;
  let wasUnauthorized = false;

  const readStatus = () => withDeadline(screenTime.getAuthorizationStatus()).catch(() => null);

  async function settle(firstStatus) {
    let status = firstStatus;
    for (let poll = 0; poll < SETTLE_POLLS && status === 'undetermined'; poll += 1) {
      await clock.sleep(SETTLE_INTERVAL);
      status = await readStatus();
    }
    return status;
  }

  function send({ records: { settings, override }, schedule, moment }, fromNothing) {
    const token = settings.selectionToken;
    if (token === null) return clearPlan(screenTime);
    const rules = settings.onboarded ? { schedule, override } : NEVER_BLOCKED;
    return applyPlan(screenTime, { ...rules, token, now: moment.at, fromNothing });
  }

  return {
    /** Takes back Home's claim, and disregards the outcomes that are still on their way. */
    withdraw() {
      attempts += 1;
      publish({ enforcement: PENDING });
    },

    /** If the outcome calls for other settings, it awaits `learn(thoseSettings, isNewest)` and claims nothing. */
    async enforce(snapshot, { fromNothing, learn }) {
      const attempt = (attempts += 1);
      const isNewest = () => attempt === attempts;
      const { settings } = snapshot.records;
      const [firstStatus, outcome] = await Promise.all([readStatus(), send(snapshot, fromNothing)]);
      const { confirmed, failures, activities } = outcome;
      if (!isNewest()) return;

      if (!confirmed) publish({ enforcement: PENDING });
      // While activities are live, an undetermined status means nothing.
      const status = activities === 'gone' ? await settle(firstStatus) : firstStatus;
      if (!isNewest()) return;

      wasUnauthorized ||= failures.includes('unauthorized');
      const learnt = judgeAccess(settings, { status, activities, failures, wasUnauthorized });
      if (!isEqual({ ...settings, ...learnt }, settings)) return learn(learnt, isNewest);
      publish({ enforcement: { state: confirmed ? 'confirmed' : 'failed', problem: failures[0] ?? null } });
    },

    /** For when there is no plan to follow. Screen Time keeps the token, and the next plan blocks again. */
    async unblock() {
      const rules = { ...NEVER_BLOCKED, token: null, now: clock.now(), fromNothing: false };
      const { failures } = await applyPlan(screenTime, rules);
      if (failures.length > 0) throw new Problem('unblockUnconfirmed');
    },
  };
}
