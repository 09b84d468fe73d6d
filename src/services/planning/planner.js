import isEqual from 'fast-deep-equal';
import pLimit from 'p-limit';
import { DAY, describeMoment, daysAhead, reviseOverride } from '../../engine';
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
  const interpreter = createInterpreter(device, storage.cache);
  const enforcer = createEnforcer(device, publish);
  const inTurn = pLimit(1);
  // The newest snapshot: `{ records, entries, schedule, moment }`. Null while the records cannot be read.
  let current = null;
  let enforcing = null;
  let cancelTimer = null;

  async function load() {
    try {
      const records = await storage.load();
      const storedPlan = await interpreter.loadPlan(records);
      current = snapshotOf(storedPlan ? records : await interpreter.withEvents(records), storedPlan);
    } catch (error) {
      logError(error);
      publish({ loadProblem: error instanceof Problem ? error.code : 'databaseUnreadable' });
    }
  }

  /** The stored events are loaded when something first needs them. They should mean what the stored plan did. */
  async function loadEvents() {
    if (current.records.events) return;
    const records = await interpreter.withEvents(current.records);
    const { entries, schedule } = interpreter.interpret(records);
    if (!isEqual(schedule, current.schedule)) return rebuild(records);
    current = { ...current, records, entries, schedule };
    publish({ records, entries });
  }

  /** Until the events are loaded, `earlier` gives the meaning of the records. */
  function snapshotOf(records, earlier) {
    const { entries, schedule } = records.events ? interpreter.interpret(records) : earlier;
    const now = clock.now();
    const override = reviseOverride(records.override, schedule, now);
    const moment = describeMoment(schedule, override, now);
    return { records: { ...records, override }, entries, schedule, moment };
  }

  async function rebuild(records) {
    const { planBuiltAt, selectionToken } = current.records.settings;
    if (planBuiltAt !== null && clock.now() - planBuiltAt > STALE_AFTER) publish({ stale: true });

    const snapshot = await save(snapshotOf(records, current));
    show(snapshot);
    enforce(snapshot, { hasNewToken: records.settings.selectionToken !== selectionToken });
    inBackground(interpreter.save(snapshot));
  }

  /** Gives the snapshot with the time of this build, or as it was if it could not be saved. */
  async function save(snapshot) {
    const settings = { ...snapshot.records.settings, planBuiltAt: clock.now() };
    const records = { ...snapshot.records, settings };
    try {
      await storage.save(records);
      publish({ unsaved: null });
      return { ...snapshot, records };
    } catch (error) {
      logError(error);
      publish({ unsaved: isEqual(records.override, storage.stored().override) ? 'other' : 'override' });
      return snapshot;
    }
  }

  function show(snapshot) {
    const { records, entries, schedule, moment } = snapshot;
    if (!isEqual(wantedShield(snapshot), wantedShield(current))) enforcer.withdraw();
    current = snapshot;
    const days = daysAhead(schedule, records.override, moment.at);
    publish({ records, entries, moment, days, loadProblem: null });
    cancelTimer?.();
    cancelTimer = clock.after(moment.validUntil - clock.now(), () => inBackground(inTurn(refresh)));
  }

  function enforce(snapshot, { hasNewToken }) {
    // The last good plan stays with Screen Time until lost hours are confirmed anew.
    if (snapshot.records.settings.hoursLost) return;
    // Activities that are gone are the only sign of a void token, so they stay gone until the doubt is stored.
    const fromNothing = hasNewToken || storage.stored().settings.selectionTrouble === 'doubted';
    enforcing = enforcer.enforce(snapshot, { fromNothing, learn });
    inBackground(enforcing);
  }

  /** What Screen Time's answers show about access and the selection goes round once more, as a change. */
  function learn(settings, isNewest) {
    return inTurn(() => isNewest() && rebuild({ ...current.records, settings }));
  }

  async function refresh() {
    if (!current) await load();
    if (current) await rebuild(current.records);
  }

  /** Resolves once Screen Time has answered for the newest plan. */
  async function whenEnforced() {
    const awaited = enforcing;
    await awaited;
    if (await inTurn(() => enforcing !== awaited)) await whenEnforced();
  }

  const changesBy = (change) =>
    change(current.records, { now: clock.now(), schedule: current.schedule, newId });

  return {
    snapshot: () => current,
    refresh: () => inTurn(refresh),
    whenEnforced,
    withdrawClaim: enforcer.withdraw,
    unblock: enforcer.unblock,

    /** For what the user enters. If it cannot be saved it rejects, and nothing has changed. */
    edit: (change) =>
      inTurn(async () => {
        if (!current) throw new Problem('notLoaded');
        await loadEvents();
        const changes = changesBy(change);
        await storage.save(changes).catch(rethrowAs('saveFailed'));
        await rebuild({ ...current.records, ...changes });
      }),

    /** For overrides and access, which hold even if they cannot be saved, and wait for no event. */
    impose: (change) =>
      inTurn(async () => {
        if (!current) throw new Problem('notLoaded');
        await rebuild({ ...current.records, ...changesBy(change) });
      }),

    /** For what the calendars say. It holds even if it cannot be saved, and rebuilds only if it is news. */
    observe: (change) =>
      inTurn(async () => {
        if (!current) return;
        await loadEvents();
        const observed = { ...current.records, ...changesBy(change) };
        if (!isEqual(observed, current.records)) await rebuild(observed);
      }),

    reset: () =>
      inTurn(async () => {
        current = null;
        cancelTimer?.();
        enforcer.withdraw();
        await storage.beginReset();
        await refresh();
      }),

    /** Gives up the store that `problem` names as unreadable, and keeps the other. */
    discard: (problem) =>
      inTurn(async () => {
        if (!current) await storage.discard(problem).catch(rethrowAs('discardFailed'));
        await refresh();
      }),
  };
}
