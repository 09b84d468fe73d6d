import { NO_SELECTION } from '../../constants/initialRecords';
import { LIMITS } from '../../constants/limits';
import { changeSettings } from './edits';
import { Problem, rethrowAs } from '../problem';

const AUTHORIZATION_ERRORS = ['noPasscode', 'noAccount', 'restricted', 'noConnection', 'conflict'];

/** The user's grant and pick. The token is passed on as it came, and never looked into. */
export const createSelection = ({ screenTime }, planner) => ({
  /** Resolves once it is known whether the token survived. */
  async grantAccess() {
    const answer = await screenTime.requestAuthorization().catch((error) => {
      throw new Problem(AUTHORIZATION_ERRORS.includes(error?.code) ? error.code : 'accessFailed');
    });
    await planner.changeEvenIfUnsaved(changeSettings({ screenTimeAuthorized: answer === 'approved' }));
    if (answer !== 'approved') throw new Problem('accessDenied');
    await planner.whenEnforced();
  },

  async pickApps() {
    const { screenTimeAuthorized, selectionToken, selectionTrouble } = planner.snapshot().records.settings;
    if (!screenTimeAuthorized) throw new Problem('accessNeeded');
    // Void ticks would look like a choice, and block nothing.
    const ticked = selectionTrouble ? null : selectionToken;
    const picked = await screenTime.presentPicker(ticked).catch(rethrowAs('pickerFailed'));
    if (!picked) return;

    const largest = Math.max(...Object.values(picked.counts));
    if (largest > LIMITS.pickedPerKind) throw new Problem('tooManyPicked');
    const selection = largest > 0 && { selectionToken: picked.token, selectionCounts: picked.counts };
    await planner.changeOrRefuse(changeSettings({ ...NO_SELECTION, ...selection }));
  },
});
