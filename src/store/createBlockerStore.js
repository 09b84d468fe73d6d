import { createStore } from 'zustand/vanilla';
import { strings } from '../i18n/strings';
import { createCalendarSync } from '../services/calendar/calendarSync';
import * as edits from '../services/planning/edits';
import { createPlanner } from '../services/planning/planner';
import { Problem } from '../services/problem';
import { createSelection } from '../services/screenTime/selection';

const NOTHING_TO_REPORT = { stale: false, calendarDeleted: false, selectionLost: false };

const INITIAL_STATE = {
  ...NOTHING_TO_REPORT,
  records: null,
  entries: [],
  moment: null,
  loadProblem: null,
  // The extension has kept the shield while the app was closed.
  enforcement: 'applied',
  calendarAccess: null,
  calendarList: [],
  calendarUnreadable: false,
  backgroundJobs: 0,
};

const messageOf = (error) => strings.problems[error instanceof Problem ? error.code : 'unexpected'];

/**
 * What the screens read, and the actions that they call. An action never rejects: it resolves to
 * `{ ok: true }` once saved, or to `{ ok: false, message, field }` with nothing changed.
 *
 * `device` is everything outside: clock, newId, notify, sqlite, keyValueStore, calendars and screenTime.
 */
export function createBlockerStore(device) {
  const store = createStore(() => INITIAL_STATE);
  const publish = (changes) => store.setState(changes);
  const countJob = (step) => publish({ backgroundJobs: store.getState().backgroundJobs + step });

  const quietly = (work) =>
    work.then(
      () => ({ ok: true }),
      (error) => ({ ok: false, message: messageOf(error), field: error.field }),
    );

  async function withToast(work) {
    const result = await quietly(work);
    if (!result.ok) device.notify(result.message);
    return result;
  }

  function inBackground(work) {
    countJob(1);
    withToast(work).finally(() => countJob(-1));
  }

  const planner = createPlanner(device, { publish, inBackground });
  const selection = createSelection(device, planner);
  const calendarSync = createCalendarSync(device, planner, publish);

  const editAction =
    (makeEdit, followUp) =>
    (...args) =>
      withToast(planner.edit(makeEdit(...args)).then(() => followUp && inBackground(followUp())));
  const scheduleAction = (makeEdit) => editAction(makeEdit, calendarSync.recheckMeetings);
  const calendarAction = (makeEdit) => editAction(makeEdit, calendarSync.read);

  /** For launch, foreground, and a change of calendars, zone or clock. Resolves once Home can show. */
  async function refresh() {
    await planner.showPresent();
    inBackground(selection.checkAccess());
    inBackground(calendarSync.read());
  }

  async function reset() {
    const result = await withToast(planner.reset());
    if (result.ok) publish(NOTHING_TO_REPORT);
    // After a failure, this puts back the plan that Screen Time may already have dropped.
    await refresh();
    return result;
  }

  const actions = {
    refresh,
    reset,
    endVisit: () => publish({ stale: false }),
    dismiss: (notice) => publish({ [notice]: false }),

    // Its failures get a screen of their own, not a toast.
    grantScreenTime: () => quietly(selection.grantAccess()),
    pickApps: () => withToast(selection.pickApps()),
    finishOnboarding: editAction(() => edits.changeSettings({ onboarded: true })),

    allowForAnHour: editAction(() => edits.startOverride('allow')),
    blockNow: editAction(() => edits.startOverride('block')),
    cancelOverride: editAction(edits.cancelOverride),

    changeWorkDays: scheduleAction(edits.changeWorkDays),
    saveShift: scheduleAction(edits.saveShift),
    removeShift: scheduleAction((id) => edits.removeFrom('shifts', id)),
    saveDayOff: scheduleAction(edits.saveDayOff),
    removeDayOff: scheduleAction((id) => edits.removeFrom('daysOff', id)),
    setHidden: scheduleAction(edits.setHidden),

    grantCalendar: () => withToast(calendarSync.requestAccess()),
    changeCalendarSettings: calendarAction(edits.changeCalendarSettings),
    stepMeetingLead: calendarAction(edits.stepMeetingLead),
    addKeyword: calendarAction(edits.addKeyword),
    removeKeyword: calendarAction((id) => edits.removeFrom('keywords', id)),
  };

  return { ...store, actions };
}
