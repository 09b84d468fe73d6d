import { createStore } from 'zustand/vanilla';
import { markOf, withHolidayToggled, withoutTitleHides, withUnhidden } from '../engine';
import { strings } from '../i18n/strings';
import { createCalendarSync } from '../services/planning/calendarSync';
import { withDeadline } from '../services/deadline';
import { errorLogger } from '../services/errorLog';
import * as edits from '../services/planning/edits';
import { createPlanner } from '../services/planning/planner';
import { Problem, rethrowAs } from '../services/problem';
import { PENDING } from '../services/screenTime/enforcer';
import { createSelection } from '../services/planning/selection';

const INITIAL_STATE = {
  records: null,
  // Only of the calendars that have been read in this launch. The findings are of all that count.
  entries: [],
  findings: [],
  schedule: null,
  moment: null,
  days: [],
  enforcement: PENDING,
  loadProblem: null,
  // What holds for now but could not be written: 'override', 'other' or null.
  unsaved: null,
  stale: false,
  calendarListing: [],
  calendarRead: 'reading',
};

const messageOf = (error) => strings.problems[error instanceof Problem ? error.code : 'unexpected'];

/**
 * What the screens read, and the actions that they call. An action never rejects: it resolves to
 * `{ ok: true }` once it holds, or to `{ ok: false, code, message, field }` with nothing changed.
 *
 * `outside` is the phone: clock, newId, notify, log, sqlite, cacheFolder, keyValueStore, calendars, calendarExtras
 * and screenTime.
 */
export function createBlockerStore(outside) {
  const device = { ...outside, logError: errorLogger(outside.log) };
  const store = createStore(() => INITIAL_STATE);
  const publish = (changes) => store.setState(changes);
  const backgroundJobs = new Set();

  async function quietly(work) {
    try {
      return { ok: true, ...(await work) };
    } catch (error) {
      if (!(error instanceof Problem) || error.cause) device.logError(error);
      return { ok: false, code: error.code, message: messageOf(error), field: error.field };
    }
  }

  /** A refusal that names a field is shown there, by its form. */
  async function withToast(work) {
    const result = await quietly(work);
    if (!result.ok && !result.field) device.notify(result.message);
    return result;
  }

  function inBackground(work) {
    const job = withToast(work).finally(() => backgroundJobs.delete(job));
    backgroundJobs.add(job);
  }

  const planner = createPlanner(device, { publish, inBackground });
  const selection = createSelection(device, planner);
  const calendarSync = createCalendarSync(device, planner, publish);

  const readCalendars = () => inBackground(calendarSync.read());
  const edit = (change, followUp) => withToast(planner.changeOrRefuse(change).then(followUp));
  const editAction =
    (makeChange, followUp) =>
    (...args) =>
      edit(makeChange(...args), followUp);
  const editMarks = editAction(edits.changeMarks);

  /** Its result has the action `undo`. `makeUndo` makes that change from the records as they were. */
  async function undoableEdit(change, makeUndo, followUp) {
    const opposite = makeUndo(store.getState().records);
    async function undo() {
      const undone = await edit(opposite, followUp);
      // No form is open by then to show a refusal.
      if (undone.field) device.notify(undone.message);
      return undone;
    }
    return { ...(await edit(change, followUp)), undo };
  }

  const removeAction = (list, followUp) => (id) =>
    undoableEdit(edits.removeFrom(list, id), (before) => edits.putBack(list, id, before), followUp);

  /** For anything that loads the records anew. What cannot be loaded shows as `loadProblem`. */
  async function thenReadCalendars(loading) {
    const result = await withToast(loading);
    const isLoaded = result.ok && store.getState().loadProblem === null;
    if (isLoaded) readCalendars();
    return { ...result, ok: isLoaded };
  }

  const actions = {
    /** For a change of zone or clock, and for Try again. */
    refresh: () => thenReadCalendars(planner.refresh()),
    /** For launch and foreground. Anything may have happened meanwhile, so Screen Time has to confirm again. */
    beginVisit() {
      planner.withdrawClaim();
      calendarSync.fetchWithNextRead();
      return actions.refresh();
    },
    endVisit: () => publish({ stale: false }),
    reset: () => thenReadCalendars(planner.reset().then(actions.endVisit)),
    discardUnreadable: () => thenReadCalendars(planner.discard(store.getState().loadProblem)),
    unblock: () => withToast(planner.unblock()),

    // Its failures get a screen of their own, not a toast.
    grantScreenTime: () => quietly(selection.grantAccess()),
    pickApps: () => withToast(selection.pickApps()),
    finishOnboarding: editAction(edits.finishOnboarding),
    /** Its result has `activities` and `wakes`. */
    readWakeRecord: () =>
      quietly(withDeadline(device.screenTime.getWakeRecord()).catch(rethrowAs('noWakeRecord'))),

    allowForAnHour: () => withToast(planner.changeEvenIfUnsaved(edits.startOverride('allow'))),
    blockNow: () => withToast(planner.changeEvenIfUnsaved(edits.startOverride('block'))),
    cancelOverride: () => withToast(planner.changeEvenIfUnsaved(edits.cancelOverride)),

    changeWorkDays: editAction(edits.changeWorkDays),
    saveShift: editAction(edits.saveShift),
    removeShift: removeAction('shifts'),
    saveDayOff: editAction(edits.saveDayOff),
    removeDayOff: removeAction('daysOff'),

    /** `scope` comes from the engine's `onlyThisOne` or `allWithTitle`. */
    hide(scope) {
      const mark = markOf(scope, true);
      return undoableEdit(edits.addMark(mark), () => edits.removeMark(mark));
    },
    unhide: (scope, entry) => editMarks((marks) => withUnhidden(marks, scope, entry)),
    stopHidingTitle: (mark) => editMarks((marks) => withoutTitleHides(marks, mark)),
    toggleHoliday: (holiday, rows) => editMarks((marks) => withHolidayToggled(marks, holiday, rows)),

    readCalendars,
    grantCalendar: () => withToast(calendarSync.requestAccess()),
    chooseCalendar: editAction(edits.chooseCalendar, readCalendars),
    stopUsingCalendars: () => undoableEdit(edits.stopUsingCalendars(), edits.resumeCalendars, readCalendars),
    dismissGoneCalendar: editAction(edits.dismissGoneCalendar),
    changeMeetings: editAction(edits.changeMeetings),
    stepMeetingLead: editAction(edits.stepMeetingLead),
    // Far events are kept only if they have a keyword.
    addKeyword: editAction(edits.addKeyword, readCalendars),
    removeKeyword: removeAction('keywords', readCalendars),
  };

  /** Resolves once no work is left in the background. */
  async function settled() {
    while (backgroundJobs.size > 0) await Promise.all(backgroundJobs);
  }

  return { ...store, actions, settled };
}
