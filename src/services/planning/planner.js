import isEqual from 'fast-deep-equal';
import pLimit from 'p-limit';
import { DAY, describeMoment, planDays, reviseOverride } from '../../engine';
import { Problem, rethrowAs } from '../problem';
import { createEnforcer } from '../screenTime/enforcer';
import { createStorage } from '../storage/storage';
import { createInterpreter } from './interpreter';

const STALE_AFTER = 7 * DAY;

/** What the shield should be in a snapshot. Screen Time has to confirm each change of it. */
const wantedShield = ({ records: { settings }, moment }) => [
  settings.selectionToken,
  settings.selectionTrouble,
  settings.onboarded,
  moment.blocked,
];

/**
 * The one path of every change: interpret the records, save them, show them, then enforce the plan.
 * Changes take turns. Enforcing runs beside them, so a hung Screen Time call holds none up.
 *
 * A change is `(records, { now, schedule, newId }) => the parts of the records that it replaces`.
 * `publish` receives what the screens show, and `inBackground` the work that nobody waits for.
 */
export function createPlanner(device, { publish, inBackground }) {
  const { clock, newId, logError } = device;
  const storage = createStorage(device);
  const interpreter = createInterpreter(device, storage.cache, inBackground);
  const enforcer = createEnforcer(device, publish);
  const inTurn = pLimit(1);
  // The newest snapshot: `{ records, entries, schedule, moment }`. Null while the records cannot be read.
  let current = null;
  let enforcing = null;
  let cancelTimer = null;

  /** Until the events are loaded, `earlier` gives the meaning of the records. */
  function snapshotOf(records, earlier) {
    const { entries, schedule } = records.events ? interpreter.interpret(records) : earlier;
    const now = clock.now();
    const override = reviseOverride(records.override, schedule, now);
    const moment = describeMoment(schedule, override, now);
    return { records: { ...records, override }, entries, schedule, moment };
  }

  /** Gives the records with the time of this build, or as they were if they could not be saved. */
  async function save(records) {
    const stamped = { ...records, settings: { ...records.settings, planBuiltAt: clock.now() } };
    try {
      await storage.save(stamped);
      publish({ unsaved: null });
      return stamped;
    } catch (error) {
      logError(error);
      publish({ unsaved: isEqual(records.override, storage.stored().override) ? 'other' : 'override' });
      return records;
    }
  }

  function show(snapshot) {
    const { records, entries, schedule, moment } = snapshot;
    if (!isEqual(wantedShield(snapshot), wantedShield(current))) enforcer.withdraw();
    current = snapshot;
    publish({
      records,
      entries,
      moment,
      days: planDays(schedule, records.override, moment.at),
      loadProblem: null,
    });
    cancelTimer?.();
    cancelTimer = clock.after(moment.validUntil - clock.now(), () => inBackground(refresh()));
  }

  /** What Screen Time's answers show about access and the selection goes round once more, as a change. */
  const learn = (settings, isNewest) => inTurn(() => isNewest() && rebuild({ ...current.records, settings }));

  function enforce(snapshot, hasNewToken) {
    // Activities that are gone are the only sign of a void token, so they stay gone until the doubt is stored.
    const fromNothing = hasNewToken || storage.stored().settings.selectionTrouble === 'doubted';
    enforcing = enforcer.enforce(snapshot, { fromNothing, learn });
    inBackground(enforcing);
  }

  async function rebuild(records) {
    const before = current.records.settings;
    if (before.planBuiltAt !== null && clock.now() - before.planBuiltAt > STALE_AFTER)
      publish({ stale: true });

    const unsaved = snapshotOf(records, current);
    const snapshot = { ...unsaved, records: await save(unsaved.records) };
    show(snapshot);
    // The last good plan stays with Screen Time until lost hours are confirmed anew.
    if (!records.settings.hoursLost)
      enforce(snapshot, records.settings.selectionToken !== before.selectionToken);
    interpreter.save(snapshot);
  }

  function unload() {
    current = null;
    cancelTimer?.();
    enforcer.withdraw();
  }

  async function load() {
    try {
      const records = await storage.load();
      const plan = await interpreter.loadPlan(records);
      current = snapshotOf(plan ? records : await interpreter.withEvents(records), plan);
    } catch (error) {
      logError(error);
      publish({ loadProblem: error instanceof Problem ? error.code : 'databaseUnreadable' });
    }
  }

  async function loadAndRebuild() {
    if (!current) await load();
    if (current) await rebuild(current.records);
  }

  const refresh = () => inTurn(loadAndRebuild);

  /** The stored events follow the plan, when something first needs them. */
  async function wholeRecords() {
    if (current.records.events) return current.records;
    const records = await interpreter.withEvents(current.records);
    const { entries, schedule } = interpreter.interpret(records);
    if (isEqual(schedule, current.schedule)) {
      current = { ...current, records, entries, schedule };
      publish({ records, entries });
    } else {
      await rebuild(records);
    }
    return current.records;
  }

  const changesBy = (change, records) =>
    change(records, { now: clock.now(), schedule: current.schedule, newId });

  return {
    snapshot: () => current,
    refresh,
    withdrawClaim: enforcer.withdraw,
    unblock: enforcer.unblock,

    async whenEnforced() {
      for (let awaited = null; awaited !== enforcing;) await (awaited = enforcing);
    },

    /** For what the user enters. If it cannot be saved it rejects, and nothing has changed. */
    edit: (change) =>
      inTurn(async () => {
        if (!current) throw new Problem('notLoaded');
        const records = await wholeRecords();
        const changes = changesBy(change, records);
        await storage.save(changes).catch(rethrowAs('saveFailed'));
        await rebuild({ ...records, ...changes });
      }),

    /** For overrides and access, which hold even if they cannot be saved, and wait for no event. */
    impose: (change) =>
      inTurn(() => {
        if (!current) throw new Problem('notLoaded');
        return rebuild({ ...current.records, ...changesBy(change, current.records) });
      }),

    /** For what the calendars say. It holds even if it cannot be saved, and rebuilds only if it is news. */
    observe: (change) =>
      inTurn(async () => {
        if (!current) return;
        const records = await wholeRecords();
        const observed = { ...records, ...changesBy(change, records) };
        if (!isEqual(observed, records)) await rebuild(observed);
      }),

    reset: () =>
      inTurn(async () => {
        unload();
        await storage.beginReset();
        await loadAndRebuild();
      }),

    /** Gives up the store that `problem` names as unreadable, and keeps the other. */
    discard: (problem) =>
      inTurn(async () => {
        if (!current) await storage.discard(problem).catch(rethrowAs('discardFailed'));
        await loadAndRebuild();
      }),
  };
}
