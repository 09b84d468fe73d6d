import { NO_SELECTION } from '../../constants/initialRecords';
import { LIMITS } from '../../constants/limits';
import { withDeadline } from '../deadline';
import { changeSettings } from '../planning/edits';
import { Problem } from '../problem';

// The status starts out undetermined at each launch, and stays so only when access is gone.
const SETTLE_POLLS = 10;
const SETTLE_INTERVAL = 250;
const AUTHORIZATION_ERRORS = ['noPasscode', 'noAccount', 'restricted', 'noConnection', 'conflict'];

/** Screen Time access and the opaque selection. The token is passed on as it came, and never looked into. */
export function createSelection({ screenTime, clock }, planner) {
  async function settledStatus() {
    for (let poll = 0; ; poll += 1) {
      const status = await withDeadline(screenTime.getAuthorizationStatus());
      if (status !== 'undetermined' || poll === SETTLE_POLLS) return status;
      await clock.sleep(SETTLE_INTERVAL);
    }
  }

  return {
    /** Rebuilds once the status is known. A status that cannot be read leaves the stored one standing. */
    async checkAccess() {
      const status = await settledStatus().catch(() => null);
      await planner.restate((settings) => {
        if (status !== 'approved') return status && { screenTimeAuthorized: false };
        // Access came back without our prompt, so only the user can tell whether the token survived.
        const cameBack = !settings.screenTimeAuthorized && settings.selectionToken !== null;
        return { screenTimeAuthorized: true, ...(cameBack && { selectionNeedsCheck: true }) };
      });
    },

    async grantAccess() {
      // Read first: the system prompt brings the app to the foreground again, which rereads the status.
      const wasActive = planner.records().settings.screenTimeAuthorized;
      const answer = await screenTime.requestAuthorization().catch((error) => {
        throw new Problem(AUTHORIZATION_ERRORS.includes(error?.code) ? error.code : 'accessFailed');
      });
      if (answer !== 'approved') {
        await planner.restate(() => ({ screenTimeAuthorized: false }));
        throw new Problem('accessDenied');
      }
      // Revoking voided every token.
      await planner.edit(changeSettings({ screenTimeAuthorized: true, ...(!wasActive && NO_SELECTION) }));
    },

    async pickApps() {
      const { screenTimeAuthorized, selectionToken } = planner.records().settings;
      if (!screenTimeAuthorized) throw new Problem('accessNeeded');
      const picked = await screenTime.presentPicker(selectionToken).catch(() => {
        throw new Problem('pickerFailed');
      });
      if (!picked) return;

      const largest = Math.max(...Object.values(picked.counts));
      if (largest > LIMITS.pickedPerKind) throw new Problem('tooManyPicked');
      const selection = largest > 0 && { selectionToken: picked.token, selectionCounts: picked.counts };
      await planner.edit(changeSettings({ ...NO_SELECTION, ...selection }));
    },
  };
}
